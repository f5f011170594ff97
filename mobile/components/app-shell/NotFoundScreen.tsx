import { router } from "expo-router";
import type { ReactElement } from "react";

import { PrimaryButton } from "../button/PrimaryButton";
import { StateMessage } from "../message/StateMessage";
import { Screen } from "../screen/Screen";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <StateMessage
        icon="compass"
        title="This page doesn't exist"
        description="The link may be incomplete."
      >
        <PrimaryButton label="Go to Search" onPress={() => router.dismissTo("/")} />
      </StateMessage>
    </Screen>
  );
}
