import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/locales/i18n";

/** Meta's values of status and effective_status. */
const STATUS_APPEARANCES = {
  ACTIVE: { labelKey: "changes.status.active", tone: "success" },
  PAUSED: { labelKey: "changes.status.paused", tone: "neutral" },
  ARCHIVED: { labelKey: "changes.status.archived", tone: "neutral" },
  DELETED: { labelKey: "changes.status.deleted", tone: "neutral" },
  CAMPAIGN_PAUSED: { labelKey: "changes.status.campaignPaused", tone: "neutral" },
  ADSET_PAUSED: { labelKey: "changes.status.adSetPaused", tone: "neutral" },
  IN_PROCESS: { labelKey: "changes.status.inProcess", tone: "info" },
  PENDING_REVIEW: { labelKey: "changes.status.inReview", tone: "info" },
  PREAPPROVED: { labelKey: "changes.status.inReview", tone: "info" },
  PENDING_BILLING_INFO: { labelKey: "changes.status.needsBilling", tone: "warning" },
  WITH_ISSUES: { labelKey: "changes.status.withIssues", tone: "warning" },
  DISAPPROVED: { labelKey: "changes.status.rejected", tone: "danger" },
} as const;

const isKnownStatus = (status: string): status is keyof typeof STATUS_APPEARANCES => status in STATUS_APPEARANCES;

/** A status that Meta adds later is shown as Meta spells it. */
export function getStatusLabel(status: string): string {
  return isKnownStatus(status) ? i18n.t(STATUS_APPEARANCES[status].labelKey) : status;
}

function getStatusTone(status: string): Tone {
  return isKnownStatus(status) ? STATUS_APPEARANCES[status].tone : "neutral";
}

export function StatusBadge({ status, size }: { status: string; size?: "small" | "medium" }) {
  return <Badge label={getStatusLabel(status)} tone={getStatusTone(status)} size={size} />;
}
