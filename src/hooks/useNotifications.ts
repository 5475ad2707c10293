import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  fetchNotifications,
  fetchPreferences,
  fetchUnreadCounts,
  markInboxRead,
  markNotificationRead,
  updatePreference,
} from "@/services/notifications";

import { usePaginatedQuery } from "./usePaginatedQuery";

/** The inbox spans the user's organizations, so its keys name none. */
export const NOTIFICATIONS_KEY = ["notifications"] as const;
const PREFERENCES_KEY = ["notificationPreferences"] as const;

export function useNotificationsQuery(isUnread: boolean) {
  return usePaginatedQuery({
    queryKey: [...NOTIFICATIONS_KEY, "list", { isUnread }],
    fetchPage: (cursor) => fetchNotifications(isUnread, cursor),
  });
}

export function useUnreadCountsQuery() {
  return useQuery({ queryKey: [...NOTIFICATIONS_KEY, "counts"], queryFn: fetchUnreadCounts });
}

export function useInvalidateNotifications(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

export function useMarkReadMutation() {
  return useMutation({ mutationFn: markNotificationRead, onSuccess: useInvalidateNotifications() });
}

export function useMarkInboxReadMutation() {
  return useMutation({ mutationFn: markInboxRead, onSuccess: useInvalidateNotifications() });
}

export function usePreferencesQuery() {
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: fetchPreferences });
}

export function usePreferenceMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updatePreference,
    // Sends changes one at a time, so that the last response contains all of them.
    scope: { id: "notificationPreferences" },
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
}
