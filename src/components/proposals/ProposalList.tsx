import { FlashList } from "@shopify/flash-list";
import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { RefreshErrorNotice } from "@/components/ui/RefreshErrorNotice";
import { SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { spacing } from "@/constants/theme";
import { useInvalidateProposals, useProposalsQuery } from "@/hooks/useProposals";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { Proposal, ProposalFilter } from "@/services/proposals";
import { formatDay } from "@/utils/dates";

import { ProposalCard } from "./ProposalCard";
import { ProposalListSkeleton } from "./ProposalListSkeleton";

const EMPTY_STATES = {
  waiting: { icon: CheckCheck, title: "proposals.empty.waiting.title", message: "proposals.empty.waiting.message" },
  to_apply: { icon: Inbox, title: "proposals.empty.toApply.title", message: "proposals.empty.toApply.message" },
  decided: { icon: ScrollText, title: "proposals.empty.decided.title", message: "proposals.empty.decided.message" },
} as const;

/** dayHeading is set on the first proposal of each day in Decided. */
type ProposalListItem = { proposal: Proposal; dayHeading?: string };

function groupByDay(proposals: Proposal[]): ProposalListItem[] {
  const days = proposals.map((proposal) => formatDay(proposal.stateChangedAt));
  return proposals.map((proposal, index) => ({
    proposal,
    dayHeading: days[index] === days[index - 1] ? undefined : days[index],
  }));
}

function renderItem({ item }: { item: ProposalListItem }) {
  return (
    <View style={styles.item}>
      {!!item.dayHeading && <SectionHeading variant="group" title={item.dayHeading} />}
      <ProposalCard proposal={item.proposal} />
    </View>
  );
}

export function ProposalList({ filter, notice }: { filter: ProposalFilter; notice: ReactNode }) {
  const { t } = useTranslation();
  const query = useProposalsQuery(filter);
  const refreshProps = usePullToRefresh(useInvalidateProposals());
  const emptyState = EMPTY_STATES[filter.stateGroup];
  const items = useMemo(() => {
    const proposals = query.items ?? [];
    return filter.stateGroup === "decided" ? groupByDay(proposals) : proposals.map((proposal) => ({ proposal }));
  }, [query.items, filter.stateGroup]);

  return (
    <FlashList<ProposalListItem>
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.proposal.id}
      renderItem={renderItem}
      onEndReached={query.loadMore}
      // The default would scroll to keep the first card in place, and hide a proposal that arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      ListHeaderComponent={
        <View style={(!!notice || query.isRefetchError) && styles.item}>
          <RefreshErrorNotice query={query} />
          {notice}
        </View>
      }
      ListEmptyComponent={
        query.items ? (
          <EmptyState icon={emptyState.icon} title={t(emptyState.title)} message={t(emptyState.message)} />
        ) : (
          <QueryFallback query={query} skeleton={<ProposalListSkeleton />} />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm, paddingBottom: spacing.md } });
