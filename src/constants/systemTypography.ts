import type { TextStyle } from "react-native";

import { fontFamilies, type TextVariant, typography } from "./typography";

const FONT_WEIGHTS = {
  [fontFamilies.regular]: "400",
  [fontFamilies.medium]: "500",
  [fontFamilies.semibold]: "600",
  [fontFamilies.bold]: "700",
  [fontFamilies.extrabold]: "800",
} as const;

/** The variants in the phone's own font. Inter's weights are separate families, so a script that it lacks loses them. */
export const systemTypography = Object.fromEntries(
  Object.entries(typography).map(([variant, { fontFamily, ...style }]) => [
    variant,
    { ...style, fontWeight: FONT_WEIGHTS[fontFamily] },
  ]),
) as Record<TextVariant, TextStyle>;
