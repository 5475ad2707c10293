import { router, useRoute } from "expo-router";
import OctagonPause from "lucide-react-native/icons/octagon-pause";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useCurrentOrganization } from "@/hooks/useOrganizations";

import { describeStop } from "./describeStop";

export function StopBanner() {
  const { t } = useTranslation();
  const organization = useCurrentOrganization();
  const isOnStopScreen = useRoute().name === "emergency-stop";
  if (!organization?.writeStopped || isOnStopScreen) return null;
  return (
    <Banner
      tone="danger"
      icon={OctagonPause}
      message={t("settings.stop.stoppedTitle")}
      detail={describeStop(t, organization)}
      onPress={() => router.push("/emergency-stop")}
    />
  );
}
