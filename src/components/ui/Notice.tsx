import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";

import { radii, spacing, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/utils/text";

import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Column, Row } from "./layout";
import { Touchable } from "./Touchable";

export type NoticeProps = {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  /** Have the screen reader speak the text on display. Defaults to true for the danger tone. */
  isAnnounced?: boolean;
};

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  primary: Info,
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({
  tone = "info",
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  isAnnounced = tone === "danger",
}: NoticeProps) {
  const { tint, onTint: color } = useTheme().tones[tone];
  useAnnouncement(isAnnounced ? joinLabels(title, message) : undefined);
  return (
    <Row
      role={isAnnounced ? "alert" : undefined}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon icon={icon} size={20} color={color} />
      <Column gap="xxs" isFlexible>
        {!!title && (
          <AppText variant="calloutStrong" style={{ color }}>
            {title}
          </AppText>
        )}
        {!!message && (
          <AppText variant={title ? "caption" : "callout"} style={{ color }}>
            {message}
          </AppText>
        )}
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="calloutStrong" style={[styles.actionLabel, { color }]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radii.field },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: "underline" },
});
