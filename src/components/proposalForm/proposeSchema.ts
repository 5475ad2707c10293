import { z } from "zod/v3";

import type { ChangeDefinition } from "@/components/changes/definitionTypes";
import type { ChangeTarget } from "@/components/changes/targets";
import { i18n } from "@/locales/i18n";
import { formatNumber, normalizeDigits } from "@/utils/numbers";

export const DEFAULT_EXPIRY_HOURS = 24;
export const EXPIRY_HOUR_LIMITS = { min: 1, max: 168 };

const MAX_NOTE_LENGTH = 2000;

/** A required reason or note. The field has no maxLength, which would silently cut pasted text. */
export function createNoteSchema(requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NOTE_LENGTH, i18n.t("proposalForm.noteTooLong", { limit: formatNumber(MAX_NOTE_LENGTH) }));
}

export function createExpirySchema() {
  const expiryMessage = i18n.t("proposalForm.expiryInvalid", EXPIRY_HOUR_LIMITS);
  return z
    .string()
    .transform((text) => normalizeDigits(text).trim())
    .pipe(z.string().regex(/^\d{1,3}$/, expiryMessage))
    .transform(Number)
    .pipe(z.number().min(EXPIRY_HOUR_LIMITS.min, expiryMessage).max(EXPIRY_HOUR_LIMITS.max, expiryMessage));
}

export function createProposeSchema(definition: ChangeDefinition, target: ChangeTarget | undefined) {
  return z.object({
    input: z.record(z.string()).superRefine((input, context) => {
      if (!target) return;
      for (const { field, message } of definition.findInputErrors(input, target)) {
        context.addIssue({ code: "custom", path: [field], message });
      }
    }),
    reason: createNoteSchema(i18n.t("proposalForm.reasonRequired")),
    expiresInHours: createExpirySchema(),
  });
}
