import type { Alignment } from "../../tables/alignment-table";
import { addToTotal } from "../../utils/collections";
import type { TokenizedPair } from "./segment-pair";
import { alignWords } from "./word-aligner";

/** Foreign words are aligned by this many leading characters, so inflections share evidence. */
const STEM_LENGTH = 5;

/** Aligns `corpus` and counts how often each English token is linked to each foreign word. */
export function countLinks(corpus: TokenizedPair[]): Alignment[] {
  const stemmedCorpus = corpus.map(({ english, foreign }) => ({
    english,
    foreign: foreign.map((word) => word.slice(0, STEM_LENGTH)),
  }));
  const counts = new Map<string, number>();
  alignWords(stemmedCorpus).forEach((links, pairIndex) => {
    const { english, foreign } = corpus[pairIndex];
    for (const { englishIndex, foreignIndex } of links) {
      addToTotal(counts, `${english[englishIndex]}\t${foreign[foreignIndex]}`, 1);
    }
  });
  return Array.from(counts, ([key, linkCount]) => {
    const [english, foreign] = key.split("\t");
    return { english, foreign, linkCount };
  });
}
