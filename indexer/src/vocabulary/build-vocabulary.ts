import { assignTermRegisters } from "./term-register";
import { readWordFrequencies, type WordFrequencies } from "../lexicon/frequencies";
import { buildReadingsByForm, type Reading } from "../lexicon/lemmatizer";
import { readRegisterLexicon } from "../lexicon/register-lexicon";
import { readWordNet, type WordNet } from "../lexicon/wordnet";
import { readGcideLabels } from "../tables/gcide-label-table";
import { readThesaurus, type ThesaurusLists } from "../tables/thesaurus-table";
import { assignAntonyms } from "./antonyms";
import { addDictionaryEntries } from "./dictionary-entries";
import { assignFrequencies } from "./entry-frequencies";
import { addLexiconEntries } from "./lexicon-entries";
import { type PivotSources, readPivotSources } from "./pivot-words";
import { Vocabulary } from "./vocabulary";
import { addWordNetEntries } from "./wordnet-entries";

/** The vocabulary, with the sources that the later stages need again. */
export interface Lexicon {
  vocabulary: Vocabulary;
  wordNet: WordNet;
  readingsByForm: Map<string, Reading[]>;
  frequencies: WordFrequencies;
}

/** The large sources that only the lexical graph needs. */
export interface LinkSources {
  pivots: PivotSources;
  thesaurus: ThesaurusLists;
}

export function buildVocabulary(): { lexicon: Lexicon; linkSources: LinkSources } {
  const wordNet = readWordNet();
  const readingsByForm = buildReadingsByForm(wordNet);
  const frequencies = readWordFrequencies();
  const pivots = readPivotSources(readingsByForm);
  const thesaurus = readThesaurus();

  const vocabulary = new Vocabulary();
  addWordNetEntries(vocabulary, wordNet, frequencies);
  addLexiconEntries(vocabulary, readRegisterLexicon());
  addDictionaryEntries(vocabulary, pivots, new Set(thesaurus.terms));
  assignAntonyms(vocabulary, wordNet);
  assignFrequencies(vocabulary, frequencies);
  assignTermRegisters(vocabulary, pivots.terms, readGcideLabels());
  return {
    lexicon: { vocabulary, wordNet, readingsByForm, frequencies },
    linkSources: { pivots, thesaurus },
  };
}
