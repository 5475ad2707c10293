import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/layout";
import type { PeriodReport, Totals } from "@/services/metrics";
import type { CurrencyUnit } from "@/utils/money";

import { MetricChange } from "./MetricChange";
import { formatShortMetric, getMetricLabel, type Metric } from "./metricDefinitions";

type MetricFiguresProps = {
  metrics: readonly Metric[];
  totals: Totals | null;
  comparison?: PeriodReport["comparison"];
  unit: CurrencyUnit;
  isOnGradient?: boolean;
};

/** Several metrics side by side. They wrap when the text is large. */
export function MetricFigures({ metrics, totals, comparison, unit, isOnGradient }: MetricFiguresProps) {
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {metrics.map((metric) => (
        <Column key={metric} accessible gap="xxs" style={styles.figure}>
          <AppText variant="footnote" color={isOnGradient ? "onGradientSecondary" : "secondary"}>
            {getMetricLabel(metric)}
          </AppText>
          <AppText variant="figure" color={isOnGradient ? "onGradient" : "default"}>
            {formatShortMetric(metric, totals?.[metric], unit)}
          </AppText>
          <MetricChange metric={metric} comparison={comparison} isOnGradient={isOnGradient} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
