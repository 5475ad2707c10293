import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { type AdAccount, fetchAdAccounts, fetchBusinessManagers, putScope } from "@/services/adAccounts";
import { useOrgId } from "@/stores/sessionStore";

import { updateCachedOrganization, useCurrentOrganization } from "./useOrganizations";

export const AD_ACCOUNTS_KEY = ["accounts"] as const;

export function useAdAccountsQuery(orgId: string) {
  return useQuery({ queryKey: [...AD_ACCOUNTS_KEY, orgId, "list"], queryFn: () => fetchAdAccounts(orgId) });
}

export function useBusinessManagersQuery(orgId: string) {
  return useQuery({
    queryKey: [...AD_ACCOUNTS_KEY, orgId, "businessManagers"],
    queryFn: () => fetchBusinessManagers(orgId),
  });
}

/** Returns the ad accounts that the user works on in the current organization; none until they are loaded. */
export function useScopeAdAccounts(): AdAccount[] {
  const scopeAccountIds = useCurrentOrganization()?.scopeAccountIds;
  const adAccounts = useAdAccountsQuery(useOrgId()).data?.items ?? [];
  return scopeAccountIds ? adAccounts.filter(({ id }) => scopeAccountIds.includes(id)) : adAccounts;
}

export function useScopeMutation(orgId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (adAccountIds: string[] | null) => putScope(orgId, adAccountIds),
    onSuccess: (organization) => {
      updateCachedOrganization(queryClient, organization);
      // The server applies the stored scope to most reads, so it is not part of their keys.
      void queryClient.invalidateQueries();
    },
  });
}
