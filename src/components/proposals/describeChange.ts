import Banknote from "lucide-react-native/icons/banknote";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

import { getStatusLabel } from "@/components/campaigns/statusLabels";
import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/locales/i18n";
import type { Change, ChangeType } from "@/services/proposals";
import { type CurrencyUnit, formatBudget, formatSignedBudget } from "@/utils/money";
import { computeChangeRatio, formatSignedPercent, MISSING_VALUE } from "@/utils/numbers";

export interface ChangeDescription {
  title: string;
  icon: IconComponent;
  tone: Tone;
  before: string;
  after: string;
  /** For a budget change: "+25%" and "+$30". */
  difference: { percent: string; amount: string } | null;
  /** The whole change in one line, for prompts and screen readers. */
  sentence: string;
}

export const CHANGE_ICONS: Record<ChangeType, IconComponent> = {
  pause: Pause,
  resume: Play,
  set_daily_budget: Banknote,
};

const CHANGE_TONES: Record<ChangeType, Tone> = { pause: "warning", resume: "success", set_daily_budget: "primary" };

const TITLE_KEYS = {
  pause: { campaign: "proposals.change.pauseCampaign", adSet: "proposals.change.pauseAdSet" },
  resume: { campaign: "proposals.change.resumeCampaign", adSet: "proposals.change.resumeAdSet" },
  set_daily_budget: { campaign: "proposals.change.campaignBudget", adSet: "proposals.change.adSetBudget" },
} as const;

export function formatChangeValue({ status, dailyBudgetMinor }: Change["before"], unit: CurrencyUnit): string {
  if (dailyBudgetMinor !== undefined) return formatBudget(dailyBudgetMinor, unit);
  return status ? getStatusLabel(status) : MISSING_VALUE;
}

export function describeChange(change: Change & { adSetId?: string | null }, unit: CurrencyUnit): ChangeDescription {
  const title = i18n.t(TITLE_KEYS[change.type][change.adSetId ? "adSet" : "campaign"]);
  const before = formatChangeValue(change.before, unit);
  const after = formatChangeValue(change.after, unit);
  const sentence = i18n.t("proposals.change.sentence", { title, before, after });
  const description = { title, before, after, sentence, tone: CHANGE_TONES[change.type] };

  const beforeMinor = change.before.dailyBudgetMinor ?? 0;
  const afterMinor = change.after.dailyBudgetMinor ?? 0;
  const ratio = computeChangeRatio(beforeMinor, afterMinor);
  if (ratio === null) return { ...description, icon: CHANGE_ICONS[change.type], difference: null };

  const difference = {
    percent: formatSignedPercent(ratio),
    amount: formatSignedBudget(afterMinor - beforeMinor, unit),
  };
  return { ...description, icon: ratio < 0 ? TrendingDown : TrendingUp, difference };
}
