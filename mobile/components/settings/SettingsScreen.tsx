import { LANGUAGE_NAMES } from "@akin/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useSettings } from "../../contexts/SettingsContext";
import packageManifest from "../../package.json";
import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { Screen } from "../screen/Screen";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { ScreenTitle } from "../screen/ScreenTitle";
import { AppText } from "../text/AppText";
import { ClearDataSection } from "./ClearDataSection";
import { ReportsSection } from "./ReportsSection";
import { ResultDefaultsSection } from "./ResultDefaultsSection";
import { SpeechRateSlider } from "./SpeechRateSlider";

export function SettingsScreen(): ReactElement {
  const { settings } = useSettings();
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <ScreenScrollView>
        <ResultDefaultsSection />
        <Section title="Translation and speech">
          <Card>
            <ActionRow
              label="Translate to"
              value={LANGUAGE_NAMES[settings.targetLang]}
              trailing={<Icon name="chevronRight" size={18} />}
              onPress={() => router.navigate("/language")}
            />
            <SpeechRateSlider />
          </Card>
        </Section>
        <ReportsSection />
        <ClearDataSection />
        <Section title="About">
          <Card>
            <ActionRow
              label="Credits and licences"
              trailing={<Icon name="chevronRight" size={18} />}
              onPress={() => router.navigate("/credits")}
            />
          </Card>
        </Section>
        <AppText variant="tag" color="onSurfaceVariant" style={styles.version}>
          {`Akin ${packageManifest.version}`}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});
