import { useMutation } from "@tanstack/react-query";
import Send from "lucide-react-native/icons/send";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { ExpiryField } from "@/components/proposalForm/ExpiryField";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Notice, type NoticeProps } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { FormSection } from "@/components/ui/Section";
import { useIsKeyboardVisible } from "@/hooks/useDisplay";
import { useIsUploadingPhoto } from "@/hooks/useImages";
import { useCountriesQuery } from "@/hooks/usePlans";
import type { AdAccount } from "@/services/adAccounts";
import { getErrorMessage, hasErrorCode } from "@/services/apiError";
import type { PlanInput } from "@/services/plans";
import { useIsOffline } from "@/stores/connectivityStore";
import { formatBudget } from "@/utils/money";

import { AdsSection } from "./AdsSection";
import { AudienceSection } from "./AudienceSection";
import { CampaignSection } from "./CampaignSection";
import { IdentityFields } from "./IdentityFields";
import { PlanBudgetDialog } from "./PlanBudgetDialog";
import type { PlanPrefill } from "./planFormValues";
import { describePlanIssues, listErrorMessages } from "./planIssues";
import { buildPlanInput, type PlanFormOutput } from "./planSchema";
import { usePlanForm } from "./usePlanForm";

export type PlanSubmission = {
  submitLabel: string;
  /** Rejects with the API's error. The issues of plan_invalid are shown beside their fields. */
  onSubmit: (input: PlanInput) => Promise<unknown>;
  /** Called once onSubmit has succeeded and the screen no longer asks before it is left. */
  onSubmitted: () => void;
};

type PlanFormProps = PlanSubmission & { header: ReactNode; adAccounts: AdAccount[]; prefill: PlanPrefill };

export function PlanForm({ header, adAccounts, prefill, submitLabel, onSubmit, onSubmitted }: PlanFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isUploading = useIsUploadingPhoto();
  const countries = useCountriesQuery().data;
  const { form, adAccount, optionsQuery, clearAdAccountValues } = usePlanForm(prefill, adAccounts);
  const { control, formState } = form;
  const mutation = useMutation({ mutationFn: onSubmit });
  const [unconfirmedInput, setUnconfirmedInput] = useState<PlanInput | null>(null);
  const budgetLimits = optionsQuery.data?.budgetLimits;

  const notifySubmitted = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (mutation.isSuccess) notifySubmitted();
  }, [mutation.isSuccess]);

  function showIssues(error: unknown) {
    if (!adAccount) return;
    describePlanIssues(error, adAccount).forEach(({ field, message }, index) =>
      form.setError(field, { message }, { shouldFocus: index === 0 }),
    );
  }

  function sendPlan(input: PlanInput) {
    setUnconfirmedInput(null);
    mutation.mutate(input, { onError: showIssues });
  }

  function submitPlan(output: PlanFormOutput) {
    const input = buildPlanInput(output, countries);
    if (adAccount && budgetLimits?.maxMinor && output.dailyBudgetMinor > budgetLimits.maxMinor) {
      const message = t("errors.budget_too_high", { limit: formatBudget(budgetLimits.maxMinor, adAccount) });
      form.setError("dailyBudgetMinor", { message }, { shouldFocus: true });
    } else if (output.dailyBudgetMinor >= (budgetLimits?.confirmAtOrAboveMinor ?? 0)) {
      setUnconfirmedInput(input);
    } else {
      sendPlan(input);
    }
  }

  function getNotice(): NoticeProps | null {
    if (isOffline) return { tone: "warning", icon: WifiOff, message: t("proposalForm.offline") };
    // The form is longer than the screen, so the first error is repeated beside the button.
    const messages = listErrorMessages(formState.errors, form.getValues());
    if (messages.length > 0) {
      // Above an open keyboard, the notice would cover the field that is being corrected.
      if (isKeyboardVisible) return null;
      return { tone: "danger", title: t("plans.form.errorCount", { count: messages.length }), message: messages[0] };
    }
    if (!mutation.error || hasErrorCode(mutation.error, "plan_invalid")) return null;
    return { tone: "danger", message: getErrorMessage(mutation.error) };
  }

  const notice = getNotice();
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <Button
        size="large"
        icon={Send}
        label={submitLabel}
        isLoading={mutation.isPending}
        isDisabled={isOffline || isUploading}
        onPress={() => void form.handleSubmit(submitPlan)()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <CampaignSection
        control={control}
        adAccounts={adAccounts}
        adAccount={adAccount}
        minBudgetMinor={optionsQuery.data?.minDailyBudgetMinor}
        onAdAccountChange={clearAdAccountValues}
      />
      <AudienceSection control={control} />
      <FormSection title={t("plans.sections.identity")}>
        <IdentityFields control={control} optionsQuery={optionsQuery} />
      </FormSection>
      <AdsSection control={control} getValues={form.getValues} pages={optionsQuery.data?.pages} />
      <FormSection title={t("plans.sections.approval")}>
        <FormTextField
          control={control}
          name="reason"
          label={t("proposalForm.reason")}
          placeholder={t("proposalForm.reasonPlaceholder")}
          multiline
        />
        <ExpiryField control={control} name="expiresInHours" />
      </FormSection>
      <Notice message={t("plans.startsPaused")} />
      {unconfirmedInput && adAccount && (
        <PlanBudgetDialog
          budgetMinor={unconfirmedInput.after.dailyBudgetMinor}
          largestMinor={budgetLimits?.largestMinor ?? null}
          unit={adAccount}
          onConfirm={() => sendPlan(unconfirmedInput)}
          onCancel={() => setUnconfirmedInput(null)}
        />
      )}
      <LeaveGuard hasUnsavedInput={formState.isDirty && !mutation.isSuccess} isSubmitting={mutation.isPending} />
    </Screen>
  );
}
