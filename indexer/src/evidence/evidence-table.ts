/** The columns of the evidence that links a headword to one candidate. */
export const EVIDENCE = {
  dictionaryForward: 0,
  dictionaryReverse: 1,
  dictionaryLanguages: 2,
  senseListForward: 3,
  senseListReverse: 4,
  senseListLanguages: 5,
  alignmentForward: 6,
  alignmentReverse: 7,
  alignmentLanguages: 8,
  wordNetForward: 9,
  wordNetReverse: 10,
  glossForward: 11,
  glossReverse: 12,
  plainEquivalent: 13,
  markedEquivalent: 14,
  thesaurus: 15,
  vectorNeighbor: 16,
  secondOrder: 17,
  derivation: 18,
  /** 1 if the two share a synset. */
  sameSynset: 19,
  definitionForward: 20,
  definitionReverse: 21,
  /** Bookkeeping for the language counts: identifies the last source and language that linked the pair. */
  lastLanguage: 22,
} as const;

const COLUMN_COUNT = Object.keys(EVIDENCE).length;

/** The evidence for one headword, by candidate entry id. One table is reused for all headwords. */
export class EvidenceTable {
  readonly candidateIds: number[] = [];
  private readonly rowOffsets: Int32Array;
  private readonly values: Float32Array;

  constructor(entryCount: number) {
    // Row 0 stays zero and stands for every entry without evidence.
    this.rowOffsets = new Int32Array(entryCount);
    this.values = new Float32Array((entryCount + 1) * COLUMN_COUNT);
  }

  get(candidateId: number, column: number): number {
    return this.values[this.rowOffsets[candidateId] + column];
  }

  add(candidateId: number, column: number, amount: number): void {
    if (this.rowOffsets[candidateId] === 0) {
      this.rowOffsets[candidateId] = this.candidateIds.push(candidateId) * COLUMN_COUNT;
    }
    this.values[this.rowOffsets[candidateId] + column] += amount;
  }

  set(candidateId: number, column: number, value: number): void {
    this.add(candidateId, column, 0);
    this.values[this.rowOffsets[candidateId] + column] = value;
  }

  clear(): void {
    this.values.fill(0, 0, (this.candidateIds.length + 1) * COLUMN_COUNT);
    for (const candidateId of this.candidateIds) {
      this.rowOffsets[candidateId] = 0;
    }
    this.candidateIds.length = 0;
  }
}
