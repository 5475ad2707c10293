import { randomUUID } from "expo-crypto";
import Send from "lucide-react-native/icons/send";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  CHANGE_DEFINITIONS,
  type ChangePrefill,
  describeChange,
  describeProposeError,
} from "@/components/changes/changeDefinitions";
import { ChangeSummary } from "@/components/changes/ChangeSummary";
import type { ChangeFormOutput } from "@/components/changes/definitionTypes";
import { PreviewProjection } from "@/components/monthlyBudgets/ProjectionSection";
import { OtherOpenProposals } from "@/components/proposals/OtherOpenProposals";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/FormSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice, type NoticeProps } from "@/components/ui/Notice";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { ListSkeleton } from "@/components/ui/skeletons";
import { showToast } from "@/components/ui/toast";
import { useDeviceServices } from "@/device/DeviceServices";
import { useCreateProposalMutation } from "@/hooks/useProposals";
import type { ChangeRequest, createProposal, ProposalDetail } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";

import { ExpiryField } from "./ExpiryField";
import { useProposeForm } from "./useProposeForm";

type ProposeSheetProps = {
  prefill: ChangePrefill;
  /** Replaces the API call that creates the proposal. */
  postRequest?: typeof createProposal;
  onClose: () => void;
  onProposed?: (proposal: ProposalDetail) => void;
};

/** Open while it is mounted: `{prefill && <ProposeSheet prefill={prefill} onClose={…} />}`. */
export function ProposeSheet({ prefill, postRequest, onClose, onProposed }: ProposeSheetProps) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const isOffline = useIsOffline();
  const { formTitleKey, Fields, confirmation } = CHANGE_DEFINITIONS[prefill.type];
  const { campaignQuery, target, form, change } = useProposeForm(prefill);
  const mutation = useCreateProposalMutation(postRequest);
  // One id for every attempt, so that a retry after a lost response cannot create a second proposal.
  const [proposalId] = useState(randomUUID);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<ChangeRequest | null>(null);
  const isAvailable = target?.allowedActions.includes(prefill.type) ?? false;

  function sendRequest(request: ChangeRequest) {
    setUnconfirmedRequest(null);
    mutation.mutate(request, {
      onSuccess: (proposal) => {
        playHaptic("success");
        showToast({ title: t("proposalForm.sent"), message: t("proposalForm.sentMessage") });
        onClose();
        onProposed?.(proposal);
      },
    });
  }

  function submitChange({ reason, expiresInHours }: ChangeFormOutput) {
    if (!target || !change) return;
    const request = { ...change, id: proposalId, reason, expiresInHours };
    if (confirmation?.isRequired(change, target)) setUnconfirmedRequest(request);
    else sendRequest(request);
  }

  function getNotice(): NoticeProps | null {
    if (isOffline) return { tone: "warning", icon: WifiOff, message: t("proposalForm.offline") };
    if (mutation.error && target)
      return { tone: "danger", message: describeProposeError(mutation.error, prefill.type, target.unit) };
    return isAvailable ? null : { tone: "warning", message: t("errors.change_not_available") };
  }

  const notice = getNotice();
  const footer = campaignQuery.data && (
    <>
      {notice && <Notice {...notice} />}
      <Button
        size="large"
        icon={Send}
        label={t("proposalForm.submit")}
        isLoading={mutation.isPending}
        isDisabled={isOffline || !isAvailable}
        onPress={() => void form.handleSubmit(submitChange)()}
      />
    </>
  );

  return (
    <>
      <FormSheet
        title={t(formTitleKey)}
        subtitle={target?.name}
        hasUnsavedInput={form.formState.isDirty}
        isSubmitting={mutation.isPending}
        onClose={onClose}
        footer={footer}
      >
        {!campaignQuery.data && <QueryFallback query={campaignQuery} skeleton={<ListSkeleton rowCount={4} />} />}
        {target && change && (
          <>
            <ChangeSummary change={describeChange(change, target.unit)} />
            <OtherOpenProposals campaignId={change.campaignId} excludedId={proposalId} />
            {Fields && <Fields control={form.control} target={target} />}
            <FormTextField
              control={form.control}
              name="reason"
              label={t("proposalForm.reason")}
              placeholder={t("proposalForm.reasonPlaceholder")}
              multiline
            />
            <PreviewProjection targetIds={prefill.targetIds} after={change.after} />
            <ExpiryField control={form.control} name="expiresInHours" />
          </>
        )}
      </FormSheet>
      {unconfirmedRequest && target && confirmation && (
        <confirmation.Dialog
          change={unconfirmedRequest}
          unit={target.unit}
          onConfirm={() => sendRequest(unconfirmedRequest)}
          onCancel={() => setUnconfirmedRequest(null)}
        />
      )}
    </>
  );
}
