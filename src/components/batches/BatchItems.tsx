import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getTargetDefinition } from "@/components/changes/targets";
import { ProposalRow } from "@/components/proposals/ProposalRow";
import { ListCard } from "@/components/ui/ListCard";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/constants/theme";
import type { BatchAction, BatchItem } from "@/services/batches";

import { describeItem } from "./describeBatch";

export const hasProblem = ({ status }: BatchItem): boolean => status === "failed" || status === "refused";

function SpendWarning({ item }: { item: BatchItem }) {
  const { t } = useTranslation();
  return (
    <View style={styles.warning}>
      <Notice
        tone="warning"
        title={t(getTargetDefinition(item.proposal).maySpendKey)}
        action={{ label: t("common.openAdsManager"), onPress: () => void openURL(item.adsManagerUrl) }}
      />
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
            {item.mayStillSpend && <SpendWarning item={item} />}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
