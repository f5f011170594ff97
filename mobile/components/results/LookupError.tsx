import type { ComponentProps, ReactElement } from "react";

import type { RequestErrorKind } from "../../hooks/requestState";
import { PrimaryButton } from "../button/PrimaryButton";
import { StateMessage } from "../message/StateMessage";

const MESSAGES: Record<RequestErrorKind, ComponentProps<typeof StateMessage>> = {
  offline: {
    icon: "cloudOff",
    title: "You're offline",
    description: "Words you looked up before still open without a connection.",
  },
  unavailable: {
    icon: "cloudAlert",
    title: "Couldn't load suggestions",
    description: "Please try again in a moment.",
  },
};

interface LookupErrorProps {
  errorKind: RequestErrorKind;
  onRetry: () => void;
}

export function LookupError({ errorKind, onRetry }: LookupErrorProps): ReactElement {
  return (
    <StateMessage {...MESSAGES[errorKind]}>
      <PrimaryButton label="Retry" onPress={onRetry} />
    </StateMessage>
  );
}
