import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { FONT_FAMILIES } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";

// On iOS the screens apply the safe area, which includes the tab bar. On Android the navigator does.
const USES_SCREEN_INSETS = Platform.OS === "ios";

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  const fontFamily = FONT_FAMILIES.semibold;
  return (
    <NativeTabs
      backgroundColor={colors.surfaceContainer}
      // Up to iOS 18 the bar is otherwise transparent over rows, because UIKit tracks a scroll view
      // only if it is the screen's first descendant.
      disableTransparentOnScrollEdge
      indicatorColor={colors.primaryContainer}
      rippleColor={colors.primaryContainer}
      iconColor={{ default: colors.onSurfaceVariant, selected: colors.primary }}
      labelStyle={{
        default: { fontFamily, color: colors.onSurfaceVariant },
        selected: { fontFamily, color: colors.primary },
      }}
    >
      <NativeTabs.Trigger name="index" disableAutomaticContentInsets={USES_SCREEN_INSETS}>
        <NativeTabs.Trigger.Icon sf="magnifyingglass" md="search" />
        <NativeTabs.Trigger.Label>Search</NativeTabs.Trigger.Label>
      </NativeTabs.Trigger>
      <NativeTabs.Trigger name="saved" disableAutomaticContentInsets={USES_SCREEN_INSETS}>
        <NativeTabs.Trigger.Icon
          sf={{ default: "bookmark", selected: "bookmark.fill" }}
          md="bookmark"
        />
        <NativeTabs.Trigger.Label>Saved</NativeTabs.Trigger.Label>
      </NativeTabs.Trigger>
      <NativeTabs.Trigger name="settings" disableAutomaticContentInsets={USES_SCREEN_INSETS}>
        <NativeTabs.Trigger.Icon
          sf={{ default: "gearshape", selected: "gearshape.fill" }}
          md="settings"
        />
        <NativeTabs.Trigger.Label>Settings</NativeTabs.Trigger.Label>
      </NativeTabs.Trigger>
    </NativeTabs>
  );
}
