import { HeroSkeleton } from "./HeroSkeleton";
import { ListSkeleton } from "./ListSkeleton";

/** The loading state of a screen with a hero card above rows. */
export function DetailSkeleton() {
  return (
    <ListSkeleton rowCount={4}>
      <HeroSkeleton />
    </ListSkeleton>
  );
}
