import { router, useLocalSearchParams } from "expo-router";

import { ApprovalsScreen } from "@/components/proposals/ApprovalsScreen";

export default function ApprovalsRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <ApprovalsScreen
      stateGroup={tab === "to_apply" || tab === "decided" ? tab : "waiting"}
      onChangeStateGroup={(stateGroup) => router.setParams({ tab: stateGroup })}
    />
  );
}
