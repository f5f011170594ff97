import { expect, test } from "vitest";

import {
  exampleRecordSchema,
  suggestionRecordSchema,
  translationRecordSchema,
} from "./index-files";

test("a suggestion record lists term, score, relation and register in that order", () => {
  expect(suggestionRecordSchema.safeParse(["shun", 0.9, "synonym", "neutral"]).success).toBe(true);
  expect(suggestionRecordSchema.safeParse(["shun", 0.9, "neutral", "synonym"]).success).toBe(false);
});

test("a translation record may cover only some languages", () => {
  const record = { headword: "avoid", translations: { fr: ["éviter"] } };
  expect(translationRecordSchema.parse(record)).toEqual(record);
});

test("a translation record rejects an unsupported language", () => {
  const record = { headword: "avoid", translations: { xx: ["éviter"] } };
  expect(translationRecordSchema.safeParse(record).success).toBe(false);
});

test("an example record requires the highlight range", () => {
  const record = { headword: "avoid", examples: [{ sentence: "Avoid it.", senseId: null }] };
  expect(exampleRecordSchema.safeParse(record).success).toBe(false);
});
