import { expect, test } from "vitest";

import { getInflectedForms } from "./inflections";

test("a regular verb has its three forms", () => {
  expect(getInflectedForms("avoid", "verb").sort()).toEqual(["avoided", "avoiding", "avoids"]);
});

test("a short verb doubles its final consonant", () => {
  expect(getInflectedForms("hop", "verb").sort()).toEqual(["hopped", "hopping", "hops"]);
});

test("an irregular noun has its plural", () => {
  expect(getInflectedForms("child", "noun")).toEqual(["children"]);
});

test("a phrasal verb inflects its first word", () => {
  expect(getInflectedForms("give up", "verb")).toContain("gave up");
});

test("a noun phrase inflects the word before its preposition", () => {
  expect(getInflectedForms("piece of cake", "noun")).toEqual(["pieces of cake"]);
});

test("a word that only looks inflected is no form", () => {
  expect(getInflectedForms("see", "verb")).not.toContain("seed");
});

test("a one-letter lemma has no plural", () => {
  expect(getInflectedForms("u", "noun")).toEqual([]);
});
