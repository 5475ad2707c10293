import { router } from "expo-router";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useAccountsQuery } from "@/hooks/useAccounts";
import { useOrgId } from "@/stores/sessionStore";

import { groupAccounts } from "./groupAdAccounts";
import { summarizeHealth } from "./summarizeHealth";

export function AccountHealthRow() {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useAccountsQuery(useOrgId());
  const summary = data?.items.length ? summarizeHealth(groupAccounts(data.items, dataUpdatedAt)) : undefined;
  return (
    <ListRow
      icon={HeartPulse}
      tone={summary?.tone}
      title={t("accountHealth.title")}
      subtitle={summary?.title}
      onPress={() => router.push("/account-health")}
    />
  );
}
