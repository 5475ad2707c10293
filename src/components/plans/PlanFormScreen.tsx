import { router } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/skeletons";
import { useAccountsQuery, useScopeAccounts } from "@/hooks/useAccounts";
import { useOrgId } from "@/stores/sessionStore";

import { PlanForm, type PlanSubmission } from "./PlanForm";
import type { InitialPlanDraft } from "./planFormValues";

type PlanFormScreenProps = PlanSubmission & { initialDraft?: InitialPlanDraft };

/** The plan form as a whole screen. It offers the accounts in the scope, and that of initialDraft. */
export function PlanFormScreen({ initialDraft = {}, ...submission }: PlanFormScreenProps) {
  const { t } = useTranslation();
  const query = useAccountsQuery(useOrgId());
  const scopeAccounts = useScopeAccounts();
  const accounts = query.data?.items.filter(
    (account) => account.id === initialDraft.adAccountId || scopeAccounts.includes(account),
  );
  const header = <PageHeader hasBackButton eyebrow={t("plans.eyebrow")} title={t("plans.title")} />;

  if (accounts?.length)
    return <PlanForm header={header} accounts={accounts} initialDraft={initialDraft} {...submission} />;
  return (
    <Screen header={header}>
      {accounts ? (
        <EmptyState
          icon={Megaphone}
          title={t("plans.noAccounts.title")}
          message={t("plans.noAccounts.message")}
          action={{ label: t("plans.noAccounts.action"), onPress: () => router.push("/scope") }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
