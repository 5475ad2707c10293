import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LanguageSheet } from "@/components/settings/LanguageSheet";
import { IconButton } from "@/components/ui/IconButton";

export function LanguageButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Languages}
        label={t("settings.language.title")}
        variant="onGradient"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
