import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/proposals/describeChange";
import { ProposalStateBadge } from "@/components/proposals/ProposalStateBadge";
import { STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { joinLabels } from "@/components/ui/joinLabels";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Section } from "@/components/ui/Section";
import { useCampaignHistoryQuery } from "@/hooks/useCampaigns";
import type { Proposal } from "@/services/proposals";
import { formatDateTime } from "@/utils/dates";
import { getUserName } from "@/utils/userName";

function HistoryRow({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { title, icon, tone, before, after, sentence } = describeChange(proposal, proposal.account);
  const actor = proposal.appliedBy ?? proposal.decidedBy ?? proposal.proposedBy;
  const caption = joinLabels(formatDateTime(proposal.stateChangedAt), getUserName(actor));
  const stateLabel = t(STATE_APPEARANCES[proposal.state].labelKey);

  return (
    <ListRow
      icon={icon}
      tone={proposal.state === "applied" ? tone : "neutral"}
      title={proposal.type === "set_daily_budget" ? t("today.campaigns.budgetChange", { before, after }) : title}
      subtitle={proposal.adSet ? t("proposals.adSetName", { name: proposal.adSet.name }) : undefined}
      trailing={<ProposalStateBadge state={proposal.state} />}
      hasChevron={false}
      accessibilityLabel={joinLabels(sentence, proposal.adSet?.name, stateLabel, caption)}
      onPress={() => router.push(`/proposals/${proposal.id}`)}
    >
      <AppText variant="footnote" color="secondary">
        {caption}
      </AppText>
    </ListRow>
  );
}

/** The campaign's decided proposals, latest first. */
export function CampaignHistory({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation();
  const query = useCampaignHistoryQuery(campaignId);

  return (
    <Section title={t("today.campaigns.history")}>
      {query.items ? (
        <ListCard>
          {query.items.length === 0 && <ListRow title={t("today.campaigns.noHistory")} titleColor="secondary" />}
          {query.items.map((proposal) => (
            <HistoryRow key={proposal.id} proposal={proposal} />
          ))}
        </ListCard>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t(query.isFetchNextPageError ? "common.retryNextPage" : "today.campaigns.showOlder")}
          isLoading={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </Section>
  );
}
