import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CHANGE_DEFINITIONS, type ChangePrefill, describeProposeError } from "@/components/changes/changeDefinitions";
import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { useDeviceServices } from "@/device/DeviceServices";
import { useInvalidateAssistant, type useSendDraftMutation } from "@/hooks/useAssistant";
import { type Draft, sendEditedDraft } from "@/services/assistant";
import { useIsOffline } from "@/stores/connectivityStore";

import { MonthlyBudgetWarning } from "./MonthlyBudgetWarning";

type DraftActionsProps = { draft: Draft; prefill: ChangePrefill; mutation: ReturnType<typeof useSendDraftMutation> };

export function DraftActions({ draft, prefill, mutation }: DraftActionsProps) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const isOffline = useIsOffline();
  const invalidateAssistant = useInvalidateAssistant();
  const [openOverlay, setOpenOverlay] = useState<"edit" | "confirmation" | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  const { confirmation } = CHANGE_DEFINITIONS[prefill.type];

  function sendDraft() {
    closeOverlay();
    mutation.mutate(undefined, { onSuccess: () => playHaptic("success") });
  }

  return (
    <>
      <MonthlyBudgetWarning targetIds={prefill.targetIds} after={draft.after} />
      {mutation.error && (
        <Notice tone="danger" message={describeProposeError(mutation.error, prefill.type, draft.account)} />
      )}
      <Row isWrapping>
        <Button
          variant="secondary"
          label={t("assistant.draft.edit")}
          accessibilityLabel={t("assistant.draft.editLabel", { name: draft.campaign.name })}
          isDisabled={isOffline || mutation.isPending}
          onPress={() => setOpenOverlay("edit")}
          style={styles.button}
        />
        <Button
          icon={Send}
          label={t("proposalForm.submit")}
          isLoading={mutation.isPending}
          isDisabled={isOffline}
          onPress={() => (confirmation && draft.needsConfirmation ? setOpenOverlay("confirmation") : sendDraft())}
          style={styles.button}
        />
      </Row>
      {confirmation && openOverlay === "confirmation" && (
        <confirmation.Dialog change={draft} unit={draft.account} onConfirm={sendDraft} onCancel={closeOverlay} />
      )}
      {openOverlay === "edit" && (
        <ProposeSheet
          prefill={prefill}
          postRequest={(request) => sendEditedDraft(draft.id, request)}
          onProposed={() => void invalidateAssistant()}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
