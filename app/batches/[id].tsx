import { useLocalSearchParams } from "expo-router";

import { BatchScreen } from "@/components/batches/BatchScreen";

export default function BatchRoute() {
  return <BatchScreen batchId={useLocalSearchParams<{ id: string }>().id} />;
}
