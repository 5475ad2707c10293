import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { showToast } from "@/components/ui/toast";
import { useSecondsUntil } from "@/hooks/useTimers";
import { getErrorMessage } from "@/services/apiError";
import { formatNumber } from "@/utils/numbers";

interface ResendCodeButtonProps {
  /** Epoch milliseconds. */
  availableAt: number;
  isLoading: boolean;
  onPress: () => void;
}

function CountdownButton({ availableAt, ...buttonProps }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(availableAt);
  const label = seconds > 0 ? t("auth.verify.resendIn", { seconds: formatNumber(seconds) }) : t("auth.verify.resend");
  return <Button {...buttonProps} label={label} variant="text" isDisabled={seconds > 0} />;
}

function ResendCodeButton(props: ResendCodeButtonProps) {
  return <CountdownButton key={props.availableAt} {...props} />;
}

type CodeFormActionsProps<TResult> = {
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  resendCode: UseMutationResult<TResult, Error, void>;
  /** Epoch milliseconds. */
  resendAvailableAt: number;
  onCodeSent: (result: TResult) => void;
};

/** The submit button, the resend button and the validity note of a form that takes a mailed code. */
export function CodeFormActions<TResult>(props: CodeFormActionsProps<TResult>) {
  const { submitLabel, isSubmitting, onSubmit, resendCode, resendAvailableAt, onCodeSent } = props;
  const { t } = useTranslation();

  function requestNewCode() {
    resendCode.mutate(undefined, {
      onSuccess: (result) => {
        onCodeSent(result);
        showToast({ title: t("auth.verify.resent") });
      },
      onError: (error) => showToast({ tone: "danger", title: getErrorMessage(error) }),
    });
  }

  return (
    <>
      <Column>
        <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={onSubmit} />
        <ResendCodeButton availableAt={resendAvailableAt} isLoading={resendCode.isPending} onPress={requestNewCode} />
      </Column>
      <AppText variant="caption" color="secondary" isCentered>
        {t("auth.verify.validity")}
      </AppText>
    </>
  );
}
