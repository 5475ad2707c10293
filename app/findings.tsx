import { useLocalSearchParams } from "expo-router";

import { FindingsScreen } from "@/components/findings/FindingsScreen";

export default function FindingsRoute() {
  const { accounts } = useLocalSearchParams<{ accounts?: string }>();
  return <FindingsScreen allAccounts={accounts === "all"} />;
}
