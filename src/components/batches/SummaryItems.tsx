import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProposalRow, type ProposalRowNote } from "@/components/proposals/ProposalRow";
import { STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { IconButton } from "@/components/ui/IconButton";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { i18n } from "@/locales/i18n";
import type { BatchSummary } from "@/services/batches";

import { RowSpendWarning } from "./BatchItems";

type SummaryItem = BatchSummary["items"][number];

function describeIssue({ issue, proposal }: SummaryItem): ProposalRowNote | undefined {
  if (issue === "conflict") return { tone: "warning", text: i18n.t("batches.review.conflict") };
  if (issue === null) return undefined;
  const state = i18n.t(STATE_APPEARANCES[proposal.state].labelKey);
  return { tone: "warning", text: i18n.t("batches.review.unavailable", { state }) };
}

type SummaryItemsProps = {
  title: string;
  items: SummaryItem[];
  /** The request to apply items got no answer. */
  isApplyUnanswered?: boolean;
  isDisabled: boolean;
  onRemove: (proposalId: string) => void;
};

export function SummaryItems({ title, items, isApplyUnanswered, isDisabled, onRemove }: SummaryItemsProps) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {items.map((item) => (
          <View key={item.proposal.id}>
            <ProposalRow
              proposal={item.proposal}
              hasReason
              note={describeIssue(item)}
              trailing={
                <IconButton
                  icon={X}
                  variant="plain"
                  label={t("batches.review.remove", { name: item.proposal.campaign.name })}
                  isDisabled={isDisabled}
                  onPress={() => onRemove(item.proposal.id)}
                />
              }
            />
            {isApplyUnanswered && item.maySpendUntilApplied && <RowSpendWarning item={item} />}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
