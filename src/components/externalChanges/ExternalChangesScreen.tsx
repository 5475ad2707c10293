import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PageHeader } from "@/components/ui/PageHeader";
import { PaginatedCardList } from "@/components/ui/PaginatedCardList";
import { Screen } from "@/components/ui/Screen";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { useExternalChangesQuery, useInvalidateOversight } from "@/hooks/useOversight";

import { ExternalChangeRow } from "./ExternalChangeRow";
import { useExternalChangeActions } from "./useExternalChangeActions";

const EMPTY_STATE_KEYS = {
  open: { title: "externalChanges.empty.open.title", message: "externalChanges.empty.open.message" },
  all: { title: "externalChanges.empty.all.title", message: "externalChanges.empty.all.message" },
} as const;

export function ExternalChangesScreen({ allAccounts }: { allAccounts: boolean }) {
  const { t } = useTranslation();
  const [state, setState] = useState<keyof typeof EMPTY_STATE_KEYS>("open");
  const invalidateOversight = useInvalidateOversight();
  const query = useExternalChangesQuery({ state, allAccounts });
  // The first tab's query stays mounted, so that its count does not disappear while the other tab loads.
  const openCount = useExternalChangesQuery({ state: "open", allAccounts }).data?.pages[0].openCount;
  const { handlers, revertSheet } = useExternalChangeActions();
  const title = t("externalChanges.title");
  const emptyKeys = EMPTY_STATE_KEYS[state];
  const tabs = [
    { value: "open", label: t("externalChanges.tabs.open"), count: openCount },
    { value: "all", label: t("externalChanges.tabs.all") },
  ] as const;

  return (
    <>
      <Screen
        isScrollable={false}
        header={<PageHeader hasBackButton eyebrow={useCurrentOrganization()?.name} title={title} />}
        toolbar={<StatusTabs label={title} tabs={tabs} value={state} onChange={setState} />}
      >
        <PaginatedCardList
          key={state}
          query={query}
          onRefresh={invalidateOversight}
          getKey={(change) => change.id}
          renderRow={(change) => <ExternalChangeRow change={change} handlers={handlers} />}
          emptyState={<EmptyState icon={ShieldCheck} title={t(emptyKeys.title)} message={t(emptyKeys.message)} />}
        />
      </Screen>
      {revertSheet}
    </>
  );
}
