import { useState } from "react";

import type { BeforeAndAfter, SuggestedValues } from "@/components/changes/definitionTypes";
import { hasErrorCode } from "@/services/apiError";
import type { ChangeValues } from "@/services/proposals";

/** From the values that the user started from, to the target's current ones. */
interface BaselineChange extends BeforeAndAfter {
  /** The values changed while the sheet was open, so a press on Send may be meant for the earlier ones. */
  needsConfirmation: boolean;
}

const hasValues = (values: Record<string, unknown>, expected: ChangeValues): boolean =>
  Object.entries(expected).every(([field, value]) => values[field] === value);

/**
 * Returns how the target changed since the prefill was made or the sheet first showed it, or null if it did not.
 * Also null if error is the server's refusal that reports the same values, since the sheet shows that instead.
 */
export function useBaselineChange(
  currentValues: ChangeValues | undefined,
  prefillValues: SuggestedValues | undefined,
  error: unknown,
): BaselineChange | null {
  const [initialValues, setInitialValues] = useState(currentValues);
  if (currentValues && !initialValues) setInitialValues(currentValues);
  if (!currentValues || !initialValues) return null;
  if (hasErrorCode(error, "campaign_changed") && hasValues(error.details, currentValues)) return null;

  if (!hasValues(initialValues, currentValues)) {
    return { before: initialValues, after: currentValues, needsConfirmation: true };
  }
  const knownEntries = Object.entries(prefillValues ?? {}).filter(([, value]) => value !== null && value !== undefined);
  const before = { ...currentValues, ...Object.fromEntries(knownEntries) };
  return hasValues(before, currentValues) ? null : { before, after: currentValues, needsConfirmation: false };
}
