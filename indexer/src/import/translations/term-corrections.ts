import type { LanguageCode } from "@akin/contract";

import { readSlurs } from "./profanities";
import { applyReplacements, type Replacement } from "./replacements";
import { findRespellings, rejectUnknownWords, type Respellings } from "./respellings";

/** Returns the term in its language's current spelling, or "" if it must not be listed. */
export type TermCorrector = (term: string) => string;

const CORRECTION_RULES: Partial<Record<LanguageCode, Replacement[]>> = {
  // Czech and Polish verbs have a placeholder for their object: "zbavit se čeho".
  cs: [[/(?: (?:[kosvz]|do|na|od|po|pro|za))? (?:ně)?(?:čeho|čemu|čím|koho|komu|kým)$/, ""]],
  pl: [[/(?: (?:[owz]|do|na|nad|od|po|za))? (?:czegoś|czemuś|czymś|kogoś|komuś|kimś)$/, ""]],
  // A single hiragana is a particle or an affix.
  ja: [[/^\p{Script=Hiragana}$/u, ""]],
  // The 1990 orthographic agreement dropped the diaeresis and these accents.
  pt: [
    [/(?<=[qg])ü/g, "u"],
    [/éi(?=[ac])/g, "ei"],
    [/ôo/g, "oo"],
  ],
  tr: [
    // The dictionary was scanned, and reads an initial "l" as "I".
    [/(?<=^| )I(?=[aâeıioöuü])/g, "l"],
    // It also keeps the hyphens of line breaks.
    [/- /g, ""],
    // A definition has "or" or "such as", or starts with "this"; "ABD" is a region marker.
    [/^(?:.* (?:veya|gibi) .*|bu \S+ \S.*|ABD\b.*)$/, ""],
  ],
};

/** The languages whose English dictionaries have missing accents or spaces. */
const RESPELLED_LANGUAGES: LanguageCode[] = ["es", "pt", "tr"];

/** The Czech dictionary copies the capital of "African" to "Africký", but also has the right form. */
function findCapitalizedCzechAdjectives(terms: Set<string>): Respellings {
  const adjectives = [...terms].filter(
    (term) => /^\p{Lu}\S+[cs]ký$/u.test(term) && terms.has(term.toLowerCase())
  );
  return new Map(adjectives.map((adjective) => [adjective, adjective.toLowerCase()]));
}

/**
 * Creates the corrector for `terms`, those of the English dictionaries of `language`.
 * `referenceCounts` holds the number of its other dictionaries that have each term.
 */
export function createTermCorrector(
  language: LanguageCode,
  terms: Set<string>,
  referenceCounts: Map<string, number>
): TermCorrector {
  const respellings: Respellings = new Map([
    // Most phrases of eng-spa lack their spaces, so an unattested word is rarely valid.
    ...(language === "es" ? rejectUnknownWords(terms, referenceCounts) : []),
    ...(language === "cs" ? findCapitalizedCzechAdjectives(terms) : []),
    ...(RESPELLED_LANGUAGES.includes(language) ? findRespellings(terms, referenceCounts) : []),
  ]);
  const rules = CORRECTION_RULES[language] ?? [];
  const slurs = new Set(readSlurs(language));
  return (term) => {
    const correctedTerm = applyReplacements(respellings.get(term) ?? term, rules);
    return slurs.has(correctedTerm) ? "" : correctedTerm;
  };
}
