import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { BatchAction } from "@/services/batches";
import { useIsOffline } from "@/stores/connectivityStore";

import { buildReviewLink } from "./buildReviewLink";

export function ReviewSelectionButton({ action, proposalIds }: { action: BatchAction; proposalIds: string[] }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = proposalIds.length;
  return (
    <Button
      size="large"
      icon={ListChecks}
      label={count > 0 ? t("batch.selection.review", { count }) : t("batch.selection.hint")}
      isDisabled={count === 0 || isOffline}
      onPress={() => router.navigate(buildReviewLink(action, proposalIds))}
    />
  );
}
