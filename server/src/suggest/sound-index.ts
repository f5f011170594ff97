import { doubleMetaphone } from "double-metaphone";

import { EditMatrix } from "./edit-matrix";
import { getFrequencyScore, type ScoredForm } from "./scored-form";
import { getSearchKey, type SuggestTerm } from "./term-trie";

/** Spelling by ear is one decision with many edits, so it has a fixed cost and cheaper edits. */
const PHONETIC_SPELLING_COST = 250;
const PHONETIC_EDIT_WEIGHT = 0.3;
/** A shorter sound key, such as "KT", is shared by too many words to identify one. */
const MIN_SOUND_KEY_LENGTH = 3;

/** One-word terms by their primary Double Metaphone key. */
export type SoundIndex = Map<string, SuggestTerm[]>;

export function buildSoundIndex(terms: SuggestTerm[]): SoundIndex {
  const soundIndex: SoundIndex = new Map();
  for (const term of terms.filter(({ form }) => !form.includes(" "))) {
    const [soundKey] = doubleMetaphone(term.form);
    const homophones = soundIndex.get(soundKey);
    if (homophones) {
      homophones.push(term);
    } else if (soundKey.length >= MIN_SOUND_KEY_LENGTH) {
      soundIndex.set(soundKey, [term]);
    }
  }
  return soundIndex;
}

/** Returns the terms that sound like `key`, in no order: "physics" for "fizix". */
export function findSoundAlikes(soundIndex: SoundIndex, key: string): ScoredForm[] {
  const matrix = new EditMatrix(key);
  return [...new Set(doubleMetaphone(key))]
    .flatMap((soundKey) => soundIndex.get(soundKey) ?? [])
    .map(({ form, zipfFrequency }) => {
      const editCost = matrix.computeTermCost(getSearchKey(form));
      return {
        form,
        score:
          getFrequencyScore(zipfFrequency) -
          PHONETIC_SPELLING_COST -
          Math.round(PHONETIC_EDIT_WEIGHT * editCost),
      };
    });
}
