import { router } from "expo-router";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ChangePrefill } from "@/components/changes/changeDefinitions";
import type { SuggestedValues } from "@/components/changes/definitionTypes";
import { Button } from "@/components/ui/Button";
import { createRevert, type RevertOriginal, type RevertStatus } from "@/services/oversight";
import type { TargetIds } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";
import { joinLabels } from "@/utils/text";

import { ProposeSheet } from "./ProposeSheet";

export interface RevertPrefill {
  original: RevertOriginal;
  prefill: ChangePrefill;
}

/** Render `revertSheet` outside any list, so that it keeps its input when a refetch removes the row. */
export function useRevertSheet(): { openRevertSheet: (revert: RevertPrefill) => void; revertSheet: ReactNode } {
  const [revert, setRevert] = useState<RevertPrefill | null>(null);
  const revertSheet = revert && (
    <ProposeSheet
      prefill={revert.prefill}
      postRequest={(request) => createRevert(revert.original, request)}
      onClose={() => setRevert(null)}
    />
  );
  return { openRevertSheet: setRevert, revertSheet };
}

type RevertButtonProps = {
  status: RevertStatus;
  original: RevertOriginal;
  targetIds: TargetIds;
  /** The values that original set. */
  revertedValues: Pick<SuggestedValues, "dailyBudgetMinor">;
  reason: string;
  /** Added to the accessible name, where a screen has several of these buttons. */
  context?: string;
  size?: "small" | "medium";
  onPropose: (revert: RevertPrefill) => void;
};

/** Opens the existing revert, or else proposes one. Renders nothing if neither is possible. */
export function RevertButton({
  status,
  original,
  targetIds,
  revertedValues: { dailyBudgetMinor },
  reason,
  context,
  size = "small",
  onPropose,
}: RevertButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { proposal, suggestedChange } = status;
  const buildProps = (label: string) => ({ label, accessibilityLabel: joinLabels(label, context), size, icon: Undo2 });

  if (proposal) {
    const label =
      proposal.state === "applied" ? t("proposalForm.revert.viewApplied") : t("proposalForm.revert.viewProposed");
    return <Button {...buildProps(label)} variant="outline" onPress={() => router.push(`/proposals/${proposal.id}`)} />;
  }
  if (!suggestedChange) return null;

  const prefill = {
    type: suggestedChange.type,
    targetIds,
    before: { dailyBudgetMinor },
    after: suggestedChange,
    reason,
  };
  return (
    <Button
      {...buildProps(t("proposalForm.revert.propose"))}
      variant="outline"
      isDisabled={isOffline}
      onPress={() => onPropose({ original, prefill })}
    />
  );
}
