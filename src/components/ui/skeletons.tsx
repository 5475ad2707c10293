import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radii, spacing } from "@/constants/theme";

import { Card } from "./Card";
import { Column, Divider, Row } from "./layout";
import { ListCard } from "./ListCard";
import { Skeleton, SkeletonGroup } from "./Skeleton";

type ListSkeletonProps = {
  rowCount?: number;
  /** Placeholders for what precedes the list. */
  children?: ReactNode;
};

/** The loading state of a card of list rows. */
export function ListSkeleton({ rowCount = 5, children }: ListSkeletonProps) {
  return (
    <SkeletonGroup>
      {children}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={44} height={44} />
            <Column isFlexible>
              <Skeleton width={index % 2 === 0 ? "70%" : "55%"} height={14} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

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

/** The loading state of a screen with a hero card above rows. */
export function DetailSkeleton() {
  return (
    <ListSkeleton rowCount={4}>
      <HeroSkeleton />
    </ListSkeleton>
  );
}

const FIELD_COUNT = 5;

/** The loading state of a card of labelled fields. */
export function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="30%" height={20} />
      <Card>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <Column key={index}>
            <Skeleton width="32%" height={14} />
            <Skeleton height={52} radius="field" />
          </Column>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { height: 214, justifyContent: "space-between", padding: spacing.xl, borderRadius: radii.hero },
});
