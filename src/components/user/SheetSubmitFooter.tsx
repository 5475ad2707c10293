import { isPasswordTooCommon } from "@/components/auth/formFields";
import { Button, type ButtonVariant } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { getErrorMessage, hasErrorCode, translateErrorCode } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";

export const isPasswordRejected = (error: unknown): boolean => hasErrorCode(error, "password_incorrect");

type SheetSubmitFooterProps = {
  label: string;
  variant?: ButtonVariant;
  /** A refused password is not shown here, but beside its field. */
  error: Error | null;
  isPending: boolean;
  onSubmit: () => void;
};

/** The submit button, with why it is disabled or failed. The sheet covers the offline banner. */
export function SheetSubmitFooter({ error, isPending, onSubmit, ...buttonProps }: SheetSubmitFooterProps) {
  const isOffline = useIsOffline();
  const isFieldError = isPasswordRejected(error) || isPasswordTooCommon(error);
  return (
    <>
      {isOffline && <Notice tone="warning" message={translateErrorCode("network_error")} />}
      {error && !isOffline && !isFieldError && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button {...buttonProps} size="large" isDisabled={isOffline} isLoading={isPending} onPress={onSubmit} />
    </>
  );
}
