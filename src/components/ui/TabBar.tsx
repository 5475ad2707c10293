import type { BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";

import { shadows, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { TabBarItem } from "./TabBarItem";

const RAISED_ROUTE_NAME = "assistant";

/** Shows each tab screen that has a `tabBarIcon`, with its `title` and numeric `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        if (!tabBarIcon) return null;
        const isSelected = index === state.index;

        function selectTab() {
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <TabBarItem
            key={route.key}
            label={title}
            renderIcon={tabBarIcon}
            badgeCount={Number(tabBarBadge ?? 0)}
            isSelected={isSelected}
            isRaised={route.name.startsWith(RAISED_ROUTE_NAME)}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.bottomBar,
  },
}));
