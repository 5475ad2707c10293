import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useLanguage } from "@/hooks/useLanguage";
import { LANGUAGES } from "@/locales/languages";

import { LanguageSheet } from "./LanguageSheet";

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        tone="success"
        title={t("settings.language.title")}
        subtitle={LANGUAGES[language].name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
