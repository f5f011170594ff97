import "./preview.css";
import { App } from "@akin/mobile/components/app-shell/App";
import type { Services } from "@akin/mobile/services/types";
import { type ReactElement, useState } from "react";

import { previewDialogs } from "./PreviewDialog";
import { PREVIEW_ROUTES } from "./previewRoutes";

/** The app with substitutes for what a browser lacks: native tabs, form sheets and alerts. */
export function PreviewApp({ services }: { services: Services }): ReactElement {
  const [previewServices] = useState(() => ({ ...services, dialogs: previewDialogs }));
  return <App services={previewServices} routes={PREVIEW_ROUTES} />;
}
