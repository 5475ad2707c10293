import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/layout";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/toast";
import { useDeviceLanguage, useLanguage } from "@/hooks/useLanguage";
import { type Language, LANGUAGE_CODES, LANGUAGES } from "@/locales/languages";
import { selectLanguage, useLanguageStore } from "@/stores/languageStore";
import { joinDetails } from "@/utils/text";

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const selectedLanguage = useLanguageStore((state) => state.selectedLanguage);
  const deviceLanguage = useDeviceLanguage();
  const { direction } = LANGUAGES[useLanguage()];

  const describeRestart = (language: Language) =>
    LANGUAGES[language].direction === direction ? undefined : t("language.restarts");

  function saveSelection(language: Language | null) {
    selectLanguage(language).then(onClose, () => showToast({ tone: "danger", title: t("errors.unknown") }));
  }

  return (
    <Sheet title={t("language.title")} subtitle={t("language.description")} onClose={onClose}>
      <Column role="radiogroup">
        <SelectableRow
          title={t("language.system")}
          subtitle={joinDetails(LANGUAGES[deviceLanguage].name, describeRestart(deviceLanguage))}
          isSelected={selectedLanguage === null}
          onPress={() => saveSelection(null)}
        />
        {LANGUAGE_CODES.map((language) => (
          <SelectableRow
            key={language}
            title={LANGUAGES[language].name}
            subtitle={describeRestart(language)}
            isSelected={language === selectedLanguage}
            onPress={() => saveSelection(language)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
