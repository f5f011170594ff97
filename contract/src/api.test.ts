import { describe, expect, test } from "vitest";

import {
  examplesResponseSchema,
  languageCodeSchema,
  queryTextSchema,
  reportRequestSchema,
  senseSchema,
  suggestionSchema,
  suggestResponseSchema,
} from "./api";

const SUGGESTION = {
  term: "sidestep",
  score: 0.91,
  relation: "synonym",
  register: "neutral",
  senseId: "s1",
};

const REPORT = {
  id: "7d5c1f0e-3b1a-4c55-9a57-0c2f1f6f2a10",
  query: "avoid",
  senseId: "s1",
  suggestion: "escape",
  reason: "wrong_meaning",
  createdAt: "2026-01-01T00:00:00.000Z",
};

describe("queryTextSchema", () => {
  test("cleans the text and keeps its letter case", () => {
    expect(queryTextSchema.parse("  One\u2019s   Own ")).toBe("One's Own");
  });

  test.each([
    [" ", "must contain at least 1 character"],
    ["a".repeat(61), "must contain at most 60 characters"],
    ["b4", "must contain only letters, spaces, hyphens and apostrophes"],
  ])("names the rule that %j violates", (input, message) => {
    expect(queryTextSchema.safeParse(input).error?.issues).toMatchObject([{ message }]);
  });
});

describe("response schemas", () => {
  test("a sense needs no headword", () => {
    const sense = {
      id: "s1",
      pos: "verb",
      gloss: "keep away",
      suggestions: [SUGGESTION],
      total: 1,
    };
    expect(senseSchema.parse(sense)).toEqual(sense);
  });

  test("a field that a newer server adds is ignored", () => {
    expect(suggestionSchema.parse({ ...SUGGESTION, frequency: 3 })).toEqual(SUGGESTION);
  });

  test.each([{ score: -0.1 }, { score: 1.1 }, { relation: "antonym" }, { register: "formal" }])(
    "a suggestion with %j is rejected",
    (change) => {
      expect(suggestionSchema.safeParse({ ...SUGGESTION, ...change }).success).toBe(false);
    }
  );

  test("more than 8 completions are rejected", () => {
    expect(suggestResponseSchema.safeParse(Array(9).fill("avoid")).success).toBe(false);
  });

  test("more than 5 examples are rejected", () => {
    const example = { term: "a", sentence: "a", senseId: null, highlight: { start: 0, end: 1 } };
    expect(examplesResponseSchema.safeParse(Array(5).fill(example)).success).toBe(true);
    expect(examplesResponseSchema.safeParse(Array(6).fill(example)).success).toBe(false);
  });

  test("English is not a target language", () => {
    expect(languageCodeSchema.safeParse("en").success).toBe(false);
  });
});

describe("reportRequestSchema", () => {
  test("defaults the comment to an empty string", () => {
    expect(reportRequestSchema.parse(REPORT).comment).toBe("");
  });

  test("accepts a comment of 300 characters", () => {
    const comment = "a".repeat(300);
    expect(reportRequestSchema.parse({ ...REPORT, comment }).comment).toBe(comment);
  });

  test("accepts an emoji in the comment", () => {
    expect(reportRequestSchema.parse({ ...REPORT, comment: "🙂" }).comment).toBe("🙂");
  });

  test.each([
    ["id", "not-a-uuid"],
    ["query", ""],
    ["senseId", "s/1"],
    ["suggestion", "b4"],
    ["reason", "boring"],
    ["comment", "a".repeat(301)],
    ["comment", "a\0"],
    ["comment", "\uD83D"],
    ["createdAt", "yesterday"],
  ])("rejects an invalid %s (case %#)", (field, value) => {
    const { error } = reportRequestSchema.safeParse({ ...REPORT, [field]: value });
    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });
});
