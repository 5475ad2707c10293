import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { HeroCard } from "@/components/ui/HeroCard";
import { Row } from "@/components/ui/Row";
import type { CampaignDetail } from "@/services/campaigns";
import { formatTimeAgo } from "@/utils/dates";
import { formatNumber, MISSING_VALUE } from "@/utils/numbers";

import { describeBudget } from "./describeBudget";
import { StatusBadge } from "./StatusBadge";

export function CampaignHero({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation();
  const budget = describeBudget(campaign, campaign.account);
  const figures = [
    { label: t("campaigns.adSets"), value: formatNumber(campaign.adSets.length) },
    { label: t("campaigns.ads"), value: formatNumber(campaign.ads.length) },
    { label: t("campaigns.fields.synced"), value: formatTimeAgo(campaign.syncedAt) },
  ];

  return (
    <HeroCard>
      <Column gap="xxs">
        <Row justify="space-between" isWrapping>
          <AppText variant="calloutStrong" color="onGradientSecondary">
            {budget?.label ?? t("campaigns.fields.dailyBudget")}
          </AppText>
          <StatusBadge status={campaign.effectiveStatus} size="medium" />
        </Row>
        <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6}>
          {budget?.amount ?? MISSING_VALUE}
        </AppText>
      </Column>
      <Divider isOnGradient />
      <Row gap="xxl" isWrapping>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible gap="xxs">
            <AppText variant="footnote" color="onGradientSecondary">
              {label}
            </AppText>
            <AppText variant="value" color="onGradient">
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}
