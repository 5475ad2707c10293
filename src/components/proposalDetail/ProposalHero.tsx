import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { describeChange } from "@/components/changes/changeDefinitions";
import { describeNestedTarget } from "@/components/changes/targets";
import { ExpiryCountdown, ProposalStateBadge } from "@/components/proposals/proposalBadges";
import { describeNextStep, isOpenState } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon } from "@/components/ui/Icon";
import { Column, Divider, Row } from "@/components/ui/layout";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Proposal } from "@/services/proposals";
import { joinLabels } from "@/utils/text";

/** A longer value is set smaller, so that it stays on one line. */
const MAX_DISPLAY_LENGTH = 13;

export function ProposalHero({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const change = describeChange(proposal, proposal.account);
  const nextStep = describeNextStep(proposal);
  const nestedTarget = describeNestedTarget(proposal);
  const difference = change.difference?.summary;

  return (
    <HeroCard>
      <Column
        accessible
        aria-label={joinLabels(change.sentence, nestedTarget?.name, difference)}
        align="center"
        gap="xs"
        style={styles.change}
      >
        <AppText variant="calloutStrong" color="onGradientSecondary" isCentered>
          {change.title}
        </AppText>
        {nestedTarget && (
          <AppText variant="caption" color="onGradientSecondary" isCentered>
            {nestedTarget.caption}
          </AppText>
        )}
        <Row justify="center" isWrapping style={styles.values}>
          {change.before !== null && (
            <AppText variant="subtitle" color="onGradientSecondary">
              {change.before}
            </AppText>
          )}
          <Row style={styles.values}>
            {change.before !== null && (
              <Icon icon={ArrowRight} size={22} color={colors.onGradientSecondary} isDirectional />
            )}
            <AppText
              variant={change.after.length > MAX_DISPLAY_LENGTH ? "title" : "display"}
              color="onGradient"
              isCentered
              style={styles.after}
            >
              {change.after}
            </AppText>
          </Row>
        </Row>
        {!!difference && (
          <AppText variant="captionStrong" color="onGradient" isCentered>
            {difference}
          </AppText>
        )}
      </Column>
      <Divider isOnGradient />
      <Row justify="center" isWrapping>
        <ProposalStateBadge state={proposal.state} size="medium" />
        {isOpenState(proposal.state) && <ExpiryCountdown expiresAt={proposal.expiresAt} size="medium" />}
      </Row>
      {nextStep && (
        <AppText
          variant="captionStrong"
          color="onGradient"
          isCentered
          aria-label={joinLabels(t("proposalDetail.nextStep"), nextStep.label)}
        >
          {nextStep.label}
        </AppText>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: spacing.xs },
  values: { maxWidth: "100%" },
  after: { flexShrink: 1 },
});
