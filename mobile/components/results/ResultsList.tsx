import type { Sense } from "@akin/contract";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ROW_HEIGHT, SCREEN_MARGIN } from "../../constants/layout";
import { useServices } from "../../contexts/ServicesContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useListOptions } from "../../hooks/useListOptions";
import { useLongPressHint } from "../../hooks/useLongPressHint";
import { useResultsScroll } from "../../hooks/useResultsScroll";
import type { LookupResult } from "../../storage/records";
import type { NavigationEntry } from "../../utils/navigationHistory";
import { buildResultItems, isSameItem, type ResultItem } from "../../utils/resultItems";
import { buildSections, type ListOptions } from "../../utils/suggestionSections";
import { LongPressHint } from "./LongPressHint";
import {
  RemainderContext,
  ResultListItem,
  ResultListContext,
  SenseTabsContext,
} from "./ResultListItem";
import { ResultsHeader } from "./ResultsHeader";
import { ResultsSkeleton } from "./ResultsSkeleton";

const ESTIMATED_HEADER_HEIGHT = 146;
// The mean of the rows and the taller section headers.
const ESTIMATED_ITEM_HEIGHT = 52;
// The top bar and the navigation history bar, without the safe-area insets.
const ESTIMATED_BARS_HEIGHT = 106;
// New options render little more than the visible rows. The rows that a fast scroll needs offscreen
// mount when the next scroll starts.
const MIN_DRAW_DISTANCE = ROW_HEIGHT / 2;
const MAX_DRAW_DISTANCE = 5 * ROW_HEIGHT;
const SENSE_TABS_INDICES = [0];
const NO_SENSES: readonly Sense[] = [];

interface ResultsListProps {
  entry: NavigationEntry;
  /** Null while the lookup is loading. */
  result: LookupResult | null;
  hasRemainderFailed: boolean;
  isHeaderCollapsed: boolean;
  onRetry: () => void;
  onSelectTerm: (term: string) => void;
  onHeaderCollapsedChange: (isCollapsed: boolean) => void;
}

/** Before its first layout the list would assume the whole window, and mount rows under the bars. */
function useEstimatedListSize(): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return { width, height: height - insets.top - insets.bottom - ESTIMATED_BARS_HEIGHT };
}

function renderItem({ item }: { item: ResultItem }): ReactElement {
  return <ResultListItem item={item} />;
}

export function ResultsList({
  entry,
  result,
  hasRemainderFailed,
  isHeaderCollapsed,
  onRetry,
  onSelectTerm,
  onHeaderCollapsedChange,
}: ResultsListProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { isHintVisible, dismissHint } = useLongPressHint();
  const { options, changeOptions, showNextPage } = useListOptions(entry.id);
  const estimatedListSize = useEstimatedListSize();
  const listRef = useRef<LegendListRef>(null);

  const senses = result?.senses ?? NO_SENSES;
  const sections = buildSections(senses, options);
  const items = buildResultItems(sections, options);
  const isEmpty =
    result !== null &&
    sections.every(({ rows, needsRemainder }) => !rows.length && !needsRemainder);
  // At the minimum draw distance, a short list has no spare cell for its pinned tabs, and warns.
  const isShortList =
    result !== null && items.length * ROW_HEIGHT < estimatedListSize.height + MAX_DRAW_DISTANCE;
  // The pinned meaning tabs, which only several sections have, draw their own separator.
  const hasTopSeparator = isHeaderCollapsed && sections.length === 1;
  const {
    activeSectionIndex,
    hasScrolled,
    getItems,
    scrollToSection,
    resetActiveSection,
    scrollProps,
  } = useResultsScroll({
    entryId: entry.id,
    items,
    options,
    listRef,
    onHeaderCollapsedChange,
  });

  // The controls are above the first section, so that section is in view.
  function changeControls(changes: Partial<ListOptions>): void {
    resetActiveSection();
    changeOptions(changes);
  }

  // Takes a key, which a sort or a filter leaves in place, so that no gesture has to be updated.
  function openActions(itemKey: string): void {
    const item = getItems().find(({ key }) => key === itemKey);
    if (item?.type !== "suggestion") {
      return;
    }
    const { term, senseId, register, relation } = item.suggestion;
    haptics.play("longPress");
    dismissHint();
    router.navigate({
      pathname: "/actions",
      params: { query: entry.text, senseId, suggestion: term, register, relation },
    });
  }

  const listContext = {
    senseCount: senses.length,
    onSelectTerm,
    onOpenActions: openActions,
    onShowMore: showNextPage,
  };

  return (
    <ResultListContext value={listContext}>
      <SenseTabsContext
        value={{ senses, activeIndex: activeSectionIndex, onSelect: scrollToSection }}
      >
        <RemainderContext value={{ hasFailed: hasRemainderFailed, onRetry }}>
          <View testID="results-list" style={styles.list}>
            <LegendList
              ref={listRef}
              data={items}
              renderItem={renderItem}
              keyExtractor={(item) => item.key}
              getItemType={(item) => item.type}
              recycleItems
              showImmediately
              itemsAreEqual={isSameItem}
              drawDistance={hasScrolled || isShortList ? MAX_DRAW_DISTANCE : MIN_DRAW_DISTANCE}
              estimatedItemSize={ESTIMATED_ITEM_HEIGHT}
              estimatedListSize={estimatedListSize}
              estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
              stickyHeaderIndices={senses.length > 1 ? SENSE_TABS_INDICES : undefined}
              ListHeaderComponent={
                <ResultsHeader
                  term={entry.text}
                  result={result}
                  options={options}
                  isFilteredEmpty={isEmpty && options.registerFilter !== "all"}
                  onChangeOptions={changeControls}
                />
              }
              ListEmptyComponent={ResultsSkeleton}
              style={styles.list}
              contentContainerStyle={styles.content}
              {...scrollProps}
            />
            {hasTopSeparator && <View style={styles.topSeparator} />}
          </View>
        </RemainderContext>
      </SenseTabsContext>
      {isHintVisible && !isEmpty && <LongPressHint onDismiss={dismissHint} />}
    </ResultListContext>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    list: { flex: 1 },
    content: { paddingBottom: SCREEN_MARGIN },
    topSeparator: {
      position: "absolute",
      width: "100%",
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.outline,
    },
  })
);
