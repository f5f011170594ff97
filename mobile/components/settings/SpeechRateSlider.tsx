import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING, MIN_TOUCH_TARGET } from "../../constants/layout";
import { useSettings } from "../../contexts/SettingsContext";
import { useColors } from "../../contexts/ThemeContext";
import { useChangeSettings } from "../../hooks/useChangeSettings";
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from "../../storage/records";
import { AppText } from "../text/AppText";

const STEPS_PER_UNIT = 10;

// The native sliders report floats such as 1.2000000476837158.
function roundToStep(rate: number): number {
  return Math.round(rate * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}

export function SpeechRateSlider(): ReactElement {
  const colors = useColors();
  const { speechRate } = useSettings().settings;
  const changeSettings = useChangeSettings();
  const formattedRate = `${speechRate.toFixed(1)}×`;

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText>Speech rate</AppText>
        <AppText color="onSurfaceVariant">{formattedRate}</AppText>
      </View>
      <Slider
        accessibilityLabel="Speech rate"
        accessibilityValue={{ text: formattedRate }}
        minimumValue={MIN_SPEECH_RATE}
        maximumValue={MAX_SPEECH_RATE}
        step={1 / STEPS_PER_UNIT}
        value={speechRate}
        onValueChange={(rate) => changeSettings({ speechRate: roundToStep(rate) })}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: CARD_PADDING, paddingTop: 12, paddingBottom: 4 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  slider: { height: MIN_TOUCH_TARGET },
});
