import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "../../constants/layout";
import type { LookupResult } from "../../storage/records";
import { getHeadwordNotice } from "../../utils/senseLabels";
import type { ListOptions } from "../../utils/suggestionSections";
import { Notice } from "../message/Notice";
import { ListControls } from "./ListControls";
import { QueryHeader } from "./QueryHeader";

interface ResultsHeaderProps {
  term: string;
  /** Null while the lookup is loading. */
  result: LookupResult | null;
  options: ListOptions;
  isFilteredEmpty: boolean;
  onChangeOptions: (changes: Partial<ListOptions>) => void;
}

/** The part of Results that scrolls away: the query, notices and controls. */
export function ResultsHeader({
  term,
  result,
  options,
  isFilteredEmpty,
  onChangeOptions,
}: ResultsHeaderProps): ReactElement {
  const headwordNotice = result && getHeadwordNotice(result.senses);
  return (
    <View>
      <QueryHeader term={term} />
      {result?.source === "cache" && (
        <View style={styles.leadingNotice}>
          <Notice icon="cloudOff" color="warning" message="Offline – saved results" />
        </View>
      )}
      {headwordNotice !== null && (
        <View style={styles.leadingNotice}>
          <Notice icon="cornerDownRight" message={headwordNotice} />
        </View>
      )}
      <ListControls
        options={options}
        canGroup={result?.senses.length !== 1}
        onChange={onChangeOptions}
      />
      {isFilteredEmpty && (
        <View style={styles.trailingNotice}>
          <Notice
            icon="funnelX"
            message="Nothing in this register"
            action={{
              label: "Show all",
              onPress: () => onChangeOptions({ registerFilter: "all" }),
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leadingNotice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  trailingNotice: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
