import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Credit, CREDIT_SECTIONS } from "../../constants/credits";
import { CARD_PADDING } from "../../constants/layout";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { BackBar } from "../screen/BackBar";
import { Screen } from "../screen/Screen";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { AppText } from "../text/AppText";

function CreditRow({ credit }: { credit: Credit }): ReactElement {
  return (
    <View accessible style={styles.credit}>
      <AppText font="semibold">{credit.name}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {credit.description}
      </AppText>
      <AppText variant="caption" font="italic" color="primary">
        {credit.license}
      </AppText>
    </View>
  );
}

export function CreditsScreen(): ReactElement {
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="screenTitle">
            Credits
          </AppText>
          <AppText variant="body" color="onSurfaceVariant">
            Akin ranks its suggestions from the open work of many lexicographers, translators and
            researchers.
          </AppText>
        </View>
        {CREDIT_SECTIONS.map(({ title, credits }) => (
          <Section key={title} title={title}>
            <Card>
              {credits.map((credit) => (
                <CreditRow key={credit.name} credit={credit} />
              ))}
            </Card>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, gap: 4 },
  credit: { paddingHorizontal: CARD_PADDING, paddingVertical: 12, gap: 2 },
});
