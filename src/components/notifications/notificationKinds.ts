import type { Href } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Ban from "lucide-react-native/icons/ban";
import BellRing from "lucide-react-native/icons/bell-ring";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CirclePlay from "lucide-react-native/icons/circle-play";
import OctagonPause from "lucide-react-native/icons/octagon-pause";
import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Send from "lucide-react-native/icons/send";
import Stamp from "lucide-react-native/icons/stamp";
import Unplug from "lucide-react-native/icons/unplug";
import UserCheck from "lucide-react-native/icons/user-check";

import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import type { TranslationKey } from "@/locales/i18n";
import type { NotificationKind } from "@/services/notifications";

interface KindDefinition {
  icon: IconComponent;
  tone: Tone;
  title: TranslationKey;
  /** Interpolates the notification's parameters, orgName, actorName and change. It can appear on the lock screen. */
  body: TranslationKey;
  preferenceTitle: TranslationKey;
  preferenceDescription: TranslationKey;
  /** The only route that a notification of this kind can open. */
  buildHref: (subjectId: string) => Href;
}

const PROPOSAL_DEFAULTS = {
  body: "notifications.proposalBody",
  buildHref: (proposalId: string): Href => `/proposals/${proposalId}`,
} as const;

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDefinition> = {
  proposal_waiting: {
    ...PROPOSAL_DEFAULTS,
    icon: Stamp,
    tone: "primary",
    title: "notifications.kinds.proposalWaiting.title",
    preferenceTitle: "notifications.kinds.proposalWaiting.preferenceTitle",
    preferenceDescription: "notifications.kinds.proposalWaiting.preferenceDescription",
  },
  proposal_approved: {
    ...PROPOSAL_DEFAULTS,
    icon: Send,
    tone: "info",
    title: "notifications.kinds.proposalApproved.title",
    preferenceTitle: "notifications.kinds.proposalApproved.preferenceTitle",
    preferenceDescription: "notifications.kinds.proposalApproved.preferenceDescription",
  },
  proposal_expiring: {
    ...PROPOSAL_DEFAULTS,
    icon: AlarmClock,
    tone: "warning",
    title: "notifications.kinds.proposalExpiring.title",
    preferenceTitle: "notifications.kinds.proposalExpiring.preferenceTitle",
    preferenceDescription: "notifications.kinds.proposalExpiring.preferenceDescription",
  },
  proposal_failed: {
    ...PROPOSAL_DEFAULTS,
    icon: CircleAlert,
    tone: "danger",
    title: "notifications.kinds.proposalFailed.title",
    preferenceTitle: "notifications.kinds.proposalFailed.preferenceTitle",
    preferenceDescription: "notifications.kinds.proposalFailed.preferenceDescription",
  },
  proposal_outcome: {
    ...PROPOSAL_DEFAULTS,
    icon: ScrollText,
    tone: "primary",
    title: "notifications.kinds.proposalOutcome.title",
    preferenceTitle: "notifications.kinds.proposalOutcome.preferenceTitle",
    preferenceDescription: "notifications.kinds.proposalOutcome.preferenceDescription",
  },
  alert_fired: {
    icon: BellRing,
    tone: "primary",
    title: "notifications.kinds.alertFired.title",
    body: "notifications.kinds.alertFired.body",
    preferenceTitle: "notifications.kinds.alertFired.preferenceTitle",
    preferenceDescription: "notifications.kinds.alertFired.preferenceDescription",
    // The alert's account can be outside the recipient's scope.
    buildHref: () => "/findings?accounts=all",
  },
  external_change: {
    icon: ShieldAlert,
    tone: "warning",
    title: "notifications.kinds.externalChange.title",
    body: "notifications.kinds.externalChange.body",
    preferenceTitle: "notifications.kinds.externalChange.preferenceTitle",
    preferenceDescription: "notifications.kinds.externalChange.preferenceDescription",
    buildHref: () => "/external-changes?accounts=all",
  },
  account_unreadable: {
    icon: Unplug,
    tone: "warning",
    title: "notifications.kinds.adAccountUnreadable.title",
    body: "notifications.kinds.adAccountUnreadable.body",
    preferenceTitle: "notifications.kinds.adAccountUnreadable.preferenceTitle",
    preferenceDescription: "notifications.kinds.adAccountUnreadable.preferenceDescription",
    buildHref: () => "/account-health",
  },
  account_restricted: {
    icon: Ban,
    tone: "warning",
    title: "notifications.kinds.adAccountRestricted.title",
    body: "notifications.kinds.adAccountRestricted.body",
    preferenceTitle: "notifications.kinds.adAccountRestricted.preferenceTitle",
    preferenceDescription: "notifications.kinds.adAccountUnreadable.preferenceDescription",
    buildHref: () => "/account-health",
  },
  sync_failing: {
    icon: RefreshCwOff,
    tone: "warning",
    title: "notifications.kinds.syncFailing.title",
    body: "notifications.kinds.adAccountUnreadable.body",
    preferenceTitle: "notifications.kinds.syncFailing.preferenceTitle",
    preferenceDescription: "notifications.kinds.adAccountUnreadable.preferenceDescription",
    buildHref: () => "/account-health",
  },
  writes_stopped: {
    icon: OctagonPause,
    tone: "danger",
    title: "notifications.kinds.writesStopped.title",
    body: "notifications.kinds.writesStopped.body",
    preferenceTitle: "notifications.kinds.writesStopped.preferenceTitle",
    preferenceDescription: "notifications.kinds.writesStopped.preferenceDescription",
    buildHref: () => "/emergency-stop",
  },
  stop_lifted: {
    icon: CirclePlay,
    tone: "success",
    title: "notifications.kinds.stopLifted.title",
    body: "notifications.kinds.stopLifted.body",
    preferenceTitle: "notifications.kinds.stopLifted.preferenceTitle",
    preferenceDescription: "notifications.kinds.stopLifted.preferenceDescription",
    buildHref: () => "/emergency-stop",
  },
  permission_granted: {
    icon: UserCheck,
    tone: "warning",
    title: "notifications.kinds.permissionGranted.title",
    body: "notifications.kinds.permissionGranted.body",
    preferenceTitle: "notifications.kinds.permissionGranted.preferenceTitle",
    preferenceDescription: "notifications.kinds.permissionGranted.preferenceDescription",
    // Members are managed in the web console, so the app has no other screen to open.
    buildHref: () => "/notifications",
  },
};

/** False for a kind that a newer server has added. */
export function isKnownKind(kind: unknown): kind is NotificationKind {
  return typeof kind === "string" && Object.hasOwn(NOTIFICATION_KINDS, kind);
}
