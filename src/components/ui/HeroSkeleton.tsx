import { StyleSheet } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { Card } from "./Card";
import { Column } from "./Column";
import { Divider } from "./Divider";
import { Row } from "./Row";
import { Skeleton } from "./Skeleton";

const FIGURE_COUNT = 3;

/** The placeholder of a `HeroCard`, for a `SkeletonGroup`. */
export function HeroSkeleton() {
  return (
    <Card style={styles.card}>
      <Column gap="md">
        <Skeleton width="40%" height={14} />
        <Skeleton width="65%" height={32} />
        <Skeleton width="50%" height={12} />
      </Column>
      <Divider />
      <Row gap="xl">
        {Array.from({ length: FIGURE_COUNT }, (_, index) => (
          <Column key={index} isFlexible>
            <Skeleton width="70%" height={12} />
            <Skeleton height={22} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 214, justifyContent: "space-between", padding: spacing.xl, borderRadius: radii.hero },
});
