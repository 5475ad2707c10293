import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type Finding = Schemas["Finding"];

export interface FindingFilter {
  state: "active" | "suppressed" | "all";
  /** Lists one campaign, whatever the scope. */
  campaignId?: string;
  /** Includes the accessible accounts outside the stored scope. */
  allAccounts?: boolean;
  limit?: number;
}

export async function fetchFindings(orgId: string, filter: FindingFilter, cursor?: string) {
  return (await apiClient.get<Schemas["FindingPage"]>("/findings", { params: { orgId, ...filter, cursor } })).data;
}

export async function suppressFinding(findingId: string, dayCount: number) {
  await apiClient.post(`/findings/${findingId}/suppress`, { dayCount });
}

export async function unsuppressFinding(findingId: string) {
  await apiClient.post(`/findings/${findingId}/unsuppress`);
}
