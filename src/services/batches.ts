import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export type Batch = Schemas["Batch"];
export type BatchAction = Batch["action"];
export type BatchItem = Schemas["BatchItem"];
export type BatchProgress = Schemas["BatchProgress"];
export type BatchSelection = Schemas["BatchSelection"];
export type BatchSummary = Schemas["BatchSummary"];

export const MAX_BATCH_SIZE = 50;

export async function fetchBatchSummary(selection: BatchSelection) {
  return (await apiClient.post<BatchSummary>("/batches/summary", selection)).data;
}

export async function createBatch(request: Schemas["BatchRequest"]) {
  return (await apiClient.post<Batch>("/batches", request)).data;
}

export async function fetchBatch(batchId: string) {
  return (await apiClient.get<Batch>(`/batches/${encodeURIComponent(batchId)}`)).data;
}

export async function fetchRecentBatches(orgId: string) {
  return (await apiClient.get<Schemas["BatchPage"]>("/batches", { params: { orgId } })).data.items;
}
