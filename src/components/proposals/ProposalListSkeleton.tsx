import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";

const CARD_COUNT = 3;

export function ProposalListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Column gap="md">
            <Row justify="space-between">
              <Skeleton width="35%" height={12} />
              <Skeleton width={84} height={20} />
            </Row>
            <Skeleton width="70%" />
            <Skeleton height={64} radius="field" />
            <Skeleton width="85%" height={12} />
            <Skeleton width="40%" height={20} />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
