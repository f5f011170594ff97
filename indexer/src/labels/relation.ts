import type { Relation } from "@akin/contract";

import type { ScoredCandidate } from "../ranking/score-senses";
const P = (name: string, value: number): number => (globalThis as any).P?.[name] ?? value;

const CONCRETE = new Set([5, 6, 8, 13, 17, 20, 27]);
const CLOSED = new Set([15, 18, 23, 24, 28]);

export function findRelation(
  scored: ScoredCandidate,
  category: number,
  isMain: boolean
): Relation | null {
  if (scored.isListed) {
    return "synonym";
  }
  const { link, candidate, acceptance } = scored;
  const linkStrength = Math.min(1, candidate.directStrength) * candidate.neighborCosine;
  const confidence = acceptance + P("ls", 0.3) * linkStrength * link.relativeCloseness;
  const isDirect = link.relation !== null && link.relation !== "sibling";
  const fitsSense = isDirect || link.neighborAffinity >= P("n", 0.1);
  if (!fitsSense && !isMain) {
    return null;
  }
  const L = candidate.sharedLanguageCount;
  const corroborated = L >= 2 || candidate.isInThesaurus || link.glossWeight === 1;
  if ((CONCRETE.has(category) || CLOSED.has(category)) && link.relation !== "same") {
    if (
      fitsSense &&
      L >= 2 &&
      confidence >=
        (link.relation === "hypernym" && candidate.directStrength < 0.45 ? 1 : P("cs", 0.24))
    ) {
      return "synonym";
    }
    const supported = CLOSED.has(category)
      ? link.relation === "hypernym" ||
        L >= 2 ||
        (candidate.isInThesaurus && candidate.neighborCosine >= 0.2 && link.relation !== "sibling")
      : link.relation === "hypernym" ||
        L >= 1 ||
        candidate.isInThesaurus ||
        confidence >= P("cx", 0.1);
    return (supported || P("cl", 0)) && confidence >= (isMain ? P("ca", 0.05) : 0.1)
      ? "analogy"
      : null;
  }
  const needsSupport =
    candidate.entry.pos === "noun" || (isDirect && candidate.entry.pos === "verb");
  const synonymThreshold = corroborated
    ? P("s1", 0.16)
    : needsSupport
      ? P("s3", 0.3)
      : P("s2", 0.2);
  if (
    (fitsSense || acceptance >= 0.2) &&
    confidence >= synonymThreshold + (link.relation === "hypernym" ? P("hy", 0.06) : 0)
  ) {
    return "synonym";
  }
  if (!isMain)
    return confidence >= (corroborated ? P("m1", 0.07) : P("m2", 0.12)) ? "analogy" : null;
  const bonus = P("nb", 0.1) * Math.min(0.4, link.neighborAffinity) + P("fb", 1) * scored.fit;
  return confidence + bonus >= (corroborated ? P("a1", 0.08) : P("a2", 0.12)) ? "analogy" : null;
}
