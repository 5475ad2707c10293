import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

type ActionFooterProps = Pick<ViewProps, "onLayout" | "style"> & {
  bottomInset: number;
  children: ReactNode;
};

/** The fixed actions at the bottom of a `Screen` or `Sheet`. */
export function ActionFooter({ bottomInset, style, ...viewProps }: ActionFooterProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(bottomInset, spacing.lg);
  return <View {...viewProps} style={[styles.footer, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
