import type { Schemas } from "@/types/schemas";

import { CURRENT_USER } from "../../support/identity";
import { defineRoute, FakeApiError } from "../route";
import { defineState } from "../state";
import { EMAILED_CODE, PASSWORD, SESSION } from "./auth";
import { buildOrganization, organizationsState } from "./organizations";

export const CONSOLE_URL = "https://ads.example.com/console";

export function buildInvitation(): Schemas["Invitation"] {
  return {
    id: "invitation-1",
    organization: { id: "organization-2", name: "Northwind Studio" },
    invitedBy: { id: "inviter-1", name: "Ada Okafor" },
    role: "approver",
    expiresAt: "2027-01-18T09:00:00Z",
  };
}

export const userState = defineState(() => ({
  profile: { ...SESSION.user },
  invitations: [] as Schemas["Invitation"][],
  solelyOwnedOrganizations: [] as Schemas["OrganizationReference"][],
}));

export const PENDING_RESET: Schemas["PendingPasswordReset"] = {
  resetId: "reset-1",
  email: CURRENT_USER.email,
  codeExpiresAt: "2027-01-01T09:10:00Z",
  resendInSeconds: 60,
  codeLength: 6,
};

function requirePassword(password: string): undefined {
  if (password !== PASSWORD) throw new FakeApiError(422, "password_incorrect");
}

function removeInvitation(invitationId: string): Schemas["Invitation"] {
  const invitation = userState.invitations.find(({ id }) => id === invitationId);
  if (!invitation) throw new FakeApiError(404, "not_found");
  userState.invitations = userState.invitations.filter((other) => other !== invitation);
  return invitation;
}

export const routes = [
  defineRoute("get", "/server-info", () => ({ consoleUrl: CONSOLE_URL })),
  defineRoute("get", "/me", () => userState.profile),
  defineRoute("patch", "/me", ({ body }) => Object.assign(userState.profile, body)),
  defineRoute("post", "/me/password", ({ body }) => requirePassword(body.currentPassword)),
  defineRoute("get", "/me/deletion", () => ({ solelyOwnedOrganizations: userState.solelyOwnedOrganizations })),
  defineRoute("post", "/me/deletion", ({ body }) => requirePassword(body.password)),
  defineRoute("post", "/auth/password-reset", () => PENDING_RESET),
  defineRoute("post", "/auth/password-reset/resend", () => PENDING_RESET),
  defineRoute("post", "/auth/password-reset/confirm", ({ body }) => {
    if (body.code !== EMAILED_CODE) throw new FakeApiError(422, "code_incorrect", { attemptsLeft: 4 });
    return SESSION;
  }),
  defineRoute("get", "/me/invitations", () => ({ items: userState.invitations })),
  defineRoute("post", "/me/invitations/{invitation_id}/accept", ({ pathParams }) => {
    const { organization, role } = removeInvitation(pathParams.invitation_id);
    const joinedOrganization = buildOrganization({ ...organization, role });
    organizationsState.organizations = [...organizationsState.organizations, joinedOrganization];
    return joinedOrganization;
  }),
  defineRoute("post", "/me/invitations/{invitation_id}/decline", ({ pathParams }) => {
    removeInvitation(pathParams.invitation_id);
    return undefined;
  }),
];
