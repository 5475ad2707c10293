import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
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
      style={styles.button}
    />
  );
}

// The raised Assistant tab extends into the footer.
const styles = StyleSheet.create({ button: { marginBottom: spacing.sm } });
