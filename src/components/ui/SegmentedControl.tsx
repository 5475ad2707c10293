import { View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice out of a few short ones. It fills its row, and wraps when the text is large. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      <View style={styles.track} />
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.value;
        const color = isSelected ? tones.primary.onSolid : tones.neutral.onTint;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="captionStrong" isCentered style={{ color }}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", flexGrow: 1, flexShrink: 1 },
  // As high as a chip, inside the 44-point targets.
  track: {
    position: "absolute",
    top: 3,
    bottom: 3,
    start: 0,
    end: 0,
    borderRadius: radii.card,
    backgroundColor: tones.neutral.tint,
  },
  target: { flexGrow: 1 },
  segment: { justifyContent: "center", minHeight: 38, paddingHorizontal: spacing.sm, borderRadius: radii.card },
  selected: { backgroundColor: tones.primary.solid },
}));
