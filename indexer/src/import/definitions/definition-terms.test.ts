import { expect, test } from "vitest";

import type { WordClass } from "../../lexicon/wordnet";
import { findDefinitionTerms } from "./definition-terms";
import { createReadings } from "./test-readings";

const READINGS = createReadings({
  noun: ["tent", "circus", "aviation", "fin"],
  verb: ["evade", "shun", "turn", "turn off", "covered"],
  adj: ["large", "covered", "destitute", "agreeable"],
});

test("a clause that consists only of terms gives paraphrases", () => {
  expect(findDefinitionTerms("To evade or shun", "verb", READINGS)).toEqual({
    paraphrases: ["evade", "shun"],
    genera: [],
  });
});

test.each<[string, WordClass, string]>([
  ["a large tent raised on posts", "noun", "tent"],
  ["a circus tent", "noun", "tent"],
  ["to evade by a trick", "verb", "evade"],
  ["to turn off to one side", "verb", "turn off"],
  ["agreeable to the sight", "adj", "agreeable"],
])("the genus of '%s' (%s) is '%s'", (definition, pos, genus) => {
  expect(findDefinitionTerms(definition, pos, READINGS).genera).toEqual([genus]);
});

test("a topic label is not a paraphrase", () => {
  expect(findDefinitionTerms("aviation: a fin", "noun", READINGS).paraphrases).toEqual(["fin"]);
});

test.each([
  ["negated text", "not large"],
  ["a privative adjective", "Destitute of hair"],
  ["a participle", "covered with hair"],
  ["a modifier", "large enough to see"],
  ["a term of another word class", "tent"],
])("%s gives no term", (_, definition) => {
  expect(findDefinitionTerms(definition, "adj", READINGS)).toEqual({ paraphrases: [], genera: [] });
});
