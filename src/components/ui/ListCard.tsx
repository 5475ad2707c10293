import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Card } from "./Card";
import { Divider } from "./layout";

/** A card of rows, with a divider between each pair of direct children. For short lists. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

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

const styles = StyleSheet.create({ card: { gap: 0, padding: 0 } });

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
