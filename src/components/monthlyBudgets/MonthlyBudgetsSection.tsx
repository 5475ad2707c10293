import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { useMonthlyBudgetsQuery } from "@/hooks/useOversight";

import { MonthlyBudgetRow } from "./MonthlyBudgetRow";
import { ProjectionMethod } from "./ProjectionMethod";

const ROW_COUNT = 3;

/** The budgets in scope that are most at risk. It is hidden while there are none. */
export function MonthlyBudgetsSection() {
  const { t } = useTranslation();
  const query = useMonthlyBudgetsQuery(ROW_COUNT);
  if (!query.items?.length) return <SectionErrorNotice query={query} title={t("monthlyBudgets.loadFailed")} />;

  const listAction = { label: t("monthlyBudgets.seeAll"), onPress: () => router.push("/monthly-budgets") };
  return (
    <Section title={t("monthlyBudgets.title")} action={query.hasNextPage ? listAction : undefined}>
      <ListCard>
        {query.items.map((budget) => (
          <MonthlyBudgetRow key={budget.adAccountId} budget={budget} />
        ))}
        <ProjectionMethod />
      </ListCard>
    </Section>
  );
}
