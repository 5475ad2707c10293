import { router, useLocalSearchParams } from "expo-router";

import { ApprovalsScreen } from "@/components/approvals/ApprovalsScreen";
import { useOrgId } from "@/stores/sessionStore";

export default function ApprovalsRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <ApprovalsScreen
      key={useOrgId()}
      stateGroup={tab === "to_apply" || tab === "decided" ? tab : "waiting"}
      onChangeStateGroup={(stateGroup) => router.setParams({ tab: stateGroup })}
    />
  );
}
