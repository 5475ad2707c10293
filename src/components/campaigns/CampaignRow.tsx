import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { joinLabels } from "@/components/ui/joinLabels";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { Campaign } from "@/services/campaigns";

import { describeBudget } from "./describeBudget";
import { StatusBadge } from "./StatusBadge";
import { getStatusLabel } from "./statusLabels";

export const CampaignRow = memo(function CampaignRow({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { name, account, effectiveStatus, openProposalIds } = campaign;
  const budget = describeBudget(campaign, account);
  const proposalLabel = openProposalIds.length > 0 && t("campaigns.proposalCount", { count: openProposalIds.length });

  return (
    <ListRow
      title={name}
      subtitle={account.name}
      value={budget?.amount}
      valueCaption={budget?.period}
      hasChevron={false}
      accessibilityLabel={joinLabels(
        name,
        account.name,
        getStatusLabel(effectiveStatus),
        budget?.label,
        budget?.amount,
        proposalLabel,
      )}
      onPress={() => router.push(`/campaigns/${campaign.id}`)}
    >
      <Row gap="xs" isWrapping style={styles.badges}>
        <StatusBadge status={effectiveStatus} />
        {proposalLabel && <Badge tone="primary" icon={Hourglass} label={proposalLabel} />}
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
