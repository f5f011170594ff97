import { LegendList } from "@legendapp/list/react-native";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildSense, buildTerms } from "../../services/fakes/builders";
import { flushUpdates, renderApp } from "../../testing/renderApp";
import { createSampleServices } from "../../testing/sampleData";
import { goBack, longPressSuggestion, press } from "../../testing/userActions";

const AVOID_URL = "/results?q=avoid";
const SHOW_URL = "/results?q=show";
const DODGE_URL = "/results?q=dodge";

async function renderLargeEntry() {
  const services = createSampleServices();
  const senses = Array.from({ length: 12 }, (_, index) =>
    buildSense({ id: `break-${index}`, terms: buildTerms(20) })
  );
  services.api.addLookup("break", senses);
  await renderApp({ url: "/results?q=break", services });
}

function scrollListTo(y: number) {
  fireEvent.scroll(screen.UNSAFE_getByType(LegendList), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
}

describe("sense tabs", () => {
  test("a tap selects the meaning", async () => {
    await renderApp({ url: SHOW_URL });

    await press("noun, performance", "tab");

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("noun, performance");
  });

  test("a scroll to the top selects the first meaning", async () => {
    await renderApp({ url: SHOW_URL });
    await press("noun, performance", "tab");

    scrollListTo(0);

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("verb, display");
  });

  test("a new register filter selects the first meaning", async () => {
    await renderApp({ url: SHOW_URL });
    await press("noun, performance", "tab");

    await press("Neutral", "radio");

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("verb, display");
  });

  test("include every meaning of a large entry", async () => {
    await renderLargeEntry();

    expect(screen.getAllByRole("tab")).toHaveLength(12);
  });

  test("are hidden in the merged list", async () => {
    await renderApp({ url: SHOW_URL });

    await press("Grouped", "checkbox");

    expect(screen.queryAllByRole("tab")).toEqual([]);
  });

  test("are hidden for a single sense", async () => {
    await renderApp({ url: DODGE_URL });

    expect(screen.queryAllByRole("tab")).toEqual([]);
  });
});

describe("rows", () => {
  test.each(["evade, top match", "eschew, literary", "escape, related"])(
    "the accessibility label is “%s”",
    async (name) => {
      await renderApp({ url: AVOID_URL });

      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    }
  );

  test("an accessibility action opens the action sheet", async () => {
    await renderApp({ url: DODGE_URL });

    fireEvent(screen.getByLabelText("duck, top match"), "accessibilityAction");
    await flushUpdates();

    expect(screen.getByRole("heading", { name: "duck" })).toBeOnTheScreen();
  });

  test("a long press after a sort opens the actions of the row's new term", async () => {
    await renderApp({ url: DODGE_URL });
    await press("A–Z", "radio");

    await longPressSuggestion("avoid");

    expect(screen.getByRole("heading", { name: "avoid" })).toBeOnTheScreen();
  });

  test("the hint can be dismissed", async () => {
    await renderApp({ url: DODGE_URL });

    await press("Dismiss hint");

    expect(screen.queryByText(/^Hold a word/)).toBeNull();
  });

  test("the hint disappears after the first long press", async () => {
    await renderApp({ url: DODGE_URL });
    expect(screen.getByText(/^Hold a word/)).toBeOnTheScreen();

    await longPressSuggestion("duck");
    await goBack();

    expect(screen.queryByText(/^Hold a word/)).toBeNull();
  });
});

describe("draw distance", () => {
  function getDrawDistance() {
    return screen.UNSAFE_getByType(LegendList).props.drawDistance;
  }

  test("grows when a scroll starts", async () => {
    await renderLargeEntry();
    const initialDistance = getDrawDistance();

    scrollListTo(1);

    expect(getDrawDistance()).toBeGreaterThan(initialDistance);
  });

  test("returns to its minimum with a new sort order", async () => {
    await renderLargeEntry();
    const initialDistance = getDrawDistance();
    scrollListTo(1);

    await press("A–Z", "radio");

    expect(getDrawDistance()).toBe(initialDistance);
  });
});
