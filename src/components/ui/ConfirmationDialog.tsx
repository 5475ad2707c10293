import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Modal } from "react-native-paper";

import { radii, shadows, spacing, type Tone } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconComponent } from "./Icon";
import { Column } from "./layout";
import { Overlay } from "./Overlay";
import { TintedIcon } from "./TintedIcon";

type ConfirmationDialogProps = {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Show a spinner on the confirm button, and block dismissal. */
  isPending?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

/** Open while it is mounted: `{isConfirming && <ConfirmationDialog … />}`. */
export function ConfirmationDialog({
  icon,
  tone = "primary",
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isPending = false,
  children,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title}>
      <Modal
        visible
        dismissable={!isPending}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.overlay}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="alertdialog" aria-label={title} bounces={false} contentContainerStyle={styles.content}>
          <Column align="center">
            <TintedIcon icon={icon} tone={tone} size={64} shape="circle" />
            <AppText variant="subtitle" role="heading" isCentered style={styles.title}>
              {title}
            </AppText>
            <AppText variant="callout" color="secondary" isCentered>
              {message}
            </AppText>
          </Column>
          {children}
          <Column>
            <Button
              label={confirmLabel}
              variant={tone === "danger" || tone === "success" ? tone : "primary"}
              isLoading={isPending}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t("common.cancel")}
              variant="secondary"
              isDisabled={isPending}
              onPress={onCancel}
            />
          </Column>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

/** Asks before unsaved input is lost. Open while it is mounted. */
export function DiscardDialog({ onConfirm, onCancel }: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      icon={Trash2}
      tone="danger"
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: "center", padding: spacing.xl },
  dialog: {
    width: "100%",
    maxWidth: 390,
    maxHeight: "100%",
    borderRadius: radii.hero,
    backgroundColor: colors.elevated,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.xl, padding: spacing.xxl },
  title: { marginTop: spacing.sm },
}));
