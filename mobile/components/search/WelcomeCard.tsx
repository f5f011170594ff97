import type { Register } from "@akin/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { REGISTER_COLORS } from "../../constants/labels";
import { CARD_PADDING } from "../../constants/layout";
import { Card } from "../card/Card";
import { PressableRow } from "../card/Row";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

const SAMPLE_TERMS: readonly { term: string; register: Register }[] = [
  { term: "wondrous", register: "literary" },
  { term: "excellent", register: "neutral" },
  { term: "terrific", register: "familiar" },
  { term: "groovy", register: "slang" },
];

interface WelcomeCardProps {
  onSelectTerm: (term: string) => void;
}

/** Introduces the registers and their colors on a fresh install, with terms to try. */
export function WelcomeCard({ onSelectTerm }: WelcomeCardProps): ReactElement {
  return (
    <Section title="Try a word">
      <Card>
        <View style={styles.introduction}>
          <AppText role="heading" variant="headline">
            One idea, many voices
          </AppText>
          <AppText variant="body" font="italic" color="onSurfaceVariant">
            Find the word that fits your sentence, from the library to the street.
          </AppText>
        </View>
        {SAMPLE_TERMS.map(({ term, register }) => (
          <PressableRow
            key={term}
            aria-label={`Look up ${term}`}
            onPress={() => onSelectTerm(term)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <AppText
                variant="title"
                font={register === "literary" ? "italic" : "semibold"}
                color={register === "neutral" ? "onSurface" : REGISTER_COLORS[register]}
              >
                {term}
              </AppText>
              <AppText variant="tag" font="italic" color={REGISTER_COLORS[register]}>
                {register}
              </AppText>
            </View>
            <Icon name="chevronRight" size={18} />
          </PressableRow>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: CARD_PADDING, gap: 4 },
  row: { minHeight: 58 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
