import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { i18n } from "@/locales/i18n";
import type { Delivery, DeliveryStatus } from "@/services/campaigns";
import { joinLabels } from "@/utils/text";

/** Meta's values of status, which a change sets. */
const STATUS_LABEL_KEYS = {
  ACTIVE: "changes.status.active",
  PAUSED: "changes.status.paused",
  ARCHIVED: "changes.status.archived",
  DELETED: "changes.status.deleted",
} as const;

/** In the order of the Campaigns filters. */
const DELIVERY_APPEARANCES = {
  delivering: { labelKey: "changes.status.active", tone: "success" },
  not_delivering: { labelKey: "changes.status.notDelivering", tone: "warning" },
  paused: { labelKey: "changes.status.paused", tone: "neutral" },
  completed: { labelKey: "changes.status.completed", tone: "neutral" },
  scheduled: { labelKey: "changes.status.scheduled", tone: "info" },
  in_review: { labelKey: "changes.status.inReview", tone: "info" },
  rejected: { labelKey: "changes.status.rejected", tone: "danger" },
  archived: { labelKey: "changes.status.archived", tone: "neutral" },
  deleted: { labelKey: "changes.status.deleted", tone: "neutral" },
} as const satisfies Record<DeliveryStatus, unknown>;

/** A cause replaces the status in the badge if it is more exact, and is otherwise shown beside it. */
const CAUSE_APPEARANCES = {
  campaign_paused: { labelKey: "changes.status.campaignPaused", isInBadge: true },
  ad_set_paused: { labelKey: "changes.status.adSetPaused", isInBadge: true },
  has_issues: { labelKey: "changes.status.withIssues", isInBadge: true },
  unknown: { labelKey: "changes.status.unknown", isInBadge: true },
  no_active_ad_set: { labelKey: "changes.deliveryCause.noActiveAdSet", isInBadge: false },
  no_active_ad: { labelKey: "changes.deliveryCause.noActiveAd", isInBadge: false },
  no_ads: { labelKey: "changes.deliveryCause.noAds", isInBadge: false },
  account_disabled: { labelKey: "changes.deliveryCause.accountDisabled", isInBadge: false },
  account_unpaid: { labelKey: "changes.deliveryCause.accountUnpaid", isInBadge: false },
  account_cap_reached: { labelKey: "changes.deliveryCause.accountCapReached", isInBadge: false },
  campaign_cap_reached: { labelKey: "changes.deliveryCause.campaignCapReached", isInBadge: false },
} as const satisfies Record<NonNullable<Delivery["deliveryCause"]>, unknown>;

export const DELIVERY_STATUSES = Object.keys(DELIVERY_APPEARANCES) as DeliveryStatus[];

const isKnownStatus = (status: string): status is keyof typeof STATUS_LABEL_KEYS => status in STATUS_LABEL_KEYS;

/** A status that Meta adds later is shown as Meta spells it. */
export function getStatusLabel(status: string): string {
  return isKnownStatus(status) ? i18n.t(STATUS_LABEL_KEYS[status]) : status;
}

export function getDeliveryStatusLabel(status: DeliveryStatus): string {
  return i18n.t(DELIVERY_APPEARANCES[status].labelKey);
}

function getDeliveryLabels({ deliveryStatus, deliveryCause }: Delivery): { badgeLabel: string; causeLabel?: string } {
  const cause = deliveryCause && CAUSE_APPEARANCES[deliveryCause];
  if (cause?.isInBadge) return { badgeLabel: i18n.t(cause.labelKey) };
  return { badgeLabel: getDeliveryStatusLabel(deliveryStatus), causeLabel: cause ? i18n.t(cause.labelKey) : undefined };
}

/** Returns the texts of `DeliveryBadge` and `DeliveryCause`, for an accessibility label. */
export function describeDelivery(delivery: Delivery): string {
  const { badgeLabel, causeLabel } = getDeliveryLabels(delivery);
  return joinLabels(badgeLabel, causeLabel);
}

export function DeliveryBadge({ delivery, size }: { delivery: Delivery; size?: "small" | "medium" }) {
  const { tone } = DELIVERY_APPEARANCES[delivery.deliveryStatus];
  return <Badge label={getDeliveryLabels(delivery).badgeLabel} tone={tone} size={size} />;
}

/** Renders nothing unless there is a cause that `DeliveryBadge` does not show. */
export function DeliveryCause({ delivery }: { delivery: Delivery }) {
  const { causeLabel } = getDeliveryLabels(delivery);
  if (!causeLabel) return null;
  return (
    <AppText variant="footnote" color="secondary">
      {causeLabel}
    </AppText>
  );
}
