import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import Send from "lucide-react-native/icons/send";
import TimerOff from "lucide-react-native/icons/timer-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";

import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { i18n, type TranslationKey } from "@/locales/i18n";
import type { Proposal, ProposalState } from "@/services/proposals";

export const STATE_APPEARANCES = {
  waiting: { labelKey: "proposals.state.waiting", tone: "primary", icon: Hourglass },
  approved: { labelKey: "proposals.state.approved", tone: "info", icon: Check },
  rejected: { labelKey: "proposals.state.rejected", tone: "danger", icon: X },
  withdrawn: { labelKey: "proposals.state.withdrawn", tone: "neutral", icon: Undo2 },
  applying: { labelKey: "proposals.state.applying", tone: "info", icon: Send },
  applied: { labelKey: "proposals.state.applied", tone: "success", icon: CheckCheck },
  failed: { labelKey: "proposals.state.failed", tone: "danger", icon: CircleAlert },
  expired: { labelKey: "proposals.state.expired", tone: "neutral", icon: TimerOff },
  out_of_date: { labelKey: "proposals.state.outOfDate", tone: "warning", icon: RefreshCwOff },
} as const satisfies Record<ProposalState, { labelKey: TranslationKey; tone: Tone; icon: IconComponent }>;

export const isOpenState = (state: ProposalState): boolean => state === "waiting" || state === "approved";

/** Says what the proposal waits for, and addresses the user when the next step is theirs. */
export function describeNextStep({ waitingFor, allowedActions }: Proposal): { label: string; tone?: Tone } | null {
  switch (waitingFor) {
    case "approval":
      return allowedActions.includes("approve")
        ? { label: i18n.t("proposals.waitingFor.yourApproval"), tone: "primary" }
        : { label: i18n.t("proposals.waitingFor.approval") };
    case "apply":
      return allowedActions.includes("apply")
        ? { label: i18n.t("proposals.waitingFor.yourApply"), tone: "primary" }
        : { label: i18n.t("proposals.waitingFor.apply") };
    case "stop_lift":
      return { label: i18n.t("proposals.waitingFor.stopLift"), tone: "danger" };
    case "approver_access":
      return { label: i18n.t("proposals.waitingFor.approverAccess"), tone: "warning" };
    case "meta_confirmation":
      return { label: i18n.t("proposals.waitingFor.metaConfirmation") };
    default:
      return null;
  }
}

export const isRejectedBy = ({ state, decidedBy }: Proposal, userId: string): boolean =>
  state === "rejected" && decidedBy?.id === userId;
