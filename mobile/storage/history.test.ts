import { buildTerms } from "../services/fakes/builders";
import { createFakeServices } from "../services/fakes/createFakeServices";
import { createDeviceData } from "./deviceData";
import { createHistoryActions } from "./history";

async function createHistory(texts: string[]) {
  const { storage, createId } = createFakeServices();
  const store = createDeviceData(storage).history;
  const actions = createHistoryActions(store, createId);
  await Promise.all(texts.map((text) => actions.recordLookup(text)));
  return { ...actions, getTexts: () => store.getSnapshot().value.map((entry) => entry.text) };
}

test("the newest lookup comes first", async () => {
  const history = await createHistory(["avoid", "show"]);
  expect(history.getTexts()).toEqual(["show", "avoid"]);
});

test("a repeated lookup moves to the top, whatever its case and spacing", async () => {
  const history = await createHistory(["give up", "show", " Give  up"]);
  expect(history.getTexts()).toEqual(["Give up", "show"]);
});

test("the 201st lookup drops the oldest entry", async () => {
  const texts = buildTerms(201);
  const history = await createHistory(texts);
  expect(history.getTexts()).toEqual(texts.slice(1).reverse());
});

test("clearHistory removes every entry", async () => {
  const history = await createHistory(["avoid", "show"]);
  await history.clearHistory();
  expect(history.getTexts()).toEqual([]);
});
