import type { Schemas } from "@/types/schemas";

import { apiClient, fetchAllPages } from "./apiClient";

export type Organization = Schemas["Organization"];
export type StopRequest = Schemas["StopRequest"];
export type Invitation = Schemas["Invitation"];

export function fetchOrganizations(): Promise<Organization[]> {
  return fetchAllPages("/orgs");
}

export async function postStop(orgId: string, request: StopRequest): Promise<Schemas["StopResult"]> {
  return (await apiClient.post(`/orgs/${orgId}/stop`, request)).data;
}

export async function fetchServerInfo(): Promise<Schemas["ServerInfo"]> {
  return (await apiClient.get("/server-info")).data;
}

export async function fetchInvitations(): Promise<Invitation[]> {
  return (await apiClient.get<Schemas["InvitationList"]>("/me/invitations")).data.items;
}

export async function postAcceptInvitation(invitationId: string): Promise<Organization> {
  return (await apiClient.post(`/me/invitations/${invitationId}/accept`)).data;
}

export async function postDeclineInvitation(invitationId: string): Promise<void> {
  await apiClient.post(`/me/invitations/${invitationId}/decline`);
}
