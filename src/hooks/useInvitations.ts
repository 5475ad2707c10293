import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchInvitations, postAcceptInvitation, postDeclineInvitation } from "@/services/invitations";

import { ORGANIZATIONS_KEY } from "./useOrganizations";

export const INVITATIONS_KEY = ["invitations"] as const;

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
