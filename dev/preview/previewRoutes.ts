import { APP_ROUTES, type RouteContext } from "@akin/mobile/components/app-shell/App";

import { PreviewRootLayout } from "./PreviewRootLayout";
import { PreviewTabsLayout } from "./PreviewTabsLayout";

function ThrowingScreen(): never {
  throw new Error("The /throw route throws in order to show the error boundary");
}

const OVERRIDES: Record<string, () => object> = {
  "./_layout.tsx": () => ({ ...APP_ROUTES("./_layout.tsx"), default: PreviewRootLayout }),
  "./(tabs)/_layout.tsx": () => ({ default: PreviewTabsLayout }),
  "./throw.tsx": () => ({ default: ThrowingScreen }),
};

/** The app's own routes, with the two layouts replaced. */
export const PREVIEW_ROUTES = Object.assign(
  (path: string) => OVERRIDES[path]?.() ?? APP_ROUTES(path),
  {
    id: "preview-routes",
    keys: () => [...new Set([...APP_ROUTES.keys(), ...Object.keys(OVERRIDES)])],
    resolve: (path: string) => path,
  }
) as RouteContext;
