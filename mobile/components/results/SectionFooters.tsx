import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "../../contexts/ThemeContext";
import type { SuggestionSection } from "../../utils/suggestionSections";
import { PressableRow, Row } from "../card/Row";
import { Icon } from "../icon/Icon";
import { Notice } from "../message/Notice";
import { AppText } from "../text/AppText";

interface ShowMoreFooterProps {
  section: SuggestionSection;
  onPress: (sectionId: string) => void;
}

export function ShowMoreFooter({ section, onPress }: ShowMoreFooterProps): ReactElement {
  return (
    <PressableRow onPress={() => onPress(section.id)} style={styles.centered}>
      <AppText variant="body" font="semibold" color="primary">
        {`Show ${section.nextPageCount} more`}
      </AppText>
      <Icon name="chevronDown" size={18} color="primary" />
    </PressableRow>
  );
}

export function EmptyFooter({ section }: { section: SuggestionSection }): ReactElement {
  const { registerFilter } = section;
  const subject = registerFilter === "all" ? "suggestions" : `${registerFilter} suggestions`;
  const scope = section.sense === null ? "any meaning" : "this meaning";
  return (
    <Row>
      <AppText variant="control" color="onSurfaceVariant" style={styles.message}>
        {`No ${subject} for ${scope}`}
      </AppText>
    </Row>
  );
}

interface RemainderFooterProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function RemainderFooter({ hasFailed, onRetry }: RemainderFooterProps): ReactElement {
  const colors = useColors();
  if (hasFailed) {
    return (
      <Notice
        icon="cloudAlert"
        message="Couldn't load the rest"
        action={{ label: "Retry", onPress: onRetry }}
      />
    );
  }
  return (
    <Row style={styles.centered}>
      <ActivityIndicator aria-label="Loading more suggestions" color={colors.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { minHeight: 52, justifyContent: "center", columnGap: 6 },
  message: { flex: 1 },
});
