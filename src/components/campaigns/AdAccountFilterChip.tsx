import ListFilter from "lucide-react-native/icons/list-filter";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/layout";
import { SearchField } from "@/components/ui/SearchField";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import type { AdAccount } from "@/services/adAccounts";
import { filterAdAccounts, MAX_AD_ACCOUNTS_WITHOUT_SEARCH } from "@/utils/search";

type AdAccountFilterChipProps = {
  adAccounts: AdAccount[];
  adAccountId: string | undefined;
  onChange: (adAccountId: string | undefined) => void;
};

/** A chip that opens a sheet for choosing one of accounts, or all of them. */
export function AdAccountFilterChip({ adAccounts, adAccountId, onChange }: AdAccountFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const selectedName = adAccounts.find(({ id }) => id === adAccountId)?.name;

  function closeSheet() {
    setIsOpen(false);
    setSearchText("");
  }

  function selectAdAccount(selectedId: string | undefined) {
    onChange(selectedId);
    closeSheet();
  }

  return (
    <>
      <Chip
        role="button"
        icon={ListFilter}
        label={selectedName ?? t("campaigns.filters.adAccount")}
        accessibilityLabel={t("campaigns.filters.adAccountLabel", {
          name: selectedName ?? t("campaigns.filters.anyAdAccount"),
        })}
        isSelected={selectedName !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("campaigns.filters.adAccountTitle")} onClose={closeSheet}>
          {adAccounts.length > MAX_AD_ACCOUNTS_WITHOUT_SEARCH && (
            <SearchField label={t("scope.searchAdAccounts")} value={searchText} onChangeText={setSearchText} />
          )}
          <Column role="radiogroup" aria-label={t("campaigns.filters.adAccountTitle")}>
            <SelectableRow
              title={t("campaigns.filters.anyAdAccount")}
              isSelected={!adAccountId}
              onPress={() => selectAdAccount(undefined)}
            />
            {filterAdAccounts(adAccounts, searchText).map(({ id, name, currency }) => (
              <SelectableRow
                key={id}
                title={name}
                subtitle={currency}
                isSelected={id === adAccountId}
                onPress={() => selectAdAccount(id)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
