import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";

import { Row } from "@/components/ui/layout";
import { MetricTile } from "@/components/ui/MetricTile";
import type { PeriodReport } from "@/services/metrics";
import type { CurrencyUnit } from "@/utils/money";

import { MetricChange } from "./MetricChange";
import { formatMetric, getMetricLabel } from "./metricDefinitions";

const TILES = [
  { metric: "costPerPurchase", icon: ShoppingBag },
  { metric: "ctr", icon: MousePointerClick },
] as const;

export function EfficiencyTiles({ report, unit }: { report: PeriodReport; unit: CurrencyUnit }) {
  return (
    <Row gap="md" align="stretch">
      {TILES.map(({ metric, icon }) => (
        <MetricTile
          key={metric}
          icon={icon}
          tone="info"
          label={getMetricLabel(metric)}
          value={formatMetric(metric, report.totals?.[metric], unit)}
          trailing={<MetricChange metric={metric} comparison={report.comparison} />}
        />
      ))}
    </Row>
  );
}
