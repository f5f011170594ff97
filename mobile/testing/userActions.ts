import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import type { Role } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { flushUpdates } from "./renderApp";

export async function press(name: string | RegExp, role: Role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Simulates a tap on a native tab, which Jest cannot query. */
export async function navigateTo(href: Href): Promise<void> {
  act(() => router.navigate(href));
  await flushUpdates();
}

/** Simulates the system's back gesture, and the swipe that dismisses a sheet. */
export async function goBack(): Promise<void> {
  act(() => router.back());
  await flushUpdates();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function searchFor(text: string): Promise<void> {
  await typeText("Word or expression", text);
  fireEvent(screen.getByLabelText("Word or expression"), "submitEditing");
  await flushUpdates();
}

export async function pressSuggestion(term: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId("results-list")).getByText(term));
  await flushUpdates();
}

export async function longPressSuggestion(term: string): Promise<void> {
  const [row] = screen
    .getAllByTestId("suggestion-row")
    .filter((candidate) => within(candidate).queryByText(term) !== null);
  act(() => fireGestureHandler(row.findByType(GestureDetector).props.gesture));
  await flushUpdates();
}

export async function swipeLeft(term: string, distance: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe:${term}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ])
  );
  await flushUpdates();
}
