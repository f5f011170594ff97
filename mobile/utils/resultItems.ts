import type { RankedSuggestion, SuggestionSection } from "./suggestionSections";

interface BaseItem {
  key: string;
  sectionIndex: number;
}

interface SectionItem extends BaseItem {
  type: "header" | "empty" | "showMore" | "remainder";
  section: SuggestionSection;
}

interface SuggestionItem extends BaseItem {
  type: "suggestion";
  suggestion: RankedSuggestion;
  isLastInSection: boolean;
}

interface SenseTabsItem extends BaseItem {
  type: "senseTabs";
}

export type ResultItem = SenseTabsItem | SectionItem | SuggestionItem;

const SENSE_TABS_ITEM: SenseTabsItem = { type: "senseTabs", key: "senseTabs", sectionIndex: 0 };

function getFooterType(section: SuggestionSection): SectionItem["type"] | null {
  if (section.nextPageCount > 0) {
    return "showMore";
  }
  if (section.needsRemainder) {
    return "remainder";
  }
  return section.rows.length === 0 ? "empty" : null;
}

function buildSectionItems(section: SuggestionSection, sectionIndex: number): ResultItem[] {
  const footerType = getFooterType(section);
  const items: ResultItem[] = [
    { type: "header", key: `header:${section.id}`, sectionIndex, section },
    ...section.rows.map((suggestion, rowIndex): SuggestionItem => ({
      type: "suggestion",
      key: `suggestion:${section.id}:${suggestion.term}`,
      sectionIndex,
      suggestion,
      isLastInSection: footerType === null && rowIndex === section.rows.length - 1,
    })),
  ];
  if (footerType !== null) {
    items.push({ type: footerType, key: `${footerType}:${section.id}`, sectionIndex, section });
  }
  return items;
}

/** Flattens `sections` for the virtualized list. The sense tabs lead when there are several. */
export function buildResultItems(sections: readonly SuggestionSection[]): ResultItem[] {
  const items = sections.flatMap(buildSectionItems);
  return sections.length > 1 ? [SENSE_TABS_ITEM, ...items] : items;
}
