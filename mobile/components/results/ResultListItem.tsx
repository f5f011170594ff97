import type { Suggestion } from "@akin/contract";
import { type ComponentProps, createContext, type ReactElement } from "react";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import type { ResultItem } from "../../utils/resultItems";
import type { ListOptions } from "../../utils/suggestionSections";
import { CardSegment } from "../card/CardSegment";
import { EmptyFooter, RemainderFooter, ShowMoreFooter } from "./SectionFooters";
import { SectionHeader } from "./SectionHeader";
import { SenseTabBar } from "./SenseTabBar";
import { SuggestionRow } from "./SuggestionRow";

interface ResultListState {
  options: ListOptions;
  senseCount: number;
  hasRemainderFailed: boolean;
  onRetry: () => void;
  onSelectTerm: (term: string) => void;
  onOpenActions: (suggestion: Suggestion) => void;
  onShowMore: (sectionId: string) => void;
}

// The list renders an item again only when its data changes, so other state arrives by context.
// The tabs have their own, so that a change of the active tab during a scroll renders no row.
export const ResultListContext = createContext<ResultListState | null>(null);
export const SenseTabsContext = createContext<ComponentProps<typeof SenseTabBar> | null>(null);

function SenseTabsItem(): ReactElement {
  return <SenseTabBar {...useRequiredContext(SenseTabsContext, "SenseTabsItem", "ResultsList")} />;
}

export function ResultListItem({ item }: { item: ResultItem }): ReactElement {
  const list = useRequiredContext(ResultListContext, "ResultListItem", "ResultsList");

  switch (item.type) {
    case "senseTabs":
      return <SenseTabsItem />;
    case "header":
      return (
        <SectionHeader
          section={item.section}
          sectionIndex={item.sectionIndex}
          senseCount={list.senseCount}
        />
      );
    case "suggestion":
      return (
        <CardSegment isLast={item.isLastInSection}>
          <SuggestionRow
            suggestion={item.suggestion}
            isTinted={item.suggestion.isTopRanked && list.options.sort === "alpha"}
            onPress={list.onSelectTerm}
            onLongPress={list.onOpenActions}
          />
        </CardSegment>
      );
    case "showMore":
      return (
        <CardSegment isLast>
          <ShowMoreFooter section={item.section} onPress={list.onShowMore} />
        </CardSegment>
      );
    case "empty":
      return (
        <CardSegment isLast>
          <EmptyFooter section={item.section} registerFilter={list.options.registerFilter} />
        </CardSegment>
      );
    case "remainder":
      return (
        <CardSegment isLast>
          <RemainderFooter hasFailed={list.hasRemainderFailed} onRetry={list.onRetry} />
        </CardSegment>
      );
  }
}
