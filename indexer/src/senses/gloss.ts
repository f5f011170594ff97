const PREFERRED_LENGTH = 60;
const MAX_LENGTH = 90;
const MIN_LENGTH = 24;
/** Where a long definition can end without changing its meaning, the best first. */
const BREAK_PATTERNS = [
  /,? (?:especially|usually|typically|often|such as|as (?:in|of|by|if|when|for|from|with)|e\.g\.|esp\.|particularly|including|but) /g,
  /(?<!\b(?:a|an|the|of|to|or|and|such|so|fact|way|manner)),? (?:that|which|who|where|when|so that|in order to|in which|by which|used|consisting|having|characterized|resulting|containing) /g,
  /(?<!\b(?:a|an|the|or|and|is|are|that|who|which|\w+ed|\w+ing)) (?:with|by|for|in|from|on|at) /g,
];

function shortenClause(clause: string): string {
  if (clause.length <= MAX_LENGTH) {
    return clause;
  }
  for (const pattern of BREAK_PATTERNS) {
    const breakIndex = Array.from(clause.matchAll(pattern), (match) => match.index).findLast(
      (index) => index >= MIN_LENGTH && index <= MAX_LENGTH
    );
    if (breakIndex !== undefined) {
      return clause.slice(0, breakIndex);
    }
  }
  return `${clause.slice(0, clause.lastIndexOf(" ", MAX_LENGTH))}…`;
}

function splitClauses(definition: string): string[] {
  return definition
    .replace(/\([^()]*\)/g, "")
    .replace(/\([^()]*\)?|\)/g, "")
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
