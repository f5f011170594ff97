import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "../button/IconButton";
import { TopBar } from "./TopBar";

export function BackBar(): ReactElement {
  return (
    <TopBar>
      <IconButton icon="chevronLeft" iconSize={24} label="Back" onPress={() => router.back()} />
    </TopBar>
  );
}
