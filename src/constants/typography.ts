import type { TextStyle } from "react-native";

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
} as const;

const { regular, medium, semibold, bold, extrabold } = fontFamilies;

export const typography = {
  display: { fontFamily: extrabold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  headline: { fontFamily: extrabold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  digit: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subtitle: { fontFamily: extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  figure: { fontFamily: extrabold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: medium, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  value: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  calloutStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
  micro: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  tab: { fontFamily: semibold, fontSize: 10.5, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits for `maxFontSizeMultiplier`. `compact` is for the page header and the tab bar, which do not scroll. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.3 } as const;

const MAX_SCALED_FONT_SIZE = 44;

/** Text doubles in size, except for the largest variants, which stop at MAX_SCALED_FONT_SIZE. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE.default, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}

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
