import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import type { IconComponent } from "@/components/ui/Icon";
import { Column } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { radii, spacing } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useAccessibility";
import { useIsKeyboardVisible } from "@/hooks/useDisplay";
import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";
import { createThemedStyles } from "@/hooks/useTheme";

import { AuthHeader, FORM_OVERLAP } from "./AuthHeader";

interface AuthFrameProps {
  title: string;
  subtitle: string;
  /** Shown in bold under the subtitle. */
  emailAddress?: string;
  icon?: IconComponent;
  onBack?: () => void;
  children: ReactNode;
}

const ENTRANCE_DURATION_MS = 400;
const SHORT_WINDOW_HEIGHT = 700;

/** The layout of the signed-out screens: the brand header, and a form that overlaps it. */
export function AuthFrame({ title, subtitle, emailAddress, icon, onBack, children }: AuthFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const scrollProps = useFocusedInputScroll();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isKeyboardVisible;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      {/* The header stays fixed, so the light status bar never lies over the form. */}
      <AuthHeader isCompact={isCompact} onBack={onBack} />
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        style={styles.form}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Animated.View entering={isMotionReduced ? undefined : FadeInDown.duration(ENTRANCE_DURATION_MS)}>
          <View style={styles.content}>
            <Column align="center" gap="xs" style={styles.titles}>
              {icon && !isCompact && (
                <View style={styles.icon}>
                  <TintedIcon icon={icon} size={64} shape="circle" />
                </View>
              )}
              <AppText variant={isCompact ? "title" : "headline"} role="heading" isCentered>
                {title}
              </AppText>
              <AppText color="secondary" isCentered style={styles.subtitle}>
                {subtitle}
                {!!emailAddress && <AppText variant="bodyStrong">{`\n${emailAddress}`}</AppText>}
              </AppText>
            </Column>
            {children}
          </View>
        </Animated.View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  form: {
    marginTop: -FORM_OVERLAP,
    borderTopStartRadius: radii.auth,
    borderTopEndRadius: radii.auth,
    backgroundColor: colors.surface,
  },
  content: { alignSelf: "center", width: "100%", maxWidth: 440, gap: spacing.lg, padding: spacing.xxl },
  titles: { marginVertical: spacing.sm },
  icon: { marginBottom: spacing.sm },
  subtitle: { maxWidth: "100%" },
}));
