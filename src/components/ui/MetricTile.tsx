import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing, type Tone } from "@/constants/theme";
import { joinLabels } from "@/utils/text";

import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconComponent } from "./Icon";
import { Column, Row } from "./layout";
import { TintedIcon } from "./TintedIcon";

type MetricTileProps = {
  icon: IconComponent;
  label: string;
  value: string;
  tone?: Tone;
  caption?: string;
  /** Shown in the top corner, for example a trend. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** One figure. Place two in `<Row gap="md" align="stretch">`. */
export function MetricTile({ icon, label, value, tone, caption, trailing, onPress }: MetricTileProps) {
  const pressProps = onPress ? { onPress, accessibilityLabel: joinLabels(label, value, caption) } : {};
  return (
    <Card {...pressProps} style={styles.tile}>
      <Row justify="space-between" isWrapping>
        <TintedIcon icon={icon} tone={tone} size={32} />
        {trailing}
      </Row>
      <Column gap="xxs">
        <AppText variant="overline" color="secondary">
          {label}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6}>
          {value}
        </AppText>
        {!!caption && (
          <AppText variant="footnote" color="secondary">
            {caption}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, minHeight: 96, gap: spacing.sm } });
