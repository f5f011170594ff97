import type { ListOptions, RankedSuggestion, SuggestionSection } from "./suggestionSections";

interface BaseItem {
  key: string;
  sectionIndex: number;
}

interface SectionItem extends BaseItem {
  type: "header" | "empty" | "showMore" | "remainder";
  section: SuggestionSection;
}

export interface SuggestionItem extends BaseItem {
  type: "suggestion";
  suggestion: RankedSuggestion;
  isTinted: boolean;
  isLastInSection: boolean;
}

interface SenseTabsItem extends BaseItem {
  type: "senseTabs";
  /** True in the merged list, which keeps the tabs mounted so that leaving it is fast. */
  isHidden: boolean;
}

export type ResultItem = SenseTabsItem | SectionItem | SuggestionItem;

function getFooterType(section: SuggestionSection): SectionItem["type"] | null {
  if (section.nextPageCount > 0) {
    return "showMore";
  }
  if (section.needsRemainder) {
    return "remainder";
  }
  return section.rows.length === 0 ? "empty" : null;
}

function buildSectionItems(
  section: SuggestionSection,
  sectionIndex: number,
  options: ListOptions
): ResultItem[] {
  const footerType = getFooterType(section);
  const items: ResultItem[] = [
    { type: "header", key: `header:${sectionIndex}`, sectionIndex, section },
    ...section.rows.map((suggestion, rowIndex): SuggestionItem => ({
      type: "suggestion",
      // With positional keys, a new order or filter changes the content of cells but moves none.
      key: `suggestion:${sectionIndex}:${rowIndex}`,
      sectionIndex,
      suggestion,
      isTinted: suggestion.isTopRanked && options.sort === "alpha",
      isLastInSection: footerType === null && rowIndex === section.rows.length - 1,
    })),
  ];
  if (footerType !== null) {
    items.push({ type: footerType, key: `${footerType}:${sectionIndex}`, sectionIndex, section });
  }
  return items;
}

/** Flattens `sections` for the virtualized list. The sense tabs lead when there are several. */
export function buildResultItems(
  sections: readonly SuggestionSection[],
  options: ListOptions
): ResultItem[] {
  const items = sections.flatMap((section, index) => buildSectionItems(section, index, options));
  const isMerged = sections[0]?.sense === null;
  if (sections.length <= 1 && !isMerged) {
    return items;
  }
  return [{ type: "senseTabs", key: "senseTabs", sectionIndex: 0, isHidden: isMerged }, ...items];
}

/** True if the items are equal, so the cell needs no new render. A section is too large to compare. */
export function isSameItem(first: ResultItem, second: ResultItem): boolean {
  return !("section" in first) && JSON.stringify(first) === JSON.stringify(second);
}
