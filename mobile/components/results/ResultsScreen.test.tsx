import { screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { buildSense } from "../../services/fakes/builders";
import { advanceTime, flushUpdates, renderApp } from "../../testing/renderApp";
import { getSections, getTerms } from "../../testing/resultRows";
import { createSampleServices } from "../../testing/sampleData";
import { storeSettings } from "../../testing/storedData";
import { press, pressSuggestion } from "../../testing/userActions";

const AVOID_URL = "/results?q=avoid";
const SHOW_URL = "/results?q=show";
const DODGE_URL = "/results?q=dodge";

describe("request states", () => {
  test("shows a skeleton from 200 ms until the response arrives", async () => {
    const services = createSampleServices();
    const resumeResponses = services.api.pauseResponses();
    await renderApp({ url: SHOW_URL, services });
    expect(screen.queryByRole("progressbar")).toBeNull();
    await advanceTime(200);
    expect(screen.getByRole("progressbar", { name: "Loading suggestions" })).toBeOnTheScreen();

    resumeResponses();
    await flushUpdates();

    expect(screen.queryByRole("progressbar")).toBeNull();
    expect(screen.getByText("Make visible")).toBeOnTheScreen();
  });

  test("a control that is set before the response applies to its rows", async () => {
    const services = createSampleServices();
    const resumeResponses = services.api.pauseResponses();
    await renderApp({ url: DODGE_URL, services });
    await press("A–Z", "radio");

    resumeResponses();
    await flushUpdates();

    expect(getSections().map(getTerms)).toEqual([["avoid", "duck", "show"]]);
  });

  test.each([
    { failure: "network", title: "You're offline" },
    { failure: "timeout", title: "Couldn't load suggestions" },
    { failure: "server", title: "Couldn't load suggestions" },
  ] as const)("a $failure error shows “$title”, and Retry loads", async ({ failure, title }) => {
    const services = createSampleServices();
    services.api.setFailure(failure);
    await renderApp({ url: SHOW_URL, services });
    expect(screen.getByText(title)).toBeOnTheScreen();

    services.api.setFailure(null);
    await press("Retry");

    expect(screen.getByText("Make visible")).toBeOnTheScreen();
  });

  test("an unknown term offers 3 spelling alternatives", async () => {
    const services = createSampleServices();
    services.api.addCompletions("shwo", ["show", "shoe", "shown", "shower"]);

    await renderApp({ url: "/results?q=shwo", services });

    expect(screen.getByText("No suggestions for 'shwo'")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^sho/ })).toHaveLength(3);
  });

  test("a tap on a spelling alternative looks it up", async () => {
    const services = createSampleServices();
    services.api.addCompletions("shwo", ["show"]);
    await renderApp({ url: "/results?q=shwo", services });

    await press("show");

    expect(screen.getByText("Make visible")).toBeOnTheScreen();
  });

  test("a failed remainder keeps the loaded rows and can be retried", async () => {
    const services = createSampleServices();
    services.api.setFailure("server", "getMoreSuggestions");
    await renderApp({ url: AVOID_URL, services });
    await press("Show 40 more");
    expect(screen.getByText("Couldn't load the rest")).toBeOnTheScreen();

    services.api.setFailure(null);
    await press("Retry");

    expect(screen.getByRole("button", { name: "Show 14 more" })).toBeOnTheScreen();
  });

  test("names the headword when the results are for another form", async () => {
    const services = createSampleServices();
    services.api.addLookup("avoided", [buildSense({ headword: "avoid", terms: ["evade"] })]);

    await renderApp({ url: "/results?q=avoided", services });

    expect(screen.getByText("Showing results for “avoid”")).toBeOnTheScreen();
  });
});

describe("controls", () => {
  test("start from the defaults in Settings", async () => {
    const services = createSampleServices();
    storeSettings(services, { sort: "alpha", grouped: true });

    await renderApp({ url: SHOW_URL, services });

    expect(screen.getByRole("radio", { name: "A–Z" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Grouped" })).toBeChecked();
  });

  test("Grouped is visible and disabled for a single sense", async () => {
    await renderApp({ url: DODGE_URL });

    expect(screen.getByRole("checkbox", { name: "Grouped" })).toBeDisabled();
  });

  test("the register filter reaches suggestions beyond the first response", async () => {
    await renderApp({ url: AVOID_URL });

    await press("Slang", "radio");

    expect(getSections().map(getTerms)).toEqual([["skive"], []]);
    expect(screen.getByText("No slang suggestions for this meaning")).toBeOnTheScreen();
  });

  test("the register filter carries over to the next lookup", async () => {
    await renderApp({ url: DODGE_URL });
    await press("Neutral", "radio");

    await pressSuggestion("show");

    expect(screen.getByRole("radio", { name: "Neutral" })).toBeChecked();
  });

  test("Show all resets a filter that hides every row", async () => {
    await renderApp({ url: DODGE_URL });
    await press("Literary", "radio");

    await press("Show all");

    expect(getSections().map(getTerms)).toEqual([["duck", "show", "avoid"]]);
  });

  test("the last page removes Show more", async () => {
    await renderApp({ url: AVOID_URL });
    await press("Show 40 more");

    await press("Show 14 more");

    expect(getSections()[0]).toHaveLength(74);
    expect(screen.queryByText(/^Show \d+ more$/)).toBeNull();
  });
});

test("no horizontal scroll view accepts the tap on the status bar", async () => {
  await renderApp({ url: SHOW_URL });

  const scrollViews = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({ props }) => props.horizontal);

  expect(scrollViews.map(({ props }) => props.scrollsToTop)).toEqual([false, false]);
});

describe("header", () => {
  test("a second tap on the bookmark removes the term from Saved", async () => {
    await renderApp({ url: DODGE_URL });
    await press("Save");

    await press("Remove from Saved");

    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });

  test("a failed save is shown", async () => {
    const { storage } = await renderApp({ url: DODGE_URL });
    storage.failWrites = true;

    await press("Save");

    expect(screen.getByTestId("toast")).toHaveTextContent("Couldn't save the change. Try again.");
  });

  test("the speaker reports a device without an English voice", async () => {
    const { speech } = await renderApp({ url: DODGE_URL });
    speech.voices = [{ id: "french-voice", language: "fr-FR" }];

    await press("Pronounce");

    expect(screen.getByText("Pronunciation unavailable on this device")).toBeOnTheScreen();
  });
});
