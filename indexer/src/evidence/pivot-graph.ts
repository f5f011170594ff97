import { appendToList, computeSum } from "../utils/collections";
import type { PivotWord } from "../vocabulary/pivot-words";
import type { Entry } from "../vocabulary/vocabulary";
import { createSharedFloats } from "./shared-arrays";
import { type SparseMatrix, SparseMatrixBuilder, transposeMatrix } from "./sparse-matrix";

/** A larger group is a catch-all translation and says little about any pair in it. */
const MAX_GROUP_SIZE = 50;

/** The bipartite graph of entries and pivots. A pivot is one foreign word in one word class. */
export interface PivotGraph {
  /** Pivot by entry: P(entry | pivot). */
  members: SparseMatrix;
  /** Parallel to `members.values`: P(pivot | entry) within the pivot's language. */
  memberPivotShares: Float32Array;
  /** Entry by pivot, ordered by language: the transpose of `memberPivotShares`. */
  pivots: SparseMatrix;
  /** Parallel to `pivots.values`: the transpose of `members.values`. */
  pivotMemberShares: Float32Array;
  pivotLanguages: Uint8Array;
}

interface WeightedEntry {
  entry: Entry;
  weight: number;
}

/** Returns each entry of `pivotWord` once, with its summed weight. */
function resolveMembers(pivotWord: PivotWord, entriesByTerm: Entry[][]): WeightedEntry[] {
  const members: WeightedEntry[] = [];
  for (const { term, pos, weight } of pivotWord) {
    const entry = entriesByTerm[term.id].find((termEntry) => termEntry.pos === pos);
    const earlierMember = members.find((member) => member.entry === entry);
    if (earlierMember) {
      earlierMember.weight += weight;
    } else if (entry) {
      members.push({ entry, weight });
    }
  }
  return members;
}

function splitByWordClass(members: WeightedEntry[]): WeightedEntry[][] {
  const groups = new Map<string, WeightedEntry[]>();
  for (const member of members) {
    appendToList(groups, member.entry.pos, member);
  }
  return [...groups.values()];
}

/** `entriesByTerm` is indexed by source term id. */
export function buildPivotGraph(
  languages: PivotWord[][],
  entriesByTerm: Entry[][],
  entryCount: number
): PivotGraph {
  const builder = new SparseMatrixBuilder();
  const pivotShares: number[] = [];
  const pivotLanguages: number[] = [];
  languages.forEach((pivotWords, languageIndex) => {
    const entryTotals = new Float32Array(entryCount);
    const groups: WeightedEntry[][] = [];
    for (const pivotWord of pivotWords) {
      const members = resolveMembers(pivotWord, entriesByTerm);
      for (const { entry, weight } of members) {
        entryTotals[entry.id] += weight;
      }
      if (members.length > 1) {
        groups.push(...splitByWordClass(members));
      }
    }
    for (const group of groups.filter(({ length }) => length > 1 && length <= MAX_GROUP_SIZE)) {
      const groupTotal = computeSum(group.map((member) => member.weight));
      for (const { entry, weight } of group) {
        builder.addValue(entry.id, weight / groupTotal);
        pivotShares.push(weight / entryTotals[entry.id]);
      }
      builder.endRow();
      pivotLanguages.push(languageIndex);
    }
  });

  const members = builder.build();
  const memberPivotShares = createSharedFloats(pivotShares.length);
  memberPivotShares.set(pivotShares);
  return {
    members,
    memberPivotShares,
    pivots: transposeMatrix({ ...members, values: memberPivotShares }, entryCount),
    pivotMemberShares: transposeMatrix(members, entryCount).values,
    pivotLanguages: Uint8Array.from(pivotLanguages),
  };
}
