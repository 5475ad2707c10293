import { LinearGradient } from "expo-linear-gradient";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";
import { usePullToRefresh } from "@/hooks/useGestures";
import { useTheme } from "@/hooks/useTheme";

import { ActionFooter } from "./ActionFooter";
import { RadialHighlight } from "./RadialHighlight";

/** The banners that every `Screen` shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The dark theme's gradient and highlights. The light page is a flat colour. */
function PageBackground() {
  const { isDark, colors, gradients } = useTheme();
  if (!isDark) return null;
  return (
    <LinearGradient colors={gradients.page} style={styles.background}>
      <RadialHighlight size={520} color={colors.highlightStart} opacity={0.12} position={{ top: -240, start: -220 }} />
      <RadialHighlight size={520} color={colors.highlightEnd} opacity={0.12} position={{ top: -240, end: -220 }} />
    </LinearGradient>
  );
}

type ScreenProps = {
  /** A `PageHeader`. It stays fixed. */
  header?: ReactNode;
  /** Fixed controls under the header and banners, such as tabs and a search field. */
  toolbar?: ReactNode;
  /** Fixed actions at the bottom. */
  footer?: ReactNode;
  /** Set to false when the child is a list, and give it `SCREEN_CONTENT_PADDING` or `useEdgeToEdgePadding`. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export const SCREEN_CONTENT_PADDING = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxxl,
} as const;

/** The content padding of a list with no footer or tab bar below it, which scrolls under the home indicator. */
export function useEdgeToEdgePadding() {
  const { bottom } = useSafeAreaInsets();
  return { ...SCREEN_CONTENT_PADDING, paddingBottom: SCREEN_CONTENT_PADDING.paddingBottom + bottom };
}

export function Screen({ header, toolbar, footer, isScrollable = true, onRefresh, children }: ScreenProps) {
  const { colors, tones } = useTheme();
  const { language } = useTranslation().i18n;
  const insets = useSafeAreaInsets();
  const banners = use(ScreenBannerContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollProps = useFocusedInputScroll();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  // The key remounts memoized rows, whose text and amounts were formatted in the previous language.
  return (
    <View key={language} style={[styles.fill, { backgroundColor: colors.page }]}>
      <PageBackground />
      {/* Android is edge-to-edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        {banners}
        {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {isScrollable ? (
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: spacing.xxxl + contentInset }]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  {...refreshProps}
                  tintColor={tones.primary.solid}
                  colors={[tones.primary.solid]}
                  progressBackgroundColor={colors.elevated}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <ActionFooter bottomInset={bottomInset}>{footer}</ActionFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
  fill: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { ...SCREEN_CONTENT_PADDING, flexGrow: 1, gap: spacing.lg },
});
