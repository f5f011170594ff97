export interface ScrollPosition {
  contentOffset: number;
  /** The key of the first visible item, and how far its top has scrolled out of the viewport. */
  anchor: { key: string; offset: number } | undefined;
}

interface InitialScrollProps {
  initialScrollOffset?: number;
  initialScrollIndex?: { index: number; viewOffset: number };
}

/**
 * A new list only estimates the heights of the items above its viewport, so the content offset is
 * exact only near the top. Further down, the anchor item gives the position.
 */
export function getInitialScrollProps(
  position: ScrollPosition | undefined,
  items: readonly { key: string }[]
): InitialScrollProps {
  const anchor = position?.anchor;
  const index = items.findIndex(({ key }) => key === anchor?.key);
  return anchor !== undefined && index > 0
    ? { initialScrollIndex: { index, viewOffset: -anchor.offset } }
    : { initialScrollOffset: position?.contentOffset };
}
