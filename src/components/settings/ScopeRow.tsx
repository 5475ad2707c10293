import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import type { Organization } from "@/services/organizations";
import { joinDetails } from "@/utils/lists";

export function ScopeRow({ organization }: { organization: Organization | undefined }) {
  const { t } = useTranslation();
  const accountSummary = organization?.scopeAccountIds
    ? t("settings.scope.accountCount", { count: organization.scopeAccountIds.length })
    : t("settings.scope.allAccounts");
  return (
    <ListRow
      icon={Building2}
      title={t("settings.scope.title")}
      subtitle={organization && joinDetails(organization.name, accountSummary)}
      onPress={() => router.push("/scope")}
    />
  );
}
