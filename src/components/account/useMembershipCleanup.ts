import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { showToast } from "@/components/ui/showToast";
import { NOTIFICATIONS_KEY } from "@/hooks/useNotifications";
import { useOrganizationsQuery } from "@/hooks/useOrganizations";
import { i18n } from "@/locales/i18n";

/** When an organization leaves the user's list, deletes its cached data and says why it is gone. */
export function useMembershipCleanup(): void {
  const queryClient = useQueryClient();
  const organizations = useOrganizationsQuery().data;
  const previousOrganizations = useRef(organizations);

  useEffect(() => {
    const previous = previousOrganizations.current;
    previousOrganizations.current = organizations;
    if (!previous || !organizations) return;

    for (const { id, name } of previous) {
      if (organizations.some((organization) => organization.id === id)) continue;
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
      // The inbox spans organizations, so its keys contain no organization id.
      void queryClient.resetQueries({ queryKey: NOTIFICATIONS_KEY });
      showToast({ tone: "info", title: i18n.t("account.membershipEnded", { organization: name }) });
    }
  }, [organizations, queryClient]);
}
