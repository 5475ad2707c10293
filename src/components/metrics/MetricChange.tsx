import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/layout";
import { useTheme } from "@/hooks/useTheme";
import { formatSignedPercent } from "@/utils/numbers";

import { computeMetricChange, type Metric, METRIC_DEFINITIONS, type MetricComparison } from "./metricDefinitions";

// A smaller change is displayed as 0%.
const MIN_VISIBLE_CHANGE = 0.0005;

type MetricChangeProps = { metric: Metric; comparison: MetricComparison; isOnGradient?: boolean };

/** The change against the previous period. Renders nothing if there is nothing to compare. */
export function MetricChange({ metric, comparison, isOnGradient }: MetricChangeProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const ratio = computeMetricChange(metric, comparison);
  if (ratio === null) return null;

  const sign = Math.abs(ratio) < MIN_VISIBLE_CHANGE ? 0 : Math.sign(ratio);
  const improvement = sign * METRIC_DEFINITIONS[metric].betterSign;
  const palette = isOnGradient
    ? { better: colors.onGradientPositive, worse: colors.onGradientNegative, neutral: colors.onGradient }
    : { better: tones.success.solid, worse: tones.danger.solid, neutral: colors.textSecondary };
  const color = improvement === 0 ? palette.neutral : improvement > 0 ? palette.better : palette.worse;
  const change = formatSignedPercent(ratio);

  return (
    <Row gap="xxs">
      {sign !== 0 && <Icon icon={sign > 0 ? ArrowUpRight : ArrowDownRight} size={14} color={color} />}
      <AppText variant="captionStrong" aria-label={t("metrics.comparison.changeLabel", { change })} style={{ color }}>
        {change}
      </AppText>
    </Row>
  );
}
