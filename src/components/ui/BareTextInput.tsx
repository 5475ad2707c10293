import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type Ref, use } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MIN_TOUCH_TARGET } from "@/constants/theme";
import { MAX_FONT_SCALE, typography } from "@/constants/typography";
import { useIsRtl } from "@/hooks/useDisplay";
import { useTheme } from "@/hooks/useTheme";

import { SheetContext } from "./SheetParts";

export type BareTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards its ref to a native TextInput, but declares the ref's type
// with the TextInput of react-native-gesture-handler.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

/** A themed input without a frame or label. It works on a screen and in a sheet. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps) {
  const { colors, tones, isDark } = useTheme();
  const isRtl = useIsRtl();
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.placeholder}
      cursorColor={tones.primary.solid}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      {...inputProps}
      style={[styles.input, { color: colors.text }, isRtl && styles.rightAligned, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // Unlike Text, TextInput does not swap left and right.
  rightAligned: { textAlign: "right" },
});
