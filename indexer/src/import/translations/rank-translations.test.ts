import type { LanguageCode } from "@akin/contract";
import { expect, test } from "vitest";

import type { Alignment } from "../../tables/alignment-table";
import type { BridgeDictionary } from "./bridge-dictionaries";
import type { DirectLink } from "./direct-links";
import type { ProfileSense } from "./headword-profiles";
import { buildLanguageEvidence } from "./language-evidence";
import { rankTranslations } from "./rank-translations";
import { createLink, createLinks } from "./test-links";

interface Scenario {
  language?: LanguageCode;
  links?: Record<string, DirectLink[]>;
  /** For each English key, the terms that all `INTERMEDIATE_LANGUAGES` lead to. */
  triangulations?: Record<string, string[]>;
  alignments?: Alignment[];
  senses?: ProfileSense[];
  isOffensive?: boolean;
  commonJapaneseWords?: string[];
}

const INTERMEDIATE_LANGUAGES = ["sv", "ru"];

function rankScenario(key: string, scenario: Scenario): string[] {
  const {
    language = "fr",
    links = {},
    triangulations = {},
    alignments = [],
    senses = [],
    isOffensive = false,
  } = scenario;
  const keys = Object.keys(triangulations);
  const intermediateLinks = createLinks(
    Object.fromEntries(keys.map((source) => [source, [createLink(source)]]))
  );
  const pairs = keys.flatMap((source) =>
    triangulations[source].map((target) => ({ source, target, pos: null, senseIndex: 0 }))
  );
  const targetLanguage = language === "cs" ? "pl" : language;
  const bridgeDictionaries: BridgeDictionary[] = INTERMEDIATE_LANGUAGES.map((sourceLanguage) => ({
    sourceLanguage,
    targetLanguage,
    pairs,
  }));
  const sources = {
    bridgeDictionaries,
    directLinksByLanguage: new Map([
      [language, createLinks(links)],
      ...INTERMEDIATE_LANGUAGES.map((intermediate) => [intermediate, intermediateLinks] as const),
    ]),
    commonJapaneseWords: new Set(scenario.commonJapaneseWords),
  };
  const evidence = buildLanguageEvidence(language, new Set([key, ...keys]), sources, alignments);
  return rankTranslations({ key, senses, isOffensive }, evidence);
}

const AVOID_LINKS = { avoid: [createLink("fuir"), createLink("éviter")] };

test("returns nothing for an unknown term", () => {
  expect(rankScenario("zzz", { links: AVOID_LINKS })).toEqual([]);
});

test("triangulation translates a term that the dictionary lacks", () => {
  expect(rankScenario("shortcut", { triangulations: { shortcut: ["raccourci"] } })).toEqual([
    "raccourci",
  ]);
});

test("the translation that other languages confirm comes first", () => {
  expect(
    rankScenario("avoid", { links: AVOID_LINKS, triangulations: { avoid: ["éviter"] } })[0]
  ).toBe("éviter");
});

test("the translation whose inflection the parallel text uses comes first", () => {
  const alignments = [{ english: "avoid", foreign: "évitez", linkCount: 20 }];
  expect(rankScenario("avoid", { links: AVOID_LINKS, alignments })[0]).toBe("éviter");
});

test("the most used part of speech comes first", () => {
  const links = { book: [createLink("réserver", { termClass: "verb" }), createLink("livre")] };
  const senses: ProfileSense[] = [
    { termClass: "noun", share: 0.9, synonymKeys: [] },
    { termClass: "verb", share: 0.1, synonymKeys: [] },
  ];
  expect(rankScenario("book", { links, senses })[0]).toBe("livre");
});

test("the translation that a synonym of the main sense shares comes first", () => {
  const links = {
    car: [createLink("nacelle"), createLink("voiture")],
    automobile: [createLink("voiture")],
  };
  const senses: ProfileSense[] = [{ termClass: "noun", share: 1, synonymKeys: ["automobile"] }];
  expect(rankScenario("car", { links, senses })[0]).toBe("voiture");
});

test("a word that translates another term better comes later", () => {
  const links = { paw: [createLink("jambe"), createLink("griffe")] };
  expect(rankScenario("paw", { links, triangulations: { leg: ["jambe"] } })[0]).toBe("griffe");
});

test("a cognate comes first", () => {
  const links = { infirmary: [createLink("hôpital"), createLink("infirmerie")] };
  expect(rankScenario("infirmary", { links })[0]).toBe("infirmerie");
});

test("a profanity is omitted for an inoffensive term that has another translation", () => {
  const links = { mess: [createLink("merde"), createLink("désordre")] };
  expect(rankScenario("mess", { links })).toEqual(["désordre"]);
});

test.each<[LanguageCode, string]>([
  ["it", "leccaculo"],
  ["de", "Arschkriecher"],
  ["fi", "perseennuolija"],
])(
  "a profanity in %s is omitted as the sole candidate of an inoffensive term",
  (language, foreign) => {
    expect(rankScenario("minion", { language, links: { minion: [createLink(foreign)] } })).toEqual(
      []
    );
  }
);

test("a phrase that contains a profanity is omitted", () => {
  expect(rankScenario("lousy", { links: { lousy: [createLink("de merde")] } })).toEqual([]);
});

test("a profanity translates an offensive term", () => {
  const links = { shit: [createLink("merde")] };
  expect(rankScenario("shit", { links, isOffensive: true })).toEqual(["merde"]);
});

test.each<[LanguageCode, string, string, string]>([
  ["fr", "slide", "glisser", "déraper"],
  ["es", "spoon", "cuchara", "cazo"],
  ["pt", "chicken", "frango", "galeto"],
])("an ordinary word in %s that is also slang keeps its rank", (language, key, best, other) => {
  const links = { [key]: [createLink(best), createLink(other, { weight: 0.8 })] };
  const triangulations = { [key]: [best, other] };
  expect(rankScenario(key, { language, links, triangulations })).toEqual([best, other]);
});

test("a common Japanese word comes first", () => {
  const links = { dog: [createLink("狗"), createLink("犬")] };
  expect(rankScenario("dog", { language: "ja", links, commonJapaneseWords: ["犬"] })[0]).toBe("犬");
});

test("the Czech cognate of the Polish translation comes first", () => {
  const links = { city: [createLink("obec"), createLink("město")] };
  expect(
    rankScenario("city", { language: "cs", links, triangulations: { city: ["miasto"] } })[0]
  ).toBe("město");
});

test("a Czech adjective is listed in its masculine form only", () => {
  const links = { blue: [createLink("modré"), createLink("modrý")] };
  expect(rankScenario("blue", { language: "cs", links })).toEqual(["modrý"]);
});

test("a term without links gets an aligned dictionary word", () => {
  const alignments = [{ english: "evade", foreign: "éviter", linkCount: 20 }];
  expect(rankScenario("evade", { links: AVOID_LINKS, alignments })).toEqual(["éviter"]);
});

test("a term without links gets no aligned inflected form", () => {
  const alignments = [{ english: "evade", foreign: "évitez", linkCount: 20 }];
  expect(rankScenario("evade", { links: AVOID_LINKS, alignments })).toEqual([]);
});
