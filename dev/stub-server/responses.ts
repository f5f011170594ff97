import {
  COMPLETION_LIMIT,
  LOOKUP_SUGGESTION_LIMIT,
  normalizeQuery,
  REGISTERS,
  type Example,
  type LanguageCode,
  type LookupResponse,
  type Register,
  type Suggestion,
  type Translation,
} from "@akin/contract";

import {
  COMPLETION_TERMS,
  REGISTER_TERMS,
  SPELLING_CORRECTIONS,
  TERM_FIXTURES,
  type SenseFixture,
  type TermFixture,
} from "./fixtures";

const TOP_SCORE = 0.95;
const SCORE_DECAY = 0.96;

const fixturesByTerm = new Map(Object.entries(TERM_FIXTURES));
const correctionsByTerm = new Map(Object.entries(SPELLING_CORRECTIONS));

function splitTerms(terms: string): string[] {
  return terms.split(/,\s+/);
}

function findFixture(text: string): TermFixture | undefined {
  return fixturesByTerm.get(normalizeQuery(text));
}

function getRegister(term: string): Register {
  const register = REGISTERS.find(
    (candidate) => candidate !== "neutral" && splitTerms(REGISTER_TERMS[candidate]).includes(term)
  );
  return register ?? "neutral";
}

function buildSuggestions(sense: SenseFixture): Suggestion[] {
  const synonyms = splitTerms(sense.synonyms);
  return [...synonyms, ...splitTerms(sense.analogies)].map((term, index) => ({
    term,
    score: Number((TOP_SCORE * SCORE_DECAY ** index).toFixed(3)),
    relation: index < synonyms.length ? "synonym" : "analogy",
    register: getRegister(term),
    senseId: sense.id,
  }));
}

export function buildLookup(text: string): LookupResponse {
  const senses = (findFixture(text)?.senses ?? []).map((sense) => {
    const suggestions = buildSuggestions(sense);
    return {
      id: sense.id,
      pos: sense.pos,
      gloss: sense.gloss,
      suggestions: suggestions.slice(0, LOOKUP_SUGGESTION_LIMIT),
      total: suggestions.length,
    };
  });
  return { query: { text, normalized: normalizeQuery(text), lang: "en" }, senses };
}

export function findSuggestions(senseId: string): Suggestion[] | undefined {
  const senses = [...fixturesByTerm.values()].flatMap((fixture) => fixture.senses);
  const sense = senses.find(({ id }) => id === senseId);
  return sense && buildSuggestions(sense);
}

export function buildCompletions(text: string): string[] {
  const prefix = normalizeQuery(text);
  const completions = splitTerms(COMPLETION_TERMS).filter((term) => term.startsWith(prefix));
  return correctionsByTerm.get(prefix) ?? completions.slice(0, COMPLETION_LIMIT);
}

export function findTranslation(term: string, targetLang: LanguageCode): Translation | undefined {
  const text = findFixture(term)?.translations[targetLang];
  return text === undefined ? undefined : { term, targetLang, text };
}

export function buildExamples(term: string): Example[] {
  return (findFixture(term)?.examples ?? []).map((markedSentence) => ({
    term,
    sentence: markedSentence.replace(/[[\]]/g, ""),
    senseId: null,
    highlight: { start: markedSentence.indexOf("["), end: markedSentence.indexOf("]") - 1 },
  }));
}
