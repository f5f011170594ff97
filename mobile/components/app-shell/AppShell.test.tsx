import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { renderApp } from "../../testing/renderApp";
import { press } from "../../testing/userActions";

afterEach(() => jest.restoreAllMocks());

test.each(["/unknown", "/results", "/results?q=catch22", "/term?term=avoid&tab=unknown"])(
  "%s shows the not-found screen, which leads to Search",
  async (url) => {
    await renderApp({ url });
    expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();

    await press("Go to Search");

    expect(screen.getByLabelText("Word or expression")).toBeOnTheScreen();
  }
);

test.each(["/actions?query=avoid", "/report?query=avoid&senseId=!", "/note?term=unsaved"])(
  "%s shows an empty sheet, which closes to Search",
  async (url) => {
    await renderApp({ url });
    expect(screen.getByText("Nothing to show")).toBeOnTheScreen();

    await press("Close");

    expect(screen.getByLabelText("Word or expression")).toBeOnTheScreen();
  }
);

test("a render error shows the error screen, and Try again recovers", async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw new Error("shouldThrow is true");
    }
    return <Text>Recovered</Text>;
  }
  await renderApp({ routeOverrides: { "(tabs)/index": FailingScreen } });
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  shouldThrow = false;
  await press("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
