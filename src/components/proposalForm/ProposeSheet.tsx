import { randomUUID } from "expo-crypto";
import Send from "lucide-react-native/icons/send";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AdAccountNotice } from "@/components/adAccountHealth/AdAccountNotice";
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
import { hasErrorCode } from "@/services/apiError";
import type { ChangeRequest, createProposal, ProposalDetail } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";

import { ExpiryField } from "./ExpiryField";
import { describeBaselineChange, type PendingConfirmation, ProposeConfirmation } from "./ProposeConfirmation";
import { useBaselineChange } from "./useBaselineChange";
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
  const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);
  const baselineChange = useBaselineChange(change?.before, prefill.before, mutation.error);
  const isAvailable = target?.allowedActions.includes(prefill.type) ?? false;

  function sendRequest(request: ChangeRequest) {
    setPendingConfirmation(null);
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
    // The type's own dialog also shows the current values, so one question covers both causes.
    if (confirmation?.isRequired(change, target)) setPendingConfirmation({ request, baselineChange: null });
    else if (baselineChange?.needsConfirmation) setPendingConfirmation({ request, baselineChange });
    else sendRequest(request);
  }

  function getNotice(): NoticeProps | null {
    if (isOffline) return { tone: "warning", icon: WifiOff, message: t("proposalForm.offline") };
    // A refusal for other values than the current ones is replaced by the notice of baselineChange.
    if (mutation.error && target && !(baselineChange && hasErrorCode(mutation.error, "campaign_changed")))
      return { tone: "danger", message: describeProposeError(mutation.error, prefill.type, target.unit) };
    if (target?.budgetReadOnlyReason === "legacy_advantage_plus")
      return { tone: "warning", message: t("campaignDetail.readOnly.legacyAdvantagePlus") };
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
        {campaignQuery.data && (
          <AdAccountNotice
            orgId={campaignQuery.data.orgId}
            adAccountId={campaignQuery.data.adAccountId}
            hasLink={false}
          />
        )}
        {target && change && (
          <>
            {baselineChange && (
              <Notice tone="warning" isAnnounced {...describeBaselineChange(change, baselineChange, target.unit)} />
            )}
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
      {pendingConfirmation && target && (
        <ProposeConfirmation
          {...pendingConfirmation}
          unit={target.unit}
          onConfirm={() => sendRequest(pendingConfirmation.request)}
          onCancel={() => setPendingConfirmation(null)}
        />
      )}
    </>
  );
}
