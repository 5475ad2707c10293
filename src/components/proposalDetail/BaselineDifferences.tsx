import { useTranslation } from "react-i18next";

import { getStatusLabel } from "@/components/changes/adObjectStatus";
import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { i18n } from "@/locales/i18n";
import type { ProposalDetail } from "@/services/proposals";
import { formatDateTime } from "@/utils/dates";
import { type CurrencyUnit, formatBudget } from "@/utils/money";

type BaselineDifference = ProposalDetail["baselineDifferences"][number];

const FIELD_LABEL_KEYS = {
  status: "campaignDetail.fields.status",
  daily_budget_minor: "campaignDetail.fields.dailyBudget",
  lifetime_budget_minor: "campaignDetail.fields.lifetimeBudget",
  spend_cap_minor: "campaignDetail.fields.spendCap",
  currency: "proposalDetail.differences.currency",
  updated_at: "proposalDetail.differences.edited",
} as const;

function formatValue(value: BaselineDifference["before"], unit: CurrencyUnit): string {
  if (typeof value === "number") return formatBudget(value, unit);
  return typeof value === "string" ? getStatusLabel(value) : i18n.t("proposalDetail.differences.none");
}

function formatDifference({ field, before, after }: BaselineDifference, unit: CurrencyUnit): string {
  if (field === "updated_at" && typeof after === "string") return formatDateTime(after);
  if (field === "currency") return i18n.t("proposalDetail.differences.values", { before, after });
  return i18n.t("proposalDetail.differences.values", {
    before: formatValue(before, unit),
    after: formatValue(after, unit),
  });
}

/** Lists what changed in Meta after the proposal was made. */
export function BaselineDifferences({ proposal }: { proposal: ProposalDetail }) {
  const { t } = useTranslation();
  if (proposal.baselineDifferences.length === 0) return null;

  return (
    <Section title={t("proposalDetail.differences.title")}>
      <ListCard>
        {proposal.baselineDifferences.map((difference, index) => (
          <ListRow key={index} title={t(FIELD_LABEL_KEYS[difference.field])} subtitle={difference.objectName}>
            <AppText variant="calloutStrong" color="warning">
              {formatDifference(difference, proposal.account)}
            </AppText>
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
