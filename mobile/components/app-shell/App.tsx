import { ExpoRoot } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { AppDataProvider } from "../../contexts/AppDataProvider";
import type { Services } from "../../services/types";

export type RouteContext = ComponentProps<typeof ExpoRoot>["context"];

export const APP_ROUTES: RouteContext = require.context("../../app");

interface AppProps {
  services: Services;
  routes?: RouteContext;
}

/** The whole app. An entry point decides which services it runs on. */
export function App({ services, routes = APP_ROUTES }: AppProps): ReactElement {
  return (
    <AppDataProvider services={services}>
      <ExpoRoot context={routes} />
    </AppDataProvider>
  );
}
