import Bell from "lucide-react-native/icons/bell";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import TimerOff from "lucide-react-native/icons/timer-off";

import { isProposalType, PROPOSAL_DEFINITIONS } from "@/components/changes/changeDefinitions";
import { isTargetKind } from "@/components/changes/targets";
import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { i18n, type TranslationKey } from "@/locales/i18n";
import type { Notification } from "@/services/notifications";
import { getUserName } from "@/utils/text";

import { isKnownKind, NOTIFICATION_KINDS } from "./notificationKinds";

type Heading<Title> = { icon: IconComponent; tone: Tone; title: Title };

const OUTCOME_HEADINGS: Partial<Record<string, Heading<TranslationKey>>> = {
  approved: { icon: ThumbsUp, tone: "info", title: "notifications.outcomes.approved" },
  rejected: { icon: CircleX, tone: "danger", title: "notifications.outcomes.rejected" },
  applied: { icon: CircleCheck, tone: "success", title: "notifications.outcomes.applied" },
  expired: { icon: TimerOff, tone: "neutral", title: "notifications.outcomes.expired" },
  out_of_date: { icon: RefreshCwOff, tone: "warning", title: "notifications.outcomes.outOfDate" },
};

/** targetKind is absent for a plan, and in notifications stored by release 0.1.0. */
function getChangeKey({ proposalType, targetKind = "campaign" }: Notification["parameters"]): TranslationKey {
  const isKnown = isProposalType(proposalType) && isTargetKind(targetKind);
  return (isKnown && PROPOSAL_DEFINITIONS[proposalType].notificationKeys[targetKind]) || "notifications.unknownChange";
}

/** Returns the texts for the inbox and for the system notification. It works without the React tree. */
export function describeNotification(notification: Notification): Heading<string> & { body: string } {
  const { kind, parameters, orgName, actor } = notification;
  if (!isKnownKind(kind)) {
    return { icon: Bell, tone: "neutral", title: i18n.t("notifications.unknownKind"), body: orgName };
  }

  const definition = NOTIFICATION_KINDS[kind];
  const { icon, tone, title } =
    (kind === "proposal_outcome" && OUTCOME_HEADINGS[parameters.proposalState]) || definition;
  const change = i18n.t(getChangeKey(parameters), { replace: parameters });
  const replace = {
    ...parameters,
    orgName,
    change,
    actorName: actor ? getUserName(actor) : i18n.t("notifications.formerMember"),
  };
  return { icon, tone, title: i18n.t(title, { replace }), body: i18n.t(definition.body, { replace }) };
}
