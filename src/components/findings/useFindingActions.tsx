import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ChangePrefill } from "@/components/changes/changeDefinitions";
import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import { useRevertSheet } from "@/components/proposalForm/RevertButton";
import { showToast } from "@/components/ui/toast";
import { useUnsuppressFindingMutation } from "@/hooks/useFindings";
import { getErrorMessage } from "@/services/apiError";
import type { Finding } from "@/services/findings";

import { describeFinding } from "./describeFinding";
import type { FindingHandlers } from "./FindingButtons";
import { SnoozeSheet } from "./SnoozeSheet";

function buildPrefill(finding: Finding): ChangePrefill | null {
  const { suggestedChange, campaignId, dailyBudgetMinor } = finding;
  if (!suggestedChange || !campaignId) return null;
  const reason = describeFinding(finding).sentence;
  return {
    type: suggestedChange.type,
    targetIds: { campaignId },
    before: { dailyBudgetMinor },
    after: suggestedChange,
    reason,
  };
}

/** Render `sheets` outside the list, so that an open sheet keeps its input when a sync removes its finding. */
export function useFindingActions(): { handlers: FindingHandlers; sheets: ReactNode } {
  const { t } = useTranslation();
  const [prefill, setPrefill] = useState<ChangePrefill | null>(null);
  const [findingToSuppress, setFindingToSuppress] = useState<Finding | null>(null);
  const { openRevertSheet, revertSheet } = useRevertSheet();
  const unsuppression = useUnsuppressFindingMutation();

  const handlers: FindingHandlers = {
    onPropose: (finding) => setPrefill(buildPrefill(finding)),
    onProposeRevert: openRevertSheet,
    onSuppress: setFindingToSuppress,
    onUnsuppress: ({ id }) =>
      unsuppression.mutate(id, {
        onSuccess: () => showToast({ title: t("findings.unsnooze.done") }),
        onError: (error) =>
          showToast({ tone: "danger", title: t("findings.unsnooze.failed"), message: getErrorMessage(error) }),
      }),
    pendingFindingId: unsuppression.isPending ? unsuppression.variables : undefined,
  };
  const sheets = (
    <>
      {prefill && <ProposeSheet prefill={prefill} onClose={() => setPrefill(null)} />}
      {revertSheet}
      {findingToSuppress && <SnoozeSheet finding={findingToSuppress} onClose={() => setFindingToSuppress(null)} />}
    </>
  );
  return { handlers, sheets };
}
