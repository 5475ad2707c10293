import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { describeNestedTarget } from "@/components/changes/targets";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { ValueChange } from "@/components/ui/ValueChange";
import type { Tone } from "@/constants/theme";
import type { Proposal } from "@/services/proposals";
import { getUserName, joinDetails, joinLabels } from "@/utils/text";

export type ProposalRowNote = { text: string; tone: Tone };

type ProposalRowProps = {
  proposal: Proposal;
  /** Titles the row with the change, where the screen already names the campaign. */
  isCampaignKnown?: boolean;
  hasReason?: boolean;
  note?: ProposalRowNote;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A proposal in a few lines, for a ListCard. */
export function ProposalRow({ proposal, isCampaignKnown, hasReason, note, trailing, onPress }: ProposalRowProps) {
  const { t } = useTranslation();
  const { account, campaign, proposedBy, reason } = proposal;
  const change = describeChange(proposal, account);
  const title = isCampaignKnown ? change.title : campaign.name;
  const subtitle = joinDetails(!isCampaignKnown && account.name, describeNestedTarget(proposal)?.caption);

  return (
    <ListRow
      icon={change.icon}
      tone={change.tone}
      title={title}
      subtitle={subtitle}
      trailing={trailing}
      onPress={onPress}
      accessibilityLabel={joinLabels(title, subtitle, change.sentence, note?.text)}
    >
      <Row isWrapping>
        <ValueChange before={change.before} after={change.after} sentence={change.sentence} variant="value" />
        {change.difference && (
          <AppText variant="footnoteStrong" color="primary" isTabular>
            {change.difference.percent}
          </AppText>
        )}
      </Row>
      {hasReason && (
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {t("proposals.reasonBy", { name: getUserName(proposedBy), reason })}
        </AppText>
      )}
      {note && (
        <AppText variant="captionStrong" color={note.tone}>
          {note.text}
        </AppText>
      )}
    </ListRow>
  );
}
