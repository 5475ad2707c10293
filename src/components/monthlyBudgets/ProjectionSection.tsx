import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { ValueChange } from "@/components/ui/ValueChange";
import { spacing } from "@/constants/theme";
import { usePreviewProjectionsQuery, useProposalProjectionsQuery } from "@/hooks/useOversight";
import { useDebouncedValue } from "@/hooks/useTimers";
import type { ChangeProjection } from "@/services/oversight";
import type { ChangeValues, TargetIds } from "@/services/proposals";
import { formatMonthlyAmount, formatOverrun } from "@/utils/money";

import { BudgetBar } from "./BudgetBar";
import { ProjectionMethod } from "./ProjectionMethod";

type ProjectionRowProps = { projection: ChangeProjection; hasAdAccountName: boolean; isStale: boolean };

function ProjectionRow({ projection, hasAdAccountName, isStale }: ProjectionRowProps) {
  const { t } = useTranslation();
  const { account, amount, isOverrun, approvedCount } = projection;
  const [budget, before, after] = [amount, projection.before, projection.after].map((value) =>
    formatMonthlyAmount(value, account),
  );

  return (
    <Column aria-busy={isStale} style={[styles.row, isStale && styles.stale]}>
      {hasAdAccountName && <AppText variant="bodyStrong">{account.name}</AppText>}
      <ValueChange
        before={before === after ? null : before}
        after={after}
        sentence={t("monthlyBudgets.projection.sentence", { before, after })}
        color={isOverrun ? "warning" : "default"}
      />
      <BudgetBar
        budget={amount}
        solidAmount={Math.min(projection.before, projection.after)}
        faintAmount={Math.max(projection.before, projection.after)}
        tone={isOverrun ? "warning" : "primary"}
      />
      <Column gap="xxs">
        <AppText variant={isOverrun ? "captionStrong" : "caption"} color={isOverrun ? "warning" : "secondary"}>
          {isOverrun
            ? t("monthlyBudgets.projection.over", { budget, amount: formatOverrun(projection.after, amount, account) })
            : t("monthlyBudgets.projection.within", { budget })}
        </AppText>
        {approvedCount > 0 && (
          <AppText variant="caption" color="secondary">
            {t("monthlyBudgets.projection.approvedCount", { count: approvedCount })}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

type ProjectionSectionProps = {
  query: UseQueryResult<ChangeProjection[]>;
  variant?: "section" | "group";
  hasAdAccountNames?: boolean;
  /** Dims figures that belong to an earlier input. */
  isStale?: boolean;
};

/** Month-end spend before and after a change. It is hidden for accounts without a monthly budget. */
function ProjectionSection({ query, variant, hasAdAccountNames = false, isStale = false }: ProjectionSectionProps) {
  const { t } = useTranslation();
  if (!query.data?.length)
    return <SectionErrorNotice query={query} title={t("monthlyBudgets.projection.loadFailed")} />;

  return (
    <Section variant={variant} title={t("monthlyBudgets.projection.title")}>
      <ListCard>
        {query.data.map((projection) => (
          <ProjectionRow
            key={projection.adAccountId}
            projection={projection}
            hasAdAccountName={hasAdAccountNames}
            isStale={isStale}
          />
        ))}
        <ProjectionMethod />
      </ListCard>
    </Section>
  );
}

type ProposalProjectionProps = { proposalIds: string[]; hasAdAccountNames?: boolean };

export function ProposalProjection({ proposalIds, hasAdAccountNames }: ProposalProjectionProps) {
  return <ProjectionSection query={useProposalProjectionsQuery(proposalIds)} hasAdAccountNames={hasAdAccountNames} />;
}

const DEBOUNCE_MS = 300;

type PreviewProjectionProps = { targetIds: TargetIds; after: ChangeValues };

/** Follows the values as they are typed. Without a valid value it shows the current projection. */
export function PreviewProjection({ targetIds, after }: PreviewProjectionProps) {
  // Debounced as text, because `after` is a new object in every render. The server refuses an amount of zero.
  const valuesJson = JSON.stringify(after, (_field, value) => value || undefined);
  const debouncedJson = useDebouncedValue(valuesJson, DEBOUNCE_MS);
  const query = usePreviewProjectionsQuery(targetIds, JSON.parse(debouncedJson));
  const isStale = query.isPlaceholderData || debouncedJson !== valuesJson;

  return <ProjectionSection query={query} variant="group" isStale={isStale} />;
}

const styles = StyleSheet.create({ row: { padding: spacing.lg }, stale: { opacity: 0.5 } });
