import { screen, within } from "@testing-library/react-native";
import { StyleSheet, type ViewStyle } from "react-native";

import { COLORS } from "../constants/colors";
import { FONT_FAMILIES } from "../constants/typography";

type TestElement = ReturnType<typeof screen.getByTestId>;

interface RenderedRow {
  term: string;
  isBold: boolean;
  isTinted: boolean;
}

/** The list recycles its cells and positions them absolutely, so tree order is not visual order. */
function getTopOffset(element: TestElement): number {
  for (let node = element.parent; node !== null; node = node.parent) {
    const style: ViewStyle = StyleSheet.flatten(node.props.style) ?? {};
    if (style.position === "absolute" && typeof style.top === "number") {
      return style.top;
    }
  }
  throw new Error("element must be inside a cell of a virtualized list");
}

/** Returns the list elements with `testID` from top to bottom, without recycled offscreen cells. */
export function getListElements(testID: string | RegExp): TestElement[] {
  return screen
    .queryAllByTestId(testID)
    .map((element) => ({ element, top: getTopOffset(element) }))
    .filter(({ top }) => top >= 0)
    .sort((first, second) => first.top - second.top)
    .map(({ element }) => element);
}

function readRow(row: TestElement): RenderedRow {
  const text = within(row).getByTestId("suggestion-term");
  return {
    term: text.props.children,
    isBold: StyleSheet.flatten(text.props.style).fontFamily === FONT_FAMILIES.bold,
    isTinted: StyleSheet.flatten(row.props.style).backgroundColor === COLORS.light.primaryContainer,
  };
}

/** Returns the rows of each section of the Results screen, in visual order. */
export function getSections(): RenderedRow[][] {
  const sections: RenderedRow[][] = [];
  for (const element of getListElements(/^(sense-header|suggestion-row)$/)) {
    if (element.props.testID === "sense-header") {
      sections.push([]);
    } else {
      sections[sections.length - 1].push(readRow(element));
    }
  }
  return sections;
}

export function getTerms(rows: readonly RenderedRow[]): string[] {
  return rows.map(({ term }) => term);
}
