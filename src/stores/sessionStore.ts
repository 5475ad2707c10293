import { create } from "zustand";

export interface SessionUser {
  id: string;
  name: string;
  email: string;
  /** The language of the user's mail. */
  locale: string;
}

export interface SessionState {
  accessToken: string | null;
  user: SessionUser | null;
  orgId: string | null;
  /** True from a 401 until the next sign-in. */
  isTokenRejected: boolean;
}

const SIGNED_OUT_STATE: SessionState = { accessToken: null, user: null, orgId: null, isTokenRejected: false };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT_STATE);

export function startSession({ accessToken, user }: { accessToken: string; user: SessionUser }): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, accessToken, user });
}

/** Signs out on this device. The route guard opens sign-in, and the user's cached data is deleted. */
export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

/** Signs out because the server no longer accepts the token. */
export function endRejectedSession(): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, isTokenRejected: true });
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
