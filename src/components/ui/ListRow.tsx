import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/constants/theme";
import { joinLabels } from "@/utils/text";

import { AppText, type TextColor } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Column } from "./layout";
import { TintedIcon } from "./TintedIcon";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  icon?: IconComponent;
  iconSize?: 36 | 44;
  tone?: Tone;
  value?: string;
  valueCaption?: string;
  trailing?: ReactNode;
  /** Shown under the subtitle, for example badges or a share bar. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to the row's texts. Set it when `children` or `trailing` carry meaning. */
  accessibilityLabel?: string;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  iconSize = 36,
  tone,
  value,
  valueCaption,
  trailing,
  children,
  onPress,
  accessibilityLabel = joinLabels(title, subtitle, value, valueCaption),
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const content = (
    <>
      {icon && <TintedIcon icon={icon} tone={tone} size={iconSize} />}
      <Column gap="xxs" isFlexible>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {!!value && (
        <Column gap="xxs" align="flex-end" style={styles.values}>
          <AppText variant="value" isTabular>
            {value}
          </AppText>
          {!!valueCaption && (
            <AppText variant="footnote" color="secondary">
              {valueCaption}
            </AppText>
          )}
        </Column>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} isDirectional />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  values: { maxWidth: "45%" },
});
