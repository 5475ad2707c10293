import { Column } from "@/components/ui/Column";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";

export function ChatSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="flex-end">
        <Skeleton width="60%" height={46} radius="field" />
      </Column>
      <Skeleton width="80%" height={112} radius="field" />
      <Column align="flex-end">
        <Skeleton width="45%" height={46} radius="field" />
      </Column>
      <Skeleton width="70%" height={68} radius="field" />
    </SkeletonGroup>
  );
}
