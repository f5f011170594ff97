import type { Alignment } from "../../tables/alignment-table";
import { computeMean, computeSum } from "../../utils/collections";
import { countWords } from "../../utils/count-words";
import { type Candidate, collectCandidates } from "./candidates";
import { foldSpelling, getCognateScore } from "./cognates";
import type { TermClass } from "./direct-links";
import { getClassShare, getSynonymShare, type HeadwordProfile } from "./headword-profiles";
import type { ForeignTerm, LanguageEvidence, RelatedTranslation } from "./language-evidence";
import { getAlignmentShare, getCorpusCount } from "./parallel-text-evidence";
import { containsProfanity } from "./profanities";
import { type ScoredTranslation, selectTranslations } from "./select-translations";

const SUPPORT_WEIGHTS = {
  repeatedLink: 0.4,
  triangulation: 0.35,
  alignment: 3,
  relatedCognate: 1.5,
};
const MAX_REPEATED_LINK_WEIGHT = 2;
const SYNONYM_BONUS = 0.5;
const ENGLISH_COGNATE_BONUS = 0.4;
const CORPUS_COUNT_BONUS = 0.05;
const SPECIFICITY_EXPONENT = 0.6;
const CLASS_SHARE_EXPONENT = 0.4;
const MIN_CLASS_FACTOR = 0.2;
const UNKNOWN_CLASS_FACTOR = 0.6;
const UNCOMMON_WORD_FACTOR = 0.55;
const EXTRA_WORD_PENALTY = 0.25;

/** What all candidates of one headword and language are scored against. */
interface ScoringContext {
  profile: HeadwordProfile;
  evidence: LanguageEvidence;
  alignments: Alignment[];
  relatedTranslations: RelatedTranslation[];
}

/** How strongly the sources link the candidate to the headword. */
function getSupport(candidate: Candidate, spelling: string, context: ScoringContext): number {
  const bestWeight = Math.max(0, ...candidate.directWeights);
  const repeatedWeight = Math.min(
    MAX_REPEATED_LINK_WEIGHT,
    computeSum(candidate.directWeights) - bestWeight
  );
  const cognateScore = context.relatedTranslations.reduce(
    (best, related) => Math.max(best, related.weight * getCognateScore(spelling, related.spelling)),
    0
  );
  return (
    bestWeight +
    SUPPORT_WEIGHTS.repeatedLink * repeatedWeight +
    SUPPORT_WEIGHTS.triangulation * candidate.triangulationSupport +
    SUPPORT_WEIGHTS.alignment * getAlignmentShare(context.alignments, candidate.foreign) +
    SUPPORT_WEIGHTS.relatedCognate * cognateScore
  );
}

function getClassWeight(termClass: TermClass | null, profile: HeadwordProfile): number {
  if (profile.senses.length === 0) {
    return termClass === "name" ? MIN_CLASS_FACTOR : 1;
  }
  if (termClass === null || termClass === "phrase") {
    return UNKNOWN_CLASS_FACTOR;
  }
  return Math.max(MIN_CLASS_FACTOR, getClassShare(profile, termClass) ** CLASS_SHARE_EXPONENT);
}

/** How much the headword is used in the candidate's part of speech and sense. */
function getSenseFactor(
  { termClasses }: Candidate,
  term: ForeignTerm,
  profile: HeadwordProfile
): number {
  const classes = termClasses.length > 0 ? termClasses : [term.termClass];
  const classWeight = classes.reduce(
    (best, termClass) => Math.max(best, getClassWeight(termClass, profile)),
    0
  );
  return classWeight * (1 + SYNONYM_BONUS * getSynonymShare(profile, term.keys));
}

/** Below 1 where the candidate translates another English term better: "jambe" for "paw". */
function getSpecificityFactor({ triangulationSupport }: Candidate, term: ForeignTerm): number {
  return (
    Math.min(1, (1 + triangulationSupport) / (1 + term.highestSupport)) ** SPECIFICITY_EXPONENT
  );
}

/** How common the candidate is in its own language. */
function getCommonnessFactor(
  { foreign, registerFactors }: Candidate,
  { profile, evidence }: ScoringContext
): number {
  const extraWordCount = Math.max(0, countWords(foreign) - countWords(profile.key));
  const isUncommon = evidence.commonWords !== null && !evidence.commonWords.has(foreign);
  const corpusFactor =
    1 + CORPUS_COUNT_BONUS * Math.log1p(getCorpusCount(evidence.parallelText, foreign));
  return (
    (registerFactors.length > 0 ? computeMean(registerFactors) : 1) *
    (isUncommon ? UNCOMMON_WORD_FACTOR : 1) *
    (corpusFactor / (1 + EXTRA_WORD_PENALTY * extraWordCount))
  );
}

function scoreCandidate(candidate: Candidate, context: ScoringContext): ScoredTranslation {
  const { foreign, triangulationSupport } = candidate;
  const term = context.evidence.foreignTerms.get(foreign)!;
  const spelling = foldSpelling(foreign);
  const score =
    getSupport(candidate, spelling, context) *
    getSenseFactor(candidate, term, context.profile) *
    getSpecificityFactor(candidate, term) *
    getCommonnessFactor(candidate, context) *
    (1 + ENGLISH_COGNATE_BONUS * getCognateScore(spelling, context.profile.key));
  return { foreign, spelling, score, isTriangulated: triangulationSupport > 0 };
}

/** Returns up to `TRANSLATION_LIMIT` translations of the headword of `profile`, best first. */
export function rankTranslations(profile: HeadwordProfile, evidence: LanguageEvidence): string[] {
  const candidates = collectCandidates(profile.key, evidence).filter(
    ({ foreign }) => profile.isOffensive || !containsProfanity(foreign, evidence.profanities)
  );
  if (candidates.length < 2) {
    return candidates.map(({ foreign }) => foreign);
  }
  const context: ScoringContext = {
    profile,
    evidence,
    alignments: evidence.parallelText.alignmentsByKey.get(profile.key) ?? [],
    relatedTranslations: evidence.relatedTranslations.get(profile.key) ?? [],
  };
  return selectTranslations(candidates.map((candidate) => scoreCandidate(candidate, context)));
}
