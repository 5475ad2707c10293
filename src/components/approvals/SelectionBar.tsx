import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { buildReviewLink } from "@/components/batches/BatchReviewScreen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/layout";
import { spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { useAndroidBack } from "@/hooks/useGestures";
import type { BatchAction } from "@/services/batches";
import { endSelection, setSelectedIds } from "@/stores/batchStore";
import { useIsOffline } from "@/stores/connectivityStore";

import type { BatchSelectionState } from "./useBatchSelection";

/** Replaces the filter row in selection mode. */
export function SelectionBar({ selection }: { selection: BatchSelectionState }) {
  const { t } = useTranslation();
  const countText = t("approvals.selection.count", { count: selection.selectedIds.length });
  useAnnouncement(countText);
  useAndroidBack(endSelection);

  return (
    <Row isWrapping>
      <IconButton icon={X} label={t("common.cancel")} onPress={endSelection} />
      <AppText variant="bodyStrong" isTabular style={styles.count}>
        {countText}
      </AppText>
      <Button
        size="small"
        variant="text"
        label={selection.isEverythingSelected ? t("approvals.selection.none") : t("approvals.selection.all")}
        isLoading={selection.isSelectingAll}
        onPress={() => (selection.isEverythingSelected ? setSelectedIds([]) : void selection.selectAll())}
      />
    </Row>
  );
}

export function ReviewSelectionButton({ action, proposalIds }: { action: BatchAction; proposalIds: string[] }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = proposalIds.length;
  return (
    <Button
      size="large"
      icon={ListChecks}
      label={count > 0 ? t("approvals.selection.review", { count }) : t("approvals.selection.hint")}
      isDisabled={count === 0 || isOffline}
      onPress={() => router.navigate(buildReviewLink(action, proposalIds))}
      style={styles.button}
    />
  );
}

// The raised Assistant tab extends into the footer.
const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  button: { marginBottom: spacing.sm },
});
