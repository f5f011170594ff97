import type { LexicalGraph } from "../evidence/lexical-graph";
import { createSharedIntegers } from "../evidence/shared-arrays";
import { readOffensiveTerms } from "../lexicon/offensive-terms";
import type { SenseGroup, SenseGroups } from "../senses/sense-group";
import { appendToList } from "../utils/collections";
import { runWorker } from "./run-worker";
import { EntryRanker } from "./entry-ranker";
import type { Network } from "../ranking/network";

const BATCH_SIZE = 200;

interface RankingJob {
  graph: LexicalGraph;
  network: Network;
  /** One integer that all threads share: the id of the next unclaimed entry. */
  nextEntryId: Int32Array;
}

interface RankedBatch {
  firstEntryId: number;
  groups: SenseGroup[];
}

/** Claims and ranks batches of entries until none is left. */
export function rankClaimedEntries(
  { graph, network, nextEntryId }: RankingJob,
  reportProgress?: (fraction: number) => void
): RankedBatch[] {
  const ranker = new EntryRanker(graph, network, readOffensiveTerms());
  const batches: RankedBatch[] = [];
  let firstEntryId = Atomics.add(nextEntryId, 0, BATCH_SIZE);
  while (firstEntryId < graph.entries.length) {
    const entries = graph.entries.slice(firstEntryId, firstEntryId + BATCH_SIZE);
    batches.push({ firstEntryId, groups: entries.flatMap((entry) => ranker.rankEntry(entry)) });
    reportProgress?.(firstEntryId / graph.entries.length);
    firstEntryId = Atomics.add(nextEntryId, 0, BATCH_SIZE);
  }
  return batches;
}

/** Ranks every entry on two threads. The result does not depend on which thread took which. */
export async function rankAllEntries(
  graph: LexicalGraph,
  network: Network,
  reportProgress: (fraction: number) => void
): Promise<SenseGroups> {
  const job: RankingJob = { graph, network, nextEntryId: createSharedIntegers(1) };
  const workerBatches = runWorker<RankedBatch[]>(
    new URL("./ranking-worker.ts", import.meta.url),
    job
  );
  const batches = [...rankClaimedEntries(job, reportProgress), ...(await workerBatches)];
  batches.sort((first, second) => first.firstEntryId - second.firstEntryId);
  const groups: SenseGroups = new Map();
  for (const group of batches.flatMap((batch) => batch.groups)) {
    appendToList(groups, group.headword, group);
  }
  return groups;
}
