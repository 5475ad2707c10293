import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { radii, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { createThemedStyles } from "@/hooks/useTheme";
import { type ChatMessage, isUnfinished } from "@/services/assistant";
import { useIsOffline } from "@/stores/connectivityStore";

import { DraftCard } from "./DraftCard";
import { ReplyMarkdown } from "./ReplyMarkdown";

const ACTIVITY_KEYS = {
  thinking: "assistant.activity.thinking",
  accounts: "assistant.activity.adAccounts",
  performance: "assistant.activity.performance",
  campaigns: "assistant.activity.campaigns",
  findings: "assistant.activity.findings",
  proposals: "assistant.activity.proposals",
  impact: "assistant.activity.impact",
  draft: "assistant.activity.draft",
} as const;

const FAILURE_KEYS = {
  provider_busy: "assistant.failure.providerBusy",
  provider_unavailable: "assistant.failure.providerUnavailable",
  provider_refused: "assistant.failure.providerRefused",
  timed_out: "assistant.failure.timedOut",
  too_long: "assistant.failure.tooLong",
  step_limit: "assistant.failure.stepLimit",
  empty: "assistant.failure.empty",
  interrupted: "assistant.failure.interrupted",
  access_changed: "assistant.failure.accessChanged",
} as const;

const NOTICE_KEYS = {
  action_unavailable: "assistant.notice.actionUnavailable",
  lookup_refused: "assistant.notice.lookupRefused",
  draft_refused: "assistant.notice.draftRefused",
} as const;

type ReplyProps = {
  reply: ChatMessage;
  /** Only the latest reply can be retried. */
  retry?: { isPending: boolean; onRetry: (replyId: string) => void };
};

export function Reply({ reply, retry }: ReplyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [wasUnfinishedAtMount] = useState(isUnfinished(reply));
  useAnnouncement(wasUnfinishedAtMount && reply.state === "complete" ? t("assistant.reply.ready") : undefined);

  // A failed reply has no drafts, although its text can announce one.
  const text = reply.state === "failed" ? "" : reply.text;
  const isLookingUp = isUnfinished(reply) && (!reply.text || reply.activity !== null);
  const canRetry = retry && !retry.isPending && !isOffline;
  const retryAction = canRetry ? { label: t("common.retry"), onPress: () => retry.onRetry(reply.id) } : undefined;

  return (
    <Column>
      {(isLookingUp || !!text) && (
        <Row align="flex-start">
          <TintedIcon icon={Sparkles} size={32} shape="circle" />
          <View style={styles.bubble}>
            {!!text && <ReplyMarkdown text={text} />}
            {isLookingUp && (
              <Row style={styles.activity}>
                <ActivityIndicator size={16} />
                <AppText variant="callout" color="secondary" style={styles.activityText}>
                  {t(ACTIVITY_KEYS[reply.activity ?? "thinking"])}
                </AppText>
              </Row>
            )}
          </View>
        </Row>
      )}
      {reply.notices.map((notice) => (
        <Notice key={notice} tone="warning" message={t(NOTICE_KEYS[notice])} />
      ))}
      {reply.failure && (
        <Notice tone="danger" isAnnounced={!!retry} message={t(FAILURE_KEYS[reply.failure])} action={retryAction} />
      )}
      {reply.state === "cancelled" && (
        <Notice tone="neutral" message={t("assistant.reply.stopped")} action={retryAction} />
      )}
      {reply.drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderTopStartRadius: spacing.xs,
    borderWidth: 1,
    borderColor: isDark ? colors.cardBorder : colors.border,
    backgroundColor: colors.muted,
  },
  activity: { paddingVertical: spacing.xs },
  activityText: { flexShrink: 1 },
}));
