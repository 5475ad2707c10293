import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DeliveryBadge, DeliveryCause } from "@/components/changes/adObjectStatus";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import type { CampaignDetail } from "@/services/campaigns";
import { MISSING_VALUE } from "@/utils/numbers";

import { describeBudget } from "./budgetLabels";

export function CampaignBudgetCard({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation();
  const budget = describeBudget(campaign, campaign.account);
  return (
    <Card>
      <Row accessible gap="md" justify="space-between" isWrapping>
        <Row gap="md" style={styles.shrinking}>
          <TintedIcon icon={Banknote} />
          <Column gap="xxs" style={styles.shrinking}>
            <AppText variant="overline" color="secondary">
              {budget?.label ?? t("campaignDetail.fields.dailyBudget")}
            </AppText>
            <AppText variant="figure">{budget?.amount ?? MISSING_VALUE}</AppText>
          </Column>
        </Row>
        <Row isWrapping style={styles.shrinking}>
          <DeliveryBadge delivery={campaign} size="medium" />
          <DeliveryCause delivery={campaign} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
