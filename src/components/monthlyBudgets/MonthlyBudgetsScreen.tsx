import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { PageHeader } from "@/components/ui/PageHeader";
import { PaginatedCardList } from "@/components/ui/PaginatedCardList";
import { Screen } from "@/components/ui/Screen";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { useInvalidateOversight, useMonthlyBudgetsQuery } from "@/hooks/useOversight";

import { MonthlyBudgetRow } from "./MonthlyBudgetRow";
import { ProjectionMethod } from "./ProjectionMethod";

export function MonthlyBudgetsScreen() {
  const { t } = useTranslation();
  const invalidateOversight = useInvalidateOversight();
  const query = useMonthlyBudgetsQuery();

  return (
    <Screen
      isScrollable={false}
      header={<PageHeader hasBackButton eyebrow={useCurrentOrganization()?.name} title={t("monthlyBudgets.title")} />}
    >
      <PaginatedCardList
        query={query}
        onRefresh={invalidateOversight}
        getKey={(budget) => budget.adAccountId}
        renderRow={(budget) => <MonthlyBudgetRow budget={budget} />}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t("monthlyBudgets.empty.title")}
            message={t("monthlyBudgets.empty.message")}
          />
        }
        footer={
          <ListCard>
            <ProjectionMethod />
          </ListCard>
        }
      />
    </Screen>
  );
}
