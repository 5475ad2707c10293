import ListFilter from "lucide-react-native/icons/list-filter";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PROPOSAL_DEFINITIONS } from "@/components/changes/changeDefinitions";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Row } from "@/components/ui/layout";

import { FilterSheet } from "./FilterSheet";
import { hasFilters, type QueueFilters } from "./useQueueFilters";

type FilterBarProps = {
  filters: QueueFilters;
  allAccounts: boolean;
  onChange: (filters: QueueFilters) => void;
  /** Fills the row beside the Filter button. */
  children: ReactNode;
};

export function FilterBar({ filters, allAccounts, onChange, children }: FilterBarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row>
      <Chip role="button" icon={ListFilter} label={t("approvals.filters.open")} onPress={() => setIsSheetOpen(true)} />
      <View style={styles.content}>{children}</View>
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          allAccounts={allAccounts}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function ActiveFilterChips({ filters, onChange }: Pick<FilterBarProps, "filters" | "onChange">) {
  const { t } = useTranslation();
  if (!hasFilters(filters)) return null;
  const labels = {
    type: filters.type && t(PROPOSAL_DEFINITIONS[filters.type].filterLabelKey),
    proposer: filters.proposer?.name,
    adAccount: filters.adAccount?.name,
  };
  return (
    <ChipRow role="group" label={t("approvals.filters.active")}>
      {Object.entries(labels).map(
        ([name, label]) =>
          !!label && (
            <Chip
              key={name}
              role="button"
              isSelected
              label={label}
              accessibilityLabel={t("approvals.filters.remove", { name: label })}
              trailingIcon={X}
              onPress={() => onChange({ ...filters, [name]: undefined })}
            />
          ),
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
