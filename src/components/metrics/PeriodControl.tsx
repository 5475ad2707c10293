import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { i18n } from "@/locales/i18n";
import type { Period, PeriodReport } from "@/services/metrics";
import { selectPeriod, useReportStore } from "@/stores/reportStore";
import { formatDate } from "@/utils/dates";

const PERIOD_LABEL_KEYS = {
  today: "metrics.period.today",
  "7d": "metrics.period.week",
  "30d": "metrics.period.month",
} as const;
const PERIODS: Period[] = ["today", "7d", "30d"];

export const listPeriodChoices = () => PERIODS.map((value) => ({ value, label: i18n.t(PERIOD_LABEL_KEYS[value]) }));

/** "Jan 3 – Jan 9" */
export function formatReportDays({ firstDay, lastDay }: PeriodReport): string {
  if (firstDay === lastDay) return formatDate(firstDay);
  return i18n.t("metrics.period.range", { firstDay: formatDate(firstDay), lastDay: formatDate(lastDay) });
}

export function PeriodControl() {
  const { t } = useTranslation();
  const period = useReportStore((state) => state.period);
  return (
    <SegmentedControl
      label={t("metrics.period.label")}
      choices={listPeriodChoices()}
      value={period}
      onChange={selectPeriod}
    />
  );
}
