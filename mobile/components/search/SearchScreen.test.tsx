import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { buildTerms } from "../../services/fakes/builders";
import { advanceTime, flushUpdates, renderApp } from "../../testing/renderApp";
import { createSampleServices } from "../../testing/sampleData";
import { storeHistory, storeSavedTerms } from "../../testing/storedData";
import { press, searchFor, typeText } from "../../testing/userActions";

const FIELD_LABEL = "Word or expression";

function getRowLabels(testID: string) {
  return screen.queryAllByTestId(testID).map((row) => row.props.accessibilityLabel);
}

async function typeAndAwaitCompletions(text: string) {
  await typeText(FIELD_LABEL, text);
  await advanceTime(250);
  await flushUpdates();
}

test("New search opens Search from any tab and focuses the field", async () => {
  const services = createSampleServices();
  storeSavedTerms(services, ["dodge"]);
  await renderApp({ url: "/saved", services });
  await press("dodge, Today");
  const focusField = jest.mocked(TextInput.prototype.focus).mockClear();

  await press("New search");
  await advanceTime(300);

  expect(focusField).toHaveBeenCalledTimes(1);
});

test("the field is empty on return from a lookup", async () => {
  await renderApp();
  await searchFor("dodge");
  await advanceTime(500);

  await press("Back");

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("");
});

describe("input rules", () => {
  test.each([
    { input: "   ", message: "Type a word or expression to search for." },
    { input: "a".repeat(61), message: "Use at most 60 characters." },
    { input: "catch 22", message: "Use only letters, spaces, hyphens and apostrophes." },
  ])("shows “$message” and sends no lookup", async ({ input, message }) => {
    const { api } = await renderApp();

    await searchFor(input);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(api.countRequests("getLookup")).toBe(0);
  });

  test("removes the message when the text becomes valid", async () => {
    await renderApp();
    await typeText(FIELD_LABEL, "catch 22");

    await typeText(FIELD_LABEL, "catch");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("trims, collapses spaces and folds a curly apostrophe", async () => {
    const { api } = await renderApp();

    await searchFor("  Café   o’clock ");

    expect(api.requests).toContainEqual({ method: "getLookup", args: ["Café o'clock"] });
  });
});

describe("autocomplete", () => {
  test("a tap on a completion opens its results", async () => {
    await renderApp();
    await typeAndAwaitCompletions("av");

    await press("avoid");

    expect(screen.getByText("Stay clear of")).toBeOnTheScreen();
  });

  test("the arrow puts the completion in the field", async () => {
    await renderApp();
    await typeAndAwaitCompletions("av");

    await press("Insert avoid");

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("avoid");
  });

  test("offers to search for text that has no completions", async () => {
    await renderApp();
    await typeAndAwaitCompletions("xyzzy");

    await press("Search for “xyzzy”");

    expect(screen.getByText("No suggestions for 'xyzzy'")).toBeOnTheScreen();
  });

  test("clearing the field returns to the shortcuts", async () => {
    await renderApp();
    await typeAndAwaitCompletions("av");

    await press("Clear text");

    expect(getRowLabels("completion-row")).toEqual([]);
    expect(screen.getByText("Saved terms")).toBeOnTheScreen();
  });
});

describe("shortcuts", () => {
  test("lists the 10 most recent lookups", async () => {
    const services = createSampleServices();
    storeHistory(services, buildTerms(12));

    await renderApp({ services });

    expect(getRowLabels("recent-row")).toEqual(buildTerms(10));
  });

  test("a repeated lookup moves to the top", async () => {
    const services = createSampleServices();
    storeHistory(services, ["dodge", "show"]);
    await renderApp({ services });

    await press("show");
    await press("New search");

    expect(getRowLabels("recent-row")).toEqual(["show", "dodge"]);
  });

  test("counts the saved terms", async () => {
    const services = createSampleServices();
    storeSavedTerms(services, ["eschew", "shun"]);

    await renderApp({ services });

    expect(screen.getByRole("button", { name: "Saved terms, 2" })).toBeOnTheScreen();
  });

  test("a sample term on a fresh install is looked up", async () => {
    const { api } = await renderApp();

    await press("Look up wondrous");

    expect(api.requests).toContainEqual({ method: "getLookup", args: ["wondrous"] });
  });
});

test("the placeholder is shorter at 200% text size", async () => {
  await renderApp({ fontScale: 2 });

  expect(screen.getByPlaceholderText("Type a word")).toBeOnTheScreen();
});
