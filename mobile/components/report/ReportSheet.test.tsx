import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, StyleSheet } from "react-native";

import { renderApp } from "../../testing/renderApp";
import { goBack, longPressSuggestion, press, typeText } from "../../testing/userActions";

async function openReportSheet() {
  await longPressSuggestion("performance");
  await press("Report");
}

async function renderReportSheet() {
  const services = await renderApp({ url: "/results?q=show" });
  await openReportSheet();
  return services;
}

function getSheetMaxHeight() {
  return StyleSheet.flatten(screen.getByTestId("sheet").props.style).maxHeight;
}

test("is pre-filled with the query, the suggestion and the sense", async () => {
  await renderReportSheet();

  expect(screen.getByText("show › performance")).toBeOnTheScreen();
  expect(screen.getByText("noun · A public performance")).toBeOnTheScreen();
});

test("offers the five reasons", async () => {
  await renderReportSheet();

  expect(screen.getAllByRole("radio").map((radio) => radio.props.accessibilityLabel)).toEqual([
    "Wrong meaning",
    "Offensive",
    "Misspelled",
    "Wrong register",
    "Other",
  ]);
});

test("limits and counts the comment", async () => {
  await renderReportSheet();

  await typeText("Comment", "Too formal");

  expect(screen.getByLabelText("Comment")).toHaveProp("maxLength", 300);
  expect(screen.getByText("10 / 300")).toBeOnTheScreen();
});

test("Send delivers the reason and the comment, and thanks the user", async () => {
  const { api } = await renderReportSheet();
  await press("Wrong register", "radio");
  await typeText("Comment", " Too formal ");

  await press("Send");

  expect(api.reports).toMatchObject([
    {
      query: "show",
      senseId: "show-2",
      suggestion: "performance",
      reason: "wrong_register",
      comment: "Too formal",
    },
  ]);
  expect(screen.getByTestId("toast")).toHaveTextContent("Thanks, we'll review it");
});

test("the daily limit is shown instead of the thanks", async () => {
  const { api } = await renderReportSheet();
  api.setFailure("daily_report_limit");

  await press("Send");

  expect(screen.getByText("Daily limit of 20 reports reached")).toBeOnTheScreen();
});

test("a report that cannot be stored keeps the sheet and its comment", async () => {
  const { storage } = await renderReportSheet();
  await typeText("Comment", "Too formal");
  storage.failWrites = true;

  await press("Send");

  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save the report. Try again.");
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Too formal");
});

test("Close needs no confirmation without a comment", async () => {
  const { dialogs } = await renderReportSheet();

  await press("Close");

  expect(dialogs.requests).toEqual([]);
  expect(screen.queryByTestId("sheet")).toBeNull();
});

test("Close keeps the comment if the user declines to discard it", async () => {
  const { dialogs } = await renderReportSheet();
  await typeText("Comment", "Too formal");
  dialogs.confirmResult = false;

  await press("Close");

  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Too formal");
});

test("the comment returns after the sheet was swiped away", async () => {
  await renderReportSheet();
  await typeText("Comment", "Too formal");
  await goBack();

  await openReportSheet();

  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Too formal");
});

test("the reason returns after the sheet was swiped away", async () => {
  await renderReportSheet();
  await press("Offensive", "radio");
  await goBack();

  await openReportSheet();

  expect(screen.getByRole("radio", { name: "Offensive" })).toBeChecked();
});

test("the keyboard height is subtracted from the maximum height of the sheet", async () => {
  await renderReportSheet();
  const initialMaxHeight = getSheetMaxHeight();
  const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";

  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));

  expect(getSheetMaxHeight()).toBe(initialMaxHeight - 300);
});
