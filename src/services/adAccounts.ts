import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type AdAccount = Schemas["AdAccount"];
export type BusinessManager = Schemas["BusinessManager"];

export async function fetchBusinessManagers(orgId: string) {
  return (await apiClient.get<Schemas["BusinessManagerPage"]>("/business-managers", { params: { orgId } })).data.items;
}

/** Returns every ad account that the user may access, whatever the scope, and the organization's admins. */
export async function fetchAdAccounts(orgId: string) {
  return (await apiClient.get<Schemas["AdAccountPage"]>("/accounts", { params: { orgId } })).data;
}

/** accountIds=null selects every accessible ad account, including those added later. */
export async function putScope(orgId: string, accountIds: string[] | null) {
  return (await apiClient.put<Schemas["Organization"]>(`/orgs/${orgId}/scope`, { accountIds })).data;
}
