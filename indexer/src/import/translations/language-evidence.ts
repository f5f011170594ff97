import type { LanguageCode } from "@akin/contract";

import type { Alignment } from "../../tables/alignment-table";
import { foldSpelling, transliteratePolishToCzech } from "./cognates";
import type { DirectLinks, TermClass } from "./direct-links";
import { indexAlignments, type ParallelTextEvidence } from "./parallel-text-evidence";
import { readProfanities } from "./profanities";
import { buildRoutes, countTargetTerms, selectDictionariesTo } from "./routes";
import { createTermCorrector, type TermCorrector } from "./term-corrections";
import type { TranslationSources } from "./translation-sources";
import { triangulateTranslations, type Triangulations } from "./triangulate";

/** The dictionary evidence for one term of the target language. */
export interface ForeignTerm {
  /** The translation keys of its direct English translations. */
  keys: string[];
  /** The class of its first link that has one. */
  termClass: TermClass | null;
  /** Its highest triangulation support for any English term. */
  highestSupport: number;
}

/** A translation into a closely related language, in the target language's folded spelling. */
export interface RelatedTranslation {
  spelling: string;
  /** Relative to the best translation. */
  weight: number;
}

export interface LanguageEvidence {
  language: LanguageCode;
  directLinks: DirectLinks;
  triangulations: Triangulations;
  parallelText: ParallelTextEvidence;
  /** Has every term of `directLinks` and `triangulations`. */
  foreignTerms: Map<string, ForeignTerm>;
  relatedTranslations: Map<string, RelatedTranslation[]>;
  /** Null if no source marks the language's common words. */
  commonWords: Set<string> | null;
  profanities: Set<string>;
}

function indexForeignTerms(
  directLinks: DirectLinks,
  triangulations: Triangulations
): Map<string, ForeignTerm> {
  const foreignTerms = new Map<string, ForeignTerm>();
  function addTerm(foreign: string, termClass: TermClass | null): ForeignTerm {
    let term = foreignTerms.get(foreign);
    if (term === undefined) {
      term = { keys: [], termClass: null, highestSupport: 0 };
      foreignTerms.set(foreign, term);
    }
    term.termClass ??= termClass === "name" ? null : termClass;
    return term;
  }

  for (const translations of triangulations.values()) {
    for (const { foreign, termClass, support } of translations) {
      const term = addTerm(foreign, termClass);
      term.highestSupport = Math.max(term.highestSupport, support);
    }
  }
  for (const [key, links] of directLinks) {
    for (const { foreign, termClass } of links) {
      addTerm(foreign, termClass).keys.push(key);
    }
  }
  return foreignTerms;
}

function correctTerms<Link extends { foreign: string }>(
  linksByKey: Map<string, Link[]>,
  correctTerm: TermCorrector
): Map<string, Link[]> {
  return new Map(
    [...linksByKey].map(([key, links]) => [
      key,
      links
        .map((link) => ({ ...link, foreign: correctTerm(link.foreign) }))
        .filter(({ foreign }) => foreign !== ""),
    ])
  );
}

function triangulateKeys(
  language: string,
  keys: Set<string>,
  sources: TranslationSources
): Triangulations {
  const dictionaries = selectDictionariesTo(language, sources.bridgeDictionaries);
  const routes = buildRoutes(dictionaries, sources.directLinksByLanguage);
  const entries = [...keys].map((key) => [key, triangulateTranslations(key, routes)] as const);
  return new Map(entries.filter(([, translations]) => translations.length > 0));
}

/** FreeDict pairs Czech with English only, and in no order, so Polish cognates rank its terms. */
function findPolishTranslations(
  keys: Set<string>,
  sources: TranslationSources
): Map<string, RelatedTranslation[]> {
  return new Map(
    [...triangulateKeys("pl", keys, sources)].map(([key, translations]) => [
      key,
      translations.map(({ foreign, support }) => ({
        spelling: foldSpelling(transliteratePolishToCzech(foreign)),
        weight: support / translations[0].support,
      })),
    ])
  );
}

/** Gathers the evidence for translating the English terms with the translation `keys`. */
export function buildLanguageEvidence(
  language: LanguageCode,
  keys: Set<string>,
  sources: TranslationSources,
  alignments: Alignment[]
): LanguageEvidence {
  const rawDirectLinks: DirectLinks = sources.directLinksByLanguage.get(language) ?? new Map();
  const correctTerm = createTermCorrector(
    language,
    new Set([...rawDirectLinks.values()].flat().map((link) => link.foreign)),
    countTargetTerms(selectDictionariesTo(language, sources.bridgeDictionaries))
  );
  const directLinks = correctTerms(rawDirectLinks, correctTerm);
  const triangulations = correctTerms(triangulateKeys(language, keys, sources), correctTerm);
  return {
    language,
    directLinks,
    triangulations,
    parallelText: indexAlignments(alignments),
    foreignTerms: indexForeignTerms(directLinks, triangulations),
    relatedTranslations: language === "cs" ? findPolishTranslations(keys, sources) : new Map(),
    commonWords: language === "ja" ? sources.commonJapaneseWords : null,
    profanities: readProfanities(language),
  };
}
