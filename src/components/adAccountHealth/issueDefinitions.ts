import Archive from "lucide-react-native/icons/archive";
import Ban from "lucide-react-native/icons/ban";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CreditCard from "lucide-react-native/icons/credit-card";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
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
    title: "accountHealth.issues.tokenExpired.title",
    explanation: "accountHealth.issues.tokenExpired.explanation",
    steps: ["accountHealth.steps.newToken", "accountHealth.steps.openConsole", "accountHealth.steps.replaceToken"],
  },
  token_invalid: {
    icon: KeyRound,
    title: "accountHealth.issues.tokenInvalid.title",
    explanation: "accountHealth.issues.tokenInvalid.explanation",
    steps: ["accountHealth.steps.newToken", "accountHealth.steps.openConsole", "accountHealth.steps.replaceToken"],
  },
  app_secret_invalid: {
    icon: KeyRound,
    title: "accountHealth.issues.appSecretInvalid.title",
    explanation: "accountHealth.issues.appSecretInvalid.explanation",
    steps: ["accountHealth.steps.copySecret", "accountHealth.steps.openConsole", "accountHealth.steps.reconnect"],
  },
  disconnected: {
    icon: Unplug,
    title: "accountHealth.issues.disconnected.title",
    explanation: "accountHealth.issues.disconnected.explanation",
    steps: ["accountHealth.steps.newToken", "accountHealth.steps.openConsole", "accountHealth.steps.reconnect"],
  },
  user_checkpoint: {
    icon: ShieldAlert,
    title: "accountHealth.issues.userCheckpoint.title",
    explanation: "accountHealth.issues.userCheckpoint.explanation",
    steps: ["accountHealth.steps.signIn", "accountHealth.steps.completeCheck"],
  },
  permission_missing: {
    icon: Lock,
    title: "accountHealth.issues.permissionMissing.title",
    explanation: "accountHealth.issues.permissionMissing.explanation",
    steps: ["accountHealth.steps.openSystemUsers", "accountHealth.steps.assignAccount"],
  },
  policy_block: {
    icon: ShieldBan,
    title: "accountHealth.issues.policyBlock.title",
    explanation: "accountHealth.issues.policyBlock.explanation",
    steps: ["accountHealth.steps.openSupport", "accountHealth.steps.requestReview"],
  },
  account_disabled: {
    icon: Ban,
    title: "accountHealth.issues.accountDisabled.title",
    explanation: "accountHealth.issues.accountDisabled.explanation",
    steps: ["accountHealth.steps.openSupport", "accountHealth.steps.requestReview"],
  },
  version_expired: {
    icon: ServerCog,
    title: "accountHealth.issues.versionExpired.title",
    explanation: "accountHealth.issues.versionExpired.explanation",
    steps: ["accountHealth.steps.updateServer", "accountHealth.steps.restartServer"],
  },
  disabled: {
    icon: Ban,
    title: "accountHealth.issues.disabled.title",
    explanation: "accountHealth.issues.disabled.explanation",
    steps: ["accountHealth.steps.openSupport", "accountHealth.steps.requestReview"],
  },
  unsettled: {
    icon: CreditCard,
    title: "accountHealth.issues.unsettled.title",
    explanation: "accountHealth.issues.unsettled.explanation",
    steps: ["accountHealth.steps.openBilling", "accountHealth.steps.payBalance"],
  },
  in_review: {
    icon: ScanSearch,
    title: "accountHealth.issues.inReview.title",
    explanation: "accountHealth.issues.inReview.explanation",
    steps: ["accountHealth.steps.openSupport", "accountHealth.steps.answerRequests"],
  },
  closed: {
    icon: Archive,
    title: "accountHealth.issues.closed.title",
    explanation: "accountHealth.issues.closed.explanation",
    steps: ["accountHealth.steps.reactivate"],
  },
  rate_limited: {
    icon: Timer,
    title: "accountHealth.issues.rateLimited.title",
    explanation: "accountHealth.issues.rateLimited.explanation",
    steps: [],
  },
  sync_overdue: {
    icon: CloudOff,
    title: "accountHealth.issues.syncOverdue.title",
    explanation: "accountHealth.issues.syncOverdue.explanation",
    steps: [],
  },
  first_sync: {
    icon: CloudDownload,
    title: "accountHealth.issues.firstSync.title",
    explanation: "accountHealth.issues.firstSync.explanation",
    steps: [],
  },
} as const satisfies Record<IssueCode, IssueDefinition>;
