import { fireEvent, screen } from "@testing-library/react-native";

import packageManifest from "../../package.json";
import type { FakeServices } from "../../services/fakes/createFakeServices";
import { STORAGE_KEYS } from "../../storage/keys";
import { flushUpdates, renderApp } from "../../testing/renderApp";
import { createSampleServices } from "../../testing/sampleData";
import { storeFailedReport, storeHistory, storeSavedTerms } from "../../testing/storedData";
import { press } from "../../testing/userActions";

function renderSettings(prepareStorage?: (services: FakeServices) => void) {
  const services = createSampleServices();
  prepareStorage?.(services);
  return renderApp({ url: "/settings", services });
}

function readSettings({ storage }: FakeServices) {
  return JSON.parse(storage.items.get(STORAGE_KEYS.settings) ?? "{}");
}

describe("defaults", () => {
  test("stores the sort order", async () => {
    const services = await renderSettings();

    await press("A–Z", "radio");

    expect(readSettings(services).sort).toBe("alpha");
  });

  test("stores the grouped state", async () => {
    const services = await renderSettings();

    fireEvent(screen.getByLabelText("Grouped"), "valueChange", true);
    await flushUpdates();

    expect(readSettings(services).grouped).toBe(true);
  });

  test("stores the translation language", async () => {
    const services = await renderSettings();
    await press("Translate to, French");

    await press("Spanish", "radio");

    expect(readSettings(services).targetLang).toBe("es");
  });

  test("stores the speech rate rounded to a tenth", async () => {
    const services = await renderSettings();

    fireEvent(screen.getByLabelText("Speech rate"), "valueChange", 1.2000000476837158);
    await flushUpdates();

    expect(readSettings(services).speechRate).toBe(1.2);
    expect(screen.getByText("1.2×")).toBeOnTheScreen();
  });

  test("shows a failed write", async () => {
    const { storage } = await renderSettings();
    storage.failWrites = true;

    await press("A–Z", "radio");

    expect(screen.getByTestId("toast")).toHaveTextContent("Couldn't save the change. Try again.");
  });
});

describe.each([
  { label: "Clear history", key: STORAGE_KEYS.history, storeTerms: storeHistory },
  { label: "Clear saved", key: STORAGE_KEYS.savedTerms, storeTerms: storeSavedTerms },
])("$label", ({ label, key, storeTerms }) => {
  test("clears after a confirmation", async () => {
    const { dialogs, storage } = await renderSettings((services) => storeTerms(services, ["shun"]));

    await press(label);

    expect(dialogs.requests).toMatchObject([{ title: `${label}?` }]);
    expect(storage.items.get(key) ?? "").toBe("");
  });

  test("keeps the data if the user cancels", async () => {
    const { dialogs, storage } = await renderSettings((services) => storeTerms(services, ["shun"]));
    dialogs.confirmResult = false;

    await press(label);

    expect(storage.items.get(key)).toContain("shun");
  });

  test("is disabled without data", async () => {
    await renderSettings();

    expect(screen.getByRole("button", { name: label })).toBeDisabled();
  });
});

describe("reports", () => {
  test("Retry sends a failed report", async () => {
    const { api } = await renderSettings((services) =>
      storeFailedReport(services, "attempts_exhausted")
    );
    expect(screen.getByText("Couldn't be sent")).toBeOnTheScreen();

    await press("Retry the report on escape");

    expect(api.reports).toHaveLength(1);
    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  test("a failed report can be deleted", async () => {
    await renderSettings((services) => storeFailedReport(services, "rejected"));

    await press("Delete the report on escape");

    expect(screen.queryByTestId("report-row")).toBeNull();
  });

  test("names the daily limit as the cause", async () => {
    await renderSettings((services) => storeFailedReport(services, "daily_limit"));

    expect(screen.getByText("Daily limit reached")).toBeOnTheScreen();
  });
});

describe("about", () => {
  test("shows the version", async () => {
    await renderSettings();

    expect(screen.getByText(`Akin ${packageManifest.version}`)).toBeOnTheScreen();
  });

  test("opens the credits", async () => {
    await renderSettings();

    await press("Credits and licences");

    expect(screen.getByText("WordNet 3.1")).toBeOnTheScreen();
  });
});
