import { expect, test } from "vitest";

import { getInflection, getReadingWeight } from "./reading-weights";

test.each([
  ["give up", "base"],
  ["gives up", "present"],
  ["giving up", "gerund"],
  ["gave up", "past"],
])("%s is the %s form of a phrasal verb", (form, expected) => {
  expect(getInflection(form, { lemma: "give up", pos: "verb" })).toBe(expected);
});

test("a base form outweighs a comparative of a more frequent lemma", () => {
  const nounWeight = getReadingWeight("cleaner", { lemma: "cleaner", pos: "noun", tagCount: 2 });
  const adjectiveWeight = getReadingWeight("cleaner", { lemma: "clean", pos: "adj", tagCount: 30 });
  expect(nounWeight).toBeGreaterThan(adjectiveWeight);
});
