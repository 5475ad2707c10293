import ListFilter from "lucide-react-native/icons/list-filter";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/layout";
import { SearchField } from "@/components/ui/SearchField";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { Sheet } from "@/components/ui/Sheet";
import type { AdAccount } from "@/services/accounts";
import { filterAccounts, MAX_ACCOUNTS_WITHOUT_SEARCH } from "@/utils/search";

type AccountFilterChipProps = {
  accounts: AdAccount[];
  accountId: string | undefined;
  onChange: (accountId: string | undefined) => void;
};

/** A chip that opens a sheet for choosing one of accounts, or all of them. */
export function AccountFilterChip({ accounts, accountId, onChange }: AccountFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const selectedName = accounts.find(({ id }) => id === accountId)?.name;

  function closeSheet() {
    setIsOpen(false);
    setSearchText("");
  }

  function selectAccount(selectedId: string | undefined) {
    onChange(selectedId);
    closeSheet();
  }

  return (
    <>
      <Chip
        role="button"
        icon={ListFilter}
        label={selectedName ?? t("campaigns.filters.account")}
        accessibilityLabel={t("campaigns.filters.accountLabel", {
          name: selectedName ?? t("campaigns.filters.anyAccount"),
        })}
        isSelected={selectedName !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("campaigns.filters.accountTitle")} onClose={closeSheet}>
          {accounts.length > MAX_ACCOUNTS_WITHOUT_SEARCH && (
            <SearchField label={t("scope.searchAccounts")} value={searchText} onChangeText={setSearchText} />
          )}
          <Column role="radiogroup" aria-label={t("campaigns.filters.accountTitle")}>
            <SelectableRow
              title={t("campaigns.filters.anyAccount")}
              isSelected={!accountId}
              onPress={() => selectAccount(undefined)}
            />
            {filterAccounts(accounts, searchText).map(({ id, name, currency }) => (
              <SelectableRow
                key={id}
                title={name}
                subtitle={currency}
                isSelected={id === accountId}
                onPress={() => selectAccount(id)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
