import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/layout";
import { SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { spacing } from "@/constants/theme";
import type { AdAccount } from "@/services/adAccounts";

type AdAccountChecklistProps = {
  adAccounts: AdAccount[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

export function AdAccountChecklist({ adAccounts, selectedIds, onChange }: AdAccountChecklistProps) {
  const { t } = useTranslation();

  function renderItem({ item: { id, name, currency, externalId, readable } }: { item: AdAccount }) {
    const isSelected = selectedIds.includes(id);
    return (
      <View style={styles.item}>
        <SelectableRow
          role="checkbox"
          title={name}
          subtitle={t("scope.adAccountDetails", { currency, id: externalId.replace("act_", "") })}
          childrenLabel={readable ? undefined : t("scope.unreadable")}
          isSelected={isSelected}
          onPress={() => onChange(isSelected ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id])}
        >
          {!readable && (
            <Row>
              <Badge tone="warning" label={t("scope.unreadable")} />
            </Row>
          )}
        </SelectableRow>
      </View>
    );
  }

  return (
    <FlashList
      data={adAccounts}
      extraData={selectedIds}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t("scope.noMatch.title")} message={t("scope.noMatch.message")} />
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.sm } });
