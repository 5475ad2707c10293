import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import { type ThemePreference, useThemeStore } from "@/stores/themeStore";

const PREFERENCES: ThemePreference[] = ["system", "light", "dark"];

const OPTIONS = {
  system: { icon: SunMoon, labelKey: "settings.theme.system" },
  light: { icon: Sun, labelKey: "settings.theme.light" },
  dark: { icon: Moon, labelKey: "settings.theme.dark" },
} as const;

export function ThemeRow() {
  const { t } = useTranslation();
  const { preference, setPreference } = useThemeStore();
  const [isOpen, setIsOpen] = useState(false);

  function selectPreference(selectedPreference: ThemePreference) {
    setPreference(selectedPreference);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={OPTIONS[preference].icon}
        tone="warning"
        title={t("settings.theme.title")}
        subtitle={t(OPTIONS[preference].labelKey)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("settings.theme.title")} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup">
            {PREFERENCES.map((option) => (
              <SelectableRow
                key={option}
                icon={OPTIONS[option].icon}
                title={t(OPTIONS[option].labelKey)}
                isSelected={option === preference}
                onPress={() => selectPreference(option)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
