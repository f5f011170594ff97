import { expect, test } from "vitest";

import {
  decodeDefinitionLinks,
  type DefinitionLinks,
  encodeDefinitionLinks,
  readDefinitionLinks,
} from "./definition-link-table";

const LINKS: DefinitionLinks = {
  headword: "shun",
  pos: "verb",
  source: "gcide",
  terms: [
    { text: "avoid", weight: 1 },
    { text: "eschew", weight: 1 },
    { text: "back away", weight: 0.4 },
  ],
};

test("links decode to the encoded value", () => {
  expect(decodeDefinitionLinks(encodeDefinitionLinks(LINKS))).toEqual(LINKS);
});

test("the row does not depend on the order of the terms", () => {
  const reversedLinks = { ...LINKS, terms: LINKS.terms.toReversed() };
  expect(encodeDefinitionLinks(reversedLinks)).toEqual(encodeDefinitionLinks(LINKS));
});

test("every weight of the committed table is above 0 and at most 1", () => {
  const weights = readDefinitionLinks().flatMap(({ terms }) => terms.map(({ weight }) => weight));
  expect(new Set(weights.map((weight) => weight > 0 && weight <= 1))).toEqual(new Set([true]));
});
