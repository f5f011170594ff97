import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PART_OF_SPEECH_LABELS } from "../../constants/labels";
import { CARD_PADDING } from "../../constants/layout";
import { useTermSenses } from "../../hooks/useTermSenses";
import type { ReportParams } from "../../utils/routeParams";
import { formatGloss } from "../../utils/senseLabels";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";

export function ReportSubject({ query, senseId, suggestion }: ReportParams): ReactElement {
  const senses = useTermSenses(query);
  const sense = senses.status === "success" && senses.data.find(({ id }) => id === senseId);
  return (
    <Card>
      <View accessible style={styles.subject}>
        <AppText>
          {query} › <AppText font="bold">{suggestion}</AppText>
        </AppText>
        {sense && (
          <AppText variant="caption" font="italic" color="onSurfaceVariant" numberOfLines={2}>
            {`${PART_OF_SPEECH_LABELS[sense.pos].name} · ${formatGloss(sense.gloss)}`}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  subject: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});
