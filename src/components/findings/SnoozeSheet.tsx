import { addDays } from "date-fns/addDays";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/toast";
import { useSuppressFindingMutation } from "@/hooks/useFindings";
import { getErrorMessage } from "@/services/apiError";
import type { Finding } from "@/services/findings";
import { useIsOffline } from "@/stores/connectivityStore";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { describeFinding } from "./describeFinding";

const DAY_COUNTS = [1, 3, 7, 30];
const DEFAULT_DAY_COUNT = 3;

export function SnoozeSheet({ finding, onClose }: { finding: Finding; onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useSuppressFindingMutation(finding.id);
  const [openedAt] = useState(Date.now);
  const [selectedDayCount, setSelectedDayCount] = useState(DEFAULT_DAY_COUNT);
  const formatEnd = (dayCount: number) => formatDateTime(addDays(openedAt, dayCount));

  function submitSnooze() {
    mutation.mutate(selectedDayCount, {
      onSuccess: () => {
        showToast({ title: t("findings.snoozedUntil", { time: formatEnd(selectedDayCount) }) });
        onClose();
      },
    });
  }

  const footer = (
    <>
      {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      <Button
        size="large"
        icon={AlarmClock}
        label={t("findings.snooze.confirm", { count: selectedDayCount })}
        isLoading={mutation.isPending}
        isDisabled={isOffline}
        onPress={submitSnooze}
      />
    </>
  );

  return (
    <Sheet
      title={t("findings.snooze.title")}
      subtitle={joinDetails(describeFinding(finding).title, (finding.campaign ?? finding.account).name)}
      footer={footer}
      onClose={onClose}
    >
      <AppText variant="callout" color="secondary">
        {t("findings.snooze.explanation")}
      </AppText>
      <Column role="radiogroup" aria-label={t("findings.snooze.title")}>
        {DAY_COUNTS.map((dayCount) => (
          <SelectableRow
            key={dayCount}
            title={t("findings.snooze.dayCount", { count: dayCount })}
            subtitle={t("findings.snooze.until", { time: formatEnd(dayCount) })}
            isSelected={dayCount === selectedDayCount}
            onPress={() => setSelectedDayCount(dayCount)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
