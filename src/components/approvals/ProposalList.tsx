import { FlashList } from "@shopify/flash-list";
import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import ScrollText from "lucide-react-native/icons/scroll-text";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/layout";
import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/Section";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { usePullToRefresh } from "@/hooks/useGestures";
import { type ProposalsQuery, useInvalidateProposals } from "@/hooks/useProposals";
import type { Proposal, StateGroup } from "@/services/proposals";
import { formatDay } from "@/utils/dates";

import { ProposalCard } from "./ProposalCard";
import type { BatchSelectionState } from "./useBatchSelection";

const EMPTY_STATES = {
  waiting: { icon: CheckCheck, title: "approvals.empty.waiting.title", message: "approvals.empty.waiting.message" },
  to_apply: { icon: Inbox, title: "approvals.empty.toApply.title", message: "approvals.empty.toApply.message" },
  decided: { icon: ScrollText, title: "approvals.empty.decided.title", message: "approvals.empty.decided.message" },
} as const;

const NO_MATCHES = {
  icon: SearchX,
  title: "approvals.filters.empty.title",
  message: "approvals.filters.empty.message",
} as const;

const CARD_COUNT = 3;

function ProposalListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Column gap="md">
            <Row justify="space-between">
              <Skeleton width="35%" height={12} />
              <Skeleton width={84} height={20} />
            </Row>
            <Skeleton width="70%" />
            <Skeleton height={64} radius="field" />
            <Skeleton width="85%" height={12} />
            <Skeleton width="40%" height={20} />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** dayHeading is set on the first proposal of each day in Decided. */
type ProposalListItem = { proposal: Proposal; dayHeading?: string };

function groupByDay(proposals: Proposal[]): ProposalListItem[] {
  const days = proposals.map((proposal) => formatDay(proposal.stateChangedAt));
  return proposals.map((proposal, index) => ({
    proposal,
    dayHeading: days[index] === days[index - 1] ? undefined : days[index],
  }));
}

type ProposalListProps = {
  stateGroup: StateGroup;
  query: ProposalsQuery;
  selection: BatchSelectionState;
  notice: ReactNode;
  /** Set while a filter or a search narrows the list. */
  onClearFilters?: () => void;
};

export function ProposalList({ stateGroup, query, selection, notice, onClearFilters }: ProposalListProps) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(useInvalidateProposals());
  const emptyState = onClearFilters ? NO_MATCHES : EMPTY_STATES[stateGroup];
  const items = useMemo(() => {
    const proposals = query.items ?? [];
    return stateGroup === "decided" ? groupByDay(proposals) : proposals.map((proposal) => ({ proposal }));
  }, [query.items, stateGroup]);

  function renderItem({ item: { proposal, dayHeading } }: { item: ProposalListItem }) {
    return (
      <View style={styles.item}>
        {!!dayHeading && <SectionHeading variant="group" title={dayHeading} />}
        <ProposalCard
          proposal={proposal}
          isSelected={selection.isActive ? selection.selectedIds.includes(proposal.id) : undefined}
          onToggle={selection.toggleProposal}
        />
      </View>
    );
  }

  return (
    <FlashList<ProposalListItem>
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.proposal.id}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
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
          <EmptyState
            icon={emptyState.icon}
            title={t(emptyState.title)}
            message={t(emptyState.message)}
            action={onClearFilters && { label: t("approvals.filters.empty.clear"), onPress: onClearFilters }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ProposalListSkeleton />} />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm, paddingBottom: spacing.md } });
