import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type RevertPrefill, useRevertSheet } from "@/components/proposalForm/RevertButton";
import { showToast } from "@/components/ui/toast";
import { useAcknowledgeMutation } from "@/hooks/useOversight";
import { getErrorMessage } from "@/services/apiError";

export interface ExternalChangeHandlers {
  onAcknowledge: (changeId: string) => void;
  onProposeRevert: (revert: RevertPrefill) => void;
  /** The change whose acknowledgement is in flight. */
  pendingChangeId: string | undefined;
}

export function useExternalChangeActions(): { handlers: ExternalChangeHandlers; revertSheet: ReactNode } {
  const { t } = useTranslation();
  const { openRevertSheet, revertSheet } = useRevertSheet();
  const mutation = useAcknowledgeMutation();

  const handlers: ExternalChangeHandlers = {
    onAcknowledge: (changeId) =>
      mutation.mutate(changeId, {
        onSuccess: () => showToast({ title: t("externalChanges.acknowledged") }),
        onError: (error) =>
          showToast({
            tone: "danger",
            title: t("externalChanges.acknowledgeFailed"),
            message: getErrorMessage(error),
          }),
      }),
    onProposeRevert: openRevertSheet,
    pendingChangeId: mutation.isPending ? mutation.variables : undefined,
  };
  return { handlers, revertSheet };
}
