import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { buildTargetIds, describeNestedTarget } from "@/components/changes/targets";
import { RevertButton } from "@/components/proposalForm/RevertButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { ValueChange } from "@/components/ui/ValueChange";
import { spacing } from "@/constants/theme";
import type { ExternalChange } from "@/services/oversight";
import { useIsOffline } from "@/stores/connectivityStore";
import { getUserName, joinDetails, joinLabels } from "@/utils/text";

import { describeExternalChange } from "./describeExternalChange";
import type { ExternalChangeHandlers } from "./useExternalChangeActions";

type ExternalChangeRowProps = {
  change: ExternalChange;
  handlers: ExternalChangeHandlers;
  /** Omits the campaign's name and the link to it. */
  isOnCampaignScreen?: boolean;
};

export function ExternalChangeRow({ change, handlers, isOnCampaignScreen = false }: ExternalChangeRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { icon, title, before, after, sentence, attribution } = describeExternalChange(change);
  const { id, campaignId, campaign, account, acknowledgedBy } = change;
  const details = joinDetails(describeNestedTarget(change)?.caption, !isOnCampaignScreen && account.name);
  const acknowledgement = acknowledgedBy && t("externalChanges.acknowledgedBy", { name: getUserName(acknowledgedBy) });
  const context = joinLabels(title, campaign.name);

  const summary = (
    <Column>
      <Row gap="md">
        <TintedIcon icon={icon} tone={acknowledgedBy ? "neutral" : "warning"} size={36} />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <View>
            {!isOnCampaignScreen && (
              <AppText variant="captionStrong" color="secondary" numberOfLines={2}>
                {campaign.name}
              </AppText>
            )}
            {!!details && (
              <AppText variant="footnote" color="secondary" numberOfLines={2}>
                {details}
              </AppText>
            )}
          </View>
        </Column>
        {!isOnCampaignScreen && <Icon icon={ChevronRight} isDirectional />}
      </Row>
      <Column gap="xxs">
        <ValueChange before={before} after={after} sentence={sentence} />
        <AppText variant="caption" color="secondary">
          {attribution}
        </AppText>
      </Column>
      {!!acknowledgement && (
        <Row>
          <Badge icon={Check} label={acknowledgement} />
        </Row>
      )}
    </Column>
  );

  return (
    <Column style={styles.row}>
      {isOnCampaignScreen ? (
        summary
      ) : (
        <Touchable
          label={joinLabels(sentence, campaign.name, details, attribution, acknowledgement)}
          onPress={() => router.push(`/campaigns/${campaignId}`)}
        >
          {summary}
        </Touchable>
      )}
      <Row isWrapping>
        <RevertButton
          status={change.revert}
          original={{ collection: "external-changes", id }}
          targetIds={buildTargetIds(campaignId, change)}
          revertedValues={change.after}
          reason={t("externalChanges.revertReason", { change: sentence })}
          context={context}
          onPropose={handlers.onProposeRevert}
        />
        {change.canAcknowledge && (
          <Button
            label={t("externalChanges.acknowledge")}
            accessibilityLabel={joinLabels(t("externalChanges.acknowledge"), context)}
            size="small"
            variant="secondary"
            icon={Check}
            isDisabled={isOffline}
            isLoading={handlers.pendingChangeId === id}
            onPress={() => handlers.onAcknowledge(id)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
