import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { ProposalState } from "@/services/proposals";

import { STATE_APPEARANCES } from "./proposalStates";

export function ProposalStateBadge({ state, size }: { state: ProposalState; size?: "small" | "medium" }) {
  const { t } = useTranslation();
  const { labelKey, tone, icon } = STATE_APPEARANCES[state];
  return <Badge label={t(labelKey)} tone={tone} icon={icon} size={size} />;
}
