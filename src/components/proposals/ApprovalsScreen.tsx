import Layers from "lucide-react-native/icons/layers";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { ScopeHeader } from "@/components/scope/ScopeHeader";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { useProposalCountsQuery } from "@/hooks/useProposals";
import type { StateGroup } from "@/services/proposals";

import { ProposalList } from "./ProposalList";

type ApprovalsScreenProps = { stateGroup: StateGroup; onChangeStateGroup: (stateGroup: StateGroup) => void };

export function ApprovalsScreen({ stateGroup, onChangeStateGroup }: ApprovalsScreenProps) {
  const { t } = useTranslation();
  const [allAccounts, setAllAccounts] = useState(false);
  const {
    waiting = 0,
    toApply = 0,
    waitingInOtherAccounts = 0,
    toApplyInOtherAccounts = 0,
  } = useProposalCountsQuery().data ?? {};
  const otherAccountCounts = { waiting: waitingInOtherAccounts, to_apply: toApplyInOtherAccounts, decided: 0 };
  const otherAccountCount = otherAccountCounts[stateGroup];

  const tabs = [
    {
      value: "waiting",
      label: t("proposals.tabs.waiting"),
      count: waiting + (allAccounts ? waitingInOtherAccounts : 0),
    },
    {
      value: "to_apply",
      label: t("proposals.tabs.toApply"),
      count: toApply + (allAccounts ? toApplyInOtherAccounts : 0),
    },
    { value: "decided", label: t("proposals.tabs.decided") },
  ] as const;

  const notice = (allAccounts || otherAccountCount > 0) && (
    <Notice
      tone="primary"
      icon={Layers}
      message={
        allAccounts
          ? t("proposals.otherAccounts.included")
          : t("proposals.otherAccounts.count", { count: otherAccountCount })
      }
      action={{
        label: allAccounts ? t("proposals.otherAccounts.hide") : t("proposals.otherAccounts.show"),
        onPress: () => setAllAccounts(!allAccounts),
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScopeHeader title={t("proposals.title")} trailing={<NotificationBell />} />}
      toolbar={<StatusTabs label={t("proposals.title")} tabs={tabs} value={stateGroup} onChange={onChangeStateGroup} />}
    >
      <ProposalList key={stateGroup} filter={{ stateGroup, allAccounts }} notice={notice} />
    </Screen>
  );
}
