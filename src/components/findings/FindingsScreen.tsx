import { FlashList } from "@shopify/flash-list";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { RefreshErrorNotice } from "@/components/ui/RefreshErrorNotice";
import { Screen, useEdgeToEdgePadding } from "@/components/ui/Screen";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { spacing } from "@/constants/theme";
import { useFindingsQuery, useInvalidateFindings } from "@/hooks/useFindings";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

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
  const contentPadding = useEdgeToEdgePadding();
  const refreshProps = usePullToRefresh(useInvalidateFindings());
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
        <FlashList
          key={state}
          {...refreshProps}
          data={query.items}
          keyExtractor={(finding) => finding.id}
          renderItem={({ item }) => (
            <Card style={styles.card}>
              <FindingRow finding={item} handlers={handlers} />
            </Card>
          )}
          onEndReached={query.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={
            <View style={query.isRefetchError && styles.notice}>
              <RefreshErrorNotice query={query} />
            </View>
          }
          ListEmptyComponent={
            query.items ? (
              <EmptyState icon={emptyState.icon} title={t(emptyState.title)} message={t(emptyState.message)} />
            ) : (
              <QueryFallback query={query} skeleton={<ListSkeleton />} />
            )
          }
          ListFooterComponent={<NextPageFooter query={query} />}
        />
      </Screen>
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.md },
  notice: { paddingBottom: spacing.md },
});
