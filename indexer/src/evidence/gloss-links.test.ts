import { expect, test } from "vitest";

import { buildSynset } from "../testing/builders";
import { Vocabulary } from "../vocabulary/vocabulary";
import { findGlossLinks, GLOSS_WEIGHTS } from "./gloss-links";

function findWeights(definition) {
  const vocabulary = new Vocabulary();
  const terms = ["large", "heavy", "relating to"];
  terms.forEach((term) => vocabulary.addEntry(term, "adj"));
  const readingsByForm = new Map(terms.map((term) => [term, [{ lemma: term, pos: "adj" }]]));
  const weights = findGlossLinks(
    buildSynset({ pos: "adj", definition }),
    vocabulary,
    readingsByForm
  );
  return Object.fromEntries([...weights].map(([id, weight]) => [terms[id], weight]));
}

test("a clause that is one term has the full weight", () => {
  expect(findWeights("very large")).toEqual({ large: GLOSS_WEIGHTS.clause });
});

test("the first term of a longer clause weighs more than a later one", () => {
  expect(findWeights("large in build, with heavy limbs")).toEqual({
    large: GLOSS_WEIGHTS.genus,
    heavy: GLOSS_WEIGHTS.other,
  });
});

test("a negated term is not linked", () => {
  expect(findWeights("not large or heavy")).toEqual({});
});

test("a relational definition links nothing", () => {
  expect(findWeights("of or relating to large ships")).toEqual({});
});
