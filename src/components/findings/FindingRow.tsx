import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import type { Finding } from "@/services/findings";
import { formatDateTime } from "@/utils/dates";
import { joinLabels } from "@/utils/text";

import { describeFinding } from "./describeFinding";
import { FindingButtons, type FindingHandlers } from "./FindingButtons";

type FindingRowProps = {
  finding: Finding;
  handlers: FindingHandlers;
  /** Omits the campaign's name and the links that its own screen already has. */
  isOnCampaignScreen?: boolean;
};

export function FindingRow({ finding, handlers, isOnCampaignScreen = false }: FindingRowProps) {
  const { t } = useTranslation();
  const { icon, tone, title, sentence } = describeFinding(finding);
  const { campaign, account, suppressedUntil } = finding;
  const alertLabel = finding.kind === "alert" && t("findings.alert.badge");
  const snoozeLabel = suppressedUntil && t("findings.snoozedUntil", { time: formatDateTime(suppressedUntil) });

  const summary = (
    <Column>
      <Row gap="md">
        <TintedIcon icon={icon} tone={suppressedUntil ? "neutral" : tone} size={36} />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {!isOnCampaignScreen && (
            <View>
              <AppText variant="captionStrong" color="secondary" numberOfLines={2}>
                {(campaign ?? account).name}
              </AppText>
              {campaign && (
                <AppText variant="footnote" color="secondary" numberOfLines={1}>
                  {account.name}
                </AppText>
              )}
            </View>
          )}
        </Column>
        {!isOnCampaignScreen && <Icon icon={ChevronRight} isDirectional />}
      </Row>
      <AppText variant="callout">{sentence}</AppText>
      {!!(alertLabel || snoozeLabel) && (
        <Row isWrapping>
          {!!alertLabel && <Badge tone="primary" label={alertLabel} />}
          {!!snoozeLabel && <Badge icon={AlarmClock} label={snoozeLabel} />}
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
          label={joinLabels(alertLabel, title, campaign?.name, account.name, sentence, snoozeLabel)}
          onPress={() => router.push(campaign ? `/campaigns/${finding.campaignId}` : "/monthly-budgets")}
        >
          {summary}
        </Touchable>
      )}
      <FindingButtons finding={finding} title={title} handlers={handlers} hasProposalLink={!isOnCampaignScreen} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
