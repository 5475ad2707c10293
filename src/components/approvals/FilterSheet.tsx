import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PROPOSAL_DEFINITIONS, PROPOSAL_TYPES } from "@/components/changes/changeDefinitions";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/layout";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { ListSkeleton } from "@/components/ui/skeletons";
import { spacing } from "@/constants/theme";
import { useAdAccountsQuery, useScopeAdAccounts } from "@/hooks/useAdAccounts";
import { useProposersQuery } from "@/hooks/useProposals";
import { useOrgId } from "@/stores/sessionStore";
import { filterAdAccounts, MAX_AD_ACCOUNTS_WITHOUT_SEARCH } from "@/utils/search";
import { getUserName } from "@/utils/text";

import { hasFilters, type QueueFilters } from "./useQueueFilters";

type OptionChipsProps<Option> = {
  options: Option[];
  selectedId: string | undefined;
  onChange: (option: Option | undefined) => void;
};

/** At most one option is selected. Pressing it again clears it. */
function OptionChips<Option extends { id: string; name: string }>(props: OptionChipsProps<Option>) {
  const { options, selectedId, onChange } = props;
  return (
    <Row gap="xxs" isWrapping style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.id}
          role="checkbox"
          label={option.name}
          isSelected={option.id === selectedId}
          onPress={() => onChange(option.id === selectedId ? undefined : option)}
        />
      ))}
    </Row>
  );
}

type FilterSheetProps = {
  filters: QueueFilters;
  /** Offers the accessible accounts outside the stored scope too. */
  allAccounts: boolean;
  onChange: (filters: QueueFilters) => void;
  onClose: () => void;
};

export function FilterSheet({ filters, allAccounts, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const proposersQuery = useProposersQuery();
  const adAccountsQuery = useAdAccountsQuery(useOrgId());
  const scopeAdAccounts = useScopeAdAccounts();
  const adAccounts = (allAccounts && adAccountsQuery.data?.items) || scopeAdAccounts;

  const footer = (
    <Row>
      <Button
        size="large"
        variant="secondary"
        label={t("approvals.filters.clear")}
        isDisabled={!hasFilters(filters)}
        onPress={() => onChange({})}
        style={styles.button}
      />
      <Button size="large" label={t("approvals.filters.done")} onPress={onClose} style={styles.button} />
    </Row>
  );

  return (
    <Sheet title={t("approvals.filters.title")} onClose={onClose} footer={footer}>
      <Section variant="group" title={t("approvals.filters.type")}>
        <OptionChips
          options={PROPOSAL_TYPES.map((id) => ({ id, name: t(PROPOSAL_DEFINITIONS[id].filterLabelKey) }))}
          selectedId={filters.type}
          onChange={(option) => onChange({ ...filters, type: option?.id })}
        />
      </Section>
      {proposersQuery.data?.length !== 0 && (
        <Section variant="group" title={t("approvals.filters.proposer")}>
          {!proposersQuery.data && <QueryFallback query={proposersQuery} skeleton={<ListSkeleton rowCount={1} />} />}
          <OptionChips
            options={proposersQuery.data?.map((user) => ({ ...user, name: getUserName(user) })) ?? []}
            selectedId={filters.proposer?.id}
            onChange={(proposer) => onChange({ ...filters, proposer })}
          />
        </Section>
      )}
      <Section variant="group" title={t("approvals.filters.adAccount")}>
        {!adAccountsQuery.data && <QueryFallback query={adAccountsQuery} skeleton={<ListSkeleton rowCount={1} />} />}
        {adAccounts.length > MAX_AD_ACCOUNTS_WITHOUT_SEARCH && (
          <SearchField label={t("scope.searchAdAccounts")} value={searchText} onChangeText={setSearchText} />
        )}
        <OptionChips
          options={filterAdAccounts(adAccounts, searchText)}
          selectedId={filters.adAccount?.id}
          onChange={(adAccount) => onChange({ ...filters, adAccount })}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm }, button: { flex: 1 } });
