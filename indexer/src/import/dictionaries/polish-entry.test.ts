import { expect, test } from "vitest";

import { parsePolishEntry } from "./polish-entry";

test("takes the part of speech from the header", () => {
  expect(parsePolishEntry("avoid /əˈvɔɪd/ <V>\n  unikać, uchylać się\n")).toEqual([
    { headwords: ["avoid"], pos: "verb", labels: [], translations: ["unikać", "uchylać się"] },
  ]);
});

test("takes the part of speech from each section", () => {
  const entry =
    "award\nI.  <N> 1.  nagroda\n 2.  [sąd]  odszkodowanie\nII.  <V>  nagradzać (sb - kogoś)\n";
  expect(parsePolishEntry(entry)).toMatchObject([
    { pos: "noun", translations: ["nagroda"] },
    { pos: "noun", translations: ["odszkodowanie"] },
    { pos: "verb", translations: ["nagradzać"] },
  ]);
});

const PHRASAL_VERB_ENTRY = "bump\nI.  <V Phras>bump off  [nieform]  1.  stuknąć\n 2.  sprzątnąć\n";

test("gives the senses of a phrasal verb its own headword", () => {
  expect(parsePolishEntry(PHRASAL_VERB_ENTRY)).toMatchObject([
    { headwords: ["bump off"], translations: ["stuknąć"] },
    { headwords: ["bump off"], translations: ["sprzątnąć"] },
  ]);
});

test("applies the label of a section to all its senses", () => {
  const labels = parsePolishEntry(PHRASAL_VERB_ENTRY).map((sense) => sense.labels);
  expect(labels).toEqual([["colloquial"], ["colloquial"]]);
});

test("reads an idiom whose translation is on the next line", () => {
  expect(
    parsePolishEntry("abandon <V>\n 1.  with abandon (:with :abandon)\n - beztrosko\n")
  ).toEqual([{ headwords: ["with abandon"], pos: null, labels: [], translations: ["beztrosko"] }]);
});

test("skips examples", () => {
  const entry = 'light <Adj>\n 1.  a. jasno\n b.\n      "it is light"  - jest jasno\n';
  expect(parsePolishEntry(entry)).toMatchObject([{ translations: ["jasno"] }]);
});

test("reads lit as literary", () => {
  expect(parsePolishEntry("steed <N>\n  [lit]  rumak\n")[0].labels).toEqual(["literary"]);
});
