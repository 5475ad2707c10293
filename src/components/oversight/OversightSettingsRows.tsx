import { router } from "expo-router";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";

export function ExternalChangesSettingsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ShieldAlert}
      tone="info"
      title={t("oversight.changes.title")}
      subtitle={t("oversight.changes.settingsSummary")}
      onPress={() => router.push("/external-changes")}
    />
  );
}

export function MonthlyBudgetsSettingsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Wallet}
      tone="success"
      title={t("oversight.budgets.title")}
      subtitle={t("oversight.budgets.settingsSummary")}
      onPress={() => router.push("/monthly-budgets")}
    />
  );
}
