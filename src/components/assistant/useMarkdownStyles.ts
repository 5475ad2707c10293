import { Platform } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { fontFamilies, typography } from "@/constants/typography";
import { createThemedStyles } from "@/hooks/useTheme";

/**
 * The keys in lower case are the element names of react-native-markdown-display, whose defaults suit only a light page.
 * The layout rules read the others.
 */
export const useMarkdownStyles = createThemedStyles(({ colors, tones }) => {
  const heading = { ...typography.heading, marginVertical: spacing.xs };
  const listMarker = { marginLeft: 0, marginRight: spacing.sm, color: colors.textSecondary };
  // The default, flex: 1, gives no width inside a bubble that fits its content.
  const listContent = { flex: undefined, flexShrink: 1 };
  const panel = { borderRadius: radii.sm, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    body: { ...typography.body, color: colors.text },
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.xs },
    // Paragraphs and headings are rows, in which text wraps only if it can shrink.
    textgroup: { flexShrink: 1 },
    // In a right-to-left layout "left" is the start edge.
    startAligned: { textAlign: "left" },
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
    codePanel: { ...panel, flexGrow: 0, marginVertical: spacing.xs, borderWidth: 1, direction: "ltr" },
    codeText: {
      ...typography.caption,
      padding: spacing.sm,
      color: colors.text,
      fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    },
    table: { borderWidth: 0 },
    tr: { ...panel, flexDirection: "column", marginVertical: spacing.xs, padding: spacing.sm, borderWidth: 1 },
    cell: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      justifyContent: "space-between",
      columnGap: spacing.lg,
    },
    cellHeading: { flexShrink: 1 },
    hr: { marginVertical: spacing.sm, backgroundColor: colors.border },
  };
});
