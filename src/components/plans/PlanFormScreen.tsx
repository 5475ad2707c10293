import { router } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/skeletons";
import { useAdAccountsQuery, useScopeAdAccounts } from "@/hooks/useAdAccounts";
import { useOrgId } from "@/stores/sessionStore";

import { PlanForm, type PlanSubmission } from "./PlanForm";
import type { PlanPrefill } from "./planFormValues";

type PlanFormScreenProps = PlanSubmission & { prefill?: PlanPrefill };

/** The plan form as a whole screen. It offers the ad accounts in the scope, and that of prefill. */
export function PlanFormScreen({ prefill = {}, ...submission }: PlanFormScreenProps) {
  const { t } = useTranslation();
  const query = useAdAccountsQuery(useOrgId());
  const scopeAdAccounts = useScopeAdAccounts();
  const adAccounts = query.data?.items.filter(
    (adAccount) => adAccount.id === prefill.adAccountId || scopeAdAccounts.includes(adAccount),
  );
  const header = <PageHeader hasBackButton eyebrow={t("plans.eyebrow")} title={t("plans.title")} />;

  if (adAccounts?.length) return <PlanForm header={header} adAccounts={adAccounts} prefill={prefill} {...submission} />;
  return (
    <Screen header={header}>
      {adAccounts ? (
        <EmptyState
          icon={Megaphone}
          title={t("plans.noAdAccounts.title")}
          message={t("plans.noAdAccounts.message")}
          action={{ label: t("plans.noAdAccounts.action"), onPress: () => router.push("/scope") }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
