import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { isTransportError } from "@/services/apiError";
import {
  fetchInvitations,
  fetchOrganizations,
  fetchServerInfo,
  type Organization,
  postAcceptInvitation,
  postDeclineInvitation,
  postStop,
  type StopRequest,
} from "@/services/organizations";
import { selectOrganization, useSessionStore } from "@/stores/sessionStore";
import type { Schemas } from "@/types/schemas";

export const ORGANIZATIONS_KEY = ["organizations"] as const;
export const INVITATIONS_KEY = ["invitations"] as const;

/** Also leaves the current organization if the user is no longer one of its members. */
async function loadOrganizations(): Promise<Organization[]> {
  const { orgId } = useSessionStore.getState();
  const organizations = await fetchOrganizations();
  const isMember = organizations.some(({ id }) => id === orgId);
  if (orgId && !isMember && useSessionStore.getState().orgId === orgId) selectOrganization(null);
  return organizations;
}

export function useOrganizationsQuery() {
  const isSignedIn = useSessionStore((state) => state.accessToken !== null);
  return useQuery({ queryKey: ORGANIZATIONS_KEY, queryFn: loadOrganizations, enabled: isSignedIn });
}

/** Returns undefined until the organizations are loaded, and while none is selected. */
export function useCurrentOrganization(): Organization | undefined {
  const orgId = useSessionStore((state) => state.orgId);
  return useOrganizationsQuery().data?.find(({ id }) => id === orgId);
}

export function updateCachedOrganization(queryClient: QueryClient, organization: Organization): void {
  queryClient.setQueryData<Organization[]>(ORGANIZATIONS_KEY, (organizations) =>
    organizations?.map((cached) => (cached.id === organization.id ? organization : cached)),
  );
}

/** writesInFlight is null when the answer that listed them was lost. */
type StopOutcome = Organization & { writesInFlight: Schemas["Proposal"][] | null };

/** Sends the request once. If its answer is lost, a read decides whether it took effect. */
async function setWriteStop(orgId: string, request: StopRequest): Promise<StopOutcome> {
  try {
    return await postStop(orgId, request);
  } catch (error) {
    if (!isTransportError(error)) throw error;
    const organization = (await fetchOrganizations()).find(({ id }) => id === orgId);
    if (organization?.writeStopped !== request.writeStopped) throw error;
    return { ...organization, writesInFlight: null };
  }
}

export function useWriteStopMutation(orgId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: StopRequest) => setWriteStop(orgId, request),
    onSuccess: ({ writesInFlight, ...organization }) => updateCachedOrganization(queryClient, organization),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ORGANIZATIONS_KEY }),
  });
}

export const useCanPropose = (): boolean => useCurrentOrganization()?.perms.includes("propose") ?? false;

/** Returns undefined until the server has answered. */
export function useConsoleUrl(): string | undefined {
  return useQuery({ queryKey: ["serverInfo"], queryFn: fetchServerInfo }).data?.consoleUrl;
}

export function useInvitationsQuery() {
  return useQuery({ queryKey: INVITATIONS_KEY, queryFn: fetchInvitations });
}

export function useAcceptInvitationMutation(invitationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => postAcceptInvitation(invitationId),
    onSettled: () =>
      Promise.all([INVITATIONS_KEY, ORGANIZATIONS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}

export function useDeclineInvitationMutation(invitationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => postDeclineInvitation(invitationId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: INVITATIONS_KEY }),
  });
}
