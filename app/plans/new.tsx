import { useLocalSearchParams } from "expo-router";

import { CopyPlanScreen, NewPlanScreen } from "@/components/plans/NewPlanScreen";

export default function NewPlanRoute() {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  return copyOf ? <CopyPlanScreen proposalId={copyOf} /> : <NewPlanScreen />;
}
