import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

/** The loading state of a screen with a hero card above two cards. */
export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={200} radius="hero" />
      <Skeleton height={112} radius="card" />
      <Skeleton height={176} radius="card" />
    </SkeletonGroup>
  );
}
