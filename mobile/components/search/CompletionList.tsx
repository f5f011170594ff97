import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../button/IconButton";
import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { PressableRow } from "../card/Row";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

interface CompletionListProps {
  query: string;
  completions: readonly string[];
  onSelect: (text: string) => void;
  onInsert: (text: string) => void;
}

function getTypedLength(completion: string, query: string): number {
  return completion.toLowerCase().startsWith(query.toLowerCase()) ? query.length : 0;
}

export function CompletionList({
  query,
  completions,
  onSelect,
  onInsert,
}: CompletionListProps): ReactElement {
  if (completions.length === 0) {
    return (
      <Card>
        <ActionRow
          label={`Search for “${query}”`}
          leading={<Icon name="cornerDownRight" color="primary" />}
          onPress={() => onSelect(query)}
          style={styles.searchRow}
        />
      </Card>
    );
  }
  return (
    <Card>
      {completions.map((completion) => {
        const typedLength = getTypedLength(completion, query);
        return (
          <View key={completion} style={styles.row}>
            <PressableRow
              testID="completion-row"
              aria-label={completion}
              onPress={() => onSelect(completion)}
              style={styles.term}
            >
              <AppText color="onSurfaceVariant" style={styles.text}>
                {completion.slice(0, typedLength)}
                <AppText font="semibold">{completion.slice(typedLength)}</AppText>
              </AppText>
            </PressableRow>
            <IconButton
              icon="arrowUpLeft"
              label={`Insert ${completion}`}
              background="none"
              color="onSurfaceVariant"
              onPress={() => onInsert(completion)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 4, flexDirection: "row", alignItems: "center" },
  searchRow: { paddingVertical: 12 },
  term: { flex: 1 },
  text: { flex: 1 },
});
