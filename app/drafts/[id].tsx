import { useLocalSearchParams } from "expo-router";

import { PlanDraftScreen } from "@/components/assistant/PlanDraftScreen";

export default function PlanDraftRoute() {
  return <PlanDraftScreen draftId={useLocalSearchParams<{ id: string }>().id} />;
}
