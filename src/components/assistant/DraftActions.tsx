import { router } from "expo-router";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { buildChangePrefill, CHANGE_DEFINITIONS, describeProposeError } from "@/components/changes/changeDefinitions";
import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { useDeviceServices } from "@/device/DeviceServices";
import { useInvalidateAssistant, type useSendDraftMutation } from "@/hooks/useAssistant";
import { getErrorMessage } from "@/services/apiError";
import { type Draft, sendEditedDraft } from "@/services/assistant";
import { useIsOffline } from "@/stores/connectivityStore";

import { MonthlyBudgetWarning } from "./MonthlyBudgetWarning";

type DraftActionsProps = { draft: Draft; mutation: ReturnType<typeof useSendDraftMutation> };

export function DraftActions({ draft, mutation }: DraftActionsProps) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const isOffline = useIsOffline();
  const invalidateAssistant = useInvalidateAssistant();
  const [openOverlay, setOpenOverlay] = useState<"edit" | "confirmation" | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  // Null for a plan.
  const prefill = buildChangePrefill(draft);
  const confirmation = prefill && CHANGE_DEFINITIONS[prefill.type].confirmation;

  function sendDraft() {
    closeOverlay();
    mutation.mutate(undefined, { onSuccess: () => playHaptic("success") });
  }

  if (!draft.canSend) return <Notice tone="warning" message={t("assistant.draft.notAllowed")} />;
  return (
    <>
      {prefill && <MonthlyBudgetWarning targetIds={prefill.targetIds} after={draft.after} />}
      {mutation.error && (
        <Notice
          tone="danger"
          message={
            prefill
              ? describeProposeError(mutation.error, prefill.type, draft.account)
              : getErrorMessage(mutation.error)
          }
        />
      )}
      <Row isWrapping>
        <Button
          variant="secondary"
          label={t("assistant.draft.edit")}
          accessibilityLabel={t("assistant.draft.editLabel", { name: draft.campaign.name })}
          isDisabled={isOffline || mutation.isPending}
          onPress={() => (prefill ? setOpenOverlay("edit") : router.push(`/drafts/${draft.id}`))}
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
      {prefill && openOverlay === "edit" && (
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
