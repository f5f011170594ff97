import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, renderApp } from "../../testing/renderApp";
import { getListElements } from "../../testing/resultRows";
import { createSampleServices } from "../../testing/sampleData";
import { storeSavedTerms } from "../../testing/storedData";
import { navigateTo, press, swipeLeft, typeText } from "../../testing/userActions";

const SHORT_SWIPE = 90;
const FULL_SWIPE = 300;

function renderSaved(terms: string[], note?: string) {
  const services = createSampleServices();
  storeSavedTerms(services, terms, note);
  return renderApp({ url: "/saved", services });
}

function getRowLabels() {
  return getListElements("saved-row").map((row) => row.props.accessibilityLabel);
}

test("lists the newest term first", async () => {
  await renderSaved(["eschew"]);
  await navigateTo({ pathname: "/term", params: { term: "dodge" } });
  await press("Save");

  await press("Back");

  expect(getRowLabels()).toEqual(["dodge, Today", "eschew, Today"]);
});

test("a tap opens the results", async () => {
  await renderSaved(["dodge"]);

  await press("dodge, Today");

  expect(screen.getByText("Move out of the way")).toBeOnTheScreen();
});

test("a failed read is not shown as an empty list, and can be retried", async () => {
  const services = createSampleServices();
  storeSavedTerms(services, ["eschew"]);
  services.storage.failReads = true;
  await renderApp({ url: "/saved", services });
  expect(screen.getByText("Couldn't open your saved terms")).toBeOnTheScreen();

  services.storage.failReads = false;
  await press("Retry");

  expect(getRowLabels()).toEqual(["eschew, Today"]);
});

describe("deletion", () => {
  test("a short swipe deletes only after a tap on Delete", async () => {
    await renderSaved(["eschew", "shun"]);
    await swipeLeft("eschew", SHORT_SWIPE);
    expect(getRowLabels()).toHaveLength(2);

    await press("Delete eschew");

    expect(getRowLabels()).toEqual(["shun, Today"]);
  });

  test("a tap on an open row closes it", async () => {
    await renderSaved(["eschew"]);
    await swipeLeft("eschew", SHORT_SWIPE);

    await press("Keep eschew");

    expect(screen.queryByText("Delete")).toBeNull();
  });

  test("an accessibility action deletes without a swipe", async () => {
    await renderSaved(["eschew"]);

    fireEvent(screen.getByTestId("saved-row"), "accessibilityAction");
    await flushUpdates();

    expect(screen.getByText("Saved terms appear here")).toBeOnTheScreen();
  });

  test("Undo restores the term with its note and position", async () => {
    await renderSaved(["eschew", "shun"], "Chapter two");
    await swipeLeft("eschew", FULL_SWIPE);

    await press("Undo");

    expect(getRowLabels()).toEqual(["eschew, Chapter two, Today", "shun, Chapter two, Today"]);
    expect(screen.queryByText("Delete")).toBeNull();
  });

  test("a failed deletion keeps the row and is shown", async () => {
    const { storage } = await renderSaved(["eschew", "shun"]);
    storage.failWrites = true;

    await swipeLeft("eschew", FULL_SWIPE);

    expect(getRowLabels()).toHaveLength(2);
    expect(screen.getByTestId("toast")).toHaveTextContent("Couldn't save the change. Try again.");
  });
});

describe("note", () => {
  test("a saved note appears in the list", async () => {
    await renderSaved(["eschew"]);
    await press("Add note for eschew");
    await typeText("Note", "Chapter two");

    await press("Save note");

    expect(getRowLabels()).toEqual(["eschew, Chapter two, Today"]);
  });

  test("opens with the current note and a limit of 200 characters", async () => {
    await renderSaved(["eschew"], "Chapter two");

    await press("Edit note for eschew");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Chapter two");
    expect(screen.getByLabelText("Note")).toHaveProp("maxLength", 200);
  });

  test("a failed save keeps the text", async () => {
    const { storage } = await renderSaved(["eschew"]);
    await press("Add note for eschew");
    await typeText("Note", "Chapter two");
    storage.failWrites = true;

    await press("Save note");

    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save the note. Try again.");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Chapter two");
  });

  test("discarded changes do not return", async () => {
    await renderSaved(["eschew"], "Chapter two");
    await press("Edit note for eschew");
    await typeText("Note", "Chapter nine");
    await press("Close");

    await press("Edit note for eschew");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Chapter two");
  });
});
