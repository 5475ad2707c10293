import type { TFunction } from "i18next";
import Mail from "lucide-react-native/icons/mail";
import { z } from "zod/v3";

import { hasErrorCode } from "@/services/apiError";

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

/** Only the shape, because zod's own pattern refuses international addresses that the server accepts. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const describeMaxLength = (t: TFunction, limit: number) => t("auth.validation.tooLong", { limit });

export function buildNameSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .min(1, t("auth.validation.nameRequired"))
    .max(MAX_NAME_LENGTH, describeMaxLength(t, MAX_NAME_LENGTH));
}

export function buildEmailSchema(t: TFunction) {
  const addressSchema = z
    .string()
    .trim()
    .toLowerCase()
    .min(1, t("auth.validation.emailRequired"))
    .max(MAX_EMAIL_LENGTH, describeMaxLength(t, MAX_EMAIL_LENGTH))
    .regex(EMAIL_PATTERN, t("auth.validation.emailInvalid"));
  return z
    .string()
    .transform((text) => text.normalize("NFKC"))
    .pipe(addressSchema);
}

export function buildPasswordSchema(t: TFunction) {
  return z
    .string()
    .min(1, t("auth.validation.passwordRequired"))
    .max(MAX_PASSWORD_LENGTH, describeMaxLength(t, MAX_PASSWORD_LENGTH));
}

export function buildNewPasswordSchema(t: TFunction) {
  // The server counts code points, so an emoji is one character.
  return buildPasswordSchema(t).refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    t("auth.validation.passwordTooShort", { limit: MIN_PASSWORD_LENGTH }),
  );
}

export function buildCodeSchema(t: TFunction, length = CODE_LENGTH) {
  const messageKey = length === CODE_LENGTH ? "auth.validation.codeIncomplete" : "auth.validation.longCodeIncomplete";
  return z.string().length(length, t(messageKey));
}

/** The keyboard and autofill settings of an email field that another field follows. */
export const EMAIL_FIELD_PROPS = {
  variant: "inset",
  icon: Mail,
  inputMode: "email",
  autoComplete: "email",
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;

/** After any other failure the entered code may be right, so it stays for a retry. */
export const isCodeRejected = (error: unknown): boolean =>
  hasErrorCode(error, "code_incorrect", "code_expired", "code_attempts_exceeded");

export const isPasswordTooCommon = (error: unknown): boolean => hasErrorCode(error, "password_too_common");
