import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_TARGET } from "../../constants/layout";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";

interface SheetHeaderProps extends PropsWithChildren {
  title: string;
  onClose?: () => void;
}

/** The title of a sheet and its close button. `children` is the subtitle. */
export function SheetHeader({ title, onClose, children }: SheetHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant={isNarrow ? "headline" : "title"}>
          {title}
        </AppText>
        {children}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose ?? (() => router.back())} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: 12 },
  titles: { flex: 1, minHeight: MIN_TOUCH_TARGET, marginLeft: 4, justifyContent: "center" },
});
