import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useRecentBatchesQuery } from "@/hooks/useBatches";
import type { BatchProgress } from "@/services/batches";
import { useBatchStore } from "@/stores/batchStore";

import { countProgress, describeProgress } from "./describeBatch";

/** Returns the user's batches that are running, or whose results the user has not opened. */
export function useUnseenBatches(): BatchProgress[] {
  const seenBatchIds = useBatchStore((state) => state.seenBatchIds);
  return useRecentBatchesQuery().data?.filter(({ id }) => !seenBatchIds.includes(id)) ?? [];
}

function getTone(batch: BatchProgress) {
  if (!batch.finishedAt) return "primary";
  return countProgress(batch).fraction === 1 ? "success" : "warning";
}

export function RecentBatches({ batches }: { batches: BatchProgress[] }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {batches.map((batch) => (
        <ListRow
          key={batch.id}
          icon={ListChecks}
          tone={getTone(batch)}
          title={describeProgress(batch)}
          subtitle={batch.finishedAt ? t("batches.results.view") : undefined}
          onPress={() => router.push(`/batches/${batch.id}`)}
        >
          {!batch.finishedAt && <ProgressBar fraction={countProgress(batch).fraction} />}
        </ListRow>
      ))}
    </ListCard>
  );
}
