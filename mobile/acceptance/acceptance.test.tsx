import { act, screen, within } from "@testing-library/react-native";

import { flushUpdates, renderApp } from "../testing/renderApp";
import { getSections, getTerms } from "../testing/resultRows";
import { AVOID_TOP_TERMS, createSampleServices, SHOW_TOP_TERMS } from "../testing/sampleData";
import { storeSavedTerms, storeSettings } from "../testing/storedData";
import {
  longPressSuggestion,
  navigateTo,
  press,
  pressSuggestion,
  searchFor,
  swipeLeft,
} from "../testing/userActions";

test("1. a fresh install shows the search hint, no history and no saved terms", async () => {
  await renderApp();

  expect(screen.getByPlaceholderText("Type a word or expression")).toBeOnTheScreen();
  expect(screen.queryAllByTestId("recent-row")).toHaveLength(0);
  await press("Saved terms, 0");
  expect(screen.getByText("Saved terms appear here")).toBeOnTheScreen();
});

test("2. a first search shows a verb sense with 20 rows, of which the top 5 are bold", async () => {
  await renderApp();

  await searchFor("avoid");

  const sections = getSections();
  expect(within(screen.getAllByTestId("sense-header")[0]).getByText("verb")).toBeOnTheScreen();
  expect(sections.map((rows) => rows.length)).toEqual([20, 2]);
  expect(getTerms(sections[0].filter(({ isBold }) => isBold))).toEqual(AVOID_TOP_TERMS);
});

test("3. Show more adds as many rows as it names, up to 60", async () => {
  await renderApp({ url: "/results?q=avoid" });

  await press("Show 40 more");

  expect(getSections()[0]).toHaveLength(60);
});

test("4. A–Z sorts the rows and keeps the top 5 highlighted", async () => {
  await renderApp({ url: "/results?q=show" });

  await press("A–Z", "radio");

  const [rows] = getSections();
  const highlightedRows = rows.filter(({ isBold, isTinted }) => isBold && isTinted);
  expect(getTerms(rows)).toEqual([...SHOW_TOP_TERMS, "air", "flaunt"].sort());
  expect(getTerms(highlightedRows)).toEqual([...SHOW_TOP_TERMS].sort());
});

test("5. Grouped merges the noun and verb senses into one list without duplicates", async () => {
  await renderApp({ url: "/results?q=show" });

  await press("Grouped", "checkbox");

  expect(getSections().map(getTerms)).toEqual([
    [...SHOW_TOP_TERMS, "air", "flaunt", "performance"],
  ]);
});

test("6. a tapped suggestion opens its results, and Back returns", async () => {
  await renderApp({ url: "/results?q=avoid" });

  await pressSuggestion("dodge");
  expect(screen.getByRole("button", { name: "dodge, details" })).toBeOnTheScreen();
  expect(screen.getByText("Move out of the way")).toBeOnTheScreen();

  await press("Back");
  expect(screen.getByRole("button", { name: "avoid, details" })).toBeOnTheScreen();
  expect(screen.getByText("Stay clear of")).toBeOnTheScreen();
});

test("7. Copy puts only the term on the clipboard and shows the toast", async () => {
  const { clipboard } = await renderApp({ url: "/results?q=avoid" });

  await longPressSuggestion("eschew");
  await press("Copy");

  expect(clipboard.text).toBe("eschew");
  expect(screen.getByTestId("toast")).toHaveTextContent("Copied");
});

test("8. the Translations tab shows French text when the target language is French", async () => {
  const services = createSampleServices();
  storeSettings(services, { targetLang: "fr" });
  await renderApp({ url: "/results?q=avoid", services });

  await press("avoid, details");
  await press("Translations", "tab");

  expect(screen.getByText("éviter")).toBeOnTheScreen();
});

test("9. the speaker pronounces the term while offline", async () => {
  const { network, speech } = await renderApp({ url: "/results?q=avoid" });
  act(() => network.setConnected(false));

  await press("Pronounce");

  expect(speech.utterances).toEqual([expect.objectContaining({ text: "avoid" })]);
});

test("10. an earlier search opens offline with the banner", async () => {
  const { network } = await renderApp();
  await searchFor("avoid");
  await press("New search");
  act(() => network.setConnected(false));

  await searchFor("avoid");

  expect(screen.getByText("Offline – saved results")).toBeOnTheScreen();
  expect(getTerms(getSections()[0]).slice(0, 5)).toEqual(AVOID_TOP_TERMS);
});

test("11. a report filed offline is queued, and is sent on reconnect", async () => {
  const { api, network } = await renderApp({ url: "/results?q=avoid" });
  act(() => network.setConnected(false));
  await longPressSuggestion("escape");
  await press("Report");
  await press("Send");
  await press("New search");
  await navigateTo("/settings");
  expect(within(screen.getByTestId("report-row")).getByText("Queued")).toBeOnTheScreen();

  act(() => network.setConnected(true));
  await flushUpdates();

  expect(within(screen.getByTestId("report-row")).getByText("Sent")).toBeOnTheScreen();
  expect(api.reports).toEqual([expect.objectContaining({ suggestion: "escape" })]);
});

test("12. a swipe deletes the only saved term and shows the empty state", async () => {
  const services = createSampleServices();
  storeSavedTerms(services, ["eschew"]);
  await renderApp({ url: "/saved", services });

  await swipeLeft("eschew", 300);

  expect(screen.getByText("Saved terms appear here")).toBeOnTheScreen();
});
