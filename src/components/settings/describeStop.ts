import type { TFunction } from "i18next";

import type { Organization } from "@/services/organizations";
import { formatDateTime } from "@/utils/dates";
import { getUserName } from "@/utils/userName";

/** Says who stopped the writes and when. stoppedBy is null once that user's account is deleted. */
export function describeStop(t: TFunction, { stoppedBy, stoppedAt }: Organization): string {
  if (!stoppedAt) return "";
  const time = formatDateTime(stoppedAt);
  return stoppedBy
    ? t("settings.stop.sinceBy", { name: getUserName(stoppedBy), time })
    : t("settings.stop.since", { time });
}
