import { isToday } from "date-fns/isToday";

import { Notice } from "@/components/ui/Notice";
import { i18n } from "@/locales/i18n";
import type { CampaignReport } from "@/services/metrics";
import { formatDateTime, formatTime } from "@/utils/dates";

function describeAdFigures({ state, readAt }: CampaignReport["adFigures"]): string | null {
  switch (state) {
    case "current":
      return null;
    case "missing":
      return i18n.t("campaignDetail.adFigures.missing");
    case "partial":
      return i18n.t("campaignDetail.adFigures.partial");
    case "old":
      return (
        readAt &&
        i18n.t("campaignDetail.adFigures.old", { time: isToday(readAt) ? formatTime(readAt) : formatDateTime(readAt) })
      );
  }
}

/** Says how the ads' figures lag behind the totals. A report without totals already says that nothing was read. */
export function AdFiguresNotice({ report: { totals, adFigures } }: { report: CampaignReport }) {
  const message = totals && describeAdFigures(adFigures);
  return message ? <Notice tone={adFigures.state === "old" ? "info" : "warning"} message={message} /> : null;
}
