import { router } from "expo-router";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import { useTranslation } from "react-i18next";

import { groupAdAccounts } from "@/components/adAccountHealth/groupAdAccounts";
import { ExternalChangesSection } from "@/components/externalChanges/ExternalChangesSection";
import { FindingsSection } from "@/components/findings/FindingsSection";
import { CurrencyChip } from "@/components/metrics/CurrencyChip";
import { EfficiencyTiles } from "@/components/metrics/EfficiencyTiles";
import { PeriodControl } from "@/components/metrics/PeriodControl";
import { SpendHero, SpendHeroSkeleton } from "@/components/metrics/SpendHero";
import { TrendCard, TrendCardSkeleton } from "@/components/metrics/TrendCard";
import { MonthlyBudgetsSection } from "@/components/monthlyBudgets/MonthlyBudgetsSection";
import { NotificationBell } from "@/components/notifications/InboxScreen";
import { ScopeHeader } from "@/components/scope/ScopeHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/layout";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useScopeAdAccounts } from "@/hooks/useAdAccounts";
import { useSummaryQuery, useSyncMutation } from "@/hooks/useMetrics";
import { useReportStore } from "@/stores/reportStore";

import { AdAccountIssuesCard } from "./AdAccountIssuesCard";
import { BackfillCard } from "./BackfillCard";
import { CoverageLink } from "./CoverageLink";
import { DecisionShortcuts } from "./DecisionShortcuts";

export function TodayScreen() {
  const { t } = useTranslation();
  const { period, currency } = useReportStore();
  const query = useSummaryQuery(period, currency);
  const syncMutation = useSyncMutation();
  const { issues } = groupAdAccounts(useScopeAdAccounts(), query.dataUpdatedAt);
  const summary = query.data;
  const unit = summary?.currencies.find((group) => group.currency === summary.currency);
  const backfillProgress = summary?.coverage.backfillProgress ?? null;
  const header = <ScopeHeader title={t("today.title")} trailing={<NotificationBell />} />;

  if (summary && !unit) {
    return (
      <Screen header={header} onRefresh={syncMutation.mutateAsync}>
        <EmptyState
          icon={ChartSpline}
          title={t("today.empty.title")}
          message={t("today.empty.message")}
          action={{ label: t("today.empty.action"), onPress: () => router.push("/scope") }}
        />
      </Screen>
    );
  }

  const toolbar = (
    <Row justify="space-between" isWrapping>
      <PeriodControl />
      {summary && unit && <CurrencyChip currencies={summary.currencies} currency={unit.currency} />}
    </Row>
  );

  return (
    <Screen header={header} toolbar={toolbar} onRefresh={syncMutation.mutateAsync}>
      <RefreshErrorNotice query={query} />
      <AdAccountIssuesCard issues={issues} />
      {backfillProgress !== null && <BackfillCard progress={backfillProgress} />}
      {summary && unit ? (
        <>
          <SpendHero
            report={summary}
            unit={unit}
            label={
              summary.currencies.length > 1
                ? t("today.spendInCurrency", { count: unit.accountCount, currency: unit.currency })
                : undefined
            }
          />
          <CoverageLink coverage={summary.coverage} hasFault={issues.some(({ severity }) => severity !== "delayed")} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<SpendHeroSkeleton />} />
      )}
      {query.isPending && <Skeleton width="60%" height={20} />}
      <DecisionShortcuts />
      {query.isPending && <TrendCardSkeleton />}
      {summary && unit && <TrendCard trend={summary.trend} unit={unit} />}
      {summary && unit && <EfficiencyTiles report={summary} unit={unit} />}
      <ExternalChangesSection />
      <FindingsSection />
      <MonthlyBudgetsSection />
    </Screen>
  );
}
