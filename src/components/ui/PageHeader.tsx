import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { useIsNarrowDisplay } from "@/hooks/useDisplay";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./layout";

/** A screen opened by a deep link has no history, so it returns to the start route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type BackButtonProps = { onPress?: () => void; variant?: "muted" | "onGradient" };

export function BackButton({ onPress = navigateBack, variant }: BackButtonProps) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t("common.back")} variant={variant} onPress={onPress} isDirectional />;
}

type PageHeaderProps = {
  title: string;
  /** The line above the title: a text, or a control. */
  eyebrow?: ReactNode;
  hasBackButton?: boolean;
  /** Shows the back button, and replaces its navigation. */
  onBack?: () => void;
  trailing?: ReactNode;
};

/** A longer title, such as a campaign's name, is set smaller. */
const MAX_LARGE_TITLE_LENGTHS = { narrow: 18, regular: 26 } as const;

export function Eyebrow(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="eyebrow"
      color="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      {...props}
    />
  );
}

export function PageHeader({ title, eyebrow, hasBackButton, onBack, trailing }: PageHeaderProps) {
  const maxTitleLength = MAX_LARGE_TITLE_LENGTHS[useIsNarrowDisplay() ? "narrow" : "regular"];
  return (
    <Row style={styles.header}>
      {(hasBackButton || onBack) && <BackButton onPress={onBack} />}
      <View style={styles.texts}>
        {typeof eyebrow === "string" ? <Eyebrow>{eyebrow}</Eyebrow> : eyebrow}
        <AppText
          variant={title.length > maxTitleLength ? "heading" : "title"}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, minWidth: 0 },
});
