import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PART_OF_SPEECH_LABELS } from "../../constants/labels";
import { CARD_GAP, CARD_PADDING } from "../../constants/layout";
import { formatGloss } from "../../utils/senseLabels";
import type { SuggestionSection } from "../../utils/suggestionSections";
import { useCardSegmentStyles } from "../card/CardSegment";
import { AppText } from "../text/AppText";
import { SectionLabel } from "../text/SectionLabel";

interface SectionHeaderProps {
  section: SuggestionSection;
  sectionIndex: number;
  senseCount: number;
}

function getTitle({ sense }: SuggestionSection): string {
  if (sense === null) {
    return "All meanings";
  }
  const { name } = PART_OF_SPEECH_LABELS[sense.pos];
  return sense.headword === undefined ? name : `${name} · ${sense.headword}`;
}

function getCounter({ section, sectionIndex, senseCount }: SectionHeaderProps): string {
  if (section.sense === null) {
    return section.totalCount === 0 ? "" : `${section.rows.length} of ${section.totalCount}`;
  }
  return senseCount === 1 ? "" : `${sectionIndex + 1} of ${senseCount}`;
}

export function SectionHeader(props: SectionHeaderProps): ReactElement {
  const segmentStyles = useCardSegmentStyles();
  const { section } = props;
  const gloss = section.sense?.gloss ?? "";
  return (
    <View
      testID="sense-header"
      accessible
      role="heading"
      style={[segmentStyles.segment, segmentStyles.first, styles.header]}
    >
      <View style={styles.labels}>
        <SectionLabel color="primary" style={styles.title}>
          {getTitle(section)}
        </SectionLabel>
        <SectionLabel>{getCounter(props)}</SectionLabel>
      </View>
      {gloss !== "" && (
        <AppText variant="body" font="italic">
          {formatGloss(gloss)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: CARD_GAP,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 15,
    paddingBottom: 12,
    gap: 4,
  },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
