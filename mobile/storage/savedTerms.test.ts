import { createFakeServices } from "../services/fakes/createFakeServices";
import { createDeviceData } from "./deviceData";
import { createSavedTermActions } from "./savedTerms";

beforeEach(() => {
  jest.useFakeTimers();
});

async function createSavedTerms(terms: string[]) {
  const { storage, createId } = createFakeServices();
  const store = createDeviceData(storage).savedTerms;
  const actions = createSavedTermActions(store, createId);
  for (const term of terms) {
    await actions.toggleSaved(term);
    jest.advanceTimersByTime(1000);
  }
  const getRecords = () => store.getSnapshot().value;
  return { ...actions, getRecords, getTerms: () => getRecords().map((record) => record.term) };
}

describe("toggleSaved", () => {
  test("puts the newest term first", async () => {
    const saved = await createSavedTerms(["shun", "evade"]);
    expect(saved.getTerms()).toEqual(["evade", "shun"]);
  });

  test("removes a term with the same normalized form and returns it", async () => {
    const saved = await createSavedTerms(["one's own"]);
    const [savedTerm] = saved.getRecords();
    expect(await saved.toggleSaved(" One\u2019s  own")).toEqual({ status: "removed", savedTerm });
    expect(saved.getTerms()).toEqual([]);
  });

  test("treats two concurrent calls as a save and a removal", async () => {
    const saved = await createSavedTerms([]);
    const outcomes = await Promise.all([saved.toggleSaved("shun"), saved.toggleSaved("shun")]);
    expect(outcomes.map((outcome) => outcome.status)).toEqual(["saved", "removed"]);
  });
});

describe("restoreSavedTerm", () => {
  test("restores the position and the note", async () => {
    const saved = await createSavedTerms(["shun", "evade", "dodge"]);
    await saved.updateNote(saved.getRecords()[1].id, "Chapter two");
    const recordsBefore = saved.getRecords();
    await saved.removeSavedTerm(recordsBefore[1].id);
    expect(saved.getTerms()).toEqual(["dodge", "shun"]);
    await saved.restoreSavedTerm(recordsBefore[1]);
    expect(saved.getRecords()).toEqual(recordsBefore);
  });

  test("does not duplicate a term that was saved again meanwhile", async () => {
    const saved = await createSavedTerms(["shun"]);
    const [removedTerm] = saved.getRecords();
    await saved.removeSavedTerm(removedTerm.id);
    await saved.toggleSaved("shun");
    await saved.restoreSavedTerm(removedTerm);
    expect(saved.getRecords()).toEqual([removedTerm]);
  });
});

describe("updateNote", () => {
  test("stores 200 characters", async () => {
    const saved = await createSavedTerms(["shun"]);
    await saved.updateNote(saved.getRecords()[0].id, "a".repeat(200));
    expect(saved.getRecords()[0].note).toHaveLength(200);
  });

  test("refuses 201 characters", async () => {
    const saved = await createSavedTerms(["shun"]);
    expect(await saved.updateNote(saved.getRecords()[0].id, "a".repeat(201))).toBe(false);
    expect(saved.getRecords()[0].note).toBe("");
  });
});

test("clearSavedTerms removes every term", async () => {
  const saved = await createSavedTerms(["shun", "evade"]);
  await saved.clearSavedTerms();
  expect(saved.getTerms()).toEqual([]);
});
