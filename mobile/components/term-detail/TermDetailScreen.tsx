import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { TermParams } from "../../utils/routeParams";
import { SegmentedControl } from "../controls/SegmentedControl";
import { BackBar } from "../screen/BackBar";
import { Screen } from "../screen/Screen";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { TermTitle } from "../text/TermTitle";
import { ExamplesPanel } from "./ExamplesPanel";
import { SenseList } from "./SenseList";
import { TermActionTiles } from "./TermActionTiles";
import { TranslationsPanel } from "./TranslationsPanel";

const TABS = [
  { value: "translations", label: "Translations" },
  { value: "examples", label: "Examples" },
] as const;

export function TermDetailScreen({ term, tab: initialTab }: TermParams): ReactElement {
  const [tab, setTab] = useState(initialTab);
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <View style={styles.title}>
          <TermTitle term={term} />
        </View>
        <TermActionTiles term={term} />
        <SenseList term={term} />
        <View style={styles.tabs}>
          <SegmentedControl
            label="Details"
            segmentRole="tab"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
          {tab === "translations" ? (
            <TranslationsPanel term={term} />
          ) : (
            <ExamplesPanel term={term} />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4 },
  tabs: { marginTop: 6, gap: 8 },
});
