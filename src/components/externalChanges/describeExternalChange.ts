import Banknote from "lucide-react-native/icons/banknote";
import Megaphone from "lucide-react-native/icons/megaphone";
import Power from "lucide-react-native/icons/power";

import { getStatusLabel } from "@/components/changes/adObjectStatus";
import type { IconComponent } from "@/components/ui/Icon";
import { i18n } from "@/locales/i18n";
import type { ExternalChange } from "@/services/oversight";
import { formatDateTime } from "@/utils/dates";
import { type CurrencyUnit, formatBudget } from "@/utils/money";
import { joinDetails, joinLabels } from "@/utils/text";

interface ExternalChangeDescription {
  icon: IconComponent;
  title: string;
  /** Null for a new campaign. */
  before: string | null;
  after: string;
  /** The whole change in one line. */
  sentence: string;
  /** Who made the change and when, as far as Meta says. */
  attribution: string;
}

const KIND_APPEARANCES = {
  status: { icon: Power, titleKey: "externalChanges.kinds.status" },
  daily_budget_minor: { icon: Banknote, titleKey: "externalChanges.kinds.dailyBudget" },
  lifetime_budget_minor: { icon: Banknote, titleKey: "externalChanges.kinds.lifetimeBudget" },
  creation: { icon: Megaphone, titleKey: "externalChanges.kinds.creation" },
} as const;

type Values = ExternalChange["after"];

function formatValue({ status, dailyBudgetMinor, lifetimeBudgetMinor }: Values, unit: CurrencyUnit): string {
  if (status) return getStatusLabel(status);
  const budgetMinor = dailyBudgetMinor ?? lifetimeBudgetMinor;
  return budgetMinor ? formatBudget(budgetMinor, unit) : i18n.t("proposalDetail.differences.none");
}

function formatNewCampaign({ status, dailyBudgetMinor, lifetimeBudgetMinor }: Values, unit: CurrencyUnit): string {
  return joinDetails(
    status && getStatusLabel(status),
    !!dailyBudgetMinor && i18n.t("plans.amountPerDay", { amount: formatBudget(dailyBudgetMinor, unit) }),
    !!lifetimeBudgetMinor &&
      i18n.t("externalChanges.lifetimeAmount", { amount: formatBudget(lifetimeBudgetMinor, unit) }),
  );
}

function formatAttribution({ actorName: name, changedAt, isTimeExact }: ExternalChange): string {
  const time = formatDateTime(changedAt);
  if (name) return i18n.t("externalChanges.byPerson", { name, time });
  return isTimeExact ? i18n.t("externalChanges.byUnknown", { time }) : i18n.t("externalChanges.noticed", { time });
}

export function describeExternalChange(change: ExternalChange): ExternalChangeDescription {
  const { icon, titleKey } = KIND_APPEARANCES[change.kind];
  const description = { icon, title: i18n.t(titleKey), attribution: formatAttribution(change) };
  if (change.kind === "creation") {
    const after = formatNewCampaign(change.after, change.account);
    return { ...description, before: null, after, sentence: joinLabels(description.title, after) };
  }
  const before = formatValue(change.before, change.account);
  const after = formatValue(change.after, change.account);
  const sentence = i18n.t("changes.sentence", { title: description.title, before, after });
  return { ...description, before, after, sentence };
}
