import type { Reading } from "../lexicon/lemmatizer";
import { findSynsetUsage } from "../lexicon/synset-usage";
import type { Synset, WordNet } from "../lexicon/wordnet";
import { appendToList } from "../utils/collections";
import { DETERMINERS } from "./closed-class-words";
import { readContentFilter, type ContentFilter } from "./content-filter";
import { findOccurrences, type Occurrence } from "./occurrences";
import { PhraseMatcher } from "./phrase-matcher";
import { selectExamples, type ExampleCandidate } from "./select-examples";
import { isCompleteSentence } from "./sentence-completeness";
import { tokenizeSentence } from "./tokens";
import { normalizeTypography, punctuateText } from "./typography";
import { analyzeTokens, type AnalyzedToken } from "./word-readings";

export interface ExampleSources {
  wordNet: WordNet;
  /** The result of `buildReadingsByForm`. */
  readingsByForm: Map<string, Reading[]>;
  /** Lowercase words and phrases. */
  headwords: string[];
  isOffensive(term: string): boolean;
}

export interface SynsetExample extends Pick<ExampleCandidate, "sentence" | "highlight"> {
  /** The headword's synset in `sentence`, or null if the sentence illustrates another term. */
  synsetId: number | null;
}

export interface HeadwordExamples {
  headword: string;
  examples: SynsetExample[];
}

interface Sentence {
  text: string;
  synset: Synset;
  isComplete: boolean;
  tokens: AnalyzedToken[];
  occurrences: Occurrence[];
}

function isUsableSynset(synset: Synset, wordNet: WordNet, filter: ContentFilter): boolean {
  if (synset.examples.length === 0 || filter.isExcludedSynset(synset)) {
    return false;
  }
  const usage = findSynsetUsage(wordNet.synsets, synset, synset.members[0]);
  return usage !== "offensive" && usage !== "obscene";
}

function* generateSentences(sources: ExampleSources, filter: ContentFilter): Generator<Sentence> {
  const { wordNet, readingsByForm, headwords, isOffensive } = sources;
  const synsets = wordNet.synsets.filter((synset) => isUsableSynset(synset, wordNet, filter));
  const members = synsets.flatMap((synset) => synset.members.map((member) => member.toLowerCase()));
  // Phrases that are not headwords are matched too: they can be offensive, or the illustrated term.
  const phraseMatcher = new PhraseMatcher(
    [...headwords, ...members].filter((term) => term.includes(" "))
  );
  for (const synset of synsets) {
    for (const example of synset.examples) {
      const text = normalizeTypography(example);
      if (text === null || filter.isExcludedSentence(text)) {
        continue;
      }
      const tokens = analyzeTokens(tokenizeSentence(text), readingsByForm);
      const phrases = phraseMatcher.findPhrases(tokens);
      const occurrences = findOccurrences({ synset, tokens, phrases }, wordNet);
      if (!occurrences.some(({ term }) => isOffensive(term))) {
        const isComplete = isCompleteSentence(example, tokens, synset.pos);
        yield { text: punctuateText(text, isComplete), synset, isComplete, tokens, occurrences };
      }
    }
  }
}

/** False for a sentence that consists of the term alone: "a closed shop". */
function hasContext({ firstIndex, lastIndex }: Occurrence, tokens: AnalyzedToken[]): boolean {
  return lastIndex < tokens.length - 1 || firstIndex > (DETERMINERS.has(tokens[0].word) ? 1 : 0);
}

function createCandidate(
  sentence: Sentence,
  occurrence: Occurrence,
  wordNet: WordNet
): ExampleCandidate {
  const { text, synset, isComplete, tokens } = sentence;
  const { term, firstIndex, lastIndex, isIllustrated } = occurrence;
  const sense = isIllustrated
    ? wordNet.sensesByLemma.get(term)?.find((wordSense) => wordSense.synset === synset)
    : undefined;
  return {
    sentence: text,
    highlight: { start: tokens[firstIndex].start, end: tokens[lastIndex].end },
    synsetId: synset.id,
    isIllustrated,
    tagCount: sense?.tagCount ?? null,
    isComplete,
    wordCount: tokens.length,
  };
}

/** Returns a record for each headword that occurs, in any inflection, in WordNet's examples. */
export function buildExamples(sources: ExampleSources): HeadwordExamples[] {
  const filter = readContentFilter();
  const headwords = new Set(sources.headwords);
  const candidatesByHeadword = new Map<string, ExampleCandidate[]>();
  for (const sentence of generateSentences(sources, filter)) {
    const isSensitive = filter.hasSensitiveTopic(sentence.text);
    for (const occurrence of sentence.occurrences) {
      const { term } = occurrence;
      if (
        headwords.has(term) &&
        hasContext(occurrence, sentence.tokens) &&
        (!isSensitive || filter.hasSensitiveTopic(term))
      ) {
        const candidate = createCandidate(sentence, occurrence, sources.wordNet);
        appendToList(candidatesByHeadword, term, candidate);
      }
    }
  }
  return Array.from(candidatesByHeadword, ([headword, candidates]) => ({
    headword,
    examples: selectExamples(candidates).map(
      ({ sentence, highlight, synsetId, isIllustrated }) => ({
        sentence,
        highlight,
        synsetId: isIllustrated ? synsetId : null,
      })
    ),
  }));
}
