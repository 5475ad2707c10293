import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { describeNestedTarget } from "@/components/changes/targets";
import { ExternalChangeHistoryRow } from "@/components/externalChanges/ExternalChangeHistoryRow";
import { ProposalStateBadge } from "@/components/proposals/proposalBadges";
import { STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Section } from "@/components/ui/Section";
import { ListSkeleton } from "@/components/ui/skeletons";
import { ValueChange } from "@/components/ui/ValueChange";
import { useCampaignHistoryQuery } from "@/hooks/useCampaigns";
import { useExternalChangesQuery } from "@/hooks/useOversight";
import type { ExternalChange } from "@/services/oversight";
import type { Proposal } from "@/services/proposals";
import { formatDateTime } from "@/utils/dates";
import { getUserName, joinLabels } from "@/utils/text";

function HistoryRow({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { title, icon, tone, before, after, sentence } = describeChange(proposal, proposal.account);
  const nestedTarget = describeNestedTarget(proposal);
  const actor = proposal.appliedBy ?? proposal.decidedBy ?? proposal.proposedBy;
  const caption = joinLabels(formatDateTime(proposal.stateChangedAt), getUserName(actor));
  const stateLabel = t(STATE_APPEARANCES[proposal.state].labelKey);

  return (
    <ListRow
      icon={icon}
      tone={proposal.state === "applied" ? tone : "neutral"}
      title={title}
      subtitle={nestedTarget?.caption}
      hasChevron={false}
      accessibilityLabel={joinLabels(sentence, nestedTarget?.name, stateLabel, caption)}
      onPress={() => router.push(`/proposals/${proposal.id}`)}
    >
      <Row justify="space-between" isWrapping>
        <ValueChange before={before} after={after} sentence={sentence} variant="value" />
        <ProposalStateBadge state={proposal.state} />
      </Row>
      <AppText variant="footnote" color="secondary">
        {caption}
      </AppText>
    </ListRow>
  );
}

const getTime = (entry: Proposal | ExternalChange): number =>
  Date.parse("changedAt" in entry ? entry.changedAt : entry.stateChangedAt);

type HistorySource = { items?: (Proposal | ExternalChange)[]; hasNextPage: boolean };

/** Merges the sources latest first, down to the time that every source has been loaded to. */
function mergeHistory(sources: HistorySource[]): (Proposal | ExternalChange)[] {
  const loadedTimes = sources.map(({ items = [], hasNextPage }) => (hasNextPage ? Math.min(...items.map(getTime)) : 0));
  return sources
    .flatMap(({ items = [] }) => items)
    .filter((entry) => getTime(entry) >= Math.max(...loadedTimes))
    .sort((first, second) => getTime(second) - getTime(first));
}

/** The campaign's decided proposals and external changes, latest first. */
export function CampaignHistory({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation();
  const proposalQuery = useCampaignHistoryQuery(campaignId);
  const changeQuery = useExternalChangesQuery({ state: "all", campaignId });
  const queries = [proposalQuery, changeQuery];
  const entries = mergeHistory(queries);
  const hasNextPageError = queries.some((query) => query.isFetchNextPageError);

  return (
    <Section title={t("campaignDetail.history")}>
      {proposalQuery.items ? (
        <ListCard>
          {entries.length === 0 && <ListRow title={t("campaignDetail.noHistory")} titleColor="secondary" />}
          {entries.map((entry) =>
            "changedAt" in entry ? (
              <ExternalChangeHistoryRow key={entry.id} change={entry} />
            ) : (
              <HistoryRow key={entry.id} proposal={entry} />
            ),
          )}
        </ListCard>
      ) : (
        <QueryFallback query={proposalQuery} skeleton={<ListSkeleton rowCount={2} />} />
      )}
      <SectionErrorNotice query={changeQuery} title={t("externalChanges.loadFailed")} />
      {queries.some((query) => query.hasNextPage) && (
        <Button
          variant="secondary"
          label={t(hasNextPageError ? "common.retryNextPage" : "campaignDetail.showOlder")}
          isLoading={queries.some((query) => query.isFetchingNextPage)}
          onPress={() => queries.forEach((query) => query.loadMore())}
        />
      )}
    </Section>
  );
}
