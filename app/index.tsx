import { Redirect } from "expo-router";

import { useSessionStore } from "@/stores/sessionStore";

export default function IndexRoute() {
  const { accessToken, orgId } = useSessionStore();
  if (!accessToken) return <Redirect href="/sign-in" />;
  return <Redirect href={orgId ? "/today" : "/scope"} />;
}
