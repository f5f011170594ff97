import type { FunctionWordSet } from "../lexicon/function-words";
import type { OffensiveTerms } from "../lexicon/offensive-terms";
import { addFunctionWordGroups } from "../senses/function-word-groups";
import type { GroupTerm, SenseGroup, SenseGroups } from "../senses/sense-group";
import { computeSum } from "../utils/collections";
import { demoteIneligibleRows } from "./bold-rows";

const MIN_GROUP_SIZE = 3;
const MAX_GROUP_COUNT = 12;
/** A meaning with this share of the headword's use keeps its group however few terms it has. */
const MAIN_MEANING_SHARE = 0.25;

function demoteProfanities(
  headword: string,
  terms: GroupTerm[],
  offensiveTerms: OffensiveTerms
): GroupTerm[] {
  return offensiveTerms.isProfanity(headword)
    ? terms
    : demoteIneligibleRows(terms, ({ term }) => !offensiveTerms.isProfanity(term));
}

/** Removes suggestions that have no results themselves, until every remaining one has. */
export function removeTermsWithoutResults(
  groups: SenseGroups,
  offensiveTerms: OffensiveTerms
): void {
  let removedTerms: Set<string> | undefined;
  do {
    // After the first pass, only a term that the last pass removed can lack results.
    const lastRemovedTerms = removedTerms;
    const lacksResults = ({ term }: GroupTerm): boolean =>
      lastRemovedTerms?.has(term) ?? !groups.has(term);
    removedTerms = new Set();
    for (const [headword, headwordGroups] of groups) {
      for (const group of headwordGroups) {
        if (!lastRemovedTerms || group.terms.some(lacksResults)) {
          // A removal can lift a profanity into the bold rows, and a demotion can empty a group.
          group.terms = demoteProfanities(
            headword,
            group.terms.filter((term) => !lacksResults(term)),
            offensiveTerms
          );
        }
      }
      if (headwordGroups.every((group) => group.terms.length === 0)) {
        groups.delete(headword);
        removedTerms.add(headword);
      }
    }
  } while (removedTerms.size > 0);
}

/** Returns the groups of one headword that are worth a section, the most used first. */
export function selectGroups(groups: SenseGroup[]): SenseGroup[] {
  const totalWeight = computeSum(groups.map((group) => group.usageWeight));
  const ordered = groups
    .filter((group) => group.terms.length > 0)
    .sort((first, second) => second.usageWeight - first.usageWeight);
  const sizeable = ordered.filter(
    (group) =>
      group.terms.length >= MIN_GROUP_SIZE || group.usageWeight >= MAIN_MEANING_SHARE * totalWeight
  );
  return sizeable.length > 0 ? sizeable.slice(0, MAX_GROUP_COUNT) : ordered.slice(0, 1);
}

/** Completes the ranked `groups` in place, leaving for each headword what the app shows. */
export function finalizeGroups(
  groups: SenseGroups,
  functionWordSets: FunctionWordSet[],
  offensiveTerms: OffensiveTerms
): void {
  addFunctionWordGroups(groups, functionWordSets);
  removeTermsWithoutResults(groups, offensiveTerms);
  for (const [headword, headwordGroups] of groups) {
    groups.set(headword, selectGroups(headwordGroups));
  }
}
