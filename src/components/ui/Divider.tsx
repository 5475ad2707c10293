import { View } from "react-native";

import { createThemedStyles } from "@/hooks/useTheme";

export function Divider({ isOnGradient }: { isOnGradient?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isOnGradient && styles.onGradient]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, alignSelf: "stretch", backgroundColor: colors.divider },
  onGradient: { backgroundColor: colors.onGradientFill },
}));
