import { z } from "zod/v3";

import { i18n } from "@/locales/i18n";
import { formatNumber } from "@/utils/numbers";

const MAX_NOTE_LENGTH = 2000;

/** A required reason or note. The field has no maxLength, which would silently cut pasted text. */
export function createNoteSchema(requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NOTE_LENGTH, i18n.t("proposals.noteTooLong", { limit: formatNumber(MAX_NOTE_LENGTH) }));
}
