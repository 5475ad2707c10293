import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  deleteDevice,
  fetchDeletionCheck,
  fetchDevices,
  fetchProfile,
  patchProfile,
  postDeletion,
  postPassword,
  postSignOutOthers,
  type Profile,
} from "@/services/profile";
import { endSession, updateSessionUser } from "@/stores/sessionStore";

import { PASSWORD_GC_TIME_MS } from "./useAuth";

const PROFILE_KEY = ["profile"] as const;
const DELETION_CHECK_KEY = ["deletionCheck"] as const;
const DEVICES_KEY = ["devices"] as const;

/** Also updates the session's user, whose name may have been changed on another device. */
async function loadProfile(): Promise<Profile> {
  const profile = await fetchProfile();
  updateSessionUser(profile);
  return profile;
}

export function useProfileQuery() {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: loadProfile });
}

export function useRenameMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) => patchProfile({ name }),
    onSuccess: (profile) => {
      updateSessionUser(profile);
      // Proposals, histories and notifications also contain the name.
      void queryClient.invalidateQueries();
    },
  });
}

export function usePasswordChangeMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postPassword,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
    gcTime: PASSWORD_GC_TIME_MS,
  });
}

export function useDeletionCheckQuery() {
  return useQuery({ queryKey: DELETION_CHECK_KEY, queryFn: fetchDeletionCheck, staleTime: 0 });
}

export function useDeleteUserMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postDeletion,
    onSuccess: endSession,
    onError: () => void queryClient.invalidateQueries({ queryKey: DELETION_CHECK_KEY }),
    gcTime: PASSWORD_GC_TIME_MS,
  });
}

export function useDevicesQuery() {
  return useQuery({ queryKey: DEVICES_KEY, queryFn: fetchDevices, staleTime: 0 });
}

export function useSignOutOthersMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postSignOutOthers,
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

export function useSignOutDeviceMutation(deviceId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteDevice(deviceId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
