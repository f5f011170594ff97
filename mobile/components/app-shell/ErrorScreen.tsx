import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { ThemeProvider } from "../../contexts/ThemeContext";
import { PrimaryButton } from "../button/PrimaryButton";
import { StateMessage } from "../message/StateMessage";
import { Screen } from "../screen/Screen";

/** Replaces the root layout after a render error, so it has its own ThemeProvider. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider>
      <Screen>
        <StateMessage
          icon="circleAlert"
          title="Something went wrong"
          description="Your saved terms and history are safe."
        >
          <PrimaryButton label="Try again" onPress={retry} />
        </StateMessage>
      </Screen>
    </ThemeProvider>
  );
}
