import type { ReactElement } from "react";

import { AppShell } from "../components/app-shell/AppShell";
import { RootStack } from "../components/app-shell/RootStack";

export { ErrorScreen as ErrorBoundary } from "../components/app-shell/ErrorScreen";
export { ROOT_LAYOUT_SETTINGS as unstable_settings } from "../constants/navigation";

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
