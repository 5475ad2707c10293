import Banknote from "lucide-react-native/icons/banknote";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/locales/i18n";
import type { Change, ChangeType, Proposal } from "@/services/proposals";
import { type CurrencyUnit, formatBudget, formatSignedBudget } from "@/utils/money";
import { computeChangeRatio, formatSignedPercent, MISSING_VALUE } from "@/utils/numbers";

import { getStatusLabel } from "./adObjectStatus";

export interface ChangeDescription {
  title: string;
  icon: IconComponent;
  tone: Tone;
  /** Null for a plan, which has no earlier value. */
  before: string | null;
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
  pause: { campaign: "changes.pause.campaignTitle", adSet: "changes.pause.adSetTitle" },
  resume: { campaign: "changes.resume.campaignTitle", adSet: "changes.resume.adSetTitle" },
  set_daily_budget: { campaign: "changes.dailyBudget.campaignTitle", adSet: "changes.dailyBudget.adSetTitle" },
} as const;

function formatChangeValue({ status, dailyBudgetMinor }: Change["before"], unit: CurrencyUnit): string {
  if (dailyBudgetMinor !== undefined) return formatBudget(dailyBudgetMinor, unit);
  return status ? getStatusLabel(status) : MISSING_VALUE;
}

function describePlan({ dailyBudgetMinor = 0 }: Change["after"], unit: CurrencyUnit): ChangeDescription {
  const title = i18n.t("plans.title");
  const after = i18n.t("plans.amountPerDay", { amount: formatBudget(dailyBudgetMinor, unit) });
  const sentence = i18n.t("changes.plan.sentence", { budget: after });
  return { title, icon: Megaphone, tone: "info", before: null, after, difference: null, sentence };
}

type DescribedChange = Pick<Proposal, "type" | "before" | "after"> & { adSetId?: string | null };

export function describeChange(change: DescribedChange, unit: CurrencyUnit): ChangeDescription {
  if (change.type === "campaign_plan") return describePlan(change.after, unit);

  const title = i18n.t(TITLE_KEYS[change.type][change.adSetId ? "adSet" : "campaign"]);
  const before = formatChangeValue(change.before, unit);
  const after = formatChangeValue(change.after, unit);
  const sentence = i18n.t("changes.sentence", { title, before, after });
  const description = { title, before, after, sentence, tone: CHANGE_TONES[change.type] };

  const beforeMinor = change.before.dailyBudgetMinor ?? 0;
  const afterMinor = change.after.dailyBudgetMinor ?? 0;
  const ratio = change.after.dailyBudgetMinor === undefined ? null : computeChangeRatio(beforeMinor, afterMinor);
  if (ratio === null) return { ...description, icon: CHANGE_ICONS[change.type], difference: null };

  const difference = {
    percent: formatSignedPercent(ratio),
    amount: formatSignedBudget(afterMinor - beforeMinor, unit),
  };
  return { ...description, icon: ratio < 0 ? TrendingDown : TrendingUp, difference };
}
