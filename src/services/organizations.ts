import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import { fetchAllPages } from "./fetchAllPages";

export type Organization = Schemas["Organization"];
export type StopRequest = Schemas["StopRequest"];

export function fetchOrganizations(): Promise<Organization[]> {
  return fetchAllPages("/orgs");
}

export async function postStop(orgId: string, request: StopRequest): Promise<Schemas["StopResult"]> {
  return (await apiClient.post(`/orgs/${orgId}/stop`, request)).data;
}
