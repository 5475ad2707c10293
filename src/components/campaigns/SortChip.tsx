import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import ArrowUpNarrowWide from "lucide-react-native/icons/arrow-up-narrow-wide";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getMetricLabel, METRIC_DEFINITIONS, SORTABLE_METRICS } from "@/components/metrics/metricDefinitions";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/layout";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import type { CampaignOrder, CampaignSort } from "@/services/campaigns";
import { joinLabels } from "@/utils/text";

const DIRECTIONS = ["desc", "asc"] as const;
const DIRECTION_KEYS = {
  name: { asc: "campaigns.nameAscending", desc: "campaigns.nameDescending" },
  metric: { asc: "campaigns.lowestFirst", desc: "campaigns.highestFirst" },
} as const;

export function SortChip({ order, onChange }: { order: CampaignOrder; onChange: (order: CampaignOrder) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("campaigns.sort");
  const choices: { sort: CampaignSort; label: string }[] = [
    ...SORTABLE_METRICS.map((metric) => ({
      sort: METRIC_DEFINITIONS[metric].code,
      label: getMetricLabel(metric),
    })),
    { sort: "name", label: t("campaigns.name") },
  ];
  const label = choices.find(({ sort }) => sort === order.sort)?.label ?? title;
  const directionKeys = DIRECTION_KEYS[order.sort === "name" ? "name" : "metric"];

  function selectSort(sort: CampaignSort) {
    const isSameKind = (sort === "name") === (order.sort === "name");
    setIsOpen(false);
    onChange({ sort, direction: isSameKind ? order.direction : sort === "name" ? "asc" : "desc" });
  }

  return (
    <>
      <Chip
        role="button"
        icon={order.direction === "desc" ? ArrowDownWideNarrow : ArrowUpNarrowWide}
        label={label}
        accessibilityLabel={t("common.titleAndValue", {
          title,
          value: joinLabels(label, t(directionKeys[order.direction])),
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Row role="radiogroup" aria-label={t("campaigns.direction")} isWrapping>
            {DIRECTIONS.map((direction) => (
              <Chip
                key={direction}
                label={t(directionKeys[direction])}
                isSelected={direction === order.direction}
                onPress={() => onChange({ ...order, direction })}
              />
            ))}
          </Row>
          <Column role="radiogroup" aria-label={title}>
            {choices.map((choice) => (
              <SelectableRow
                key={choice.sort}
                title={choice.label}
                isSelected={choice.sort === order.sort}
                onPress={() => selectSort(choice.sort)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
