import { zodResolver } from "@hookform/resolvers/zod";
import type { UseMutationResult } from "@tanstack/react-query";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { getErrorMessage } from "@/services/apiError";

import { CodeField } from "./CodeField";
import { CodeFormActions } from "./CodeFormActions";
import { buildCodeSchema, CODE_LENGTH, isCodeRejected } from "./formFields";

type CodeFormProps<TResult> = {
  submitLabel: string;
  /** Submits at the last digit, without a press. */
  isAutoSubmitted: boolean;
  checkCode: UseMutationResult<unknown, Error, string>;
  resendCode: UseMutationResult<TResult, Error, void>;
  /** Epoch milliseconds. */
  resendAvailableAt: number;
  onCodeAccepted?: () => void;
  onCodeSent?: (result: TResult) => void;
};

/** A form whose only field is a mailed code. */
export function CodeForm<TResult>(props: CodeFormProps<TResult>) {
  const { isAutoSubmitted, checkCode, onCodeAccepted, onCodeSent, ...actionProps } = props;
  const { t } = useTranslation();
  const { control, clearErrors, handleSubmit, reset, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ code: buildCodeSchema(t) })),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });

  function showFailure(error: Error) {
    if (isCodeRejected(error)) setValue("code", "");
    setError("code", { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ code }) => {
    if (!checkCode.isPending) checkCode.mutate(code, { onSuccess: onCodeAccepted, onError: showFailure });
  });

  return (
    <>
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(code) => {
              // A seventh digit leaves the code unchanged, and must not use another attempt.
              if (code === field.value) return;
              clearErrors();
              field.onChange(code);
              if (isAutoSubmitted && code.length === CODE_LENGTH) void submitForm();
            }}
          />
        )}
      />
      <CodeFormActions
        {...actionProps}
        isSubmitting={checkCode.isPending}
        onSubmit={submitForm}
        onCodeSent={(result) => {
          reset();
          onCodeSent?.(result);
        }}
      />
    </>
  );
}
