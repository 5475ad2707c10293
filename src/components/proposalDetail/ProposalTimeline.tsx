import PenLine from "lucide-react-native/icons/pen-line";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Section } from "@/components/ui/Section";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { ProposalDetail } from "@/services/proposals";
import { formatDateTime } from "@/utils/dates";
import { getUserName } from "@/utils/text";

const EVENT_APPEARANCES = {
  ...STATE_APPEARANCES,
  created: { icon: PenLine, tone: "primary" },
  assistant_apply_allowed: { icon: Sparkles, tone: "primary" },
  released: { icon: RotateCcw, tone: "warning" },
} as const;

const EVENT_TITLE_KEYS = {
  created: "proposalDetail.timeline.created",
  approved: "proposalDetail.timeline.approved",
  rejected: "proposalDetail.timeline.rejected",
  withdrawn: "proposalDetail.timeline.withdrawn",
  assistant_apply_allowed: "assistant.apply.timeline",
  applying: "proposalDetail.timeline.applying",
  released: "proposalDetail.timeline.released",
  applied: "proposalDetail.timeline.applied",
  failed: "proposalDetail.timeline.failed",
  expired: "proposalDetail.timeline.expired",
  out_of_date: "proposalDetail.timeline.outOfDate",
} as const;

export function ProposalTimeline({ proposal }: { proposal: ProposalDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section title={t("proposalDetail.timeline.title")}>
      <Card>
        <View role="list">
          {proposal.timeline.map(({ kind, actor, cause, createdAt }, index) => {
            const { icon, tone } = EVENT_APPEARANCES[kind];
            const titleKey =
              cause === "approval_revoked" ? "proposalDetail.timeline.approvalRevoked" : EVENT_TITLE_KEYS[kind];
            const isLast = index === proposal.timeline.length - 1;
            return (
              <Row key={index} accessible role="listitem" gap="md" align="stretch">
                <View style={styles.rail}>
                  <TintedIcon icon={icon} tone={tone} size={32} shape="circle" />
                  {!isLast && <View style={styles.connector} />}
                </View>
                <Column gap="xxs" isFlexible style={!isLast && styles.spaced}>
                  <AppText variant="calloutStrong">{t(titleKey, { name: actor && getUserName(actor) })}</AppText>
                  <Row isWrapping>
                    <AppText variant="footnote" color="secondary">
                      {formatDateTime(createdAt)}
                    </AppText>
                    {kind === "approved" && actor?.id === proposal.proposedBy.id && (
                      <Badge tone="warning" label={t("proposalDetail.timeline.selfApproved")} />
                    )}
                  </Row>
                </Column>
              </Row>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { alignItems: "center" },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: 1, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.xl },
}));
