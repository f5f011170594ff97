import type { LegendListProps, LegendListRef } from "@legendapp/list/react-native";
import { type RefObject, useRef, useState } from "react";

import { MIN_TOUCH_TARGET } from "../constants/layout";
import { useScreenState } from "../contexts/ScreenStateContext";
import type { ResultItem } from "../utils/resultItems";
import { getInitialScrollProps } from "../utils/scrollPosition";
import type { ListOptions } from "../utils/suggestionSections";

// The scroll offset at which the query has left the viewport.
const COLLAPSE_OFFSET = 44;
// The pinned tab bar covers the first visible item and often part of the second.
const COVERED_ITEM_COUNT = 2;

interface ResultsScrollOptions {
  entryId: string;
  items: readonly ResultItem[];
  options: ListOptions;
  listRef: RefObject<LegendListRef | null>;
  onHeaderCollapsedChange: (isCollapsed: boolean) => void;
}

interface ResultsScroll {
  activeSectionIndex: number;
  /** True if the list has scrolled since `options` last changed. */
  hasScrolled: boolean;
  /** Reads the items from the list, so that a callback keeps its identity when they change. */
  getItems: () => readonly ResultItem[];
  scrollToSection: (sectionIndex: number) => void;
  resetActiveSection: () => void;
  scrollProps: Pick<
    LegendListProps<ResultItem>,
    | "initialScrollIndex"
    | "initialScrollOffset"
    | "onScroll"
    | "onUserScroll"
    | "onFirstVisibleItemChanged"
  >;
}

/** Restores and records the scroll position of `entryId`, and tracks the section in view. */
export function useResultsScroll({
  entryId,
  items,
  options,
  listRef,
  onHeaderCollapsedChange,
}: ResultsScrollOptions): ResultsScroll {
  const { scrollPositions } = useScreenState();
  const [initialScrollProps] = useState(() =>
    getInitialScrollProps(scrollPositions.get(entryId), items)
  );
  const [activeSectionIndex, setActiveSectionIndex] = useState(0);
  const [optionsAtLastScroll, setOptionsAtLastScroll] = useState<ListOptions | null>(null);
  // A tapped tab stays active until the user scrolls: the last section may not reach the top.
  const isSelectionLockedRef = useRef(false);

  function getItems(): readonly ResultItem[] {
    return listRef.current?.getState().data ?? [];
  }

  function scrollToSection(sectionIndex: number): void {
    isSelectionLockedRef.current = true;
    setActiveSectionIndex(sectionIndex);
    void listRef.current?.scrollToIndex({
      index: getItems().findIndex(
        (item) => item.type === "header" && item.sectionIndex === sectionIndex
      ),
      viewOffset: listRef.current.getState().sizeAtIndex(0) || MIN_TOUCH_TARGET,
      // An animation would end at an offset that was estimated before the items were measured.
      animated: false,
    });
  }

  function resetActiveSection(): void {
    isSelectionLockedRef.current = false;
    setActiveSectionIndex(0);
  }

  return {
    activeSectionIndex,
    hasScrolled: optionsAtLastScroll === options,
    getItems,
    scrollToSection,
    resetActiveSection,
    scrollProps: {
      ...initialScrollProps,
      onScroll: ({ nativeEvent }) => {
        setOptionsAtLastScroll(options);
        scrollPositions.set(entryId, {
          contentOffset: nativeEvent.contentOffset.y,
          anchor: listRef.current?.anchorVisibleContent({ hold: false }),
        });
        // After a tap on the iOS status bar, `onUserScroll` fires only once the scroll has ended.
        if (nativeEvent.contentOffset.y <= 0) {
          resetActiveSection();
        }
        onHeaderCollapsedChange(nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
      },
      onUserScroll: () => {
        isSelectionLockedRef.current = false;
      },
      onFirstVisibleItemChanged: ({ index, item }) => {
        if (!isSelectionLockedRef.current) {
          setActiveSectionIndex((items[index + COVERED_ITEM_COUNT] ?? item).sectionIndex);
        }
      },
    },
  };
}
