import { describe, expect, test } from "vitest";

import { admitTerm, resolveSpelling } from "./dictionary-entries";
import { Vocabulary } from "./vocabulary";

function admit(
  text,
  { pos = "verb", languageCount = 1, isInThesaurus = false, readings = [] } = {}
) {
  return admitTerm({ term: { text, readings }, pos, languageCount, isInThesaurus });
}

describe("admitTerm", () => {
  test("a phrase in three languages is suggestible", () => {
    expect(admit("steer clear of", { languageCount: 3 })).toBe("suggestible");
  });

  test("a verb phrase in one language can only be looked up", () => {
    expect(admit("steer clear of")).toBe("lookup_only");
  });

  test("a noun compound in one language is rejected", () => {
    expect(admit("pump housing", { pos: "noun" })).toBe("rejected");
  });

  test("a misspelled term is rejected", () => {
    expect(admit("recieve", { languageCount: 5 })).toBe("rejected");
  });

  test("an inflection of a WordNet lemma is rejected", () => {
    const readings = [{ lemma: "avoid", pos: "verb", tagCount: 1 }];

    expect(admit("avoided", { languageCount: 5, readings })).toBe("rejected");
  });

  test("a gerund that many languages list as a noun is suggestible", () => {
    const readings = [{ lemma: "restructure", pos: "verb", tagCount: 1 }];

    expect(admit("restructuring", { pos: "noun", languageCount: 5, readings })).toBe("suggestible");
  });
});

describe("resolveSpelling", () => {
  function resolve(headword, spelling, pos = "noun") {
    const vocabulary = new Vocabulary();
    vocabulary.addEntry(headword, pos);
    return resolveSpelling(vocabulary, spelling, pos);
  }

  test("a British spelling with a hyphen finds the American entry", () => {
    expect(resolve("watercolor", "water-colour")?.term).toBe("watercolor");
  });

  test("the correct accented spelling becomes the display text", () => {
    expect(resolve("cliche", "cliché")?.displayText).toBe("cliché");
  });

  test("an accent that distinguishes two words is no variant", () => {
    expect(resolve("resume", "résumé")).toBeUndefined();
  });

  test("a phrase is no variant of the word that its letters spell", () => {
    expect(resolve("belong", "be long", "verb")).toBeUndefined();
  });
});
