import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { useServices } from "./ServicesContext";

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The network state is only a hint, so it never pauses a request.
        networkMode: "always",
        // A failure is shown at once with a Retry button, and repeated on reconnect.
        retry: false,
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        // A response is cached as long as a component observes it. Longer caching is in storage/.
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
    },
  });
}

export function RequestProvider({ children }: PropsWithChildren): ReactNode {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      void network.getIsConnected().then(setOnline);
      return network.subscribe(setOnline);
    });
  }, [network]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
