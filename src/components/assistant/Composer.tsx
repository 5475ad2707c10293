import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleStop from "lucide-react-native/icons/circle-stop";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { AppText } from "@/components/ui/AppText";
import { BareTextInput } from "@/components/ui/BareTextInput";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/layout";
import { StoredImage } from "@/components/ui/StoredImage";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { useIsNarrowDisplay } from "@/hooks/useDisplay";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { useIsOffline } from "@/stores/connectivityStore";

import type { QuestionForm } from "./useQuestionForm";

const CONTROL_SIZE = 52;

type ComposerProps = {
  form: QuestionForm;
  onSubmit: () => void;
  /** Set while a reply is unfinished. The send button then stops it. */
  onStop?: () => void;
};

export function Composer({ form, onSubmit, onStop }: ComposerProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowDisplay();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const placeholderKey = isOffline ? "assistant.composer.offlinePlaceholder" : "assistant.composer.placeholder";
  const isDisabled = isOffline || form.isSending || (!onStop && !form.canSubmit);

  return (
    <>
      {(form.isUploading || !!form.imageId) && (
        <Row gap="md">
          <View style={styles.thumbnail}>
            {form.imageId && !form.isUploading ? (
              <StoredImage imageId={form.imageId} label={t("assistant.composer.photo")} />
            ) : (
              <ActivityIndicator size={18} />
            )}
          </View>
          <AppText variant="captionStrong" color="secondary" style={styles.photoLabel}>
            {t(form.isUploading ? "assistant.composer.uploading" : "assistant.composer.photo")}
          </AppText>
          {!form.isUploading && (
            <IconButton
              icon={X}
              variant="plain"
              label={t("assistant.composer.removePhoto")}
              onPress={form.removePhoto}
            />
          )}
        </Row>
      )}
      <FieldMessage error={form.error} />
      <Row style={styles.controls}>
        <Row gap="xxs" style={styles.field}>
          <IconButton
            icon={ImagePlus}
            variant="plain"
            label={t("assistant.composer.attach")}
            isDisabled={isOffline || form.isUploading || form.isSending}
            onPress={form.choosePhoto}
          />
          <BareTextInput
            multiline
            numberOfLines={form.text ? undefined : 1}
            aria-label={t("assistant.composer.label")}
            placeholder={t(isNarrow ? "assistant.composer.label" : placeholderKey)}
            value={form.text}
            onChangeText={form.setText}
            style={styles.input}
          />
        </Row>
        <Touchable
          label={t(onStop ? "assistant.composer.stop" : "assistant.composer.send")}
          feedback="scale"
          disabled={isDisabled}
          onPress={() => (onStop ?? onSubmit)()}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          {form.isSending ? (
            <ActivityIndicator size={20} color={colors.onGradient} />
          ) : (
            <Icon icon={onStop ? CircleStop : ArrowUp} size={24} color={colors.onGradient} />
          )}
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  // The margin clears the raised tab.
  controls: { alignItems: "flex-end", marginBottom: spacing.xs },
  field: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
  input: { maxHeight: 132, paddingTop: spacing.md, paddingBottom: spacing.md },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: "center",
    borderRadius: radii.field,
    backgroundColor: gradients.action[0],
  },
  disabled: { opacity: 0.45 },
  thumbnail: {
    width: 48,
    height: 48,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: colors.muted,
  },
  photoLabel: { flex: 1 },
}));
