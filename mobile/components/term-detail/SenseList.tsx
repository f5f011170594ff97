import type { Sense } from "@akin/contract";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { PART_OF_SPEECH_LABELS } from "../../constants/labels";
import { useTermSenses } from "../../hooks/useTermSenses";
import { formatGloss } from "../../utils/senseLabels";
import { Card } from "../card/Card";
import { PressableRow, Row } from "../card/Row";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { Notice } from "../message/Notice";
import { AppText } from "../text/AppText";
import { PanelError, PanelSkeleton } from "./PanelStates";

// More senses would push the tabs below the viewport.
const COLLAPSED_SENSE_COUNT = 3;

interface SenseRowProps {
  sense: Sense;
  /** Reserves the width of the longest abbreviation, so that the glosses align. */
  hasWideLabel: boolean;
}

function SenseRow({ sense, hasWideLabel }: SenseRowProps): ReactElement {
  const { name, abbreviation } = PART_OF_SPEECH_LABELS[sense.pos];
  return (
    <Row accessible aria-label={`${name}: ${sense.gloss}`} style={styles.row}>
      <AppText
        variant="body"
        font="italic"
        color="primary"
        style={hasWideLabel ? styles.wideLabel : styles.label}
      >
        {abbreviation}
      </AppText>
      <AppText variant="body" style={styles.gloss}>
        {formatGloss(sense.gloss)}
      </AppText>
    </Row>
  );
}

export function SenseList({ term }: { term: string }): ReactElement {
  const request = useTermSenses(term);
  const [isExpanded, setIsExpanded] = useState(false);
  const senses = request.status === "success" ? request.data : [];
  const visibleSenses = isExpanded ? senses : senses.slice(0, COLLAPSED_SENSE_COUNT);
  const hasMixedPartsOfSpeech = senses.some(({ pos }) => pos !== senses[0].pos);

  return (
    <Section title="Meanings">
      <Card>
        {request.status === "loading" && <PanelSkeleton subject="meanings" />}
        {request.status === "error" && (
          <PanelError subject="meanings" errorKind={request.errorKind} onRetry={request.retry} />
        )}
        {request.status === "success" && senses.length === 0 && (
          <Notice icon="searchX" message="No meanings for this term" />
        )}
        {visibleSenses.map((sense) => (
          <SenseRow key={sense.id} sense={sense} hasWideLabel={hasMixedPartsOfSpeech} />
        ))}
        {senses.length > COLLAPSED_SENSE_COUNT && (
          <PressableRow
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText variant="body" font="semibold" color="primary" style={styles.toggleLabel}>
              {isExpanded ? "Show fewer" : `Show all ${senses.length} meanings`}
            </AppText>
            <Icon name={isExpanded ? "chevronUp" : "chevronDown"} size={18} color="primary" />
          </PressableRow>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, alignItems: "flex-start", columnGap: 8 },
  label: { minWidth: 16 },
  wideLabel: { minWidth: 36 },
  gloss: { flex: 1 },
  toggle: { justifyContent: "center", columnGap: 6 },
  toggleLabel: { flexShrink: 1, textAlign: "center" },
});
