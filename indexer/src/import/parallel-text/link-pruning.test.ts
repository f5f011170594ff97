import { expect, test } from "vitest";

import type { Alignment } from "../../tables/alignment-table";
import { pruneLinks } from "./link-pruning";

function createTable(linkCounts: Record<string, number>): Alignment[] {
  return Object.entries(linkCounts).map(([english, linkCount]) => ({
    english,
    foreign: "pivot",
    linkCount,
  }));
}

test("removes a link with a tiny share of its foreign word", () => {
  expect(pruneLinks([createTable({ big: 500, sword: 4 })])).toEqual([createTable({ big: 500 })]);
});

test("removes a rare link that no other language confirms", () => {
  expect(pruneLinks([createTable({ big: 9, vast: 1 })])).toEqual([createTable({ big: 9 })]);
});

test("keeps a rare link whose English pair recurs in four languages", () => {
  const tables = Array.from({ length: 4 }, () => createTable({ big: 9, vast: 1 }));
  expect(pruneLinks(tables)).toEqual(tables);
});
