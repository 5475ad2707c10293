import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { radii } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { ratePassword } from "./ratePassword";

const LEVELS = {
  weak: { segmentCount: 1, tone: "danger", labelKey: "auth.strength.weak" },
  fair: { segmentCount: 2, tone: "warning", labelKey: "auth.strength.fair" },
  strong: { segmentCount: 3, tone: "success", labelKey: "auth.strength.strong" },
} as const;

export function PasswordStrengthMeter({ password }: { password: string }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { segmentCount, tone, labelKey } = LEVELS[ratePassword(password)];
  useAnnouncement(password === "" ? undefined : t(labelKey));
  if (password === "") return null;
  return (
    <Row>
      <Row gap="xs">
        {Object.keys(LEVELS).map((level, index) => (
          <View
            key={level}
            style={[styles.segment, { backgroundColor: index < segmentCount ? tones[tone].solid : colors.border }]}
          />
        ))}
      </Row>
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {t(labelKey)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: 24, height: 4, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
