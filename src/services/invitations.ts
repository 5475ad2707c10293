import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import type { Organization } from "./organizations";

export type Invitation = Schemas["Invitation"];

export async function fetchInvitations(): Promise<Invitation[]> {
  return (await apiClient.get<Schemas["InvitationList"]>("/me/invitations")).data.items;
}

export async function postAcceptInvitation(invitationId: string): Promise<Organization> {
  return (await apiClient.post(`/me/invitations/${invitationId}/accept`)).data;
}

export async function postDeclineInvitation(invitationId: string): Promise<void> {
  await apiClient.post(`/me/invitations/${invitationId}/decline`);
}
