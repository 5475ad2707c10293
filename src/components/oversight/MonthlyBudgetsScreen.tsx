import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { PageHeader } from "@/components/ui/PageHeader";
import { Screen } from "@/components/ui/Screen";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { useMonthlyBudgetsQuery } from "@/hooks/useOversight";

import { MonthlyBudgetRow } from "./MonthlyBudgetRow";
import { OversightList } from "./OversightList";
import { ProjectionMethod } from "./ProjectionMethod";

export function MonthlyBudgetsScreen() {
  const { t } = useTranslation();
  const query = useMonthlyBudgetsQuery();

  return (
    <Screen
      isScrollable={false}
      header={
        <PageHeader hasBackButton eyebrow={useCurrentOrganization()?.name} title={t("oversight.budgets.title")} />
      }
    >
      <OversightList
        query={query}
        getKey={(budget) => budget.adAccountId}
        renderRow={(budget) => <MonthlyBudgetRow budget={budget} />}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t("oversight.budgets.empty.title")}
            message={t("oversight.budgets.empty.message")}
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
