import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { mo, po } from "gettext-parser";
import { expect, onTestFinished, test } from "vitest";

import { getCatalogueLanguage, readCatalogue } from "./catalogues";

const HEADER = 'msgid ""\nmsgstr "Content-Type: text/plain; charset=UTF-8\\n"\n\n';
const MESSAGE = 'msgid "forest"\nmsgstr "forêt"\n\n';

function writeCatalogue(fileName: string, content: string | Buffer): string {
  const directory = mkdtempSync(path.join(tmpdir(), "akin-catalogue-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

test.each([
  ["locale/pt_BR/LC_MESSAGES/game.mo", "pt"],
  ["levels/fr.po", "fr"],
  ["languages/data.el.po", "el"],
  ["locale/nb/LC_MESSAGES/game.mo", "no"],
  ["locale/sr@latin/LC_MESSAGES/game.mo", null],
  ["locale/zh_TW/LC_MESSAGES/game.mo", null],
  ["images/fr.png", null],
])("the language of %s is %s", (filePath, expected) => {
  expect(getCatalogueLanguage(filePath)).toBe(expected);
});

test("reads a compiled catalogue without its header", () => {
  const filePath = writeCatalogue("game.mo", mo.compile(po.parse(HEADER + MESSAGE)));
  expect(readCatalogue(filePath)).toEqual([{ english: "forest", foreign: "forêt" }]);
});

test.each([
  ["fuzzy", '#, fuzzy\nmsgid "river"\nmsgstr "rive"\n'],
  ["untranslated", 'msgid "river"\nmsgstr ""\n'],
])("skips a message that is %s", (_, message) => {
  expect(readCatalogue(writeCatalogue("fr.po", HEADER + message))).toEqual([]);
});
