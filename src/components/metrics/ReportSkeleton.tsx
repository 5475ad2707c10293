import { Card } from "@/components/ui/Card";
import { HeroSkeleton } from "@/components/ui/HeroSkeleton";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";

function TrendSkeleton() {
  return (
    <Card>
      <Skeleton width="35%" height={18} />
      <Skeleton width="55%" height={12} />
      <Skeleton height={176} />
      <Skeleton height={56} radius="field" />
    </Card>
  );
}

export function ReportSkeleton({ part }: { part: "hero" | "trend" }) {
  return <SkeletonGroup>{part === "hero" ? <HeroSkeleton /> : <TrendSkeleton />}</SkeletonGroup>;
}
