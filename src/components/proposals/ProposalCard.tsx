import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CampaignWeekStrip, describeCampaignWeek } from "@/components/metrics/CampaignWeekStrip";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { joinLabels } from "@/components/ui/joinLabels";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { Proposal } from "@/services/proposals";
import { formatDateTime, formatTime } from "@/utils/dates";

import { ChangeSummary } from "./ChangeSummary";
import { describeChange } from "./describeChange";
import { ExpiryCountdown } from "./ExpiryCountdown";
import { ProposalStateBadge } from "./ProposalStateBadge";
import { describeNextStep, isOpenState, STATE_APPEARANCES } from "./proposalStates";

export const ProposalCard = memo(function ProposalCard({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { account, campaign, adSet, proposedBy, state } = proposal;
  const change = describeChange(proposal, account);
  const nextStep = describeNextStep(proposal);
  const isOpen = isOpenState(state);
  const accessibilityLabel = joinLabels(
    campaign.name,
    adSet?.name,
    account.name,
    change.sentence,
    proposal.reason,
    proposal.campaignWeek && describeCampaignWeek(proposal.campaignWeek, account),
    t("proposals.timeline.created", { name: proposedBy.name }),
    nextStep?.label ?? t(STATE_APPEARANCES[state].labelKey),
    isOpen && t("proposals.expiresAt", { time: formatDateTime(proposal.expiresAt) }),
  );

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.push(`/proposals/${proposal.id}`)}
      style={styles.card}
    >
      <Column gap="xxs">
        <Row justify="space-between">
          <AppText variant="overline" color="secondary" numberOfLines={1} style={styles.shrinking}>
            {account.name}
          </AppText>
          {isOpen ? <ExpiryCountdown expiresAt={proposal.expiresAt} /> : <ProposalStateBadge state={state} />}
        </Row>
        <AppText variant="heading" numberOfLines={2}>
          {campaign.name}
        </AppText>
        {adSet && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {t("proposals.adSetName", { name: adSet.name })}
          </AppText>
        )}
      </Column>
      <ChangeSummary change={change} />
      <AppText variant="callout" numberOfLines={2}>
        {proposal.reason}
      </AppText>
      {proposal.campaignWeek && <CampaignWeekStrip totals={proposal.campaignWeek} unit={account} />}
      <Row justify="space-between" isWrapping>
        <Row style={styles.shrinking}>
          <Avatar name={proposedBy.name} size={24} />
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.shrinking}>
            {proposedBy.name}
          </AppText>
          {proposal.source === "assistant" && <Badge icon={Sparkles} tone="primary" label={t("proposals.assistant")} />}
        </Row>
        <AppText variant="footnoteStrong" color={nextStep?.tone ?? "secondary"}>
          {nextStep?.label ?? formatTime(proposal.stateChangedAt)}
        </AppText>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.md }, shrinking: { flexShrink: 1 } });
