import { buildSense } from "../services/fakes/builders";
import { getHeadwordNotice, getSenseKeywords } from "./senseLabels";

describe("getSenseKeywords", () => {
  test("skips a term that already names an earlier sense", () => {
    const senses = [buildSense({ terms: ["smash"] }), buildSense({ terms: ["smash", "ruin"] })];
    expect(getSenseKeywords(senses)).toEqual(["smash", "ruin"]);
  });

  test("repeats a term if the sense has no other", () => {
    const senses = [buildSense({ terms: ["smash"] }), buildSense({ terms: ["smash"] })];
    expect(getSenseKeywords(senses)).toEqual(["smash", "smash"]);
  });
});

describe("getHeadwordNotice", () => {
  test.each([
    { headwords: [undefined], expected: null },
    { headwords: ["avoid", "avoid"], expected: "Showing results for “avoid”" },
    { headwords: ["leaf", "leave"], expected: "Showing results for “leaf” and “leave”" },
    { headwords: [undefined, "see"], expected: "Including results for “see”" },
  ])("$headwords gives $expected", ({ headwords, expected }) => {
    const senses = headwords.map((headword) => buildSense({ headword, terms: [] }));
    expect(getHeadwordNotice(senses)).toBe(expected);
  });
});
