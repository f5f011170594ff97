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

/** A requested tab precedes the senses, which would push it below the viewport of a small phone. */
export function TermDetailScreen({ term, tab: requestedTab }: TermParams): ReactElement {
  const [tab, setTab] = useState(requestedTab ?? "translations");
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <View style={styles.title}>
          <TermTitle term={term} />
        </View>
        <TermActionTiles term={term} />
        {requestedTab === undefined && <SenseList term={term} />}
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
        {requestedTab !== undefined && <SenseList term={term} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4 },
  tabs: { marginTop: 6, gap: 8 },
});
