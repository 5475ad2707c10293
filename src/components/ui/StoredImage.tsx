import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { getImageUrl } from "@/services/images";
import { useSessionStore } from "@/stores/sessionStore";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

// A taller or wider image is shown whole, with margins.
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.91;

/** An uploaded image at the width of its parent. It is cached in memory only, so no copy stays on the phone. */
export function StoredImage({ imageId, label }: { imageId: string; label: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const accessToken = useSessionStore((state) => state.accessToken);
  const [aspectRatio, setAspectRatio] = useState(MAX_ASPECT_RATIO);
  const [failedImageId, setFailedImageId] = useState<string | null>(null);
  const source = useMemo(
    () => ({ uri: getImageUrl(imageId), headers: { Authorization: `Bearer ${accessToken}` } }),
    [imageId, accessToken],
  );

  if (failedImageId === imageId) {
    return (
      <View style={styles.failure}>
        <Icon icon={ImageOff} size={28} />
        <AppText variant="caption" color="secondary" isCentered>
          {t("common.imageFailed")}
        </AppText>
        <Button variant="text" size="small" label={t("common.retry")} onPress={() => setFailedImageId(null)} />
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      cachePolicy="memory"
      contentFit="contain"
      onLoad={({ source: { width, height } }) =>
        setAspectRatio(Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO))
      }
      onError={() => setFailedImageId(imageId)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { width: "100%", backgroundColor: colors.skeleton },
  failure: { alignItems: "center", gap: spacing.sm, padding: spacing.xxl, backgroundColor: colors.skeleton },
}));
