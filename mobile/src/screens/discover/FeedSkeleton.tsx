import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { radii, spacing } from "../../theme/spacing";
import { FEED_ACTIONS_HEIGHT } from "./FeedActions";

const BUTTON_SIZES = [64, 44, 64];

export function FeedSkeleton() {
  return (
    <Skeleton>
      <Column isFlexible gap="md" style={styles.caption}>
        <SkeletonBlock width="45%" height={30} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="35%" height={22} />
      </Column>
      <Row gap="md" style={styles.actions}>
        {BUTTON_SIZES.map((size, index) => (
          <SkeletonBlock key={index} width={size} height={size} radius={radii.pill} />
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: "flex-end" },
  actions: { height: FEED_ACTIONS_HEIGHT, justifyContent: "center", marginTop: -spacing.md },
});
