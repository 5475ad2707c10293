import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { endSelection, setSelectedIds } from "@/stores/batchStore";

import type { BatchSelectionState } from "./useBatchSelection";

/** Replaces the filter row in selection mode. */
export function SelectionBar({ selection }: { selection: BatchSelectionState }) {
  const { t } = useTranslation();
  const countText = t("batch.selection.count", { count: selection.selectedIds.length });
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
        label={selection.isEverythingSelected ? t("batch.selection.none") : t("batch.selection.all")}
        isLoading={selection.isSelectingAll}
        onPress={() => (selection.isEverythingSelected ? setSelectedIds([]) : void selection.selectAll())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
