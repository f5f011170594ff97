import { group, rollup } from "d3-array";

import { WORD_CLASSES, type WordClass } from "../../lexicon/wordnet";
import type { DefinitionLinks, DefinitionSource } from "../../tables/definition-link-table";
import { raiseToMaximum } from "../../utils/collections";
import type { DefinedTerm } from "./defined-term";
import { findDefinitionTerms, isLemma, type ReadingsByForm } from "./definition-terms";

/** By sense index; the last weight applies to all later senses. */
const PARAPHRASE_WEIGHTS = [1, 0.8, 0.8, 0.6];
/** By sense index; the genus of a later sense is not linked. */
const GENUS_WEIGHTS = [0.4, 0.3];
const SYNONYM_WEIGHT = 0.8;
/** A genus of more headwords than this ("make", "quality") paraphrases none of them. */
export const MAX_GENUS_HEADWORD_COUNT = 50;

interface Link {
  headword: string;
  text: string;
  weight: number;
  isGenus: boolean;
}

function findLinks(entry: DefinedTerm, pos: WordClass, readingsByForm: ReadingsByForm): Link[] {
  const headword = entry.term;
  const synonymLinks = entry.synonyms
    .filter((text) => isLemma(text, pos, readingsByForm))
    .map((text) => ({ headword, text, weight: SYNONYM_WEIGHT, isGenus: false }));
  const senseLinks = entry.definitions.flatMap((definition, senseIndex) => {
    const { paraphrases, genera } = findDefinitionTerms(definition, pos, readingsByForm);
    const weight = PARAPHRASE_WEIGHTS[Math.min(senseIndex, PARAPHRASE_WEIGHTS.length - 1)];
    const linkedGenera = senseIndex < GENUS_WEIGHTS.length ? genera : [];
    const genusWeight = GENUS_WEIGHTS[senseIndex];
    return [
      ...paraphrases.map((text) => ({ headword, text, weight, isGenus: false })),
      ...linkedGenera.map((text) => ({ headword, text, weight: genusWeight, isGenus: true })),
    ];
  });
  return [...synonymLinks, ...senseLinks].filter(({ text }) => text !== headword);
}

function removeGenericGenera(links: Link[]): Link[] {
  const headwordCounts = rollup(
    links.filter(({ isGenus }) => isGenus),
    (genusLinks) => new Set(genusLinks.map(({ headword }) => headword)).size,
    ({ text }) => text
  );
  return links.filter(
    ({ text, isGenus }) => !isGenus || headwordCounts.get(text)! <= MAX_GENUS_HEADWORD_COUNT
  );
}

function mergeLinks(links: Link[]): DefinitionLinks["terms"] {
  const weights = new Map<string, number>();
  links.forEach(({ text, weight }) => raiseToMaximum(weights, text, weight));
  return [...weights].map(([text, weight]) => ({ text, weight }));
}

/** Links each WordNet lemma in `entries` to the lemmas of its word class that define it. */
export function linkDefinitions(
  entries: DefinedTerm[],
  source: DefinitionSource,
  readingsByForm: ReadingsByForm
): DefinitionLinks[] {
  return WORD_CLASSES.flatMap((pos) => {
    const links = entries
      .filter((entry) => entry.pos === pos && isLemma(entry.term, pos, readingsByForm))
      .flatMap((entry) => findLinks(entry, pos, readingsByForm));
    const linksByHeadword = group(removeGenericGenera(links), ({ headword }) => headword);
    return [...linksByHeadword].map(([headword, headwordLinks]) => ({
      headword,
      pos,
      source,
      terms: mergeLinks(headwordLinks),
    }));
  });
}
