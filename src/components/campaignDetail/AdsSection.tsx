import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DeliveryBadge, DeliveryCause } from "@/components/changes/adObjectStatus";
import { formatMetric } from "@/components/metrics/metricDefinitions";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/constants/theme";
import type { CampaignDetail } from "@/services/campaigns";
import type { CampaignReport } from "@/services/metrics";

import { AdFiguresNotice } from "./AdFiguresNotice";

const COLLAPSED_AD_COUNT = 6;
const COMPLETE_STATES: CampaignReport["adFigures"]["state"][] = ["current", "old"];

type AdsSectionProps = { campaign: CampaignDetail; report: CampaignReport | undefined };

/** Lists the ads by their spend in the report's period. */
export function AdsSection({ campaign: { ads, adSets, account, deliveryCause }, report }: AdsSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // An ad without a row is known to have spent nothing only if every day of ad rows was read.
  const absentSpend = report && COMPLETE_STATES.includes(report.adFigures.state) ? 0 : null;
  const getSpend = (adId: string) => (report?.totals ? (report.spendByAdId[adId] ?? absentSpend) : null);
  const sortedAds = [...ads].sort((first, second) => (getSpend(second.id) ?? 0) - (getSpend(first.id) ?? 0));
  const visibleAds = isExpanded ? sortedAds : sortedAds.slice(0, COLLAPSED_AD_COUNT);
  const expandAction = {
    label: t("campaignDetail.showAllAds", { total: ads.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Section title={t("campaignDetail.ads")} action={visibleAds.length < ads.length ? expandAction : undefined}>
      {report && ads.length > 0 && <AdFiguresNotice report={report} />}
      <ListCard>
        {ads.length === 0 && <ListRow title={t("campaignDetail.noAds")} titleColor="secondary" />}
        {visibleAds.map((ad) => (
          <ListRow
            key={ad.id}
            icon={ImageIcon}
            tone="neutral"
            title={ad.name}
            subtitle={adSets.find(({ id }) => id === ad.adSetId)?.name}
            trailing={
              <AppText variant="value" isTabular>
                {formatMetric("spend", getSpend(ad.id), account)}
              </AppText>
            }
          >
            <Row isWrapping style={styles.status}>
              <DeliveryBadge delivery={ad} />
              {ad.deliveryCause !== deliveryCause && <DeliveryCause delivery={ad} />}
            </Row>
            {!!ad.reviewFeedback && (
              <AppText variant="caption" color="danger">
                {ad.reviewFeedback}
              </AppText>
            )}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.xs } });
