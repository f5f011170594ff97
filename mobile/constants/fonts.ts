import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { SourceSerif4_700Bold } from "@expo-google-fonts/source-serif-4/700Bold";

import { FONT_FAMILIES } from "./typography";

// Each font has its own import, because the package index would bundle all 16 files.
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: SourceSerif4_400Regular,
  [FONT_FAMILIES.italic]: SourceSerif4_400Regular_Italic,
  [FONT_FAMILIES.semibold]: SourceSerif4_600SemiBold,
  [FONT_FAMILIES.bold]: SourceSerif4_700Bold,
};
