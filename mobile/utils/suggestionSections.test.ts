import type { Sense } from "@akin/contract";

import { buildSense, buildTerms } from "../services/fakes/builders";
import { buildSections, type ListOptions, mergeSuggestions } from "./suggestionSections";

const DEFAULT_OPTIONS: ListOptions = {
  sort: "relevance",
  grouped: false,
  registerFilter: "all",
  extraPageCounts: {},
};

function buildFirstSection(senses: Sense[], options: Partial<ListOptions> = {}) {
  return buildSections(senses, { ...DEFAULT_OPTIONS, ...options })[0];
}

function getTerms(senses: Sense[], options: Partial<ListOptions> = {}) {
  return buildFirstSection(senses, options).rows.map(({ term }) => term);
}

function truncateSense(sense: Sense, loadedCount: number): Sense {
  return { ...sense, suggestions: sense.suggestions.slice(0, loadedCount) };
}

describe("order", () => {
  test("relevance is score descending, then term ascending", () => {
    const terms = [
      { term: "low", score: 0.1 },
      { term: "tie b", score: 0.5 },
      { term: "high", score: 0.9 },
      { term: "tie a", score: 0.5 },
    ];
    expect(getTerms([buildSense({ terms })])).toEqual(["high", "tie a", "tie b", "low"]);
  });

  test("A–Z ignores case and places accented letters with their base letters", () => {
    const sense = buildSense({ terms: ["Zen", "élan", "fun", "apple", "Easy"] });
    expect(getTerms([sense], { sort: "alpha" })).toEqual(["apple", "Easy", "élan", "fun", "Zen"]);
  });

  test("A–Z sorts the most relevant page, not the whole list", () => {
    const sense = buildSense({ terms: [...buildTerms(20), "aardvark"] });
    expect(getTerms([sense], { sort: "alpha" })).not.toContain("aardvark");
  });
});

describe("top 5", () => {
  test("marks ranks 1 to 5", () => {
    const { rows } = buildFirstSection([buildSense({ terms: buildTerms(7) })]);
    expect(rows.map((row) => row.isTopRanked)).toEqual([
      true,
      true,
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  test("ranks within the filtered rows", () => {
    const sense = buildSense({ terms: [...buildTerms(9), { term: "skive", register: "slang" }] });
    expect(buildFirstSection([sense], { registerFilter: "slang" }).rows).toMatchObject([
      { term: "skive", isTopRanked: true },
    ]);
  });
});

describe("relative score", () => {
  test("is measured against the best suggestion of the unfiltered sense", () => {
    const sense = buildSense({
      terms: [
        { term: "evade", score: 0.4 },
        { term: "skive", score: 0.1, register: "slang" },
      ],
    });
    expect(buildFirstSection([sense], { registerFilter: "slang" }).rows[0].relativeScore).toBe(
      0.25
    );
  });

  test("is 0 if every score is 0", () => {
    const sense = buildSense({ terms: [{ term: "evade", score: 0 }] });
    expect(buildFirstSection([sense]).rows[0].relativeScore).toBe(0);
  });
});

describe("paging", () => {
  test.each([
    { total: 20, extraPageCount: 0, rowCount: 20, nextPageCount: 0 },
    { total: 21, extraPageCount: 0, rowCount: 20, nextPageCount: 1 },
    { total: 110, extraPageCount: 0, rowCount: 20, nextPageCount: 40 },
    { total: 110, extraPageCount: 1, rowCount: 60, nextPageCount: 40 },
    { total: 110, extraPageCount: 2, rowCount: 100, nextPageCount: 10 },
    { total: 110, extraPageCount: 3, rowCount: 110, nextPageCount: 0 },
  ])(
    "$total suggestions after $extraPageCount presses give $rowCount rows and offer $nextPageCount",
    ({ total, extraPageCount, rowCount, nextPageCount }) => {
      const section = buildFirstSection([buildSense({ terms: buildTerms(total) })], {
        extraPageCounts: { s1: extraPageCount },
      });
      expect([section.rows.length, section.nextPageCount]).toEqual([rowCount, nextPageCount]);
    }
  );

  test("pages each sense separately", () => {
    const senses = ["a", "b"].map((id) => buildSense({ id, terms: buildTerms(30) }));
    const sections = buildSections(senses, { ...DEFAULT_OPTIONS, extraPageCounts: { b: 1 } });
    expect(sections.map(({ rows }) => rows.length)).toEqual([20, 30]);
  });

  test("filters before it pages", () => {
    const sense = buildSense({
      terms: [...buildTerms(50), { term: "shun", register: "literary" }],
    });
    expect(getTerms([sense], { registerFilter: "literary" })).toEqual(["shun"]);
  });

  test("needs the remainder once every loaded row is visible", () => {
    const sense = truncateSense(buildSense({ terms: buildTerms(74) }), 60);
    expect(buildFirstSection([sense], { extraPageCounts: { s1: 1 } })).toMatchObject({
      nextPageCount: 0,
      needsRemainder: true,
    });
  });

  test("needs the remainder before it can call a filtered sense empty", () => {
    const sense = truncateSense(buildSense({ terms: buildTerms(74) }), 60);
    expect(buildFirstSection([sense], { registerFilter: "slang" }).needsRemainder).toBe(true);
  });
});

describe("merge", () => {
  const senses = [
    buildSense({ id: "a", terms: [{ term: "Duck", score: 0.4 }] }),
    buildSense({ id: "b", terms: [{ term: "duck", score: 0.8, register: "familiar" }] }),
  ];
  const suggestions = senses.flatMap((sense) => sense.suggestions);

  test("keeps the best-scoring suggestion of each lowercased term", () => {
    expect(mergeSuggestions(suggestions)).toMatchObject([
      { term: "duck", score: 0.8, register: "familiar", senseId: "b" },
    ]);
  });

  test("records every matching sense", () => {
    expect(mergeSuggestions(suggestions)[0].senseIds).toEqual(["a", "b"]);
  });

  test("filters before it merges", () => {
    expect(getTerms(senses, { grouped: true, registerFilter: "neutral" })).toEqual(["Duck"]);
  });

  test("leaves a single sense with its gloss", () => {
    expect(buildFirstSection([senses[0]], { grouped: true }).sense).toBe(senses[0]);
  });
});
