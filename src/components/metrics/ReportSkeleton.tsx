import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";

const HEIGHTS = { hero: 214, trend: 312 } as const;

export function ReportSkeleton({ part }: { part: keyof typeof HEIGHTS }) {
  return (
    <SkeletonGroup>
      <Skeleton height={HEIGHTS[part]} radius={part === "hero" ? "hero" : "card"} />
    </SkeletonGroup>
  );
}
