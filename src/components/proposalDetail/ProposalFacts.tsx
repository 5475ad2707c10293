import { router } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";

import { describeNestedTarget } from "@/components/changes/targets";
import { isOpenState } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { LabelValueRow } from "@/components/ui/LabelValueRow";
import { Column, Row } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { Proposal } from "@/services/proposals";
import { formatDateTime } from "@/utils/dates";
import { getUserName } from "@/utils/text";

/** The proposer's reason, then the target and the expiry. */
export function ProposalFacts({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { proposedBy } = proposal;
  const nestedTarget = describeNestedTarget(proposal);
  const time = formatDateTime(proposal.createdAt);

  return (
    <>
      <Section title={t("proposalForm.reason")}>
        <Card>
          <Column gap="md">
            <Row gap="md">
              <Avatar name={getUserName(proposedBy)} />
              <Column gap="xxs" isFlexible>
                <AppText variant="calloutStrong">{getUserName(proposedBy)}</AppText>
                <AppText variant="footnote" color="secondary">
                  {proposal.source === "assistant" ? t("proposalDetail.draftedWithAssistant", { time }) : time}
                </AppText>
              </Column>
            </Row>
            <AppText selectable>{proposal.reason}</AppText>
          </Column>
        </Card>
      </Section>
      <ListCard>
        {proposal.campaignId && (
          <ListRow
            icon={Megaphone}
            title={t("proposalDetail.openCampaign")}
            subtitle={proposal.campaign.name}
            onPress={() => router.push(`/campaigns/${proposal.campaignId}`)}
          />
        )}
        {nestedTarget && <LabelValueRow label={nestedTarget.label} value={nestedTarget.name} />}
        <LabelValueRow label={t("campaignDetail.fields.adAccount")} value={proposal.account.name} />
        {isOpenState(proposal.state) && (
          <LabelValueRow label={t("proposalDetail.expires")} value={formatDateTime(proposal.expiresAt)} />
        )}
      </ListCard>
    </>
  );
}
