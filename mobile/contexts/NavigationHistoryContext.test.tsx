import { LegendList } from "@legendapp/list/react-native";
import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, renderApp } from "../testing/renderApp";
import { goBack, press, pressSuggestion, searchFor } from "../testing/userActions";

const DODGE_URL = "/results?q=dodge";

function expectResultsFor(term: string) {
  expect(screen.getByRole("button", { name: `${term}, details` })).toBeOnTheScreen();
}

function getTopList() {
  return screen.UNSAFE_getAllByType(LegendList).at(-1)!;
}

test("Forward is disabled on the newest entry", async () => {
  await renderApp({ url: DODGE_URL });

  expect(screen.getByRole("button", { name: "Forward" })).toBeDisabled();
});

test("Back from the first entry returns to Search", async () => {
  await renderApp();
  await searchFor("dodge");

  await press("Back");

  expect(screen.getByLabelText("Word or expression")).toBeOnTheScreen();
});

test("Back from a spelling alternative skips the misspelling", async () => {
  const { api } = await renderApp();
  api.addCompletions("shwo", ["show"]);
  await searchFor("shwo");
  await press("show");

  await press("Back");

  expect(screen.getByLabelText("Word or expression")).toBeOnTheScreen();
});

test("Forward undoes the system's back gesture", async () => {
  await renderApp({ url: DODGE_URL });
  await pressSuggestion("show");
  await goBack();
  expectResultsFor("dodge");

  await press("Forward");

  expectResultsFor("show");
});

test("Back and Forward send no request", async () => {
  const { api } = await renderApp({ url: DODGE_URL });
  await pressSuggestion("show");

  await press("Back");
  await press("Forward");

  expect(api.countRequests("getLookup")).toBe(2);
});

test("Forward restores the controls", async () => {
  await renderApp({ url: DODGE_URL });
  await pressSuggestion("show");
  await press("A–Z", "radio");
  await press("Grouped", "checkbox");
  await press("Back");

  await press("Forward");

  expect(screen.getByRole("radio", { name: "A–Z" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Grouped" })).toBeChecked();
});

test("Forward restores the scroll position", async () => {
  await renderApp({ url: DODGE_URL });
  await pressSuggestion("show");
  fireEvent.scroll(getTopList(), { nativeEvent: { contentOffset: { x: 0, y: 320 } } });
  await press("Back");

  await press("Forward");

  expect(getTopList().props.initialScrollOffset).toBe(320);
});

test("a new lookup drops the forward entries", async () => {
  await renderApp({ url: DODGE_URL });
  await pressSuggestion("show");
  await press("Back");

  await pressSuggestion("duck");

  expect(screen.getByTestId("navigation-history")).toHaveTextContent("dodgeduck");
});

test("a tap on a term jumps several entries in either direction", async () => {
  await renderApp({ url: DODGE_URL });
  await pressSuggestion("show");
  await pressSuggestion("reveal");

  await press("Back to dodge");
  expectResultsFor("dodge");

  await press("Forward to reveal");
  expect(screen.getByText("No suggestions for 'reveal'")).toBeOnTheScreen();

  await press("Back");
  expectResultsFor("show");
});

test("a double tap on a row adds one entry", async () => {
  await renderApp({ url: DODGE_URL });
  const row = screen.getByLabelText("show, top match");
  fireEvent.press(row);
  fireEvent.press(row);
  await flushUpdates();

  await press("Back");

  expectResultsFor("dodge");
});
