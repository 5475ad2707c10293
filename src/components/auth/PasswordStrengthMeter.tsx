import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/layout";
import { radii } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { useTheme } from "@/hooks/useTheme";

import { MIN_PASSWORD_LENGTH } from "./formFields";

const LEVELS = {
  weak: { segmentCount: 1, tone: "danger", labelKey: "auth.strength.weak" },
  fair: { segmentCount: 2, tone: "warning", labelKey: "auth.strength.fair" },
  strong: { segmentCount: 3, tone: "success", labelKey: "auth.strength.strong" },
} as const;

type PasswordStrength = "weak" | "fair" | "strong";

const CHARACTER_CLASSES = [/\p{Ll}/u, /\p{Lu}/u, /\p{N}/u, /[^\p{Ll}\p{Lu}\p{N}]/u];
const COMMON_SEQUENCES = /password|qwerty|asdfgh|letmein|welcome|abcdef|0?12345\d*/gi;
const MIN_DISTINCT_CHARACTERS = 5;
const FAIR_SCORE = 12;
const STRONG_SCORE = 18;

/** An estimate for the meter, which never blocks a password: its length, plus 2 for each kind of character. */
function estimatePasswordStrength(password: string): PasswordStrength {
  const characters = [...password.replace(COMMON_SEQUENCES, "")];
  if (characters.length < MIN_PASSWORD_LENGTH || new Set(characters).size < MIN_DISTINCT_CHARACTERS) return "weak";
  const score = characters.length + 2 * CHARACTER_CLASSES.filter((pattern) => pattern.test(password)).length;
  if (score >= STRONG_SCORE) return "strong";
  return score >= FAIR_SCORE ? "fair" : "weak";
}

export function PasswordStrengthMeter({ password }: { password: string }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { segmentCount, tone, labelKey } = LEVELS[estimatePasswordStrength(password)];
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
