import { useLocalSearchParams } from "expo-router";

import { BatchScreen } from "@/components/batch/BatchScreen";

export default function BatchRoute() {
  return <BatchScreen batchId={useLocalSearchParams<{ id: string }>().id} />;
}
