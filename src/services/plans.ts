import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type CampaignPlan = Schemas["CampaignPlan"];
export type PlannedAd = Schemas["PlannedAd"];
export type PlanDetail = Schemas["PlanDetail"];
export type PlanStep = Schemas["PlanStep"];
export type PlanOptions = Schemas["PlanOptions"];
export type PlanRequest = Schemas["PlanRequest"];
export type Country = Schemas["Country"];

/** What the plan form edits: a request without its id. */
export type PlanInput = Omit<PlanRequest, "id" | "type">;

export async function fetchPlanOptions(adAccountId: string) {
  return (await apiClient.get<PlanOptions>(`/accounts/${adAccountId}/plan-options`)).data;
}

export async function fetchCountries(locale: string) {
  return (await apiClient.get<Schemas["CountryPage"]>("/countries", { params: { locale } })).data.items;
}
