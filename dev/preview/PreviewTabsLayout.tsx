import { Touchable } from "@akin/mobile/components/button/Touchable";
import { Icon, type IconName } from "@akin/mobile/components/icon/Icon";
import { PILL_RADIUS } from "@akin/mobile/constants/layout";
import { FONT_FAMILIES } from "@akin/mobile/constants/typography";
import { createThemedStyles } from "@akin/mobile/contexts/ThemeContext";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

const BAR_HEIGHT = 62;
const BAR_BOTTOM_OFFSET = 24;

const TABS: readonly { name: string; label: string; icon: IconName }[] = [
  { name: "index", label: "Search", icon: "search" },
  { name: "saved", label: "Saved", icon: "bookmark" },
  { name: "settings", label: "Settings", icon: "settings" },
];

interface PreviewTabBarProps {
  activeName: string;
  onSelect: (name: string) => void;
}

function PreviewTabBar({ activeName, onSelect }: PreviewTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ name, label, icon }) => {
        const isActive = name === activeName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Icon
              name={icon}
              color={isActive ? "primary" : "onSurfaceVariant"}
              isFilled={isActive && icon === "bookmark"}
            />
            <Text style={[styles.label, isActive && styles.activeLabel]}>{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Replaces the native tabs. As on iOS, the bar floats and is part of the safe area. */
export function PreviewTabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: BAR_HEIGHT + BAR_BOTTOM_OFFSET }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <PreviewTabBar
            activeName={state.routes[state.index].name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      />
    </SafeAreaInsetsContext>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      position: "absolute",
      bottom: BAR_BOTTOM_OFFSET,
      alignSelf: "center",
      height: BAR_HEIGHT,
      padding: 4,
      borderRadius: PILL_RADIUS,
      flexDirection: "row",
      backgroundColor: colors.surfaceContainer,
      boxShadow: `0 4px 20px rgba(0, 0, 0, 0.14), 0 0 0 0.5px ${colors.outline}`,
    },
    tab: {
      width: 92,
      borderRadius: PILL_RADIUS,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
    },
    activeTab: { backgroundColor: colors.primaryContainer },
    label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11.5, color: colors.onSurfaceVariant },
    activeLabel: { color: colors.primary },
  })
);
