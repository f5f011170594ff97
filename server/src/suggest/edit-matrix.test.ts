import fc from "fast-check";
import { expect, test } from "vitest";

import { EDIT_COSTS } from "./edit-costs";
import { EditMatrix } from "./edit-matrix";
import { getLetterBit } from "./letter-mask";

test.each([
  ["bend", "bend", 0],
  ["bind", "bend", EDIT_COSTS.vowelSubstitution],
  ["bent", "bend", EDIT_COSTS.similarSoundSubstitution],
  ["benf", "bend", EDIT_COSTS.adjacentKeySubstitution],
  ["benp", "bend", EDIT_COSTS.otherSubstitution],
  ["bned", "bend", EDIT_COSTS.transposition],
  ["bennd", "bend", EDIT_COSTS.doubling],
  ["bel", "bell", EDIT_COSTS.doubling],
  ["bnd", "bend", EDIT_COSTS.omittedVowel],
  ["bed", "bend", EDIT_COSTS.omittedConsonant],
  ["beand", "bend", EDIT_COSTS.extraVowel],
  ["bernd", "bend", EDIT_COSTS.extraConsonant],
  ["be nd", "bend", EDIT_COSTS.separator],
  ["end", "bend", EDIT_COSTS.omittedConsonant + EDIT_COSTS.firstLetter],
])("typing %s for %s costs %d", (query, term, expected) => {
  expect(new EditMatrix(query).computeTermCost(term)).toBeCloseTo(expected);
});

test("no prefix of a term has a lower bound above the term's cost", () => {
  const word = fc.stringMatching(/^[abest ]{1,7}$/);
  const property = fc.property(word, word, (query, term) => {
    const matrix = new EditMatrix(query);
    const lowerBounds = term
      .split("")
      .map((letter, index) => matrix.fillRow(index + 1, letter.charCodeAt(0)));
    expect(Math.max(...lowerBounds)).toBeLessThanOrEqual(matrix.getCost(term.length, query.length));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("every letter whose row is within a cost limit is viable for that limit", () => {
  const word = fc.stringMatching(/^[abest]{2,7}$/);
  const property = fc.property(word, word, (query, term) => {
    const matrix = new EditMatrix(query);
    let parentBound = matrix.fillRow(1, term.charCodeAt(0));
    for (let depth = 2; depth <= term.length; depth++) {
      const code = term.charCodeAt(depth - 1);
      const lowerBound = matrix.fillRow(depth, code);
      expect(
        matrix.getViableLetters(depth - 1, parentBound, lowerBound) & getLetterBit(code)
      ).not.toBe(0);
      parentBound = lowerBound;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("only the query's next letter is viable after an exact prefix at a cost limit of 0", () => {
  const matrix = new EditMatrix("bend");
  const lowerBound = matrix.fillRow(1, "b".charCodeAt(0));
  expect(matrix.getViableLetters(1, lowerBound, 0)).toBe(getLetterBit("e".charCodeAt(0)));
});
