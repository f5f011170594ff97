import { screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "../../testing/renderApp";
import { longPressSuggestion, navigateTo, press } from "../../testing/userActions";

async function openActions() {
  const services = await renderApp({ url: "/results?q=dodge" });
  await longPressSuggestion("avoid");
  return services;
}

test("names the suggestion, its register and its relation to the query", async () => {
  await openActions();

  expect(screen.getByRole("heading", { name: "avoid" })).toBeOnTheScreen();
  expect(screen.getByText("neutral · synonym of “dodge”")).toBeOnTheScreen();
});

test("opens with haptic feedback", async () => {
  const { haptics } = await openActions();

  expect(haptics.effects).toEqual(["longPress"]);
});

test("closes before the toast shows, and the toast expires", async () => {
  await openActions();

  await press("Copy");
  expect(screen.queryByTestId("sheet")).toBeNull();
  expect(screen.getByText("Copied")).toBeOnTheScreen();

  await advanceTime(2500);
  expect(screen.queryByText("Copied")).toBeNull();
});

test("a failed copy is shown", async () => {
  const { clipboard } = await openActions();
  clipboard.failWrites = true;

  await press("Copy");

  expect(screen.getByTestId("toast")).toHaveTextContent("Couldn't copy. Try again.");
});

test("Pronounce speaks the suggestion, not the query", async () => {
  const { speech } = await openActions();

  await press("Pronounce");

  expect(speech.utterances).toMatchObject([{ text: "avoid" }]);
});

test.each([
  { action: "Translations", expectedText: "éviter" },
  { action: "Examples", expectedText: "She is avoiding him." },
])("$action opens that tab of the suggestion's detail", async ({ action, expectedText }) => {
  await openActions();

  await press(action);

  expect(screen.getByRole("tab", { name: action })).toBeSelected();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("Back from the detail returns to the results, not to the sheet", async () => {
  await openActions();
  await press("Examples");

  await press("Back");

  expect(screen.getByRole("button", { name: "dodge, details" })).toBeOnTheScreen();
});

test("Save adds the suggestion to Saved", async () => {
  await openActions();

  await press("Save");
  await press("New search");
  await navigateTo("/saved");

  expect(screen.getByTestId("saved-row")).toHaveAccessibleName("avoid, Today");
});
