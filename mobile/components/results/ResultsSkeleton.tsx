import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, CARD_PADDING, SCREEN_MARGIN } from "../../constants/layout";
import { Card } from "../card/Card";
import { Row } from "../card/Row";
import { Skeleton, SkeletonBar } from "../message/Skeleton";

// A response that arrives sooner replaces an empty list, so the skeleton does not flash.
const APPEARANCE_DELAY_MS = 200;
const TERM_WIDTHS = [96, 64, 120, 84, 148, 72, 108, 90, 132, 76];

export function ResultsSkeleton(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Skeleton label="Loading suggestions">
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
  container: { paddingHorizontal: SCREEN_MARGIN },
  card: { marginTop: CARD_GAP },
  header: { padding: CARD_PADDING, gap: 14 },
  row: { justifyContent: "space-between" },
});
