import { create } from "zustand";

import type { Schemas } from "@/types/schemas";

export interface SessionUser {
  id: string;
  name: string;
  email: string;
  /** The language of the user's mail. */
  locale: string;
}

export interface SessionState {
  accessToken: string | null;
  /** Can only end the session. A session that release 0.1.0 stored has none. */
  signOutToken: string | null;
  user: SessionUser | null;
  orgId: string | null;
  /** Set from a 401 until the next sign-in. */
  rejectionReason: "sessionEnded" | "userDeleted" | null;
}

const SIGNED_OUT_STATE: SessionState = {
  accessToken: null,
  signOutToken: null,
  user: null,
  orgId: null,
  rejectionReason: null,
};

export const useSessionStore = create<SessionState>(() => SIGNED_OUT_STATE);

export function startSession({ accessToken, signOutToken, user }: Schemas["Session"]): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, accessToken, signOutToken, user });
}

/** Signs out on this device. The route guard opens sign-in, and the user's cached data is deleted. */
export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

/** Signs out because the server no longer accepts the token. details are those of its refusal. */
export function endRejectedSession(details: { isUserDeleted?: unknown } = {}): void {
  const rejectionReason = details.isUserDeleted ? "userDeleted" : "sessionEnded";
  useSessionStore.setState({ ...SIGNED_OUT_STATE, rejectionReason });
}

/** Sets the current organization. With orgId=null, the route guard opens the scope picker. */
export function selectOrganization(orgId: string | null): void {
  useSessionStore.setState({ orgId });
}

export function updateSessionUser(user: SessionUser): void {
  useSessionStore.setState((state) => (state.user?.id === user.id ? { user } : state));
}

/** Returns the current organization's id. Only for routes that RootNavigator guards with an organization. */
export function useOrgId(): string {
  const orgId = useSessionStore((state) => state.orgId);
  if (!orgId) throw new Error("useOrgId was called with orgId=null; guard this route in RootNavigator");
  return orgId;
}

/** Returns the signed-in user. Only for routes that RootNavigator guards with a session. */
export function useCurrentUser(): SessionUser {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error("useCurrentUser was called with user=null; guard this route in RootNavigator");
  return user;
}
