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
import { useAdAccountsQuery, useScopeMutation } from "@/hooks/useAdAccounts";
import type { AdAccount } from "@/services/adAccounts";
import { getErrorMessage } from "@/services/apiError";
import type { Organization } from "@/services/organizations";
import { useIsOffline } from "@/stores/connectivityStore";
import { filterAdAccounts, MAX_AD_ACCOUNTS_WITHOUT_SEARCH } from "@/utils/search";

import { AdAccountChecklist } from "./AdAccountChecklist";
import { enterOrganization, ScopeFrame, type StepNavigation } from "./ScopeFrame";

type AdAccountsStepProps = Pick<StepNavigation, "onChangeStep"> & {
  organization: Organization;
  businessManagerId: string | null;
};

/** Returns the stored scope within accounts, or all of them if it includes none. */
function getInitialSelection(adAccounts: AdAccount[], { scopeAccountIds }: Organization): string[] {
  const adAccountIds = adAccounts.map(({ id }) => id);
  const storedIds = adAccountIds.filter((id) => scopeAccountIds?.includes(id));
  return storedIds.length > 0 ? storedIds : adAccountIds;
}

export function AdAccountsStep({ organization, businessManagerId, onChangeStep }: AdAccountsStepProps) {
  const { t } = useTranslation();
  const query = useAdAccountsQuery(organization.id);
  const mutation = useScopeMutation(organization.id);
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState("");
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const frameProps = {
    step: "adAccounts",
    title: t("scope.chooseAdAccounts"),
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
  const adAccounts = query.data.items.filter(isOffered);
  if (adAccounts.length === 0) {
    const footer = (
      <>
        <CheckAgainButton query={query} isReady={({ items }) => items.some(isOffered)} />
        <Button variant="text" label={t("scope.setup.skip")} onPress={() => enterOrganization(organization.id)} />
      </>
    );
    return (
      <ScopeFrame {...frameProps} footer={footer}>
        <EmptyState icon={FolderOpen} title={t("scope.noAdAccounts.title")} message={t("scope.noAdAccounts.message")} />
      </ScopeFrame>
    );
  }

  const selectedIds = editedIds ?? getInitialSelection(adAccounts, organization);
  const areAllSelected = selectedIds.length === adAccounts.length;
  const scopeAccountIds = selectedIds.length === query.data.items.length ? null : selectedIds;

  const toolbar = (
    <>
      {adAccounts.length > MAX_AD_ACCOUNTS_WITHOUT_SEARCH && (
        <SearchField label={t("scope.searchAdAccounts")} value={searchText} onChangeText={setSearchText} />
      )}
      <Row justify="space-between">
        <AppText variant="captionStrong" color="secondary" accessibilityLiveRegion="polite">
          {t("scope.selectedCount", { selected: selectedIds.length, total: adAccounts.length })}
        </AppText>
        <Button
          size="small"
          variant="text"
          label={areAllSelected ? t("scope.clearAll") : t("scope.selectAll")}
          onPress={() => setEditedIds(areAllSelected ? [] : adAccounts.map(({ id }) => id))}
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
      <AdAccountChecklist
        adAccounts={filterAdAccounts(adAccounts, searchText)}
        selectedIds={selectedIds}
        onChange={setEditedIds}
      />
    </ScopeFrame>
  );
}
