import type { ReactElement } from "react";

import { Notice } from "../message/Notice";
import { Sheet } from "./Sheet";
import { SheetHeader } from "./SheetHeader";

/** The content of a sheet route whose parameters are invalid. */
export function UnavailableSheet(): ReactElement {
  return (
    <Sheet>
      <SheetHeader title="Nothing to show" />
      <Notice icon="compass" message="The link may be incomplete." />
    </Sheet>
  );
}
