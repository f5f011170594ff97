import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { mo, po } from "gettext-parser";

import { appendToList } from "../../utils/collections";
import { getLocaleLanguage } from "./locales";
import type { SegmentPair } from "./segment-pair";

/** The directories that hold the catalogues, relative to the root of the unpacked packages. */
const CATALOGUE_DIRECTORIES = [
  "usr/share/games/flare/mods",
  "usr/share/games/supertux2",
  "usr/share/games/wesnoth/1.16/locale",
  "usr/share/games/widelands/data/locale",
  "usr/share/naev/dat/gettext",
  "usr/share/unknown-horizons/content/lang",
];
/** Any package can add to this directory, so only the listed domains are read from it. */
const SYSTEM_LOCALE_DIRECTORY = "usr/share/locale";
const SYSTEM_DOMAINS = /^(?:cataclysm-dda|freeciv-core|freedroidrpg|gbrainy|warzone2100)\b/;

/** Captures the locale of "fr/LC_MESSAGES/game.mo", "fr.po" and "data.fr.po". */
const CATALOGUE_LOCALE = /([^/]+)\/LC_MESSAGES\/[^/]+\.mo$|([^/.]+)\.po$/;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
}

/** Returns the language of the catalogue at `filePath`, or null if it is not a usable one. */
export function getCatalogueLanguage(filePath: string): string | null {
  const match = CATALOGUE_LOCALE.exec(filePath.replaceAll(path.sep, "/"));
  return match === null ? null : getLocaleLanguage(match[1] ?? match[2]);
}

/** Returns the paths of the gettext catalogues under `packageDirectory`, by language. */
export function findCatalogues(packageDirectory: string): Map<string, string[]> {
  const filePaths = [
    ...CATALOGUE_DIRECTORIES.flatMap((directory) =>
      listFiles(path.join(packageDirectory, directory))
    ),
    ...listFiles(path.join(packageDirectory, SYSTEM_LOCALE_DIRECTORY)).filter((filePath) =>
      SYSTEM_DOMAINS.test(path.basename(filePath))
    ),
  ];
  const pathsByLanguage = new Map<string, string[]>();
  for (const filePath of filePaths) {
    const language = getCatalogueLanguage(filePath);
    if (language !== null) {
      appendToList(pathsByLanguage, language, filePath);
    }
  }
  return pathsByLanguage;
}

/** Returns the translated messages of a .mo or .po file, without the header and fuzzy entries. */
export function readCatalogue(filePath: string): SegmentPair[] {
  const parser = filePath.endsWith(".mo") ? mo : po;
  const { translations } = parser.parse(readFileSync(filePath));
  return Object.values(translations)
    .flatMap((messages) => Object.values(messages))
    .filter(
      ({ msgid, msgstr, comments }) => msgid && msgstr[0] && !comments?.flag?.includes("fuzzy")
    )
    .map(({ msgid, msgstr }) => ({ english: msgid, foreign: msgstr[0] }));
}
