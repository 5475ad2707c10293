import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { Column } from "./Column";
import { ListCard } from "./ListCard";
import { Row } from "./Row";
import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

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

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
