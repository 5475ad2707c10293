import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getMaxFontScale, type TextVariant, typography } from "@/constants/typography";

import { renderApp, setAirplaneMode } from "../support/renderApp";

const VARIANTS = Object.keys(typography) as TextVariant[];
const getMaxFontSize = (variant: TextVariant) => typography[variant].fontSize * getMaxFontScale(variant);

test("every variant up to the title reaches 200%", () => {
  const variants = VARIANTS.filter((variant) => typography[variant].fontSize <= typography.title.fontSize);

  expect(variants.filter((variant) => getMaxFontScale(variant) < 2)).toEqual([]);
});

test("at 200%, a large variant is still larger than body text", () => {
  const variants = VARIANTS.filter((variant) => typography[variant].fontSize > typography.body.fontSize);

  expect(variants.filter((variant) => getMaxFontSize(variant) <= getMaxFontSize("body"))).toEqual([]);
});

test("a banner's text reaches 200%", async () => {
  await renderApp("/account");

  await setAirplaneMode(true);

  expect(screen.getAllByText(/offline/i)[0]).toHaveProp("maxFontSizeMultiplier", 2);
});

test("with reduced motion, a toast does not slide in", async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

  await renderApp("/account");

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toEqual({ type: "timing", duration: 0 });
});
