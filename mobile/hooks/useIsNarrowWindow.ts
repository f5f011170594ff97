import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, where single-line labels need smaller type to fit. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
