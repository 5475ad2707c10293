import { router } from "expo-router";
import OctagonPause from "lucide-react-native/icons/octagon-pause";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import type { Organization } from "@/services/organizations";

export function EmergencyStopRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={OctagonPause}
      tone="danger"
      title={t("settings.stop.title")}
      subtitle={organization.writeStopped ? t("settings.stop.summaryOn") : t("settings.stop.summaryOff")}
      onPress={() => router.push("/emergency-stop")}
    />
  );
}
