import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DeliveryBadge, DeliveryCause, describeDelivery } from "@/components/changes/adObjectStatus";
import { describeMetric, formatMetric, getMetricLabel, type RatioMetric } from "@/components/metrics/metricDefinitions";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import type { Campaign } from "@/services/campaigns";
import { joinLabels } from "@/utils/text";

type CampaignRowProps = {
  campaign: Campaign;
  metric: RatioMetric;
  /** The spend that fills the bar, in the campaign's currency. */
  maxSpend: number;
};

export const CampaignRow = memo(function CampaignRow({ campaign, metric, maxSpend }: CampaignRowProps) {
  const { t } = useTranslation();
  const { name, account, openProposalIds, metrics } = campaign;
  const proposalLabel = openProposalIds.length > 0 && t("campaigns.proposalCount", { count: openProposalIds.length });
  const incompleteLabel = campaign.hasUnreadableRows && t("campaigns.incompleteFigures");
  const figures = (["spend", "purchases", metric] as const).map((key) => describeMetric(key, metrics?.[key], account));
  const purchases = metrics
    ? t("campaigns.purchaseCount", {
        count: metrics.purchases,
        total: formatMetric("purchases", metrics.purchases, account),
      })
    : t("campaigns.notRead");

  return (
    <Touchable
      label={joinLabels(name, account.name, describeDelivery(campaign), ...figures, incompleteLabel, proposalLabel)}
      onPress={() => router.push(`/campaigns/${campaign.id}`)}
      style={styles.row}
    >
      <Row gap="md" align="flex-start">
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {account.name}
          </AppText>
        </Column>
        <Column gap="xxs" align="flex-end" style={styles.values}>
          <AppText variant="value" isTabular>
            {formatMetric("spend", metrics?.spend, account)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {purchases}
          </AppText>
        </Column>
      </Row>
      <ProgressBar fraction={maxSpend > 0 ? (metrics?.spend ?? 0) / maxSpend : 0} />
      <Row justify="space-between" isWrapping>
        <Row gap="xs" isWrapping style={styles.badges}>
          <DeliveryBadge delivery={campaign} />
          {proposalLabel && <Badge tone="primary" icon={Hourglass} label={proposalLabel} />}
          {incompleteLabel && <Badge tone="warning" icon={TriangleAlert} label={incompleteLabel} />}
        </Row>
        <Row gap="xs" align="baseline">
          <AppText variant="footnote" color="secondary">
            {getMetricLabel(metric)}
          </AppText>
          <AppText variant="calloutStrong" isTabular>
            {formatMetric(metric, metrics?.[metric], account)}
          </AppText>
        </Row>
      </Row>
      <DeliveryCause delivery={campaign} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { maxWidth: "50%" },
  badges: { flexShrink: 1 },
});
