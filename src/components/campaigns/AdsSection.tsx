import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { CampaignDetail } from "@/services/campaigns";

import { StatusBadge } from "./StatusBadge";

const COLLAPSED_AD_COUNT = 6;

export function AdsSection({ campaign: { ads, adSets } }: { campaign: CampaignDetail }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAds = isExpanded ? ads : ads.slice(0, COLLAPSED_AD_COUNT);
  const expandAction = { label: t("campaigns.showAllAds", { total: ads.length }), onPress: () => setIsExpanded(true) };

  return (
    <Section title={t("campaigns.ads")} action={visibleAds.length < ads.length ? expandAction : undefined}>
      <ListCard>
        {ads.length === 0 && <ListRow title={t("campaigns.noAds")} titleColor="secondary" />}
        {visibleAds.map((ad) => (
          <ListRow
            key={ad.id}
            icon={ImageIcon}
            tone="neutral"
            title={ad.name}
            subtitle={adSets.find(({ id }) => id === ad.adSetId)?.name}
            trailing={
              <Row>
                <StatusBadge status={ad.effectiveStatus} />
              </Row>
            }
          >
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
