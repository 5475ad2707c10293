import { useLocalSearchParams } from "expo-router";

import { BatchReviewScreen } from "@/components/batches/BatchReviewScreen";

export default function BatchReviewRoute() {
  const { action, ids = "" } = useLocalSearchParams<{ action?: string; ids?: string }>();
  return (
    <BatchReviewScreen action={action === "apply" ? "apply" : "approve"} initialIds={ids.split(",").filter(Boolean)} />
  );
}
