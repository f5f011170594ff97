import { BOLD_ROW_COUNT, compareByFit } from "../selection/bold-rows";
import type { GroupTerm, SenseGroup } from "./sense-group";

/** The share of a group's bold terms that must be bold in a more used group for the two to merge. */
const MIN_BOLD_OVERLAP = 0.5;
/** A term of the less used group keeps this share of its fit. */
const MERGED_FIT_SHARE = 0.6;

function computeBoldOverlap(terms: GroupTerm[], otherTerms: GroupTerm[]): number {
  const otherBoldTerms = otherTerms.slice(0, BOLD_ROW_COUNT).map(({ term }) => term);
  const boldTerms = terms.slice(0, BOLD_ROW_COUNT);
  return boldTerms.filter(({ term }) => otherBoldTerms.includes(term)).length / boldTerms.length;
}

function mergeGroupInto(target: SenseGroup, source: SenseGroup): void {
  const newTerms = source.terms
    .filter(({ term }) => !target.terms.some((existing) => existing.term === term))
    .map((groupTerm) => ({ ...groupTerm, fit: MERGED_FIT_SHARE * groupTerm.fit }));
  target.terms = [...target.terms, ...newTerms].sort(compareByFit);
  target.synsetIds.push(...source.synsetIds);
  target.usageWeight += source.usageWeight;
}

/**
 * Merges the groups of one entry that a reader cannot tell apart: they have the same gloss or mostly the
 * same bold terms. `groups` are ordered by use, and the result keeps the more used one's gloss.
 */
export function mergeSimilarGroups(groups: SenseGroup[]): SenseGroup[] {
  const distinctGroups: SenseGroup[] = [];
  for (const group of groups) {
    const similarGroup = distinctGroups.find(
      ({ gloss, terms }) =>
        gloss === group.gloss || computeBoldOverlap(group.terms, terms) >= MIN_BOLD_OVERLAP
    );
    if (similarGroup) {
      mergeGroupInto(similarGroup, group);
    } else {
      distinctGroups.push(group);
    }
  }
  return distinctGroups;
}
