import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, CARD_PADDING, SCREEN_MARGIN } from "../../constants/layout";
import { Card } from "../card/Card";
import { Row } from "../card/Row";
import { Skeleton, SkeletonBar } from "../message/Skeleton";

// A response that arrives sooner replaces an empty screen, so the skeleton does not flash.
const APPEARANCE_DELAY_MS = 200;
const CHIP_WIDTHS = ["12%", "21%", "20%", "22%", "16%"] as const;
const TERM_WIDTHS = [96, 64, 120, 84, 148, 72, 108, 90, 132, 76];

export function ResultsSkeleton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return <View style={styles.container} />;
  }
  return (
    <View style={styles.container}>
      <Skeleton label="Loading suggestions">
        <View style={styles.controls}>
          <SkeletonBar width={160} height={38} />
          <SkeletonBar width={92} />
        </View>
        <View style={styles.controls}>
          {CHIP_WIDTHS.map((width) => (
            <SkeletonBar key={width} width={width} height={35} />
          ))}
        </View>
        <Card style={styles.card}>
          <View style={styles.header}>
            <SkeletonBar width={48} height={10} />
            <SkeletonBar width="70%" />
          </View>
          {TERM_WIDTHS.map((width) => (
            <Row key={width} style={styles.row}>
              <SkeletonBar width={width} />
              <SkeletonBar width={34} height={4} />
            </Row>
          ))}
        </Card>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: SCREEN_MARGIN, overflow: "hidden" },
  controls: {
    height: 45,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  card: { marginTop: CARD_GAP },
  header: { padding: CARD_PADDING, gap: 14 },
  row: { justifyContent: "space-between" },
});
