import { router } from "expo-router";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useAdAccountsQuery } from "@/hooks/useAdAccounts";
import { useOrgId } from "@/stores/sessionStore";

import { groupAdAccounts } from "./groupAdAccounts";
import { summarizeHealth } from "./summarizeHealth";

export function AdAccountHealthRow() {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useAdAccountsQuery(useOrgId());
  const summary = data?.items.length ? summarizeHealth(groupAdAccounts(data.items, dataUpdatedAt)) : undefined;
  return (
    <ListRow
      icon={HeartPulse}
      tone={summary?.tone}
      title={t("adAccountHealth.title")}
      subtitle={summary?.title}
      onPress={() => router.push("/account-health")}
    />
  );
}
