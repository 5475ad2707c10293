import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { ChipRow } from "./ChipRow";
import { formatBadgeCount } from "./CountBadge";
import { Touchable } from "./Touchable";

type StatusTabsProps<Value extends string> = {
  /** The accessible name of the tab list. */
  label: string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function StatusTabs<Value extends string>(props: StatusTabsProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ChipRow role="tablist" label={props.label}>
      {props.tabs.map(({ value, label, count }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            label={count ? t("common.labelWithCount", { label, total: formatBadgeCount(count) }) : label}
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText variant="captionStrong" style={isSelected && styles.selectedLabel}>
              {label}
            </AppText>
            {!!count && (
              <View style={[styles.count, isSelected && styles.selectedCount]}>
                <AppText variant="micro" color={isSelected ? "primary" : "default"} isTabular>
                  {formatBadgeCount(count)}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tab: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: tones.primary.solid, backgroundColor: tones.primary.solid },
  selectedLabel: { color: tones.primary.onSolid },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.tint,
  },
  selectedCount: { backgroundColor: colors.surface },
}));
