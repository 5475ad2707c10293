import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { selectPeriod, useReportStore } from "@/stores/reportStore";

import { listPeriodChoices } from "./periodLabels";

export function PeriodControl() {
  const { t } = useTranslation();
  const period = useReportStore((state) => state.period);
  return (
    <SegmentedControl
      label={t("today.period.label")}
      choices={listPeriodChoices()}
      value={period}
      onChange={selectPeriod}
    />
  );
}
