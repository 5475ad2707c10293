import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import type { TranslationKey } from "@/locales/i18n";
import { type ApiError, getErrorMessage } from "@/services/apiError";
import { formatTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";

/** The refusals whose details have retryAfterSeconds. */
const CAUSE_KEYS: Partial<Record<string, TranslationKey>> = {
  meta_rate_limited: "proposals.refusal.rateLimited",
  edit_too_soon: "proposals.refusal.editTooSoon",
  campaign_busy: "proposals.refusal.campaignBusy",
};

/** For a refusal after which the proposal is still approved. It has no countdown, which a screen reader would repeat. */
export function ApplyRefusalNotice({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const waitSeconds = Number(error.details.retryAfterSeconds ?? 0);
  const [retryAt] = useState(() => Date.now() + waitSeconds * millisecondsInSecond);
  const [isWaitOver, setIsWaitOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsWaitOver(true), retryAt - Date.now());
    return () => clearTimeout(timer);
  }, [retryAt]);

  function getMessage(): string {
    const causeKey = CAUSE_KEYS[error.code];
    if (!causeKey) return getErrorMessage(error);
    if (isWaitOver) return t("proposals.refusal.retryNow");
    const cause = t(causeKey);
    if (waitSeconds <= secondsInMinute)
      return t("proposals.refusal.retryIn", { cause, seconds: formatNumber(waitSeconds) });
    const time = formatTime(roundToNearestMinutes(retryAt, { roundingMethod: "ceil" }));
    return t("proposals.refusal.retryAt", { cause, time });
  }

  return <Notice tone="warning" isAnnounced title={t("proposals.refusal.title")} message={getMessage()} />;
}
