import BottomSheet, { type BottomSheetBackdropProps, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/useGestures";

import { ActionFooter } from "./ActionFooter";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./layout";
import { Overlay } from "./Overlay";
import { SheetBackdrop, SheetBackground, SheetContainer, SheetContext, SheetHandle } from "./SheetParts";

type SheetProps = {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop, a swipe and Android back. Unmount the sheet in it. */
  onClose: () => void;
  /** Disable the swipe, so that `onClose` can ask before it discards typed text. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

const MAX_HEIGHT_FRACTION = 0.88;

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`.
 * `children` render in a portal, outside any context that the screen provides.
 */
export function Sheet({ title, subtitle, onClose, hasUnsavedInput, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={onClose} />,
    [onClose],
  );

  useAndroidBack(onClose);

  // BottomSheetModal is avoided: its portal updates after the render, which drops typed characters, and it stays
  // on screen after an unmount if its closing animation is interrupted.
  return (
    <Overlay title={title}>
      <SheetContainer>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={title}
          topInset={insets.top}
          maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          backdropComponent={renderBackdrop}
        >
          <SheetContext value>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column gap="lg" onAccessibilityEscape={onClose} style={styles.content}>
                <Row>
                  <Column gap="xxs" isFlexible>
                    <AppText variant="subtitle" role="heading">
                      {title}
                    </AppText>
                    {!!subtitle && (
                      <AppText variant="caption" color="secondary">
                        {subtitle}
                      </AppText>
                    )}
                  </Column>
                  <IconButton icon={X} label={t("common.close")} onPress={onClose} />
                </Row>
                {children}
              </Column>
              <View style={{ height: footer ? footerHeight : insets.bottom }} />
            </BottomSheetScrollView>
            {/* The sheet takes its height from the scroll content, so the footer covers the spacer. */}
            {!!footer && (
              <ActionFooter
                bottomInset={insets.bottom}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={{ marginTop: -footerHeight }}
              >
                {footer}
              </ActionFooter>
            )}
          </SheetContext>
        </BottomSheet>
      </SheetContainer>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
