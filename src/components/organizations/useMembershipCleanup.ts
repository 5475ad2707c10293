import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { showToast } from "@/components/ui/toast";
import { useLiveEvent } from "@/hooks/useLiveUpdates";
import { NOTIFICATIONS_KEY } from "@/hooks/useNotifications";
import { useOrganizationsQuery } from "@/hooks/useOrganizations";
import { i18n } from "@/locales/i18n";

/** Query keys omit the scope and the accessible accounts, so an inactive query would later show the previous ones. */
function removeInactiveQueries(queryClient: QueryClient, orgId: string): void {
  queryClient.removeQueries({ type: "inactive", predicate: ({ queryKey }) => queryKey.includes(orgId) });
}

/** Deletes the cached data that a change of membership or scope outdates, and says why an organization is gone. */
export function useMembershipCleanup(): void {
  const queryClient = useQueryClient();
  const organizations = useOrganizationsQuery().data;
  const previousOrganizations = useRef(organizations);

  useLiveEvent("membership.changed", ({ orgId }) => {
    if (orgId) removeInactiveQueries(queryClient, orgId);
  });

  useEffect(() => {
    const previous = previousOrganizations.current;
    previousOrganizations.current = organizations;
    if (!previous || !organizations) return;

    for (const { id, name, scopeAccountIds } of previous) {
      const current = organizations.find((organization) => organization.id === id);
      if (current) {
        if (current.scopeAccountIds?.join() !== scopeAccountIds?.join()) removeInactiveQueries(queryClient, id);
        continue;
      }
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
      // The inbox spans organizations, so its keys contain no organization id.
      void queryClient.resetQueries({ queryKey: NOTIFICATIONS_KEY });
      showToast({ tone: "info", title: i18n.t("organizations.membershipEnded", { organization: name }) });
    }
  }, [organizations, queryClient]);
}
