import { expect, test } from "vitest";

import { pairParagraphs } from "./handbook";

function createPage(...paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<div class="para">${paragraph}</div>`).join("");
}

test("pairs paragraphs by index", () => {
  expect(pairParagraphs(createPage("One", "Two"), createPage("Un", "Deux"))).toEqual([
    { english: "One", foreign: "Un" },
    { english: "Two", foreign: "Deux" },
  ]);
});

test("removes code elements", () => {
  const [pair] = pairParagraphs(createPage("Run <code>ls</code> now"), createPage("Lancez-le"));
  expect(pair.english).toBe("Run now");
});

test("skips a page whose editions differ in paragraph count", () => {
  expect(pairParagraphs(createPage("One", "Two"), createPage("Un"))).toEqual([]);
});
