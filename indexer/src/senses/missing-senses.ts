import type { LexicalGraph } from "../evidence/lexical-graph";
import type { Candidate } from "../ranking/candidates";
import type { SenseProfile } from "./sense-profiles";
import { borrowSeeds, type SenseSeed } from "./sense-seeds";

const MIN_STRENGTH = 0.3;
const MIN_SHARED_LANGUAGE_COUNT = 2;
const MAX_AFFINITY = 0.04;
const MIN_MEMBER_COUNT = 2;

/**
 * Finds a meaning that WordNet lacks: several languages translate the headword like terms that
 * resemble none of its senses, and those terms share a synset.
 */
export function findMissingSeeds(
  graph: LexicalGraph,
  candidates: Candidate[],
  profiles: SenseProfile[]
): SenseSeed[] {
  const unexplained = candidates.filter(
    ({ directStrength, sharedLanguageCount }, index) =>
      directStrength >= MIN_STRENGTH &&
      sharedLanguageCount >= MIN_SHARED_LANGUAGE_COUNT &&
      profiles.every(({ links }) => links[index].neighborAffinity <= MAX_AFFINITY)
  );
  if (unexplained.length < MIN_MEMBER_COUNT) {
    return [];
  }
  return borrowSeeds(graph, unexplained).filter(({ synset }) => {
    const members = unexplained.filter(({ entry }) =>
      entry.senses.some((sense) => sense.synset === synset)
    );
    return members.length >= MIN_MEMBER_COUNT;
  });
}
