import { Card } from "./Card";
import { Column } from "./Column";
import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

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
