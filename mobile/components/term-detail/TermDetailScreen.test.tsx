import { screen } from "@testing-library/react-native";

import { COLORS } from "../../constants/colors";
import { buildSense } from "../../services/fakes/builders";
import { renderApp } from "../../testing/renderApp";
import { createSampleServices } from "../../testing/sampleData";
import { storeSettings } from "../../testing/storedData";
import { navigateTo, press } from "../../testing/userActions";

const AVOID_URL = "/term?term=avoid";

describe("meanings", () => {
  test("lists each sense with its part of speech", async () => {
    await renderApp({ url: "/term?term=show" });

    expect(screen.getByLabelText("verb: make visible")).toBeOnTheScreen();
    expect(screen.getByLabelText("noun: a public performance")).toBeOnTheScreen();
  });

  test("shows three senses until Show all is pressed", async () => {
    const services = createSampleServices();
    const senses = ["a", "b", "c", "d", "e"].map((id) => buildSense({ id, terms: ["snap"] }));
    services.api.addLookup("break", senses);
    await renderApp({ url: "/term?term=break", services });
    expect(screen.getAllByText(/^Gloss of/)).toHaveLength(3);

    await press("Show all 5 meanings");

    expect(screen.getAllByText(/^Gloss of/)).toHaveLength(5);
  });
});

describe("translations", () => {
  test("shows the best translation above the others", async () => {
    await renderApp({ url: AVOID_URL });

    expect(screen.getByTestId("best-translation")).toHaveTextContent("éviter");
    expect(screen.getByText("esquiver, fuir")).toBeOnTheScreen();
  });

  test("the picker changes the language and remembers it", async () => {
    await renderApp({ url: AVOID_URL });

    await press("Language, French");
    await press("German", "radio");
    expect(screen.getByText("vermeiden")).toBeOnTheScreen();

    await press("Back");
    await navigateTo({ pathname: "/term", params: { term: "show" } });
    expect(screen.getByRole("button", { name: "Language, German" })).toBeOnTheScreen();
  });

  test("says when there is none", async () => {
    await renderApp({ url: "/term?term=show" });

    expect(screen.getByText("No French translation for this term")).toBeOnTheScreen();
  });

  test("shows a skeleton while it loads", async () => {
    const services = createSampleServices();
    services.api.pauseResponses();

    await renderApp({ url: AVOID_URL, services });

    expect(screen.getByRole("progressbar", { name: "Loading translations" })).toBeOnTheScreen();
  });

  test("an inline error can be retried", async () => {
    const services = createSampleServices();
    services.api.setFailure("server", "getTranslation");
    await renderApp({ url: AVOID_URL, services });
    expect(screen.getByText("Couldn't load translations")).toBeOnTheScreen();

    services.api.setFailure(null);
    await press("Retry");

    expect(screen.getByText("éviter")).toBeOnTheScreen();
  });
});

describe("examples", () => {
  test("highlights the inflected term", async () => {
    await renderApp({ url: AVOID_URL });

    await press("Examples", "tab");

    expect(screen.getByText("avoiding")).toHaveStyle({
      backgroundColor: COLORS.light.primaryContainer,
    });
  });

  test("says when there are none", async () => {
    await renderApp({ url: "/term?term=show&tab=examples" });

    expect(screen.getByText("No examples for this term yet")).toBeOnTheScreen();
  });

  test("need a connection", async () => {
    const services = createSampleServices();
    services.network.setConnected(false);

    await renderApp({ url: `${AVOID_URL}&tab=examples`, services });

    expect(screen.getByText("Go online to see examples")).toBeOnTheScreen();
  });
});

describe("actions", () => {
  test("Copy copies the term", async () => {
    const { clipboard } = await renderApp({ url: AVOID_URL });

    await press("Copy");

    expect(clipboard.text).toBe("avoid");
  });

  test("Pronounce uses the speech rate from Settings", async () => {
    const services = createSampleServices();
    storeSettings(services, { speechRate: 0.7 });
    await renderApp({ url: AVOID_URL, services });

    await press("Pronounce");

    expect(services.speech.utterances).toMatchObject([{ text: "avoid", rate: 0.7 }]);
  });

  test("Save marks the term as saved", async () => {
    await renderApp({ url: AVOID_URL });

    await press("Save");

    expect(screen.getByRole("button", { name: "Remove from Saved" })).toHaveTextContent("Saved");
  });
});

describe("order of the sections", () => {
  function getSectionOrder() {
    return screen.getAllByText(/^(Meanings|Examples)$/).map(({ props }) => props.children);
  }

  test("the senses precede the tabs", async () => {
    await renderApp({ url: AVOID_URL });

    expect(getSectionOrder()).toEqual(["Meanings", "Examples"]);
  });

  test("a requested tab precedes the senses", async () => {
    await renderApp({ url: `${AVOID_URL}&tab=examples` });

    expect(getSectionOrder()).toEqual(["Examples", "Meanings"]);
  });
});

test("a deep link to the open screen selects its tab", async () => {
  await renderApp({ url: "/term?term=show" });

  await navigateTo({ pathname: "/term", params: { term: "avoid", tab: "examples" } });

  expect(screen.getByRole("tab", { name: "Examples" })).toBeSelected();
});
