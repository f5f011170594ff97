import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING } from "../../constants/layout";
import type { RequestErrorKind } from "../../hooks/requestState";
import { Notice } from "../message/Notice";
import { Skeleton, SkeletonBar } from "../message/Skeleton";

interface PanelProps {
  /** The plural noun for what the panel shows, in lowercase. */
  subject: string;
}

interface PanelErrorProps extends PanelProps {
  errorKind: RequestErrorKind;
  onRetry: () => void;
}

export function PanelSkeleton({ subject }: PanelProps): ReactElement {
  return (
    <Skeleton label={`Loading ${subject}`}>
      <View style={styles.skeleton}>
        <SkeletonBar width="45%" height={18} />
        <SkeletonBar width="80%" />
      </View>
    </Skeleton>
  );
}

export function PanelError({ subject, errorKind, onRetry }: PanelErrorProps): ReactElement {
  const isOffline = errorKind === "offline";
  return (
    <Notice
      icon={isOffline ? "cloudOff" : "cloudAlert"}
      message={isOffline ? `Go online to see ${subject}` : `Couldn't load ${subject}`}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: CARD_PADDING, paddingVertical: 22, gap: 14 },
});
