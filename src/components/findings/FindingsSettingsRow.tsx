import { router } from "expo-router";
import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";

/** Leads to the snoozed findings when no other is left, and Today therefore hides its card. */
export function FindingsSettingsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Radar}
      tone="warning"
      title={t("findings.title")}
      subtitle={t("findings.settingsSummary")}
      onPress={() => router.push("/findings")}
    />
  );
}
