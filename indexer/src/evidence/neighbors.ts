import type { Entry } from "../vocabulary/vocabulary";
import { collectDirectEvidence, computeDirectStrength, type DirectLinks } from "./direct-evidence";
import { EvidenceTable } from "./evidence-table";
import { type SparseMatrix, SparseMatrixBuilder } from "./sparse-matrix";

const MAX_NEIGHBOR_COUNT = 32;
const MIN_NEIGHBOR_STRENGTH = 0.03;

/**
 * Describes each entry by its most strongly linked entries, itself included, as a row of length 1.
 * The dot product of two rows is the cosine similarity of the two entries.
 */
export function buildNeighborMatrix(entries: Entry[], links: DirectLinks): SparseMatrix {
  const table = new EvidenceTable(entries.length);
  const builder = new SparseMatrixBuilder();
  for (const entry of entries) {
    collectDirectEvidence(table, links, entry);
    const neighbors = table.candidateIds
      .filter((id) => id !== entry.id && entries[id].isSuggestible)
      .map((id) => ({ id, strength: computeDirectStrength(table, id) }))
      .filter(({ strength }) => strength >= MIN_NEIGHBOR_STRENGTH)
      .sort((first, second) => second.strength - first.strength)
      .slice(0, MAX_NEIGHBOR_COUNT);
    neighbors.push({ id: entry.id, strength: neighbors.at(0)?.strength ?? 1 });
    const norm = Math.hypot(...neighbors.map((neighbor) => neighbor.strength));
    for (const { id, strength } of neighbors) {
      builder.addValue(id, strength / norm);
    }
    builder.endRow();
  }
  return builder.build();
}
