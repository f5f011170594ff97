import { normalizeQuery } from "@akin/contract";

import type { FunctionWordSet } from "../lexicon/function-words";
import { isStopWord } from "../lexicon/stop-words";
import { BOLD_ROW_COUNT } from "../selection/select-suggestions";
import { addToTotal, appendToList, computeSum } from "../utils/collections";
import type { GroupTerm, SenseGroup, SenseGroups } from "./sense-group";

/** The fit of a set's first member, typical of a close synonym under the ranker. */
const FIRST_MEMBER_FIT = 0.3;
const MEMBER_FIT_DECAY = 0.88;
/** A ranked group with this many of the set's members in bold is the same meaning. */
const MIN_SHARED_TERM_COUNT = 2;

function listOtherMembers(set: FunctionWordSet, headword: string): GroupTerm[] {
  return set.members
    .filter(({ term }) => normalizeQuery(term) !== headword)
    .map(({ term, register }, index) => ({
      term: normalizeQuery(term),
      displayText: term,
      fit: FIRST_MEMBER_FIT * MEMBER_FIT_DECAY ** index,
      relation: "synonym",
      register,
    }));
}

function countSharedTerms(group: SenseGroup, terms: GroupTerm[]): number {
  const boldTerms = group.terms.slice(0, BOLD_ROW_COUNT);
  return boldTerms.filter(({ term }) => terms.some((other) => other.term === term)).length;
}

/** Averages the two fits of a term that both lists have; a term of one list keeps half of its fit. */
function combineTerms(rankedTerms: GroupTerm[], setTerms: GroupTerm[]): GroupTerm[] {
  const combined = new Map<string, GroupTerm>();
  for (const groupTerm of [...rankedTerms, ...setTerms]) {
    const earlierFit = combined.get(groupTerm.term)?.fit ?? 0;
    combined.set(groupTerm.term, { ...groupTerm, fit: earlierFit + groupTerm.fit / 2 });
  }
  return [...combined.values()].sort((first, second) => second.fit - first.fit);
}

/** Adds the meanings of closed-class terms, which WordNet lacks or knows only as adverbs. */
export function addFunctionWordGroups(groups: SenseGroups, sets: FunctionWordSet[]): void {
  const setCounts = new Map<string, number>();
  for (const set of sets) {
    set.members.forEach((member, memberIndex) => {
      const headword = normalizeQuery(member.term);
      const terms = listOtherMembers(set, headword);
      const rankedGroups = (groups.get(headword) ?? []).filter((group) => group.pos !== "other");
      const sameMeaning = rankedGroups.find(
        (group) => group.pos !== "verb" && countSharedTerms(group, terms) >= MIN_SHARED_TERM_COUNT
      );
      if (sameMeaning) {
        sameMeaning.terms = combineTerms(sameMeaning.terms, terms);
        return;
      }
      addToTotal(setCounts, headword, 1);
      const rankedWeight = computeSum(rankedGroups.map((group) => group.usageWeight)) || 1;
      const classWeight = isStopWord(headword) ? 4 : 0.5;
      appendToList(groups, headword, {
        headword,
        pos: "other",
        key: set.gloss,
        gloss: set.gloss,
        synsetIds: [],
        usageWeight: (rankedWeight * classWeight) / (1 + memberIndex) / setCounts.get(headword)!,
        terms,
      });
    });
  }
}
