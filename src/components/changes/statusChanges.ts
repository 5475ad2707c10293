import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";

import type { Tone } from "@/constants/colors";
import { i18n, type TranslationKey } from "@/locales/i18n";
import type { ChangeValues } from "@/services/proposals";
import { MISSING_VALUE } from "@/utils/numbers";

import { getStatusLabel } from "./adObjectStatus";
import type { ChangeDefinition } from "./definitionTypes";
import type { TargetKind } from "./targets";

type Status = NonNullable<ChangeValues["status"]>;

interface StatusChangeOptions extends Pick<
  ChangeDefinition,
  "icon" | "actionLabelKey" | "formTitleKey" | "filterLabelKey" | "notificationKeys"
> {
  beforeStatus: Status;
  afterStatus: Status;
  tone: Tone;
  titleKeys: Record<TargetKind, TranslationKey>;
  suggestionKey: TranslationKey;
}

const formatStatus = ({ status }: ChangeValues): string => (status ? getStatusLabel(status) : MISSING_VALUE);

function defineStatusChange(options: StatusChangeOptions): ChangeDefinition {
  const { beforeStatus, afterStatus, tone, titleKeys, suggestionKey, ...appearance } = options;
  return {
    ...appearance,
    hasImpactChecks: true,
    describeChange(change, targetKind) {
      const texts = {
        title: i18n.t(titleKeys[targetKind]),
        before: formatStatus(change.before),
        after: formatStatus(change.after),
      };
      return { ...texts, icon: appearance.icon, tone, difference: null, sentence: i18n.t("changes.sentence", texts) };
    },
    describeSuggestion: () => i18n.t(suggestionKey),
    Fields: null,
    buildInput: () => ({}),
    findInputErrors: () => [],
    buildChange: () => ({ before: { status: beforeStatus }, after: { status: afterStatus } }),
    confirmation: null,
    describeConflict: ({ status }) => i18n.t("changes.statusConflict", { status: getStatusLabel(String(status)) }),
  };
}

export const PAUSE_CHANGE = defineStatusChange({
  beforeStatus: "ACTIVE",
  afterStatus: "PAUSED",
  icon: Pause,
  tone: "warning",
  titleKeys: { campaign: "changes.pause.campaignTitle", ad_set: "changes.pause.adSetTitle" },
  actionLabelKey: "changes.pause.action",
  formTitleKey: "changes.pause.formTitle",
  filterLabelKey: "changes.pause.filter",
  notificationKeys: { campaign: "changes.pause.notification", ad_set: "changes.pause.adSetNotification" },
  suggestionKey: "changes.pause.suggestion",
});

export const RESUME_CHANGE = defineStatusChange({
  beforeStatus: "PAUSED",
  afterStatus: "ACTIVE",
  icon: Play,
  tone: "success",
  titleKeys: { campaign: "changes.resume.campaignTitle", ad_set: "changes.resume.adSetTitle" },
  actionLabelKey: "changes.resume.action",
  formTitleKey: "changes.resume.formTitle",
  filterLabelKey: "changes.resume.filter",
  notificationKeys: { campaign: "changes.resume.notification", ad_set: "changes.resume.adSetNotification" },
  suggestionKey: "changes.resume.action",
});
