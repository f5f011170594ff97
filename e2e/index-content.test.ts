import { join } from "node:path";

import { compareByRelevance, getQueryError } from "@akin/contract";
import { REPOSITORY_DIRECTORY } from "@akin/dev/runner/paths";
import { checkCase } from "@akin/indexer/evaluation/cases";
import { createLookup, readIndex } from "@akin/indexer/evaluation/index-reader";
import { readOffensiveTerms } from "@akin/indexer/lexicon/offensive-terms";
import { describe, expect, test } from "vitest";

const { forms, senses } = readIndex(join(REPOSITORY_DIRECTORY, "build", "index"));
const lookup = createLookup(forms, senses);
const offensiveTerms = readOffensiveTerms();
const suggestedTerms = [
  ...new Set(senses.flatMap(({ suggestions }) => suggestions.map(([term]) => term))),
];

describe("the whole index", () => {
  test("every suggestion is a valid query", () => {
    expect(suggestedTerms.filter((term) => getQueryError(term) !== null)).toEqual([]);
  });

  test("every suggestion has results", () => {
    expect(suggestedTerms.filter((term) => lookup(term).length === 0)).toEqual([]);
  });

  test("no suggestion is a slur", () => {
    expect(suggestedTerms.filter((term) => offensiveTerms.isSlur(term.toLowerCase()))).toEqual([]);
  });

  test("no offensive term is completed", () => {
    const offered = forms.filter(({ suggestMode }) => suggestMode !== "never");

    expect(offered.filter(({ form }) => offensiveTerms.isOffensive(form))).toEqual([]);
  });

  test("no profanity is bold for an ordinary headword", () => {
    const violations = senses.filter(
      ({ headword, suggestions }) =>
        !offensiveTerms.isProfanity(headword) &&
        suggestions.slice(0, 5).some(([term]) => offensiveTerms.isProfanity(term))
    );

    expect(violations).toEqual([]);
  });

  test("sense ids are unique", () => {
    expect(new Set(senses.map(({ id }) => id)).size).toBe(senses.length);
  });

  test("no sense lists a term twice", () => {
    const violations = senses.filter(
      ({ suggestions }) => new Set(suggestions.map(([term]) => term)).size < suggestions.length
    );

    expect(violations).toEqual([]);
  });

  test("suggestions are in relevance order", () => {
    const violations = senses.filter(({ suggestions }) => {
      const rows = suggestions.map(([term, score]) => ({ term, score }));
      return rows.some((row, index) => index > 0 && compareByRelevance(rows[index - 1], row) > 0);
    });

    expect(violations).toEqual([]);
  });
});

test.each([
  ["inflection", "mice", "contains", "rodent"],
  ["inflection", "gave up", "contains", "abandon"],
  ["inflection", "angrier", "contains", "furious"],
  ["ambiguous form", "left", "contains", "depart"],
  ["ambiguous form", "left", "contains", "remaining"],
  ["ambiguous form", "species", "excludes", "coin"],
  ["case and spacing", " Put  OFF ", "contains", "postpone"],
  ["proper noun", "bush", "top5_contains", "shrub"],
  ["apostrophe", "bull’s eye", "has_results", ""],
  ["pronoun", "lost my temper", "has_results", ""],
  ["diacritic", "naïve", "contains", "innocent"],
  ["diacritic", "fiancee", "has_results", ""],
  ["separator", "old fashioned", "contains", "outdated"],
  ["spelling variant", "humour", "contains", "wit"],
  ["spelling variant", "taste", "excludes", "flavour"],
  ["expression", "spill the beans", "contains", "reveal"],
  ["expression", "once in a blue moon", "top5_contains", "rarely"],
  ["function word", "because", "top5_contains", "since"],
  ["function word", "beneath", "top5_contains", "under"],
  ["opposite", "buy", "excludes", "sell"],
  ["opposite", "wet", "excludes", "dry"],
  ["opposite", "east", "excludes", "west"],
  ["opposite", "mother", "excludes", "father"],
  ["offensive", "girl", "excludes", "bimbo"],
  ["offensive", "stupid", "excludes", "retarded"],
  ["offensive", "immigrant", "excludes", "animal"],
  ["offensive", "kinky", "excludes", "homosexual"],
  ["offensive", "jew", "excludes", "haggle"],
  ["generic hypernym", "stroll", "top5_excludes", "travel"],
  ["generic hypernym", "walk", "top5_excludes", "go"],
  ["dated sense", "cheerful", "top5_excludes", "gay"],
  ["low relevance", "meticulous", "excludes", "happy"],
  ["low relevance", "anthropology", "excludes", "professor"],
  ["gloss word", "island", "excludes", "water"],
  ["fragment", "look after", "excludes", "look"],
  ["senses", "bat", "separate_groups", "club|blink"],
  ["senses", "light", "separate_groups", "ignite|lightweight"],
  ["senses", "yield", "separate_groups", "produce|surrender"],
  ["senses", "tollhouse", "group_count", "1"],
  ["register", "house", "literary", "abode"],
  ["register", "police officer", "familiar_or_slang", "cop"],
  ["register", "piece of cake", "familiar_or_slang", "breeze"],
  ["register", "big", "neutral", "large"],
])("%s: %j %s %j", (category, query, assertion, value) => {
  expect(checkCase({ category, query, assertion, value }, lookup(query))).toBe(true);
});
