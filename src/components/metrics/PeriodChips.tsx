import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { selectPeriod, useReportStore } from "@/stores/reportStore";

import { listPeriodChoices } from "./periodLabels";

export function PeriodChips() {
  const { t } = useTranslation();
  const period = useReportStore((state) => state.period);
  return (
    <Row role="radiogroup" aria-label={t("today.period.label")} isWrapping>
      {listPeriodChoices().map(({ value, label }) => (
        <Chip key={value} label={label} isSelected={value === period} onPress={() => selectPeriod(value)} />
      ))}
    </Row>
  );
}
