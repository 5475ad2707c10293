import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { ChangeSummary } from "@/components/changes/ChangeSummary";
import { describeNestedTarget } from "@/components/changes/targets";
import { CampaignWeekStrip, describeCampaignWeek } from "@/components/metrics/CampaignWeekStrip";
import { ExpiryCountdown, ProposalStateBadge } from "@/components/proposals/proposalBadges";
import { describeNextStep, isOpenState, STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { SelectionMark } from "@/components/ui/SelectionMark";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Proposal } from "@/services/proposals";
import { formatDateTime, formatTime } from "@/utils/dates";
import { getUserName, joinLabels } from "@/utils/text";

type ProposalCardProps = {
  proposal: Proposal;
  /** Set only in selection mode, where a press toggles the card instead of opening it. */
  isSelected?: boolean;
  onToggle?: (proposalId: string) => void;
};

export const ProposalCard = memo(function ProposalCard({ proposal, isSelected, onToggle }: ProposalCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account, campaign, proposedBy, state } = proposal;
  const change = describeChange(proposal, account);
  const nestedTarget = describeNestedTarget(proposal);
  const isSelecting = isSelected !== undefined;
  const toggleProposal = onToggle && proposal.batchAction !== null ? () => onToggle(proposal.id) : undefined;
  const isApprovedAlone = isSelecting && !toggleProposal && proposal.allowedActions.includes("approve");
  const nextStep = isApprovedAlone ? { label: t("approvals.selection.planAlone") } : describeNextStep(proposal);
  const isOpen = isOpenState(state);
  const accessibilityLabel = joinLabels(
    campaign.name,
    nestedTarget?.name,
    account.name,
    change.sentence,
    proposal.reason,
    proposal.campaignWeek && describeCampaignWeek(proposal.campaignWeek, account),
    t("proposalDetail.timeline.created", { name: getUserName(proposedBy) }),
    nextStep?.label ?? t(STATE_APPEARANCES[state].labelKey),
    isOpen && t("approvals.expiresAt", { time: formatDateTime(proposal.expiresAt) }),
  );

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      disabled={isSelecting && !toggleProposal}
      onPress={() => (isSelecting ? toggleProposal?.() : router.push(`/proposals/${proposal.id}`))}
      onLongPress={toggleProposal}
      style={[styles.card, isSelected && styles.selected, isSelecting && !toggleProposal && styles.disabled]}
    >
      <Row gap="md">
        {isSelecting && toggleProposal && <SelectionMark role="checkbox" isSelected={isSelected} />}
        <Column gap="xxs" isFlexible>
          <Row gap="xs" isWrapping>
            <AppText variant="overline" color="secondary" numberOfLines={1} style={styles.account}>
              {account.name}
            </AppText>
            {isOpen ? <ExpiryCountdown expiresAt={proposal.expiresAt} /> : <ProposalStateBadge state={state} />}
          </Row>
          <AppText variant="heading" numberOfLines={2}>
            {campaign.name}
          </AppText>
          {nestedTarget && (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {nestedTarget.caption}
            </AppText>
          )}
        </Column>
      </Row>
      <ChangeSummary change={change} />
      <AppText variant="callout" numberOfLines={2}>
        {proposal.reason}
      </AppText>
      {proposal.campaignWeek && <CampaignWeekStrip totals={proposal.campaignWeek} unit={account} />}
      <Row justify="space-between" isWrapping>
        <Row style={styles.shrinking}>
          <Avatar name={getUserName(proposedBy)} size={24} />
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.shrinking}>
            {getUserName(proposedBy)}
          </AppText>
          {proposal.source === "assistant" && <Badge icon={Sparkles} tone="primary" label={t("approvals.assistant")} />}
        </Row>
        <AppText variant="footnoteStrong" color={nextStep?.tone ?? "secondary"}>
          {nextStep?.label ?? formatTime(proposal.stateChangedAt)}
        </AppText>
      </Row>
    </Card>
  );
});

const useStyles = createThemedStyles(({ tones }) => ({
  card: { gap: spacing.md },
  selected: { borderColor: tones.primary.solid, boxShadow: `0 0 0 1px ${tones.primary.solid}` },
  disabled: { opacity: 0.6 },
  account: { flexGrow: 1, flexBasis: "48%" },
  shrinking: { flexShrink: 1 },
}));
