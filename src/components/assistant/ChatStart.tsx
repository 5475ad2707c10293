import { LinearGradient } from "expo-linear-gradient";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Stamp from "lucide-react-native/icons/stamp";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { DIAGONAL_GRADIENT, radii, shadows, spacing } from "@/constants/theme";
import { useIsNarrowDisplay } from "@/hooks/useDisplay";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

const SUGGESTIONS = [
  { key: "assistant.suggestions.week", icon: ChartSpline, tone: "primary" },
  { key: "assistant.suggestions.attention", icon: TriangleAlert, tone: "warning" },
  { key: "assistant.suggestions.best", icon: Trophy, tone: "success" },
  { key: "assistant.suggestions.waiting", icon: Stamp, tone: "info" },
] as const;

export function ChatStart({ isDisabled, onAsk }: { isDisabled: boolean; onAsk: (suggestion: string) => void }) {
  const { t } = useTranslation();
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowDisplay();

  return (
    <>
      <Column style={styles.introduction}>
        {!isNarrow && (
          <LinearGradient colors={gradients.action} {...DIAGONAL_GRADIENT} style={styles.tile}>
            <Icon icon={Sparkles} size={28} color={colors.onGradient} />
          </LinearGradient>
        )}
        <AppText variant="title" role="heading">
          {t("assistant.start.title")}
        </AppText>
        <AppText variant="callout" color="secondary">
          {t("assistant.start.message")}
        </AppText>
      </Column>
      <Row gap="md" align="stretch" isWrapping>
        {SUGGESTIONS.map(({ key, icon, tone }) => (
          <Touchable
            key={key}
            label={t(key)}
            feedback="scale"
            disabled={isDisabled}
            onPress={() => onAsk(t(key))}
            style={[styles.suggestion, isNarrow && styles.suggestionRow, isDisabled && styles.disabled]}
          >
            <TintedIcon icon={icon} tone={tone} size={32} />
            <AppText variant="calloutStrong" style={styles.suggestionLabel}>
              {t(key)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row align="flex-start">
        <Icon icon={ShieldCheck} size={16} />
        <AppText variant="footnote" color="secondary" style={styles.safeguard}>
          {t("assistant.start.safeguard")}
        </AppText>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { paddingTop: spacing.md },
  tile: {
    width: 60,
    height: 60,
    marginBottom: spacing.sm,
    borderRadius: radii.field,
    alignItems: "center",
    justifyContent: "center",
  },
  suggestion: {
    flexBasis: "40%",
    flexGrow: 1,
    justifyContent: "flex-start",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  suggestionRow: { flexBasis: "100%", flexDirection: "row", alignItems: "center" },
  suggestionLabel: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  safeguard: { flex: 1 },
}));
