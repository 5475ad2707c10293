import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/layout";
import { StoredImage } from "@/components/ui/StoredImage";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { getDirectionMark } from "@/locales/formatting";
import { getLanguage } from "@/locales/i18n";
import type { ChatMessage } from "@/services/assistant";

export function QuestionBubble({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" align="flex-end">
      {!!message.imageId && (
        <View style={styles.photo}>
          <StoredImage imageId={message.imageId} label={t("assistant.composer.photo")} />
        </View>
      )}
      {!!message.text && (
        <View style={styles.bubble}>
          <AppText selectable color="onGradient">
            {message.text.replace(/^/gm, getDirectionMark(getLanguage()))}
          </AppText>
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ gradients }) => ({
  photo: { width: 180, overflow: "hidden", borderRadius: radii.field },
  bubble: {
    maxWidth: "82%",
    padding: spacing.md,
    borderRadius: radii.field,
    borderBottomEndRadius: spacing.xs,
    backgroundColor: gradients.action[0],
  },
}));
