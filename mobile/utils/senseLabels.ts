import type { Sense } from "@akin/contract";

/** Names each sense by its best suggestion that no earlier sense is named by. */
export function getSenseKeywords(senses: readonly Sense[]): string[] {
  const keywords: string[] = [];
  for (const { suggestions } of senses) {
    const unused = suggestions.find(({ term }) => !keywords.includes(term));
    keywords.push((unused ?? suggestions[0])?.term ?? "");
  }
  return keywords;
}

/** Returns the notice for senses that belong to another form of the query, or null without any. */
export function getHeadwordNotice(senses: readonly Sense[]): string | null {
  const headwords = senses.flatMap(({ headword }) => headword ?? []);
  if (headwords.length === 0) {
    return null;
  }
  const quotedHeadwords = [...new Set(headwords)].map((headword) => `“${headword}”`).join(" and ");
  const verb = headwords.length === senses.length ? "Showing" : "Including";
  return `${verb} results for ${quotedHeadwords}`;
}

export function formatGloss(gloss: string): string {
  return gloss.charAt(0).toUpperCase() + gloss.slice(1);
}
