import { router, useRoute } from "expo-router";
import type { TFunction } from "i18next";
import OctagonPause from "lucide-react-native/icons/octagon-pause";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import type { Organization } from "@/services/organizations";
import { formatDateTime } from "@/utils/dates";
import { getUserName } from "@/utils/text";

/** Says who stopped the writes and when. stoppedBy is null once that user is deleted. */
export function describeStop(t: TFunction, { stoppedBy, stoppedAt }: Organization): string {
  if (!stoppedAt) return "";
  const time = formatDateTime(stoppedAt);
  return stoppedBy
    ? t("emergencyStop.sinceBy", { name: getUserName(stoppedBy), time })
    : t("emergencyStop.since", { time });
}

/** The stop's own screen shows it in full, and the scope picker shows other organizations than the current one. */
const ROUTES_WITHOUT_BANNER = ["emergency-stop", "scope"];

export function StopBanner() {
  const { t } = useTranslation();
  const organization = useCurrentOrganization();
  const isHidden = ROUTES_WITHOUT_BANNER.includes(useRoute().name);
  if (!organization?.writeStopped || isHidden) return null;
  return (
    <Banner
      tone="danger"
      icon={OctagonPause}
      message={t("emergencyStop.stoppedTitle")}
      detail={describeStop(t, organization)}
      onPress={() => router.push("/emergency-stop")}
    />
  );
}
