export type Tone = "primary" | "success" | "danger" | "warning" | "info" | "neutral";

export type ToneColors = {
  /** Fill of a solid control, or text and icons on a surface. */
  solid: string;
  onSolid: string;
  tint: string;
  onTint: string;
  /** Fill behind an icon that is drawn in `icon`. */
  iconFill: string;
  icon: string;
};

export const lightColors = {
  page: "#f8fafc",
  surface: "#ffffff",
  elevated: "#ffffff",
  muted: "#f1f5f9",
  skeleton: "#e2e8f0",
  text: "#0f172a",
  textSecondary: "#5b6b82",
  placeholder: "#5b6b82",
  border: "#e2e8f0",
  divider: "#e9eef5",
  cardBorder: "#eef2f7",
  fieldBorder: "#8291a7",
  focusRing: "rgba(79, 70, 229, 0.16)",
  invalidRing: "rgba(239, 68, 68, 0.18)",
  backdrop: "rgba(0, 0, 0, 0.42)",
  countBadge: "#dc2626",
  onGradient: "#ffffff",
  onGradientSecondary: "rgba(255, 255, 255, 0.9)",
  onGradientFill: "rgba(255, 255, 255, 0.15)",
  onGradientPositive: "#d1fae5",
  onGradientNegative: "#fee2e2",
  heroCircleLarge: "rgba(34, 211, 238, 0.15)",
  heroCircleSmall: "rgba(255, 255, 255, 0.08)",
  highlightStart: "#3b82f6",
  highlightEnd: "#6366f1",
  authHighlight: "#c4b5fd",
  authLayer: "rgba(255, 255, 255, 0.3)",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  page: "#0b1830",
  surface: "#0f213d",
  elevated: "#132a48",
  muted: "#152f52",
  skeleton: "#1f3d66",
  text: "#f8fafc",
  textSecondary: "#94a3b8",
  placeholder: "#a3b1c6",
  border: "#2d4a6f",
  divider: "#1a3358",
  cardBorder: "#1f3a61",
  fieldBorder: "#6b7c94",
  focusRing: "rgba(129, 140, 248, 0.24)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  heroCircleLarge: "rgba(99, 102, 241, 0.22)",
  heroCircleSmall: "rgba(168, 85, 247, 0.18)",
  authHighlight: "#6366f1",
  authLayer: "rgba(255, 255, 255, 0.09)",
};

function buildLightTone(solid: string, tint: string, onTint: string): ToneColors {
  return { solid, onSolid: "#ffffff", tint, onTint, iconFill: tint, icon: onTint };
}

function buildDarkTone(solid: string, onSolid: string, tint: string, onTint: string): ToneColors {
  // The alpha suffix 26 is 15% opacity.
  return { solid, onSolid, tint, onTint, iconFill: `${solid}26`, icon: solid };
}

export const lightTones: Record<Tone, ToneColors> = {
  primary: buildLightTone("#4f46e5", "#eef2ff", "#4338ca"),
  success: buildLightTone("#047857", "#d1fae5", "#047857"),
  danger: buildLightTone("#dc2626", "#fee2e2", "#b91c1c"),
  warning: buildLightTone("#b45309", "#fef3c7", "#b45309"),
  info: buildLightTone("#0369a1", "#e0f2fe", "#0369a1"),
  neutral: buildLightTone("#475569", "#e9eef5", "#475569"),
};

export const darkTones: Record<Tone, ToneColors> = {
  primary: buildDarkTone("#818cf8", "#1e1b4b", "#282f6b", "#c7d2fe"),
  success: buildDarkTone("#34d399", "#022c22", "#12463f", "#a7f3d0"),
  danger: buildDarkTone("#f87171", "#450a0a", "#4f2437", "#fecaca"),
  warning: buildDarkTone("#fbbf24", "#451a03", "#453a22", "#fde68a"),
  info: buildDarkTone("#38bdf8", "#082f49", "#133f61", "#bae6fd"),
  neutral: buildDarkTone("#94a3b8", "#0f172a", "#1f3a61", "#cbd5e1"),
};

type GradientStops = readonly [string, string, ...string[]];

export type Gradients = Record<"page" | "action" | "hero" | "auth", GradientStops>;

export const lightGradients: Gradients = {
  page: [lightColors.page, lightColors.page],
  action: ["#4f46e5", "#7c3aed"],
  hero: ["#075985", "#4338ca"],
  auth: ["#3730a3", "#4f46e5", "#685eee"],
};

export const darkGradients: Gradients = {
  page: ["#0f213d", darkColors.page],
  action: lightGradients.action,
  hero: ["#1e3a64", "#16294a"],
  auth: ["#1e1b4b", "#312e81", "#4338ca"],
};
