import { describe, expect, test } from "vitest";

import { createSuggester, type SuggestTerm } from "./suggester";

type Frequencies = Record<string, number>;

function createTerms(
  frequencies: Frequencies,
  suggestMode: SuggestTerm["suggestMode"]
): SuggestTerm[] {
  return Object.entries(frequencies).map(([form, zipfFrequency]) => ({
    form,
    zipfFrequency,
    suggestMode,
  }));
}

function suggestTerms(query: string, lemmas: Frequencies, inflections: Frequencies = {}): string[] {
  const terms = [...createTerms(lemmas, "completion"), ...createTerms(inflections, "correction")];
  return createSuggester(terms).suggestTerms(query);
}

describe("completions", () => {
  test("are ordered by frequency", () => {
    expect(suggestTerms("avo", { avocado: 3, avoid: 5, avow: 2, dodge: 6 })).toEqual([
      "avoid",
      "avocado",
      "avow",
    ]);
  });

  test("follow the exact match, however rare it is", () => {
    expect(suggestTerms("cat", { cat: 1, catch: 5 })).toEqual(["cat", "catch"]);
  });

  test("are the eight most frequent", () => {
    const lemmas = Object.fromEntries(
      [..."abcdefghij"].map((letter, index) => [`x${letter}`, index])
    );
    expect(suggestTerms("x", lemmas)).toEqual(["xj", "xi", "xh", "xg", "xf", "xe", "xd", "xc"]);
  });

  test("leave out inflections", () => {
    expect(suggestTerms("avo", { avoid: 4 }, { avoided: 5 })).toEqual(["avoid"]);
  });

  test.each([
    ["a missing accent", "caf", "café"],
    ["an added accent", "naïv", "naive"],
    ["a space for a hyphen", "well kn", "well-known"],
    ["a hyphen for a space", "ice-cr", "ice cream"],
    ["a missing space", "icecr", "ice cream"],
    ["a missing apostrophe", "oclo", "o'clock"],
  ])("ignore %s", (_, query, form) => {
    expect(suggestTerms(query, { [form]: 3 })).toEqual([form]);
  });

  test("start with the spelling that was typed", () => {
    expect(suggestTerms("résumé", { resume: 5, résumé: 2 })).toEqual(["résumé", "resume"]);
  });

  test("do not skip a space where a term starts with the query as typed", () => {
    expect(suggestTerms("inf", { infer: 3, "in fact": 5 })).toEqual(["infer"]);
  });
});

describe("corrections", () => {
  test.each([
    ["a doubled letter", "robbin", "robin", "rubbing"],
    ["a single letter for a double one", "pupy", "puppy", "pulpy"],
    ["a wrong vowel", "lomp", "lamp", "loop"],
    ["a similar sound", "kave", "cave", "rave"],
    ["an adjacent key", "cwne", "cane", "cone"],
    ["a transposition", "salst", "salts", "salsa"],
    ["an error after the first letter", "bant", "band", "pant"],
  ])("prefer %s", (_, query, expected, competitor) => {
    expect(suggestTerms(query, { [competitor]: 4.1, [expected]: 4 })[0]).toBe(expected);
  });

  test("prefer the more frequent of two equally near terms", () => {
    expect(suggestTerms("bund", { bend: 4, band: 5 })).toEqual(["band", "bend"]);
  });

  test("include inflections", () => {
    expect(suggestTerms("avoyded", {}, { avoided: 4 })).toEqual(["avoided"]);
  });

  test.each([
    ["a phrase with two errors", "kik the buket", "kick the bucket"],
    ["a misspelled start of a word", "serandip", "serendipity"],
    ["a wrong suffix", "humbleful", "humble"],
    ["a word spelled by ear", "fizix", "physics"],
    ["a needless space", "ice berg", "iceberg"],
    ["an adjacent key in the first letter", "gappy", "happy"],
    ["a missing first letter", "nowledge", "knowledge"],
    ["a missing prefix", "gredients", "ingredients"],
    ["a missing syllable", "rember", "remember"],
    ["a long phrase", "let the cat out off teh bag", "let the cat out of the bag"],
  ])("repair %s", (_, query, form) => {
    expect(suggestTerms(query, { [form]: 3 })).toEqual([form]);
  });

  test("come before an implausible completion", () => {
    expect(suggestTerms("wich", { which: 6, wichita: 1 })).toEqual(["which", "wichita"]);
  });

  test("include an adjacent key in a three-letter prefix", () => {
    expect(suggestTerms("anf", { and: 7, anfractuosity: 0 })[0]).toBe("and");
  });

  test("are left out beside a plausible completion", () => {
    expect(suggestTerms("wint", { winter: 5, want: 5 })).toEqual(["winter"]);
  });

  test("are left out for a common word", () => {
    expect(suggestTerms("bend", { bend: 4, band: 5 })).toEqual(["bend"]);
  });

  test("are left out for a two-letter prefix", () => {
    expect(suggestTerms("ot", { otter: 2, to: 7 })).toEqual(["otter"]);
  });

  test("end where they become much less likely than the best", () => {
    expect(suggestTerms("beleive", { believe: 6, beehive: 2 })).toEqual(["believe"]);
  });

  test.each(["xqzv", "привет", "𝒶𝒷𝒸", "z".repeat(60)])("are empty for %s", (query) => {
    expect(suggestTerms(query, { avoid: 5, dodge: 4 })).toEqual([]);
  });
});

test("an empty index gives no suggestions", () => {
  expect(suggestTerms("avoid", {})).toEqual([]);
});
