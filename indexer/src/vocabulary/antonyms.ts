import { readLexiconFile, splitTermList } from "../lexicon/lexicon-file";
import { isStopWord } from "../lexicon/stop-words";
import { POINTER_SYMBOLS, type WordNet } from "../lexicon/wordnet";
import type { Entry, Vocabulary } from "./vocabulary";

function listWordNetPairs({ synsets }: WordNet): [string, string][] {
  return synsets.flatMap(({ members, pointers }) =>
    pointers
      .filter(({ symbol }) => symbol === POINTER_SYMBOLS.antonym)
      .map(({ sourceMemberIndex, targetId, targetMemberIndex }): [string, string] => [
        members[sourceMemberIndex],
        synsets[targetId].members[targetMemberIndex],
      ])
  );
}

function readLexiconPairs(): [string, string][] {
  return readLexiconFile("opposites.tsv").flatMap(([term, opposites]) =>
    splitTermList(opposites).map((opposite): [string, string] => [term, opposite])
  );
}

/** Returns the phrases that differ from `phrase` in one opposite word: "southern lights" for "northern lights". */
export function findOppositePhrases(vocabulary: Vocabulary, phrase: Entry): string[] {
  const words = phrase.term.split(" ");
  return words.flatMap((word, index) =>
    // Opposite particles can mean the same: "slow down" and "slow up".
    (isStopWord(word) ? [] : (vocabulary.findEntries(word).at(0)?.antonyms ?? []))
      .map((antonym) => words.with(index, antonym).join(" "))
      .filter((term) => vocabulary.findEntry(term, phrase.pos))
  );
}

/** Gives each entry the opposites of its term, from WordNet and from the model-labelled lexicon. */
export function assignAntonyms(vocabulary: Vocabulary, wordNet: WordNet): void {
  for (const pair of [...listWordNetPairs(wordNet), ...readLexiconPairs()]) {
    const [firstEntries, secondEntries] = pair.map((term) =>
      vocabulary.findEntries(term.toLowerCase())
    );
    firstEntries.forEach((entry) => entry.antonyms.push(...secondEntries.map(({ term }) => term)));
    secondEntries.forEach((entry) => entry.antonyms.push(...firstEntries.map(({ term }) => term)));
  }
  for (const phrase of vocabulary.entries.filter(({ term }) => term.includes(" "))) {
    phrase.antonyms.push(...findOppositePhrases(vocabulary, phrase));
  }
}
