import type { Register } from "@akin/contract";

import type { OffensiveTerms } from "../lexicon/offensive-terms";
import { findSynsetUsage, type SynsetUsage } from "../lexicon/synset-usage";
import type { Synset } from "../lexicon/wordnet";
import type { ScoredCandidate } from "../ranking/score-senses";
import { computeSum, findMaximum } from "../utils/collections";
import type { Entry, EntryMeaning } from "../vocabulary/vocabulary";

const REGISTER_BY_USAGE: Record<SynsetUsage, Register> = {
  offensive: "slang",
  obscene: "slang",
  slang: "slang",
  informal: "familiar",
  dated: "literary",
  formal: "literary",
};

const MIN_MEANING_OVERLAP = 2;
/** A word that people say this often is not literary, unless in one of many senses. */
const MAX_LITERARY_SPOKEN_ZIPF = 4.1;
const MAX_UNIFORM_SENSE_COUNT = 5;

export interface RegisterContext {
  synsets: Synset[];
  offensiveTerms: OffensiveTerms;
  headword: Entry;
  /** Identifies the sense: the entry ids of its leading suggestions. */
  leadingIds: Set<number>;
}

/** One shared suggestion can be chance, so the headword itself counts twice. */
function computeOverlap({ equivalentIds }: EntryMeaning, context: RegisterContext): number {
  return computeSum(
    equivalentIds.map((id) => (id === context.headword.id ? 2 : Number(context.leadingIds.has(id))))
  );
}

function findLexiconRegister(
  { candidate: { entry }, link }: ScoredCandidate,
  context: RegisterContext
): Register | undefined {
  // Marked synonyms have no plain equivalent in their list to match: "cinch" for "piece of cake".
  const sharedRegister =
    link.relation === "same" &&
    context.headword.meanings.find(({ scope }) => scope === "all")?.register;
  const matches = entry.meanings.filter(
    (meaning) =>
      meaning.scope === "all" ||
      meaning.register === sharedRegister ||
      computeOverlap(meaning, context) >= MIN_MEANING_OVERLAP
  );
  return findMaximum(matches, (meaning) => computeOverlap(meaning, context))?.register;
}

function findWordNetRegister(
  { candidate: { entry }, link }: ScoredCandidate,
  synsets: Synset[]
): Register | undefined {
  const synsetId = entry.senses.length === 1 ? entry.senses[0].synset.id : link.relatedSynsetId;
  const usage = synsetId >= 0 ? findSynsetUsage(synsets, synsets[synsetId], entry.term) : null;
  return usage ? REGISTER_BY_USAGE[usage] : undefined;
}

/** Returns the register of a suggestion in its sense, from the most specific source that has one. */
export function getRegister(scored: ScoredCandidate, context: RegisterContext): Register {
  const { entry } = scored.candidate;
  if (context.offensiveTerms.isProfanity(entry.term)) {
    return "slang";
  }
  const register =
    findLexiconRegister(scored, context) ??
    findWordNetRegister(scored, context.synsets) ??
    entry.register;
  const isCommonInSpeech =
    entry.spokenZipf >= MAX_LITERARY_SPOKEN_ZIPF && entry.senses.length <= MAX_UNIFORM_SENSE_COUNT;
  return register === "literary" && isCommonInSpeech ? "neutral" : register;
}
