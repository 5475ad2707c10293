import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";

const ROW_COUNT = 5;

export function CampaignListSkeleton() {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Column key={index} style={styles.row}>
            <Row justify="space-between">
              <Skeleton width={index % 2 === 0 ? "58%" : "46%"} height={14} />
              <Skeleton width="22%" height={14} />
            </Row>
            <Skeleton width="36%" height={12} />
            <Skeleton height={6} />
            <Row justify="space-between">
              <Skeleton width={52} height={20} />
              <Skeleton width="20%" height={12} />
            </Row>
          </Column>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
