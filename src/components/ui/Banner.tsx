import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/utils/text";

import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

type BannerProps = {
  tone: Tone;
  icon: IconComponent;
  message: string;
  detail?: string;
  onPress?: () => void;
};

/** A persistent status line under the page header. See `ScreenBannerContext`. */
export function Banner({ tone, icon, message, detail, onPress }: BannerProps) {
  const { tint, onTint: color } = useTheme().tones[tone];
  const style = [styles.banner, { backgroundColor: tint }];
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" style={{ color }}>
          {message}
        </AppText>
        {!!detail && (
          <AppText variant="footnote" style={{ color }}>
            {detail}
          </AppText>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} size={16} color={color} isDirectional />}
    </>
  );
  if (onPress) {
    return (
      <Touchable label={joinLabels(message, detail)} onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
});
