import { darkTheme, lightTheme } from "@/constants/theme";

type ColorPair = [foreground: string, background: string];

/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minimumRatio: number, pairs: ColorPair[]): ColorPair[] {
  return pairs.filter((pair) => {
    const luminances = pair.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < minimumRatio;
  });
}

const combineColors = (foregrounds: string[], backgrounds: readonly string[]) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background): ColorPair => [foreground, background]));

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("the %s theme", (_name, { colors, tones, gradients }) => {
  const surfaces = [colors.page, colors.surface, colors.elevated, colors.muted];

  test("text has a contrast of 4.5 on each surface", () => {
    const textColors = [colors.text, colors.textSecondary, ...Object.values(tones).map(({ icon }) => icon)];

    expect(findPairsBelow(4.5, combineColors(textColors, surfaces))).toEqual([]);
  });

  test("text has a contrast of 4.5 on each tone's fills", () => {
    const pairs = Object.values(tones).flatMap((tone): ColorPair[] => [
      [tone.onSolid, tone.solid],
      [tone.onTint, tone.tint],
    ]);

    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test("a text button, an outline button and a metric's change have a contrast of 4.5", () => {
    const textColors = [tones.primary.solid, tones.success.solid, tones.danger.solid];

    expect(findPairsBelow(4.5, combineColors(textColors, [colors.page, colors.surface, colors.elevated]))).toEqual([]);
  });

  test("a metric's change has a contrast of 4.5 on the hero gradient", () => {
    const textColors = [colors.onGradientPositive, colors.onGradientNegative];

    expect(findPairsBelow(4.5, combineColors(textColors, gradients.hero))).toEqual([]);
  });

  test("the search placeholder has a contrast of 4.5", () => {
    expect(findPairsBelow(4.5, [[colors.placeholder, tones.neutral.tint]])).toEqual([]);
  });

  test("text has a contrast of 4.5 on each gradient", () => {
    const stops = [...gradients.action, ...gradients.hero, ...gradients.auth];

    expect(findPairsBelow(4.5, combineColors([colors.onGradient], stops))).toEqual([]);
  });

  test("a field's border has a contrast of 3 on the surface around it", () => {
    expect(findPairsBelow(3, combineColors([colors.fieldBorder], [colors.page, colors.surface]))).toEqual([]);
  });
});
