import { LinearGradient } from "expo-linear-gradient";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { LanguageSheet } from "@/components/language/LanguageSheet";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/layout";
import { BackButton } from "@/components/ui/PageHeader";
import { RadialHighlight } from "@/components/ui/RadialHighlight";
import { DIAGONAL_GRADIENT, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

export const FORM_OVERLAP = 30;

/** The mark of assets/source/mark.svg. */
function BrandMark({ size, color }: { size: number; color: string }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="12 12 77 77" fill="none" stroke={color} strokeLinecap="round">
        <Path d="M47 26C34 19 18 28 18 45C18 64 37 68 48 49L58 62L83 25" strokeWidth={9} strokeLinejoin="round" />
        <Path d="M20 78H80" strokeWidth={6} opacity={0.55} />
      </Svg>
    </View>
  );
}

function LanguageButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Languages} label={t("language.title")} variant="onGradient" onPress={() => setIsOpen(true)} />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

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
