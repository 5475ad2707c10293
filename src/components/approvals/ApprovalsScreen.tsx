import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RecentBatches, useUnseenBatches } from "@/components/batches/RecentBatches";
import { NotificationBell } from "@/components/notifications/InboxScreen";
import { ScopeHeader } from "@/components/scope/ScopeHeader";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { useAndroidBack } from "@/hooks/useGestures";
import { useProposalCountsQuery, useProposalsQuery } from "@/hooks/useProposals";
import type { StateGroup } from "@/services/proposals";
import { setSelectedIds } from "@/stores/batchStore";

import { ActiveFilterChips, FilterBar } from "./FilterBar";
import { ProposalList } from "./ProposalList";
import { ReviewSelectionButton, SelectionBar } from "./SelectionBar";
import { useBatchSelection } from "./useBatchSelection";
import { useQueueFilters } from "./useQueueFilters";

type ApprovalsScreenProps = { stateGroup: StateGroup; onChangeStateGroup: (stateGroup: StateGroup) => void };

export function ApprovalsScreen({ stateGroup, onChangeStateGroup }: ApprovalsScreenProps) {
  const { t } = useTranslation();
  const [allAccounts, setAllAccounts] = useState(false);
  const { filters, setFilters, searchText, setSearchText, parameters, isNarrowed, clearFilters } =
    useQueueFilters(stateGroup);
  const query = useProposalsQuery({ stateGroup, allAccounts, ...parameters });
  const selection = useBatchSelection(stateGroup, query);
  useAndroidBack(() => setSearchText(""), { isEnabled: stateGroup === "decided" && searchText !== "" });
  const unseenBatches = useUnseenBatches();
  const {
    waiting = 0,
    toApply = 0,
    waitingInOtherAccounts = 0,
    toApplyInOtherAccounts = 0,
  } = useProposalCountsQuery().data ?? {};
  const otherAdAccountCounts = { waiting: waitingInOtherAccounts, to_apply: toApplyInOtherAccounts, decided: 0 };
  const otherAdAccountCount = otherAdAccountCounts[stateGroup];

  const tabs = [
    {
      value: "waiting",
      label: t("approvals.tabs.waiting"),
      count: waiting + (allAccounts ? waitingInOtherAccounts : 0),
    },
    {
      value: "to_apply",
      label: t("approvals.tabs.toApply"),
      count: toApply + (allAccounts ? toApplyInOtherAccounts : 0),
    },
    { value: "decided", label: t("approvals.tabs.decided") },
  ] as const;

  const scopeNotice = (allAccounts || otherAdAccountCount > 0) && (
    <Notice
      tone="primary"
      icon={Layers}
      message={
        allAccounts
          ? t("approvals.otherAdAccounts.included")
          : t("approvals.otherAdAccounts.count", { count: otherAdAccountCount })
      }
      action={{
        label: allAccounts ? t("approvals.otherAdAccounts.hide") : t("approvals.otherAdAccounts.show"),
        onPress: () => setAllAccounts(!allAccounts),
      }}
    />
  );

  const notice = (scopeNotice || unseenBatches.length > 0) && (
    <>
      {unseenBatches.length > 0 && <RecentBatches batches={unseenBatches} />}
      {scopeNotice}
    </>
  );

  const filterBar = (
    <FilterBar filters={filters} allAccounts={allAccounts} onChange={setFilters}>
      {stateGroup === "decided" && (
        <SearchField label={t("approvals.search")} value={searchText} onChangeText={setSearchText} />
      )}
      {selection.action && (
        <Row justify="flex-end">
          <Chip
            role="button"
            icon={ListChecks}
            label={t("approvals.selection.start")}
            onPress={() => setSelectedIds([])}
          />
        </Row>
      )}
    </FilterBar>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScopeHeader title={t("approvals.title")} trailing={<NotificationBell />} />}
      toolbar={
        <>
          <StatusTabs label={t("approvals.title")} tabs={tabs} value={stateGroup} onChange={onChangeStateGroup} />
          {selection.isActive ? <SelectionBar selection={selection} /> : filterBar}
          <ActiveFilterChips filters={filters} onChange={setFilters} />
        </>
      }
      footer={
        selection.isActive &&
        selection.action && <ReviewSelectionButton action={selection.action} proposalIds={selection.selectedIds} />
      }
    >
      <ProposalList
        key={stateGroup}
        stateGroup={stateGroup}
        query={query}
        selection={selection}
        notice={notice}
        onClearFilters={isNarrowed ? clearFilters : undefined}
      />
    </Screen>
  );
}
