import { radii, spacing } from "@/constants/theme";
import { fontFamilies, typography } from "@/constants/typography";
import { createThemedStyles } from "@/hooks/useTheme";

/** The keys are the element names of react-native-markdown-display, whose defaults suit only a light page. */
export const useMarkdownStyles = createThemedStyles(({ colors, tones }) => {
  const heading = { ...typography.heading, marginVertical: spacing.xs };
  const listMarker = { marginLeft: 0, marginRight: spacing.sm, color: colors.textSecondary };
  // The default, flex: 1, gives no width inside a bubble that fits its content.
  const listContent = { flex: undefined, flexShrink: 1 };
  const panel = { borderRadius: radii.sm, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    body: { ...typography.body, color: colors.text },
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.xs },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    // Each weight is its own font family.
    strong: { fontFamily: fontFamilies.semibold, fontWeight: "normal" },
    link: { fontFamily: fontFamilies.medium, color: tones.primary.onTint, textDecorationLine: "underline" },
    list_item: { marginVertical: spacing.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    bullet_list_content: listContent,
    ordered_list_content: listContent,
    blockquote: panel,
    code_inline: { ...panel, padding: 0 },
    code_block: panel,
    fence: panel,
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
    hr: { marginVertical: spacing.sm, backgroundColor: colors.border },
  };
});
