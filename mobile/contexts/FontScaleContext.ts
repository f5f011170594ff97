import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

/** Replaces the system's text scale. Without a provider, the system's applies. */
export const FontScaleContext = createContext<number | null>(null);

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(FontScaleContext) ?? fontScale;
}
