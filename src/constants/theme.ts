import {
  type Colors,
  darkColors,
  darkGradients,
  darkTones,
  type Gradients,
  lightColors,
  lightGradients,
  lightTones,
  type Tone,
  type ToneColors,
} from "./colors";

export type { Tone };

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, field: 16, card: 20, hero: 24, auth: 32, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: "0 2px 6px rgba(0, 0, 0, 0.06)",
  floating: "0 4px 12px rgba(0, 0, 0, 0.08)",
  raised: "0 8px 20px rgba(0, 0, 0, 0.12)",
  toast: "0 6px 16px rgba(0, 0, 0, 0.18)",
  action: "0 6px 16px rgba(79, 70, 229, 0.28)",
  bottomBar: "0 -4px 12px rgba(0, 0, 0, 0.06)",
} as const;

export type Theme = {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  gradients: Gradients;
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  gradients: lightGradients,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  gradients: darkGradients,
};
