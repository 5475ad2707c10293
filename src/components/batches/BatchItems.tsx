import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { ProposalRow } from "@/components/proposals/ProposalRow";
import { SpendWarning } from "@/components/proposals/SpendWarning";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/constants/theme";
import type { BatchAction, BatchItem } from "@/services/batches";

import { describeItem } from "./describeBatch";

/** A SpendWarning below a row of a ListCard. */
export function RowSpendWarning({ item }: { item: Pick<BatchItem, "proposal" | "adsManagerUrl"> }) {
  return (
    <View style={styles.warning}>
      <SpendWarning proposal={item.proposal} adsManagerUrl={item.adsManagerUrl} />
    </View>
  );
}

export function BatchItems({ title, items, action }: { title: string; items: BatchItem[]; action: BatchAction }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {items.map((item) => (
          <View key={item.proposal.id}>
            <ProposalRow
              proposal={item.proposal}
              note={describeItem(item, action)}
              onPress={() => router.push(`/proposals/${item.proposal.id}`)}
            />
            {item.mayStillSpend && <RowSpendWarning item={item} />}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
