import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";
import { Dimensions } from "react-native";

import { AppDataProvider } from "../contexts/AppDataProvider";
import type { FakeServices } from "../services/fakes/createFakeServices";
import { createSampleServices } from "./sampleData";

// Jest has no layout, so a virtualized list takes the window as its viewport. This one fits every row.
const WINDOW = { width: 390, height: 8000, scale: 3 };
// Longer than a render, a storage access and a fake response take; shorter than any delay of the app.
const FLUSH_STEP_MS = 10;
const FLUSH_STEP_COUNT = 6;

interface RenderAppOptions {
  url?: string;
  services?: FakeServices;
  /** The system text scale. */
  fontScale?: number;
  /** Components that replace or add routes, by path without extension. */
  routeOverrides?: Record<string, ComponentType>;
}

/** Advances the fake timers that `renderRouter` installs. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Applies pending navigation, responses and storage writes, and the renders that follow them. */
export async function flushUpdates(): Promise<void> {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

/** Starts the app with its real routes on fake services, and returns those services. */
export async function renderApp({
  url = "/",
  services = createSampleServices(),
  fontScale = 1,
  routeOverrides = {},
}: RenderAppOptions = {}): Promise<FakeServices> {
  const metrics = { ...WINDOW, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
  renderRouter(
    { appDir: "./app", overrides: routeOverrides },
    {
      initialUrl: url,
      wrapper: ({ children }) => <AppDataProvider services={services}>{children}</AppDataProvider>,
    }
  );
  await flushUpdates();
  return services;
}
