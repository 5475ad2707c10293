import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Notification } from "@/services/notifications";
import { formatTime } from "@/utils/dates";
import { joinDetails, joinLabels } from "@/utils/text";

import { describeNotification } from "./describeNotification";
import { openNotificationLink } from "./useNotificationNavigation";

type NotificationRowProps = { notification: Notification; hasOrganizationName: boolean };

export function NotificationRow({ notification, hasOrganizationName }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone, title, body } = describeNotification(notification);
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);
  const caption = joinDetails(time, hasOrganizationName && notification.orgName);
  const unreadLabel = isUnread ? t("notifications.tabs.unread") : undefined;
  const resolvedLabel = notification.isResolved ? t("notifications.resolved") : undefined;

  return (
    <Touchable
      label={joinLabels(unreadLabel, title, body, caption, resolvedLabel)}
      onPress={() => openNotificationLink(notification)}
      style={styles.row}
    >
      <TintedIcon icon={icon} tone={notification.isResolved ? "neutral" : tone} size={36} />
      <Column gap="xxs" isFlexible>
        <AppText variant={isUnread ? "calloutStrong" : "callout"}>{title}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {body}
        </AppText>
        <Row gap="sm" isWrapping style={styles.caption}>
          <AppText variant="footnote" color="secondary">
            {caption}
          </AppText>
          {!!resolvedLabel && <Badge icon={Check} label={resolvedLabel} />}
        </Row>
      </Column>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  caption: { marginTop: spacing.xs },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: tones.primary.solid },
}));
