import { Badge } from "@/components/ui/Badge";

import { getStatusLabel, getStatusTone } from "./statusLabels";

export function StatusBadge({ status, size }: { status: string; size?: "small" | "medium" }) {
  return <Badge label={getStatusLabel(status)} tone={getStatusTone(status)} size={size} />;
}
