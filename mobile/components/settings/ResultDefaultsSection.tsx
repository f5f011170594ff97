import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { SORT_OPTIONS } from "../../constants/labels";
import { useSettings } from "../../contexts/SettingsContext";
import { useColors } from "../../contexts/ThemeContext";
import { useChangeSettings } from "../../hooks/useChangeSettings";
import { Card } from "../card/Card";
import { Row } from "../card/Row";
import { Section } from "../card/Section";
import { SegmentedControl } from "../controls/SegmentedControl";
import { AppText } from "../text/AppText";

export function ResultDefaultsSection(): ReactElement {
  const colors = useColors();
  const { settings } = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <Section title="Results">
      <Card>
        <Row style={styles.sortRow}>
          <AppText>Sort by</AppText>
          <SegmentedControl
            label="Sort by"
            options={SORT_OPTIONS}
            value={settings.sort}
            onChange={(sort) => changeSettings({ sort })}
          />
        </Row>
        <Row>
          <View style={styles.texts}>
            <AppText>Grouped</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              All meanings in one list
            </AppText>
          </View>
          <View>
            <Switch
              testID="switch"
              aria-label="Grouped"
              value={settings.grouped}
              onValueChange={(grouped) => changeSettings({ grouped })}
              trackColor={{ false: colors.outline, true: colors.primary }}
              thumbColor={colors.controlThumb}
            />
          </View>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  sortRow: { paddingVertical: 6, flexWrap: "wrap", justifyContent: "space-between" },
  texts: { flex: 1, paddingVertical: 2 },
});
