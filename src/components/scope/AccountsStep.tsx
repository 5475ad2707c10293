import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CheckAgainButton } from "@/components/ui/CheckAgainButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SearchField } from "@/components/ui/SearchField";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useAccountsQuery, useScopeMutation } from "@/hooks/useAccounts";
import type { AdAccount } from "@/services/accounts";
import { getErrorMessage } from "@/services/apiError";
import type { Organization } from "@/services/organizations";
import { useIsOffline } from "@/stores/connectivityStore";
import { filterAccounts, MAX_ACCOUNTS_WITHOUT_SEARCH } from "@/utils/search";

import { AccountChecklist } from "./AccountChecklist";
import { enterOrganization, ScopeFrame, type StepNavigation } from "./ScopeFrame";

type AccountsStepProps = Pick<StepNavigation, "onChangeStep"> & {
  organization: Organization;
  businessManagerId: string | null;
};

/** Returns the stored scope within accounts, or all of them if it includes none. */
function getInitialSelection(accounts: AdAccount[], { scopeAccountIds }: Organization): string[] {
  const accountIds = accounts.map(({ id }) => id);
  const storedIds = accountIds.filter((id) => scopeAccountIds?.includes(id));
  return storedIds.length > 0 ? storedIds : accountIds;
}

export function AccountsStep({ organization, businessManagerId, onChangeStep }: AccountsStepProps) {
  const { t } = useTranslation();
  const query = useAccountsQuery(organization.id);
  const mutation = useScopeMutation(organization.id);
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState("");
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const frameProps = {
    step: "accounts",
    title: t("scope.chooseAccounts"),
    eyebrow: organization.name,
    onChangeStep,
  } as const;

  if (!query.data) {
    return (
      <ScopeFrame {...frameProps}>
        <QueryFallback query={query} skeleton={<ListSkeleton />} />
      </ScopeFrame>
    );
  }

  const isOffered = ({ bmId }: AdAccount) => businessManagerId === null || bmId === businessManagerId;
  const accounts = query.data.items.filter(isOffered);
  if (accounts.length === 0) {
    const footer = (
      <>
        <CheckAgainButton query={query} isReady={({ items }) => items.some(isOffered)} />
        <Button variant="text" label={t("scope.setup.skip")} onPress={() => enterOrganization(organization.id)} />
      </>
    );
    return (
      <ScopeFrame {...frameProps} footer={footer}>
        <EmptyState icon={FolderOpen} title={t("scope.noAccounts.title")} message={t("scope.noAccounts.message")} />
      </ScopeFrame>
    );
  }

  const selectedIds = editedIds ?? getInitialSelection(accounts, organization);
  const areAllSelected = selectedIds.length === accounts.length;
  const scopeAccountIds = selectedIds.length === query.data.items.length ? null : selectedIds;

  const toolbar = (
    <>
      {accounts.length > MAX_ACCOUNTS_WITHOUT_SEARCH && (
        <SearchField label={t("scope.searchAccounts")} value={searchText} onChangeText={setSearchText} />
      )}
      <Row justify="space-between">
        <AppText variant="captionStrong" color="secondary" accessibilityLiveRegion="polite">
          {t("scope.selectedCount", { selected: selectedIds.length, total: accounts.length })}
        </AppText>
        <Button
          size="small"
          variant="text"
          label={areAllSelected ? t("scope.clearAll") : t("scope.selectAll")}
          onPress={() => setEditedIds(areAllSelected ? [] : accounts.map(({ id }) => id))}
        />
      </Row>
    </>
  );
  const footer = (
    <>
      {mutation.isError && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      <Button
        size="large"
        label={selectedIds.length > 0 ? t("scope.save", { count: selectedIds.length }) : t("scope.selectOne")}
        isDisabled={selectedIds.length === 0 || isOffline}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(scopeAccountIds, { onSuccess: () => enterOrganization(organization.id) })}
      />
    </>
  );

  return (
    <ScopeFrame {...frameProps} isScrollable={false} toolbar={toolbar} footer={footer}>
      <AccountChecklist
        accounts={filterAccounts(accounts, searchText)}
        selectedIds={selectedIds}
        onChange={setEditedIds}
      />
    </ScopeFrame>
  );
}
