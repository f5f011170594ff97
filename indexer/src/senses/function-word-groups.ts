import { normalizeQuery } from "@akin/contract";

import type { FunctionWordSet } from "../lexicon/function-words";
import { isStopWord } from "../lexicon/stop-words";
import { BOLD_ROW_COUNT, compareByFit } from "../selection/bold-rows";
import { appendToList, computeSum } from "../utils/collections";
import type { GroupTerm, SenseGroup, SenseGroups } from "./sense-group";

/** The fit of a set's first member, typical of a close synonym under the ranker. */
const FIRST_MEMBER_FIT = 0.3;
const MEMBER_FIT_DECAY = 0.88;
/** A ranked group with this many of the set's members in bold is the same meaning. */
const MIN_SHARED_TERM_COUNT = 2;
/** The use of a closed-class meaning, relative to that of all of the term's ranked meanings. */
const RELATIVE_USAGE = { stopWord: 4, other: 0.5 };

function buildSetGroup(set: FunctionWordSet, memberIndex: number): SenseGroup {
  const terms = set.members
    .filter((_, index) => index !== memberIndex)
    .map(({ term, register }, index): GroupTerm => ({
      term: normalizeQuery(term),
      displayText: term,
      fit: FIRST_MEMBER_FIT * MEMBER_FIT_DECAY ** index,
      relation: "synonym",
      register,
    }));
  return {
    headword: normalizeQuery(set.members[memberIndex].term),
    pos: "other",
    key: set.gloss,
    gloss: set.gloss,
    synsetIds: [],
    usageWeight: 1 / (1 + memberIndex),
    terms,
  };
}

function hasTerm(group: SenseGroup, term: string): boolean {
  return group.terms.some((groupTerm) => groupTerm.term === term);
}

function isSameMeaning(rankedGroup: SenseGroup, setGroup: SenseGroup): boolean {
  const sharedTerms = rankedGroup.terms
    .slice(0, BOLD_ROW_COUNT)
    .filter(({ term }) => hasTerm(setGroup, term));
  return rankedGroup.pos !== "verb" && sharedTerms.length >= MIN_SHARED_TERM_COUNT;
}

/** Averages the two fits of each term, counting 0 for a list that lacks it. */
function combineTerms(rankedTerms: GroupTerm[], setTerms: GroupTerm[]): GroupTerm[] {
  const combined = new Map<string, GroupTerm>();
  for (const groupTerm of [...rankedTerms, ...setTerms]) {
    const earlierFit = combined.get(groupTerm.term)?.fit ?? 0;
    combined.set(groupTerm.term, { ...groupTerm, fit: earlierFit + groupTerm.fit / 2 });
  }
  return [...combined.values()].sort(compareByFit);
}

function combineGroups(
  headword: string,
  allRankedGroups: SenseGroup[],
  setGroups: SenseGroup[]
): SenseGroup[] {
  // The sets describe the term better than meanings that the ranker borrowed for it.
  const rankedGroups = allRankedGroups.filter((group) => group.synsetIds.length > 0);
  const rankedWeight = computeSum(rankedGroups.map((group) => group.usageWeight)) || 1;
  const classWeight = rankedWeight * RELATIVE_USAGE[isStopWord(headword) ? "stopWord" : "other"];
  const addedGroups: SenseGroup[] = [];
  for (const setGroup of setGroups) {
    const rankedGroup = rankedGroups.find((group) => isSameMeaning(group, setGroup));
    if (rankedGroup && !isStopWord(headword)) {
      rankedGroup.terms = combineTerms(rankedGroup.terms, setGroup.terms);
      continue;
    }
    // Translations of the conjunction "but" are attributed to the adverb, which is all that WordNet has.
    if (rankedGroup) {
      rankedGroup.terms = rankedGroup.terms.filter(({ term }) => !hasTerm(setGroup, term));
    }
    addedGroups.push({
      ...setGroup,
      usageWeight: (classWeight * setGroup.usageWeight) / (1 + addedGroups.length),
    });
  }
  return [...rankedGroups, ...addedGroups];
}

/** Adds the meanings of closed-class terms, which WordNet lacks or knows only as adverbs. */
export function addFunctionWordGroups(groups: SenseGroups, sets: FunctionWordSet[]): void {
  const setGroups: SenseGroups = new Map();
  for (const group of sets.flatMap((set) =>
    set.members.map((_, index) => buildSetGroup(set, index))
  )) {
    appendToList(setGroups, group.headword, group);
  }
  for (const [headword, headwordSetGroups] of setGroups) {
    groups.set(headword, combineGroups(headword, groups.get(headword) ?? [], headwordSetGroups));
  }
}
