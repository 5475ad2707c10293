import { useLocalSearchParams } from "expo-router";

import { ExternalChangesScreen } from "@/components/externalChanges/ExternalChangesScreen";

export default function ExternalChangesRoute() {
  const { accounts } = useLocalSearchParams<{ accounts?: string }>();
  return <ExternalChangesScreen allAccounts={accounts === "all"} />;
}
