import { isStopWord } from "../lexicon/stop-words";

const MIN_LENGTH = 30;
const PREFERRED_LENGTH = 60;
const MAX_LENGTH = 90;

/** Where a long clause can end without changing its meaning, the best kind first. */
const BREAK_PATTERNS = [
  /,? (?:especially|usually|typically|often|such as|as (?:in|of|by|if|when|for|from|with)|e\.g\.|particularly|including|together with|but) /g,
  /,? (?:that|which|who|where|when|so that|in order to|in which|by which|used|consisting|having|characterized|resulting|containing) /g,
  /(?<!ed|ing) (?:with|by|for|in|from|on|at|during) /g,
  /,? (?:and|or|to) |, /g,
  / of /g,
];

/** These endings announce more: "the force", "flowers composed", "by which alternating current". */
const OPEN_ENDING = /(?:\b(?:to|of all|between) the \w+|[^e]ed|s \w+ing|\bwhich(?: \S+){1,3})$/;

function isCompletePhrase(text: string): boolean {
  return !isStopWord(text.slice(text.lastIndexOf(" ") + 1)) && !OPEN_ENDING.test(text);
}

function shortenClause(clause: string): string {
  if (clause.length <= MAX_LENGTH) {
    return clause;
  }
  for (const pattern of BREAK_PATTERNS) {
    const shortened = Array.from(clause.matchAll(pattern), (match) =>
      clause.slice(0, match.index)
    ).findLast(
      (text) => text.length >= MIN_LENGTH && text.length <= MAX_LENGTH && isCompletePhrase(text)
    );
    if (shortened !== undefined) {
      return shortened;
    }
  }
  return `${clause.slice(0, clause.lastIndexOf(" ", MAX_LENGTH))}…`;
}

function splitClauses(definition: string): string[] {
  return definition
    // A very short definition needs its aside: "sloping land (especially the slope beside water)".
    .replace(/^([^(;]{1,23}) \(((?:especially|usually) [^()]{1,50})\)/, "$1, $2")
    .replace(/^(\w+) \(([^(),]{1,30})\)$/, "$1 $2")
    .replace(/\([^()]*\)/g, "")
    .replace(/\([^()]*\)?|\)/g, "")
    .replace(/--[^;]*--/, " ")
    .replace(/`([^']*)'/g, "‘$1’")
    .replace(/\s+/g, " ")
    .replace(/ ([,;])/g, "$1")
    .split(/[;:] ?| ?-- ?/)
    .map((clause) => clause.replace(/^[ ,]+|[ ,]+$|(?<!etc)\.$/g, ""))
    .filter((clause) => clause !== "");
}

/** Shortens a WordNet definition to a heading: no asides, whole clauses, a capital first letter. */
export function formatGloss(definition: string): string {
  const clauses = splitClauses(definition);
  const [firstClause, secondClause] =
    clauses.length > 0 ? clauses : [definition.replace(/[()]/g, "")];
  const bothClauses = `${firstClause}; ${secondClause}`;
  const gloss =
    secondClause !== undefined && bothClauses.length <= PREFERRED_LENGTH
      ? bothClauses
      : shortenClause(firstClause);
  return gloss[0].toUpperCase() + gloss.slice(1);
}
