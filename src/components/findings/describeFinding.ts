import Ban from "lucide-react-native/icons/ban";
import BellRing from "lucide-react-native/icons/bell-ring";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flame from "lucide-react-native/icons/flame";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Wallet from "lucide-react-native/icons/wallet";

import { formatMetric, getMetricLabel, type Metric, METRICS_BY_CODE } from "@/components/metrics/metricDefinitions";
import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { i18n, type TranslationKey } from "@/locales/i18n";
import type { Finding } from "@/services/findings";
import { formatDate } from "@/utils/dates";
import { computeChangeRatio, formatPercent } from "@/utils/numbers";

interface FindingDescription {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** States the numbers, and prefills the reason of a proposal. */
  sentence: string;
}

type Rule = NonNullable<Finding["rule"]>;
type MetricFindingCode = Exclude<Finding["code"], "alert_rule" | "rejected_ads">;
type MetricFinding = Pick<FindingDescription, "icon" | "tone"> & {
  metric: Metric;
  titleKey: TranslationKey;
  sentenceKey: TranslationKey;
};

const METRIC_FINDINGS = {
  spend_without_purchases: {
    icon: ShoppingCart,
    tone: "warning",
    metric: "spend",
    titleKey: "findings.spendWithoutPurchases.title",
    sentenceKey: "findings.spendWithoutPurchases.sentence",
  },
  spend_spike: {
    icon: Flame,
    tone: "warning",
    metric: "spend",
    titleKey: "findings.spendSpike.title",
    sentenceKey: "findings.spendSpike.sentence",
  },
  roas_drop: {
    icon: TrendingDown,
    tone: "warning",
    metric: "roas",
    titleKey: "findings.roasDrop.title",
    sentenceKey: "findings.roasDrop.sentence",
  },
  cost_per_purchase_spike: {
    icon: TrendingUp,
    tone: "warning",
    metric: "costPerPurchase",
    titleKey: "findings.costPerPurchaseSpike.title",
    sentenceKey: "findings.costPerPurchaseSpike.sentence",
  },
  roas_drop_after_change: {
    icon: TrendingDown,
    tone: "warning",
    metric: "roas",
    titleKey: "findings.roasDropAfterChange.title",
    sentenceKey: "findings.roasDropAfterChange.sentence",
  },
  budget_overrun: {
    icon: Wallet,
    tone: "warning",
    metric: "spend",
    titleKey: "findings.budgetOverrun.title",
    sentenceKey: "findings.budgetOverrun.sentence",
  },
  no_delivery: {
    icon: EyeOff,
    tone: "info",
    metric: "spend",
    titleKey: "findings.noDelivery.title",
    sentenceKey: "findings.noDelivery.sentence",
  },
} as const satisfies Record<MetricFindingCode, MetricFinding>;

const ALERT_SENTENCE_KEYS = { above: "findings.alert.above", below: "findings.alert.below" } as const;

function formatParameters(finding: Finding, metric: Metric) {
  const firstDay = formatDate(finding.firstDay);
  const lastDay = formatDate(finding.lastDay);
  return {
    firstDay,
    period:
      finding.firstDay === finding.lastDay
        ? i18n.t("findings.period.day", { day: firstDay })
        : i18n.t("findings.period.range", { firstDay, lastDay }),
    metric: getMetricLabel(metric),
    value: formatMetric(metric, finding.value, finding.account),
    reference: formatMetric(metric, finding.referenceValue, finding.account),
    change: formatPercent(Math.abs(computeChangeRatio(finding.referenceValue ?? 0, finding.value) ?? 0), 0),
  };
}

function describeAlert(finding: Finding, rule: Rule): FindingDescription {
  const sentence = i18n.t(
    ALERT_SENTENCE_KEYS[rule.comparison],
    formatParameters(finding, METRICS_BY_CODE[rule.metric]),
  );
  return { icon: BellRing, tone: "primary", title: rule.name, sentence };
}

function describeRejectedAds({ value: count, adName, reviewFeedback: feedback }: Finding): FindingDescription {
  const sentence = feedback
    ? i18n.t("findings.rejectedAds.withFeedback", { adName, feedback })
    : i18n.t("findings.rejectedAds.withoutFeedback", { adName });
  return { icon: Ban, tone: "info", title: i18n.t("findings.rejectedAds.title", { count }), sentence };
}

export function describeFinding(finding: Finding): FindingDescription {
  if (finding.rule) return describeAlert(finding, finding.rule);
  if (finding.code === "rejected_ads") return describeRejectedAds(finding);

  // Only an alert has the code alert_rule, and an alert always has a rule.
  const { icon, tone, metric, titleKey, sentenceKey } = METRIC_FINDINGS[finding.code as MetricFindingCode];
  const parameters = formatParameters(finding, metric);
  const sentence = finding.hasOtherChanges
    ? i18n.t("findings.roasDropAfterChange.sentenceWithOtherChanges", parameters)
    : i18n.t(sentenceKey, parameters);
  return { icon, tone, title: i18n.t(titleKey, parameters), sentence };
}
