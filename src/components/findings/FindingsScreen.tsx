import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PageHeader } from "@/components/ui/PageHeader";
import { PaginatedCardList } from "@/components/ui/PaginatedCardList";
import { Screen } from "@/components/ui/Screen";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { useFindingsQuery, useInvalidateFindings } from "@/hooks/useFindings";
import { useCurrentOrganization } from "@/hooks/useOrganizations";

import { FindingRow } from "./FindingRow";
import { useFindingActions } from "./useFindingActions";

const EMPTY_STATES = {
  active: { icon: CheckCheck, title: "findings.empty.active.title", message: "findings.empty.active.message" },
  suppressed: { icon: AlarmClock, title: "findings.empty.snoozed.title", message: "findings.empty.snoozed.message" },
} as const;

export function FindingsScreen({ allAccounts }: { allAccounts: boolean }) {
  const { t } = useTranslation();
  const [state, setState] = useState<keyof typeof EMPTY_STATES>("active");
  const query = useFindingsQuery({ state, allAccounts });
  // The first tab's query stays mounted, so that the counts do not disappear while the other tab loads.
  const counts = useFindingsQuery({ state: "active", allAccounts }).data?.pages[0];
  const invalidateFindings = useInvalidateFindings();
  const { handlers, sheets } = useFindingActions();
  const emptyState = EMPTY_STATES[state];
  const tabs = [
    { value: "active", label: t("findings.tabs.active"), count: counts?.activeCount },
    { value: "suppressed", label: t("findings.tabs.snoozed"), count: counts?.suppressedCount },
  ] as const;

  return (
    <>
      <Screen
        isScrollable={false}
        header={<PageHeader hasBackButton eyebrow={useCurrentOrganization()?.name} title={t("findings.title")} />}
        toolbar={<StatusTabs label={t("findings.title")} tabs={tabs} value={state} onChange={setState} />}
      >
        <PaginatedCardList
          key={state}
          query={query}
          onRefresh={invalidateFindings}
          getKey={(finding) => finding.id}
          renderRow={(finding) => <FindingRow finding={finding} handlers={handlers} />}
          emptyState={<EmptyState icon={emptyState.icon} title={t(emptyState.title)} message={t(emptyState.message)} />}
        />
      </Screen>
      {sheets}
    </>
  );
}
