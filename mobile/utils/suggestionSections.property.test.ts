import { REGISTERS, type Sense } from "@akin/contract";
import fc from "fast-check";

import { buildSense } from "../services/fakes/builders";
import { buildSections, type ListOptions, mergeSuggestions } from "./suggestionSections";

fc.configureGlobal({ seed: 20_270_110, numRuns: 150 });

// Few letters and few scores, so that duplicates, case variants and ties are common.
const suggestionArbitrary = fc.record({
  term: fc.string({ unit: fc.constantFrom(..."abcdAB"), minLength: 1, maxLength: 3 }),
  score: fc.integer({ min: 0, max: 20 }).map((step) => step / 20),
  register: fc.constantFrom(...REGISTERS),
});

const sensesArbitrary: fc.Arbitrary<Sense[]> = fc
  .array(
    fc.uniqueArray(suggestionArbitrary, {
      selector: ({ term }) => term.toLowerCase(),
      maxLength: 70,
      size: "max",
    }),
    { minLength: 1, maxLength: 4 }
  )
  .map((termLists) => termLists.map((terms, index) => buildSense({ id: `s${index}`, terms })));

const optionsArbitrary: fc.Arbitrary<ListOptions> = fc.record({
  sort: fc.constantFrom("relevance", "alpha"),
  grouped: fc.boolean(),
  registerFilter: fc.constantFrom("all", "all", ...REGISTERS),
  extraPageCounts: fc.record({ s0: fc.nat(2), merged: fc.nat(2) }),
});

function assertForAllLists(predicate: (senses: Sense[], options: ListOptions) => void) {
  fc.assert(fc.property(sensesArbitrary, optionsArbitrary, predicate));
}

function getLowercaseTerms(rows: { term: string }[]) {
  return rows.map(({ term }) => term.toLowerCase());
}

test("the merge has each term once, with its maximum score and all of its senses", () => {
  assertForAllLists((senses) => {
    const suggestions = senses.flatMap((sense) => sense.suggestions);
    const merged = mergeSuggestions(suggestions);

    expect(getLowercaseTerms(merged)).toEqual([...new Set(getLowercaseTerms(suggestions))]);
    for (const { term, score, senseIds } of merged) {
      const matches = suggestions.filter(
        (other) => other.term.toLowerCase() === term.toLowerCase()
      );
      expect({ score, senseIds }).toEqual({
        score: Math.max(...matches.map((match) => match.score)),
        senseIds: matches.map((match) => match.senseId),
      });
    }
  });
});

test("scores never increase in relevance order", () => {
  assertForAllLists((senses, options) => {
    for (const { rows } of buildSections(senses, { ...options, sort: "relevance" })) {
      const scores = rows.map(({ score }) => score);
      expect(scores).toEqual([...scores].sort((first, second) => second - first));
    }
  });
});

test("terms ascend in A–Z order", () => {
  assertForAllLists((senses, options) => {
    for (const { rows } of buildSections(senses, { ...options, sort: "alpha" })) {
      expect(getLowercaseTerms(rows)).toEqual(getLowercaseTerms(rows).sort());
    }
  });
});

test("both orders highlight the same terms: the first 5 by relevance", () => {
  assertForAllLists((senses, options) => {
    const byRelevance = buildSections(senses, { ...options, sort: "relevance" });
    buildSections(senses, options).forEach(({ rows }, index) => {
      expect(getLowercaseTerms(rows.filter((row) => row.isTopRanked)).sort()).toEqual(
        getLowercaseTerms(byRelevance[index].rows.slice(0, 5)).sort()
      );
    });
  });
});

test("a filter leaves only rows of its register", () => {
  assertForAllLists((senses, options) => {
    const sections = buildSections(senses, { ...options, registerFilter: "slang" });
    const rows = sections.flatMap((section) => section.rows);
    expect(rows.filter(({ register }) => register !== "slang")).toEqual([]);
  });
});

test("Show more keeps every visible row and adds exactly the number that it names", () => {
  assertForAllLists((senses, options) => {
    const [before] = buildSections(senses, options);
    const extraPageCounts = { [before.id]: options.extraPageCounts[before.id] + 1 };
    const [after] = buildSections(senses, { ...options, extraPageCounts });

    expect(after.rows).toHaveLength(before.rows.length + before.nextPageCount);
    expect(getLowercaseTerms(after.rows)).toEqual(
      expect.arrayContaining(getLowercaseTerms(before.rows))
    );
  });
});

test("the order of the input suggestions has no effect", () => {
  assertForAllLists((senses, options) => {
    const reversedSenses = senses.map((sense) => ({
      ...sense,
      suggestions: [...sense.suggestions].reverse(),
    }));
    expect(buildSections(reversedSenses, options).map(({ rows }) => rows)).toEqual(
      buildSections(senses, options).map(({ rows }) => rows)
    );
  });
});
