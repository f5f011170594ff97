import { buildReadingsByForm } from "../../lexicon/lemmatizer";
import { isStopWord } from "../../lexicon/stop-words";
import { isListedWord } from "../../lexicon/word-list";
import { readWordNet } from "../../lexicon/wordnet";
import { ALIGNMENT_LANGUAGES, writeAlignments } from "../../tables/alignment-table";
import { computeSum } from "../../utils/collections";
import { findCatalogues, readCatalogue } from "./catalogues";
import { buildCorpus } from "./corpus";
import { createEnglishTokenizer } from "./english-tokenizer";
import { readHandbook } from "./handbook";
import { countLinks } from "./link-counts";
import { pruneLinks } from "./link-pruning";
import { assertPackagesAreUnpacked } from "./packages";
import { createTokenizer } from "./tokenizer";

/** Word-aligns the translated text under `packageDirectory` and writes one table a language. */
export function importParallelText(packageDirectory: string): void {
  assertPackagesAreUnpacked(packageDirectory);
  const readingsByForm = buildReadingsByForm(readWordNet());
  const tokenizeEnglish = createEnglishTokenizer(readingsByForm);
  const cataloguePaths = findCatalogues(packageDirectory);
  const isContentTerm = (term: string): boolean =>
    !isStopWord(term) && (readingsByForm.has(term) || isListedWord(term));

  const tables = ALIGNMENT_LANGUAGES.map((language) => {
    const segments = [
      ...(cataloguePaths.get(language) ?? []).flatMap(readCatalogue),
      ...readHandbook(packageDirectory, language),
    ];
    const corpus = buildCorpus(segments, tokenizeEnglish, createTokenizer(language));
    const tokenCount = computeSum(corpus.map((pair) => pair.english.length));
    console.log(`${language}: ${corpus.length} sentence pairs, ${tokenCount} English tokens`);
    return countLinks(corpus).filter(({ english }) => isContentTerm(english));
  });
  pruneLinks(tables).forEach((alignments, index) => {
    writeAlignments(ALIGNMENT_LANGUAGES[index], alignments);
  });
}
