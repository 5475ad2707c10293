import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { BackButton } from "@/components/ui/BackButton";
import { BrandMark } from "@/components/ui/BrandMark";
import { RadialHighlight } from "@/components/ui/RadialHighlight";
import { Row } from "@/components/ui/Row";
import { DIAGONAL_GRADIENT, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

import { LanguageButton } from "./LanguageButton";

export const FORM_OVERLAP = 30;

export function AuthHeader({ isCompact, onBack }: { isCompact: boolean; onBack?: () => void }) {
  const { t } = useTranslation();
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradients.auth} {...DIAGONAL_GRADIENT} style={[styles.header, { paddingTop: insets.top }]}>
      <RadialHighlight size={280} color={colors.authHighlight} opacity={0.3} position={{ top: -130, end: -90 }} />
      <RadialHighlight size={260} color={colors.highlightStart} opacity={0.4} position={{ bottom: -110, start: -90 }} />
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Row>
          <BrandMark size={isCompact ? 30 : 38} color={colors.onGradient} />
          <AppText variant={isCompact ? "title" : "headline"} color="onGradient" maxFontSizeMultiplier={1}>
            {t("common.appName")}
          </AppText>
        </Row>
        {!isCompact && (
          <AppText variant="callout" color="onGradient" isCentered>
            {t("auth.tagline")}
          </AppText>
        )}
      </View>
      <View style={[styles.action, { top: insets.top + spacing.md }, onBack ? styles.atStart : styles.atEnd]}>
        {onBack ? <BackButton variant="onGradient" onPress={onBack} /> : <LanguageButton />}
      </View>
      <View style={styles.layer} />
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { overflow: "hidden" },
  brand: { alignItems: "center", gap: spacing.xs, paddingTop: 60, paddingBottom: 40, paddingHorizontal: spacing.xxl },
  compactBrand: { paddingTop: spacing.xl, paddingBottom: spacing.xl },
  action: { position: "absolute" },
  atStart: { start: spacing.md },
  atEnd: { end: spacing.md },
  layer: {
    height: FORM_OVERLAP + spacing.md,
    marginHorizontal: 18,
    borderTopStartRadius: 26,
    borderTopEndRadius: 26,
    backgroundColor: colors.authLayer,
  },
}));
