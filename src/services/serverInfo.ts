import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";

export async function fetchServerInfo(): Promise<Schemas["ServerInfo"]> {
  return (await apiClient.get("/server-info")).data;
}
