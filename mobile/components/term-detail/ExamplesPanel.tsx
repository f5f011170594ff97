import type { Example } from "@akin/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CARD_PADDING } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useExamples } from "../../hooks/useExamples";
import { Card } from "../card/Card";
import { Notice } from "../message/Notice";
import { AppText } from "../text/AppText";
import { PanelError, PanelSkeleton } from "./PanelStates";

function ExampleSentence({ example }: { example: Example }): ReactElement {
  const styles = useStyles();
  const { sentence, highlight } = example;
  return (
    <AppText testID="example" selectable style={styles.sentence}>
      {sentence.slice(0, highlight.start)}
      <AppText font="bold" color="primary" style={styles.highlight}>
        {sentence.slice(highlight.start, highlight.end)}
      </AppText>
      {sentence.slice(highlight.end)}
    </AppText>
  );
}

export function ExamplesPanel({ term }: { term: string }): ReactElement {
  const request = useExamples(term);
  return (
    <Card>
      {request.status === "loading" && <PanelSkeleton subject="examples" />}
      {request.status === "error" && (
        <PanelError subject="examples" errorKind={request.errorKind} onRetry={request.retry} />
      )}
      {request.status === "success" && request.data.length === 0 && (
        <Notice icon="quote" message="No examples for this term yet" />
      )}
      {request.status === "success" &&
        request.data.map((example) => <ExampleSentence key={example.sentence} example={example} />)}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    sentence: { paddingHorizontal: CARD_PADDING, paddingVertical: 13 },
    highlight: { backgroundColor: colors.primaryContainer },
  })
);
