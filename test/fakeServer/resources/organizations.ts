import type { Schemas } from "@/types/schemas";

import { CURRENT_USER, ORG_ID } from "../../support/identity";
import { defineRoute } from "../route";
import { defineState } from "../state";

type Organization = Schemas["Organization"];

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: ORG_ID,
    name: "Harborlight Media",
    role: "admin",
    perms: ["propose", "approve", "apply", "stop"],
    scopeAccountIds: null,
    writeStopped: false,
    stoppedBy: null,
    stoppedAt: null,
    ...overrides,
  };
}

export const organizationsState = defineState(() => ({
  organizations: [buildOrganization()],
}));

/** Changes a stored organization, by default the one that renderApp signs in to. */
export function updateOrganization(changes: Partial<Organization>, orgId = ORG_ID): Organization {
  const organization = organizationsState.organizations.find(({ id }) => id === orgId);
  if (!organization) throw new Error(`organizationsState has no organization with id=${orgId}`);
  return Object.assign(organization, changes);
}

export const routes = [
  defineRoute("get", "/orgs", () => ({ items: organizationsState.organizations, nextCursor: null })),
  defineRoute("put", "/orgs/{org_id}/scope", ({ pathParams, body }) =>
    updateOrganization({ scopeAccountIds: body.accountIds }, pathParams.org_id),
  ),
  defineRoute("post", "/orgs/{org_id}/stop", ({ pathParams, body: { writeStopped } }) => {
    const stoppedBy = writeStopped ? { id: CURRENT_USER.id, name: CURRENT_USER.name } : null;
    const stoppedAt = writeStopped ? new Date().toISOString() : null;
    const organization = updateOrganization({ writeStopped, stoppedBy, stoppedAt }, pathParams.org_id);
    return { ...organization, writesInFlight: [] };
  }),
];
