import { router } from "expo-router";
import Send from "lucide-react-native/icons/send";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { DetailSkeleton } from "@/components/ui/skeletons";
import { useBatchQuery } from "@/hooks/useBatches";
import { markBatchSeen } from "@/stores/batchStore";
import { formatDateTime } from "@/utils/dates";

import { BatchHero } from "./BatchHero";
import { BatchItems } from "./BatchItems";
import { buildReviewLink } from "./BatchReviewScreen";
import { getItemGroup, type ItemGroup } from "./describeBatch";

export function BatchScreen({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const query = useBatchQuery(batchId);
  const batch = query.data;
  const isFinished = !!batch?.finishedAt;

  useEffect(() => {
    if (isFinished) markBatchSeen(batchId);
  }, [batchId, isFinished]);

  if (!batch) {
    return (
      <Screen header={<PageHeader hasBackButton title={t("batches.results.title")} />}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const { action, items } = batch;
  const listItems = (group: ItemGroup) => items.filter((item) => getItemGroup(item) === group);
  const applicableIds = items
    .filter(({ proposal }) => proposal.batchAction === "apply")
    .map(({ proposal }) => proposal.id);
  const canApplyNext = isFinished && applicableIds.length > 0;

  const title = isFinished ? t("batches.results.title") : t("batches.progress.label");
  const footer = (
    <>
      {canApplyNext && (
        <Button
          size="large"
          icon={Send}
          label={t("batches.results.applyNext", { count: applicableIds.length })}
          onPress={() => router.replace(buildReviewLink("apply", applicableIds))}
        />
      )}
      <Button
        size="large"
        variant={isFinished && !canApplyNext ? "primary" : "secondary"}
        label={t("batches.backToApprovals")}
        onPress={() => router.dismissTo("/approvals")}
      />
    </>
  );

  return (
    <Screen
      header={<PageHeader hasBackButton eyebrow={formatDateTime(batch.createdAt)} title={title} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <RefreshErrorNotice query={query} />
      <BatchHero batch={batch} problemCount={listItems("problems").length} />
      <BatchItems title={t("batches.results.problems")} items={listItems("problems")} action={action} />
      <BatchItems title={t("batches.results.open")} items={listItems("open")} action={action} />
      <BatchItems title={t("batches.results.succeeded")} items={listItems("succeeded")} action={action} />
      <BatchItems title={t("batches.results.skipped")} items={listItems("skipped")} action={action} />
    </Screen>
  );
}
