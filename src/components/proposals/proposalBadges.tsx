import { millisecondsInHour } from "date-fns/constants";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { useRemainingTime } from "@/hooks/useTimers";
import type { ProposalState } from "@/services/proposals";
import { formatCountdown } from "@/utils/dates";

import { STATE_APPEARANCES } from "./proposalStates";

const EXPIRING_SOON_MS = 3 * millisecondsInHour;

/** Owns the clock subscription, so that each tick re-renders only this badge. */
export function ExpiryCountdown({ expiresAt, size }: { expiresAt: string; size?: "small" | "medium" }) {
  const { t } = useTranslation();
  const remainingMs = useRemainingTime(expiresAt);
  const label =
    remainingMs > 0 ? t("proposals.timeLeft", { time: formatCountdown(remainingMs) }) : t("proposals.state.expired");
  return <Badge icon={Clock} label={label} tone={remainingMs < EXPIRING_SOON_MS ? "warning" : "neutral"} size={size} />;
}

export function ProposalStateBadge({ state, size }: { state: ProposalState; size?: "small" | "medium" }) {
  const { t } = useTranslation();
  const { labelKey, tone, icon } = STATE_APPEARANCES[state];
  return <Badge label={t(labelKey)} tone={tone} icon={icon} size={size} />;
}
