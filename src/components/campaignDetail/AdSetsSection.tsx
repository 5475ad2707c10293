import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DeliveryBadge, DeliveryCause } from "@/components/changes/adObjectStatus";
import type { ChangePrefill } from "@/components/changes/changeDefinitions";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/constants/theme";
import type { CampaignDetail } from "@/services/campaigns";

import { describeBudget, READ_ONLY_REASON_KEYS } from "./budgetLabels";
import { ChangeButtons } from "./ChangeButtons";

type AdSetsSectionProps = { campaign: CampaignDetail; onPropose: (prefill: ChangePrefill) => void };

export function AdSetsSection({ campaign, onPropose }: AdSetsSectionProps) {
  const { t } = useTranslation();

  return (
    <Section title={t("campaignDetail.adSets")}>
      <ListCard>
        {campaign.adSets.length === 0 && <ListRow title={t("campaignDetail.noAdSets")} titleColor="secondary" />}
        {campaign.adSets.map((adSet) => {
          const budget = describeBudget(adSet, campaign.account);
          const reason = adSet.budgetReadOnlyReason;
          const buttons = adSet.allowedActions.length > 0 && (
            <ChangeButtons
              changeTypes={adSet.allowedActions}
              nestedName={adSet.name}
              onPress={(type) => onPropose({ type, targetIds: { campaignId: campaign.id, adSetId: adSet.id } })}
            />
          );
          return (
            <View key={adSet.id}>
              <ListRow
                title={adSet.name}
                value={budget?.amount}
                valueCaption={budget?.period}
                trailing={!budget && buttons}
              >
                <Row isWrapping style={styles.status}>
                  <DeliveryBadge delivery={adSet} />
                  {adSet.deliveryCause !== campaign.deliveryCause && <DeliveryCause delivery={adSet} />}
                  {(reason === "lifetime_budget" || reason === "owned_by_campaign") && (
                    <AppText variant="footnote" color="secondary" style={styles.reason}>
                      {t(READ_ONLY_REASON_KEYS[reason])}
                    </AppText>
                  )}
                </Row>
              </ListRow>
              {budget && buttons && <View style={styles.actions}>{buttons}</View>}
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
  reason: { flexShrink: 1 },
  actions: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
