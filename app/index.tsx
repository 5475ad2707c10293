import { Redirect } from "expo-router";

import { useResetStore } from "@/stores/resetStore";
import { useSessionStore } from "@/stores/sessionStore";

export default function IndexRoute() {
  const { accessToken, orgId } = useSessionStore();
  const isResetPending = useResetStore((state) => state.attempt !== null);
  if (!accessToken) return <Redirect href={isResetPending ? "/reset-password" : "/sign-in"} />;
  return <Redirect href={orgId ? "/today" : "/scope"} />;
}
