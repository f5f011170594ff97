import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "../text/SectionLabel";

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading" style={styles.title}>
        {title}
      </SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8, gap: 8 },
  title: { marginHorizontal: 4 },
});
