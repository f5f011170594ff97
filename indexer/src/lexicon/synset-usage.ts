import { memoize } from "../utils/memoize";
import { POINTER_SYMBOLS, type Synset } from "./wordnet";

export type SynsetUsage = "offensive" | "obscene" | "slang" | "informal" | "dated" | "formal";

/** By the first member of the usage domain's synset. */
const USAGE_BY_DOMAIN: Record<string, SynsetUsage | undefined> = {
  "ethnic slur": "offensive",
  disparagement: "offensive",
  obscenity: "obscene",
  slang: "slang",
  colloquialism: "informal",
  archaism: "dated",
};

const USAGE_BY_DEFINITION: [RegExp, SynsetUsage][] = [
  [
    /\b(?:offensive|derogatory|disparaging|pejorative) (?:term|name|word|slang)|ethnic slur|\((?:offensive|derogatory)/,
    "offensive",
  ],
  [/\b(?:obscene|vulgar) (?:term|word|slang)/, "obscene"],
  [/\(slang\)|\bslang (?:terms?|for|words?)\b|street names?/, "slang"],
  [/\((?:\w+ )?(?:informal|colloquial)|\binformal (?:terms?|words?|names?)\b/, "informal"],
  [
    /\((?:archaic|obsolete|old-fashioned)|\b(?:archaic|obsolete) (?:terms?|words?|names?)\b/,
    "dated",
  ],
  [/\((?:formal|literary|poetic)|\b(?:literary|poetic) (?:terms?|words?)\b/, "formal"],
];

const findDefinitionUsage = memoize(
  ({ definition }: Synset) =>
    USAGE_BY_DEFINITION.find(([pattern]) => pattern.test(definition))?.[1] ?? null
);

/** Returns how WordNet marks the use of `term` in `synset`, or null if it is unmarked. */
export function findSynsetUsage(
  synsets: Synset[],
  synset: Synset,
  term: string
): SynsetUsage | null {
  for (const { symbol, targetId, sourceMemberIndex } of synset.pointers) {
    const appliesToTerm = sourceMemberIndex < 0 || synset.members[sourceMemberIndex] === term;
    if (symbol === POINTER_SYMBOLS.usageDomain && appliesToTerm) {
      const usage = USAGE_BY_DOMAIN[synsets[targetId].members[0]];
      if (usage) {
        return usage;
      }
    }
  }
  return findDefinitionUsage(synset);
}
