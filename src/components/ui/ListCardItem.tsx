import type { ReactNode } from "react";
import { View } from "react-native";

import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { Divider } from "./Divider";

type ListCardItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Wraps each row of a virtualized list, so that the rows together look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
