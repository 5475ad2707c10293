import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** The mark of assets/source/mark.svg. */
export function BrandMark({ size, color }: { size: number; color: string }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="12 12 77 77" fill="none" stroke={color} strokeLinecap="round">
        <Path d="M47 26C34 19 18 28 18 45C18 64 37 68 48 49L58 62L83 25" strokeWidth={9} strokeLinejoin="round" />
        <Path d="M20 78H80" strokeWidth={6} opacity={0.55} />
      </Svg>
    </View>
  );
}
