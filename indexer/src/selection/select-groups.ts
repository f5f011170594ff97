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

function demoteProfanities(group: SenseGroup, offensiveTerms: OffensiveTerms): void {
  if (!offensiveTerms.isProfanity(group.headword)) {
    group.terms = demoteIneligibleRows(
      group.terms,
      ({ term }) => !offensiveTerms.isProfanity(term)
    );
  }
}

/** Removes suggestions that have no results themselves, until every remaining one has. */
function removeTermsWithoutResults(groups: SenseGroups, offensiveTerms: OffensiveTerms): void {
  const hasResults = ({ term }: GroupTerm): boolean => groups.has(term);
  let previousSize: number;
  do {
    previousSize = groups.size;
    for (const [headword, headwordGroups] of groups) {
      for (const group of headwordGroups.filter(({ terms }) => !terms.every(hasResults))) {
        group.terms = group.terms.filter(hasResults);
        // A removal can lift a profanity into the bold rows.
        demoteProfanities(group, offensiveTerms);
      }
      if (headwordGroups.every((group) => group.terms.length === 0)) {
        groups.delete(headword);
      }
    }
  } while (groups.size < previousSize);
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
  [...groups.values()].flat().forEach((group) => demoteProfanities(group, offensiveTerms));
  removeTermsWithoutResults(groups, offensiveTerms);
  for (const [headword, headwordGroups] of groups) {
    groups.set(headword, selectGroups(headwordGroups));
  }
}
