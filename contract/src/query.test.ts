import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { cleanQueryText, getQueryError, MAX_QUERY_LENGTH, normalizeQuery } from "./query";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

// Dense in the characters that cleaning changes, which uniformly random code points would miss.
const typedText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..." \t\n\u00A0\u200B\u00AD\u0301\u0308\u2019\u2011`'-aeEIİßΣÅ"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 })
  ),
});

describe("cleanQueryText", () => {
  test.each([
    ["trims", "  avoid ", "avoid"],
    ["collapses white space", "give \t\u00A0\n up", "give up"],
    ["keeps the letter case", "New York", "New York"],
    ["folds a curly apostrophe", "one\u2019s", "one's"],
    ["folds a non-breaking hyphen", "well\u2011known", "well-known"],
    ["removes invisible characters", "\u200Bav\u00ADoid", "avoid"],
    ["composes accents", "cafe\u0301", "caf\u00E9"],
  ])("%s", (_description, input, expected) => {
    expect(cleanQueryText(input)).toBe(expected);
  });

  test("is idempotent", () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(cleanQueryText(cleanQueryText(input))).toBe(cleanQueryText(input));
      }),
      PROPERTY_OPTIONS
    );
  });

  test("leaves only single spaces, and none at either end", () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(cleanQueryText(input)).not.toMatch(/^ | $| {2}|[^\S ]/);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe("normalizeQuery", () => {
  test("cleans and lowercases", () => {
    expect(normalizeQuery("  Piece  OF Cake ")).toBe("piece of cake");
  });

  test("is idempotent", () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(normalizeQuery(normalizeQuery(input))).toBe(normalizeQuery(input));
      }),
      PROPERTY_OPTIONS
    );
  });

  test("gives canonically equivalent inputs the same form", () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(normalizeQuery(input.normalize("NFD"))).toBe(normalizeQuery(input.normalize("NFC")));
      }),
      PROPERTY_OPTIONS
    );
  });

  test("ignores the letter case and padding of English words", () => {
    const words = fc.array(fc.stringMatching(/^[a-z'-]{1,8}$/), { minLength: 1 });
    fc.assert(
      fc.property(words, (parts) => {
        expect(normalizeQuery(` ${parts.join("   ").toUpperCase()}\n`)).toBe(parts.join(" "));
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe("getQueryError", () => {
  test.each(["a", "give up", "jack-o'-lantern", "naïve", "one\u2019s", "避ける"])(
    "accepts %s",
    (input) => {
      expect(getQueryError(input)).toBeNull();
    }
  );

  test.each(["", "   ", "\u200B"])("reports %j as empty", (input) => {
    expect(getQueryError(input)).toBe("empty");
  });

  test.each(["b4", "what?", "a_b", "a/b", "100%", "🙂", "a\0", "\uD800"])(
    "rejects the characters of %j",
    (input) => {
      expect(getQueryError(input)).toBe("invalid_characters");
    }
  );

  test("accepts 60 characters, measured after cleaning", () => {
    expect(getQueryError(`  ${"e\u0301".repeat(MAX_QUERY_LENGTH)}  `)).toBeNull();
  });

  test("rejects 61 characters", () => {
    expect(getQueryError("a".repeat(MAX_QUERY_LENGTH + 1))).toBe("too_long");
  });

  test("counts a letter outside the Basic Multilingual Plane once", () => {
    expect(getQueryError("𠮷".repeat(MAX_QUERY_LENGTH))).toBeNull();
  });

  test("gives the same result before and after cleaning", () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(getQueryError(cleanQueryText(input))).toBe(getQueryError(input));
      }),
      PROPERTY_OPTIONS
    );
  });
});
