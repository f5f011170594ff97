import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { foldTerm, generalizePronouns, getLookupKeys, removeDiacritics } from "./lookup-keys";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const phrase = fc
  .array(fc.constantFrom("to", "the", "my", "her", "myself", "café", "well-known", "o'clock"), {
    minLength: 1,
  })
  .map((words) => words.join(" "));

test("removeDiacritics keeps the base letters", () => {
  expect(removeDiacritics("déjà vu")).toBe("deja vu");
});

describe("foldTerm", () => {
  test.each(["stove-pipe", "stove pipe", "stovepipe", "stöve'pipe"])("folds %s", (term) => {
    expect(foldTerm(term)).toBe("stovepipe");
  });

  test("is idempotent", () => {
    fc.assert(
      fc.property(phrase, (term) => {
        expect(foldTerm(foldTerm(term))).toBe(foldTerm(term));
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe("generalizePronouns", () => {
  test.each([
    ["make up your mind", "make up one's mind"],
    ["pull someone's leg", "pull one's leg"],
    ["enjoy themselves", "enjoy oneself"],
    ["beside herself", "beside oneself"],
  ])("replaces the pronoun of %s", (term, expected) => {
    expect(generalizePronouns(term)).toBe(expected);
  });

  test.each(["oh my", "army base", "mother tongue"])("leaves %s unchanged", (term) => {
    expect(generalizePronouns(term)).toBe(term);
  });
});

describe("getLookupKeys", () => {
  test("returns one key for a plain word", () => {
    expect(getLookupKeys("avoid")).toEqual(["avoid"]);
  });

  test("orders keys from exact to generalized to particle-free", () => {
    expect(getLookupKeys("to lose my cool")).toEqual([
      "to lose my cool",
      "tolosemycool",
      "to lose one's cool",
      "toloseonescool",
      "lose one's cool",
      "loseonescool",
    ]);
  });

  test("keeps a particle that is the whole query", () => {
    expect(getLookupKeys("the")).toEqual(["the"]);
  });

  test("always starts with the query itself", () => {
    fc.assert(
      fc.property(phrase, (query) => {
        expect(getLookupKeys(query)[0]).toBe(query);
      }),
      PROPERTY_OPTIONS
    );
  });

  test("never repeats a key", () => {
    fc.assert(
      fc.property(phrase, (query) => {
        const keys = getLookupKeys(query);
        expect(new Set(keys).size).toBe(keys.length);
      }),
      PROPERTY_OPTIONS
    );
  });
});
