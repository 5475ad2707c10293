import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { BareTextInput } from "./BareTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
};

export function SearchField({ label, value, onChangeText, onFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== "" && (
        <IconButton icon={X} variant="plain" label={t("common.clearSearch")} onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 46,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.tint,
  },
}));
