import { type ComponentProps, createContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import type { ResultItem } from "../../utils/resultItems";
import { CardSegment } from "../card/CardSegment";
import { EmptyFooter, RemainderFooter, ShowMoreFooter } from "./SectionFooters";
import { SectionHeader } from "./SectionHeader";
import { SenseTabBar } from "./SenseTabBar";
import { SuggestionRow } from "./SuggestionRow";

interface ResultListState {
  senseCount: number;
  onSelectTerm: (term: string) => void;
  onOpenActions: (itemKey: string) => void;
  onShowMore: (sectionId: string) => void;
}

// The list renders an item again only when its data changes, so other state arrives by context.
// State that changes often has its own context, so that it renders no row.
export const ResultListContext = createContext<ResultListState | null>(null);
export const SenseTabsContext = createContext<ComponentProps<typeof SenseTabBar> | null>(null);
export const RemainderContext = createContext<ComponentProps<typeof RemainderFooter> | null>(null);

function RemainderItem(): ReactElement {
  return (
    <RemainderFooter {...useRequiredContext(RemainderContext, "RemainderItem", "ResultsList")} />
  );
}

function SenseTabsItem(): ReactElement {
  return <SenseTabBar {...useRequiredContext(SenseTabsContext, "SenseTabsItem", "ResultsList")} />;
}

export function ResultListItem({ item }: { item: ResultItem }): ReactElement {
  const list = useRequiredContext(ResultListContext, "ResultListItem", "ResultsList");

  switch (item.type) {
    case "senseTabs":
      return (
        <View style={item.isHidden && styles.hidden}>
          <SenseTabsItem />
        </View>
      );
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
        <SuggestionRow item={item} onPress={list.onSelectTerm} onLongPress={list.onOpenActions} />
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
          <EmptyFooter section={item.section} />
        </CardSegment>
      );
    case "remainder":
      return (
        <CardSegment isLast>
          <RemainderItem />
        </CardSegment>
      );
  }
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
});
