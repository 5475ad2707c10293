import Archive from "lucide-react-native/icons/archive";
import Ban from "lucide-react-native/icons/ban";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CreditCard from "lucide-react-native/icons/credit-card";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ServerCog from "lucide-react-native/icons/server-cog";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldBan from "lucide-react-native/icons/shield-ban";
import Timer from "lucide-react-native/icons/timer";
import Unplug from "lucide-react-native/icons/unplug";

import type { IconComponent } from "@/components/ui/Icon";
import type { TranslationKey } from "@/locales/i18n";

import type { IssueCode } from "./groupAdAccounts";

type IssueDefinition = {
  icon: IconComponent;
  title: TranslationKey;
  explanation: TranslationKey;
  steps: TranslationKey[];
};

export const ISSUE_DEFINITIONS = {
  token_expired: {
    icon: KeyRound,
    title: "adAccountHealth.issues.tokenExpired.title",
    explanation: "adAccountHealth.issues.tokenExpired.explanation",
    steps: [
      "adAccountHealth.steps.newToken",
      "adAccountHealth.steps.openConsole",
      "adAccountHealth.steps.replaceToken",
    ],
  },
  token_invalid: {
    icon: KeyRound,
    title: "adAccountHealth.issues.tokenInvalid.title",
    explanation: "adAccountHealth.issues.tokenInvalid.explanation",
    steps: [
      "adAccountHealth.steps.newToken",
      "adAccountHealth.steps.openConsole",
      "adAccountHealth.steps.replaceToken",
    ],
  },
  app_secret_invalid: {
    icon: KeyRound,
    title: "adAccountHealth.issues.appSecretInvalid.title",
    explanation: "adAccountHealth.issues.appSecretInvalid.explanation",
    steps: ["adAccountHealth.steps.copySecret", "adAccountHealth.steps.openConsole", "adAccountHealth.steps.reconnect"],
  },
  disconnected: {
    icon: Unplug,
    title: "adAccountHealth.issues.disconnected.title",
    explanation: "adAccountHealth.issues.disconnected.explanation",
    steps: ["adAccountHealth.steps.newToken", "adAccountHealth.steps.openConsole", "adAccountHealth.steps.reconnect"],
  },
  user_checkpoint: {
    icon: ShieldAlert,
    title: "adAccountHealth.issues.userCheckpoint.title",
    explanation: "adAccountHealth.issues.userCheckpoint.explanation",
    steps: ["adAccountHealth.steps.signIn", "adAccountHealth.steps.completeCheck"],
  },
  permission_missing: {
    icon: Lock,
    title: "adAccountHealth.issues.permissionMissing.title",
    explanation: "adAccountHealth.issues.permissionMissing.explanation",
    steps: ["adAccountHealth.steps.openSystemUsers", "adAccountHealth.steps.assignAdAccount"],
  },
  policy_block: {
    icon: ShieldBan,
    title: "adAccountHealth.issues.policyBlock.title",
    explanation: "adAccountHealth.issues.policyBlock.explanation",
    steps: ["adAccountHealth.steps.openSupport", "adAccountHealth.steps.requestReview"],
  },
  account_disabled: {
    icon: Ban,
    title: "adAccountHealth.issues.adAccountDisabled.title",
    explanation: "adAccountHealth.issues.adAccountDisabled.explanation",
    steps: ["adAccountHealth.steps.openSupport", "adAccountHealth.steps.requestReview"],
  },
  version_expired: {
    icon: ServerCog,
    title: "adAccountHealth.issues.versionExpired.title",
    explanation: "adAccountHealth.issues.versionExpired.explanation",
    steps: ["adAccountHealth.steps.updateServer", "adAccountHealth.steps.restartServer"],
  },
  disabled: {
    icon: Ban,
    title: "adAccountHealth.issues.disabled.title",
    explanation: "adAccountHealth.issues.disabled.explanation",
    steps: ["adAccountHealth.steps.openSupport", "adAccountHealth.steps.requestReview"],
  },
  unsettled: {
    icon: CreditCard,
    title: "adAccountHealth.issues.unsettled.title",
    explanation: "adAccountHealth.issues.unsettled.explanation",
    steps: ["adAccountHealth.steps.openBilling", "adAccountHealth.steps.payBalance"],
  },
  in_review: {
    icon: ScanSearch,
    title: "adAccountHealth.issues.inReview.title",
    explanation: "adAccountHealth.issues.inReview.explanation",
    steps: ["adAccountHealth.steps.openSupport", "adAccountHealth.steps.answerRequests"],
  },
  closed: {
    icon: Archive,
    title: "adAccountHealth.issues.closed.title",
    explanation: "adAccountHealth.issues.closed.explanation",
    steps: ["adAccountHealth.steps.reactivate"],
  },
  sync_failing: {
    icon: RefreshCwOff,
    title: "adAccountHealth.issues.syncFailing.title",
    explanation: "adAccountHealth.issues.syncFailing.explanation",
    steps: [
      "adAccountHealth.steps.openConsole",
      "adAccountHealth.steps.checkConnection",
      "adAccountHealth.steps.shareReport",
    ],
  },
  rate_limited: {
    icon: Timer,
    title: "adAccountHealth.issues.rateLimited.title",
    explanation: "adAccountHealth.issues.rateLimited.explanation",
    steps: [],
  },
  sync_overdue: {
    icon: CloudOff,
    title: "adAccountHealth.issues.syncOverdue.title",
    explanation: "adAccountHealth.issues.syncOverdue.explanation",
    steps: [],
  },
  first_sync: {
    icon: CloudDownload,
    title: "adAccountHealth.issues.firstSync.title",
    explanation: "adAccountHealth.issues.firstSync.explanation",
    steps: [],
  },
} as const satisfies Record<IssueCode, IssueDefinition>;
