import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { describeChange } from "@/components/changes/changeDefinitions";
import { ChangeSummary } from "@/components/changes/ChangeSummary";
import { describeNestedTarget } from "@/components/changes/targets";
import { createNoteSchema } from "@/components/proposalForm/proposeSchema";
import { STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/FormSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import type { Proposal } from "@/services/proposals";
import { getUserName } from "@/utils/text";

type RejectSheetProps = {
  proposal: Proposal;
  /** Why the last attempt failed, or why none can be made. */
  notice: ReactNode;
  isDisabled: boolean;
  onReject: (note: string) => Promise<unknown>;
  onClose: () => void;
};

export function RejectSheet({ proposal, notice, isDisabled, onReject, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ note: createNoteSchema(t("proposalDetail.reject.noteRequired")) })),
    defaultValues: { note: "" },
  });
  const canReject = proposal.allowedActions.includes("reject");
  const state = t(STATE_APPEARANCES[proposal.state].labelKey);
  const unavailableNotice = !canReject && (
    <Notice tone="warning" message={t("proposalDetail.reject.unavailable", { state })} />
  );

  return (
    <FormSheet
      title={t("proposalDetail.reject.title")}
      subtitle={(describeNestedTarget(proposal) ?? proposal.campaign).name}
      hasUnsavedInput={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onClose={onClose}
      footer={
        <>
          {notice || unavailableNotice}
          <Button
            variant="danger"
            size="large"
            label={t("proposalDetail.reject.submit")}
            isLoading={formState.isSubmitting}
            isDisabled={isDisabled || !canReject}
            onPress={() => void handleSubmit(({ note }) => onReject(note))()}
          />
        </>
      }
    >
      <ChangeSummary change={describeChange(proposal, proposal.account)} />
      <FormTextField
        control={control}
        name="note"
        label={t("proposalDetail.reject.note")}
        hint={t("proposalDetail.reject.noteHint", { name: getUserName(proposal.proposedBy) })}
        multiline
      />
    </FormSheet>
  );
}
