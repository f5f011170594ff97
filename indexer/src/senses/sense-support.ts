import type { LexicalGraph } from "../evidence/lexical-graph";
import { visitRow } from "../evidence/sparse-matrix";
import type { Candidate } from "../ranking/candidates";
import { computeSum } from "../utils/collections";
import type { SenseProfile } from "./sense-profiles";

const CORE_TERM_COUNT = 6;

/** Returns the candidates that best represent a sense, with weights that sum to 1. */
function findCoreTerms(
  { links }: SenseProfile,
  candidates: Candidate[]
): { entryId: number; weight: number }[] {
  const coreTerms = candidates
    .map(({ entry, priority }, index) => ({
      entryId: entry.id,
      weight: priority * links[index].share * links[index].relativeCloseness,
    }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, CORE_TERM_COUNT);
  const totalWeight = computeSum(coreTerms.map(({ weight }) => weight));
  return coreTerms.map(({ entryId, weight }) => ({ entryId, weight: weight / totalWeight }));
}

/**
 * Sets `thesaurusSupport` and `neighborSupport` in the links of `profile`. A term that only one
 * synonym leads to usually belongs to another meaning of that synonym: "goalie" for "janitor",
 * through "keeper".
 */
export function assignSupport(
  graph: Pick<LexicalGraph, "thesaurus" | "neighbors">,
  profile: SenseProfile,
  candidates: Candidate[],
  candidateIndexes: Map<number, number>
): void {
  for (const { entryId, weight } of findCoreTerms(profile, candidates)) {
    visitRow(graph.thesaurus, entryId, (linkedId) => {
      const index = candidateIndexes.get(linkedId);
      if (index !== undefined) {
        profile.links[index].thesaurusSupport += weight;
      }
    });
    visitRow(graph.neighbors, entryId, (linkedId) => {
      const index = candidateIndexes.get(linkedId);
      if (index !== undefined) {
        profile.links[index].neighborSupport += weight;
      }
    });
  }
}
