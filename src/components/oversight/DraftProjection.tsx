import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useDraftProjectionsQuery } from "@/hooks/useOversight";
import type { Change } from "@/services/proposals";

import { ProjectionSection } from "./ProjectionSection";

const DEBOUNCE_MS = 300;

type DraftProjectionProps = { campaignId: string; adSetId?: string | null; after: Change["after"] };

/** Follows the amount as it is typed. Without a valid amount it shows the current projection. */
export function DraftProjection({ campaignId, adSetId, after }: DraftProjectionProps) {
  const budgetMinor = after.dailyBudgetMinor || undefined;
  const dailyBudgetMinor = useDebouncedValue(budgetMinor, DEBOUNCE_MS);
  const values = { adSetId: adSetId ?? undefined, status: after.status, dailyBudgetMinor };
  const query = useDraftProjectionsQuery(campaignId, values);
  const isStale = query.isPlaceholderData || dailyBudgetMinor !== budgetMinor;

  return <ProjectionSection query={query} variant="group" isStale={isStale} />;
}
