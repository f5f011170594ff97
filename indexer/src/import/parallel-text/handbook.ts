import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "node-html-parser";

import { getLocaleLanguage } from "./locales";
import { pairByIndex, type SegmentPair } from "./segment-pair";

const HANDBOOK_DIRECTORY = "usr/share/doc/debian-handbook/html";
const ENGLISH_LOCALE = "en-US";

function extractParagraphs(html: string): string[] {
  const document = parse(html);
  for (const element of document.querySelectorAll("code, pre, .url")) {
    element.remove();
  }
  return document
    .querySelectorAll("div.para")
    .map((paragraph) => paragraph.text.replace(/\s+/g, " "));
}

/** Pairs the paragraphs of two editions of a page by index. Differing counts give no pairs. */
export function pairParagraphs(englishHtml: string, foreignHtml: string): SegmentPair[] {
  return pairByIndex(extractParagraphs(englishHtml), extractParagraphs(foreignHtml)) ?? [];
}

/** Returns the paragraphs of The Debian Administrator's Handbook, if it exists in `language`. */
export function readHandbook(packageDirectory: string, language: string): SegmentPair[] {
  const directory = path.join(packageDirectory, HANDBOOK_DIRECTORY);
  const foreignLocale = readdirSync(directory).find((name) => getLocaleLanguage(name) === language);
  if (foreignLocale === undefined) {
    return [];
  }
  const readPage = (locale: string, pageName: string): string =>
    readFileSync(path.join(directory, locale, pageName), "utf8");
  return readdirSync(path.join(directory, ENGLISH_LOCALE))
    .filter((fileName) => fileName.endsWith(".html"))
    .sort()
    .flatMap((pageName) =>
      pairParagraphs(readPage(ENGLISH_LOCALE, pageName), readPage(foreignLocale, pageName))
    );
}
