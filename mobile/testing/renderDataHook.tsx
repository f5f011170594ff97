import { act, renderHook, type RenderHookResult } from "@testing-library/react-native";

import { AppDataProvider } from "../contexts/AppDataProvider";
import type { Services } from "../services/types";

/** Runs the promises and fake timers that are due within `durationMs`, and the renders they cause. */
export async function advanceTime(durationMs = 10): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `useHook` inside the data providers and lets its first requests finish. */
export async function renderDataHook<Result, Props>(
  services: Services,
  useHook: (props: Props) => Result,
  initialProps?: NoInfer<Props>
): Promise<RenderHookResult<Result, Props>> {
  jest.useFakeTimers();
  const rendered = renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => <AppDataProvider services={services}>{children}</AppDataProvider>,
  });
  await advanceTime();
  return rendered;
}
