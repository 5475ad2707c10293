import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { type AdAccount, fetchAccounts, fetchBusinessManagers, putScope } from "@/services/accounts";
import { useOrgId } from "@/stores/sessionStore";

import { updateCachedOrganization, useCurrentOrganization } from "./useOrganizations";

export const ACCOUNTS_KEY = ["accounts"] as const;

export function useAccountsQuery(orgId: string) {
  return useQuery({ queryKey: [...ACCOUNTS_KEY, orgId, "list"], queryFn: () => fetchAccounts(orgId) });
}

export function useBusinessManagersQuery(orgId: string) {
  return useQuery({
    queryKey: [...ACCOUNTS_KEY, orgId, "businessManagers"],
    queryFn: () => fetchBusinessManagers(orgId),
  });
}

/** Returns the accounts that the user works on in the current organization; none until they are loaded. */
export function useScopeAccounts(): AdAccount[] {
  const scopeAccountIds = useCurrentOrganization()?.scopeAccountIds;
  const accounts = useAccountsQuery(useOrgId()).data?.items ?? [];
  return scopeAccountIds ? accounts.filter(({ id }) => scopeAccountIds.includes(id)) : accounts;
}

export function useScopeMutation(orgId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (accountIds: string[] | null) => putScope(orgId, accountIds),
    onSuccess: (organization) => {
      updateCachedOrganization(queryClient, organization);
      // The server applies the stored scope to most reads, so it is not part of their keys.
      void queryClient.invalidateQueries();
    },
  });
}
