import { openURL } from "expo-linking";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";

import { LabelValueRow } from "@/components/ui/LabelValueRow";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { CampaignDetail } from "@/services/campaigns";
import { formatDateTime, formatTimeAgo } from "@/utils/dates";
import { formatBudget } from "@/utils/money";

export function CampaignFacts({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation();
  const { account, spendCapMinor, stopAt } = campaign;

  return (
    <Section title={t("campaignDetail.details")}>
      <ListCard>
        <LabelValueRow label={t("plans.fields.name")} value={campaign.name} />
        <LabelValueRow label={t("campaignDetail.fields.adAccount")} value={account.name} />
        <LabelValueRow label={t("campaignDetail.fields.timeZone")} value={account.timezoneName.replaceAll("_", " ")} />
        {!!spendCapMinor && (
          <LabelValueRow label={t("campaignDetail.fields.spendCap")} value={formatBudget(spendCapMinor, account)} />
        )}
        {!!stopAt && <LabelValueRow label={t("campaignDetail.fields.ends")} value={formatDateTime(stopAt)} />}
        <LabelValueRow label={t("campaignDetail.fields.synced")} value={formatTimeAgo(campaign.syncedAt)} />
        <LabelValueRow label={t("campaignDetail.fields.metaId")} value={campaign.externalId} />
        <ListRow
          icon={ExternalLink}
          title={t("common.openAdsManager")}
          hasChevron={false}
          onPress={() => void openURL(campaign.adsManagerUrl)}
        />
      </ListCard>
    </Section>
  );
}
