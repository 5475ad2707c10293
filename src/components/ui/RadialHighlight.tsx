import { useId } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

type RadialHighlightProps = {
  size: number;
  color: string;
  opacity: number;
  position: Pick<ViewStyle, "top" | "bottom" | "start" | "end">;
};

export function RadialHighlight({ size, color, opacity, position }: RadialHighlightProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.highlight, position]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ highlight: { position: "absolute", pointerEvents: "none" } });
