import { compareByRelevance, type Sense, type Suggestion } from "@akin/contract";

import type { RegisterFilter, SortOrder } from "../storage/records";

const TOP_RANK_COUNT = 5;
const INITIAL_VISIBLE_COUNT = 20;
const PAGE_SIZE = 40;
const MERGED_SECTION_ID = "merged";

export interface ListOptions {
  sort: SortOrder;
  grouped: boolean;
  registerFilter: RegisterFilter;
  /** How often the user pressed "Show more", by section id. */
  extraPageCounts: Readonly<Record<string, number>>;
}

/** A suggestion with every sense that offers it. `senseId` is the best-scoring one. */
export interface MergedSuggestion extends Suggestion {
  senseIds: string[];
}

export interface RankedSuggestion extends Suggestion {
  isTopRanked: boolean;
  /** `score` as a fraction of the section's best score, whatever the register filter. */
  relativeScore: number;
}

export interface SuggestionSection {
  id: string;
  /** Null for the merged list. */
  sense: Sense | null;
  registerFilter: RegisterFilter;
  rows: RankedSuggestion[];
  totalCount: number;
  /** The number of rows that "Show more" adds. 0 hides the button. */
  nextPageCount: number;
  /** True if every loaded row is visible and the backend has suggestions that are not loaded. */
  needsRemainder: boolean;
}

const collator = new Intl.Collator("en", { sensitivity: "accent" });

function compareAlphabetically(first: Suggestion, second: Suggestion): number {
  return collator.compare(first.term, second.term);
}

function filterByRegister(
  suggestions: readonly Suggestion[],
  registerFilter: RegisterFilter
): Suggestion[] {
  return suggestions.filter(
    ({ register }) => registerFilter === "all" || register === registerFilter
  );
}

/** Keeps one suggestion per lowercased term: the best-scoring one, and the first of equals. */
export function mergeSuggestions(suggestions: readonly Suggestion[]): MergedSuggestion[] {
  const mergedByTerm = new Map<string, MergedSuggestion>();
  for (const suggestion of suggestions) {
    const key = suggestion.term.toLowerCase();
    const previous = mergedByTerm.get(key);
    const best = previous && previous.score >= suggestion.score ? previous : suggestion;
    const senseIds = previous?.senseIds ?? [];
    if (!senseIds.includes(suggestion.senseId)) {
      senseIds.push(suggestion.senseId);
    }
    mergedByTerm.set(key, { ...best, senseIds });
  }
  return [...mergedByTerm.values()];
}

function isMerged(senses: readonly Sense[], options: ListOptions): boolean {
  return options.grouped && senses.length > 1;
}

export function isFullyLoaded(sense: Sense): boolean {
  return sense.suggestions.length >= sense.total;
}

function getBestScore(senses: readonly Sense[]): number {
  return Math.max(0, ...senses.flatMap((sense) => sense.suggestions.map(({ score }) => score)));
}

/** The page is cut before the A–Z sort, so the top-ranked rows are always among the visible ones. */
function getVisibleRows(
  suggestions: readonly Suggestion[],
  bestScore: number,
  sectionId: string,
  options: ListOptions
): RankedSuggestion[] {
  const extraPageCount = options.extraPageCounts[sectionId] ?? 0;
  const rows = [...suggestions]
    .sort(compareByRelevance)
    .slice(0, INITIAL_VISIBLE_COUNT + extraPageCount * PAGE_SIZE)
    .map((suggestion, index) => ({
      ...suggestion,
      isTopRanked: index < TOP_RANK_COUNT,
      relativeScore: bestScore > 0 ? suggestion.score / bestScore : 0,
    }));
  return options.sort === "alpha" ? rows.sort(compareAlphabetically) : rows;
}

function buildSenseSection(sense: Sense, options: ListOptions): SuggestionSection {
  const suggestions = filterByRegister(sense.suggestions, options.registerFilter);
  const rows = getVisibleRows(suggestions, getBestScore([sense]), sense.id, options);
  const hasHiddenRows = rows.length < suggestions.length;
  const totalCount = options.registerFilter === "all" ? sense.total : suggestions.length;
  return {
    id: sense.id,
    sense,
    registerFilter: options.registerFilter,
    rows,
    totalCount,
    nextPageCount: hasHiddenRows ? Math.min(PAGE_SIZE, totalCount - rows.length) : 0,
    needsRemainder: !hasHiddenRows && !isFullyLoaded(sense),
  };
}

function buildMergedSection(senses: readonly Sense[], options: ListOptions): SuggestionSection {
  const suggestions = mergeSuggestions(
    senses.flatMap((sense) => filterByRegister(sense.suggestions, options.registerFilter))
  );
  const rows = getVisibleRows(suggestions, getBestScore(senses), MERGED_SECTION_ID, options);
  const hiddenCount = suggestions.length - rows.length;
  return {
    id: MERGED_SECTION_ID,
    sense: null,
    registerFilter: options.registerFilter,
    rows,
    totalCount: suggestions.length,
    nextPageCount: Math.min(PAGE_SIZE, hiddenCount),
    needsRemainder: hiddenCount === 0 && !senses.every(isFullyLoaded),
  };
}

/** Applies the list rules in order: filter, merge, rank, mark the top 5, page, sort A–Z. */
export function buildSections(senses: readonly Sense[], options: ListOptions): SuggestionSection[] {
  return isMerged(senses, options)
    ? [buildMergedSection(senses, options)]
    : senses.map((sense) => buildSenseSection(sense, options));
}
