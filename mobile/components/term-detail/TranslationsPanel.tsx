import { LANGUAGE_NAMES, TRANSLATION_SEPARATOR } from "@akin/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING } from "../../constants/layout";
import { useSettings } from "../../contexts/SettingsContext";
import { useTranslation } from "../../hooks/useTranslation";
import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Notice } from "../message/Notice";
import { AppText } from "../text/AppText";
import { PanelError, PanelSkeleton } from "./PanelStates";

export function TranslationsPanel({ term }: { term: string }): ReactElement {
  const { targetLang } = useSettings().settings;
  const request = useTranslation(term, targetLang);
  const languageName = LANGUAGE_NAMES[targetLang];
  const [bestTranslation, ...otherTranslations] = request.status === "success" ? request.data : [];

  return (
    <Card>
      <ActionRow
        label="Language"
        value={languageName}
        valueColor="primary"
        trailing={<Icon name="chevronsUpDown" size={18} color="primary" />}
        onPress={() => router.navigate("/language")}
      />
      {request.status === "loading" && <PanelSkeleton subject="translations" />}
      {request.status === "error" && (
        <PanelError subject="translations" errorKind={request.errorKind} onRetry={request.retry} />
      )}
      {request.status === "success" && bestTranslation === undefined && (
        <Notice icon="languages" message={`No ${languageName} translation for this term`} />
      )}
      {bestTranslation !== undefined && (
        <View accessible accessibilityLanguage={targetLang} style={styles.translations}>
          <AppText testID="best-translation" selectable variant="title" font="semibold">
            {bestTranslation}
          </AppText>
          {otherTranslations.length > 0 && (
            <AppText selectable color="onSurfaceVariant">
              {otherTranslations.join(TRANSLATION_SEPARATOR)}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  translations: { padding: CARD_PADDING, gap: 2 },
});
