import type { TranslationKey } from "@/locales/i18n";
import type { CampaignDetail } from "@/services/campaigns";

export const READ_ONLY_REASON_KEYS = {
  lifetime_budget: "campaigns.readOnly.lifetimeBudget",
  owned_by_ad_sets: "campaigns.readOnly.ownedByAdSets",
  owned_by_campaign: "campaigns.readOnly.ownedByCampaign",
  archived_or_deleted: "campaigns.readOnly.archivedOrDeleted",
  unlisted_currency: "campaigns.readOnly.unlistedCurrency",
  account_unreadable: "campaigns.readOnly.accountUnreadable",
  permission_denied: "campaigns.readOnly.permissionDenied",
} as const satisfies Record<NonNullable<CampaignDetail["budgetReadOnlyReason"]>, TranslationKey>;
