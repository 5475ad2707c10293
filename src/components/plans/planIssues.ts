import { type FieldErrors, type FieldPath, get } from "react-hook-form";

import { i18n } from "@/locales/i18n";
import { hasErrorCode } from "@/services/apiError";
import { type CurrencyUnit, formatBudget } from "@/utils/money";

import { AGE_LIMITS } from "./planLabels";
import type { PlanFormValues } from "./planSchema";

const ISSUE_KEYS = {
  budget_too_low: "errors.budget_too_low",
  budget_too_high: "errors.budget_too_high",
  pixel_required: "plans.issues.pixelRequired",
  pixel_not_used: "errors.validation_failed",
  asset_unavailable: "plans.issues.assetUnavailable",
  country_unavailable: "plans.issues.countryUnavailable",
  regional_declaration_required: "plans.issues.regionalDeclarationRequired",
  age_range_reversed: "plans.issues.ageRangeReversed",
  age_range_restricted: "plans.issues.ageRangeRestricted",
  disclosure_required: "plans.issues.disclosureRequired",
  link_invalid: "plans.issues.linkInvalid",
  image_unavailable: "plans.issues.imageUnavailable",
  image_too_small: "plans.issues.imageTooSmall",
} as const;

interface PlanIssue {
  field: FieldPath<PlanFormValues>;
  code: keyof typeof ISSUE_KEYS;
  limit: number | null;
}

/** Returns the field errors of a plan_invalid refusal, and none for any other error. */
export function describePlanIssues(error: unknown, unit: CurrencyUnit) {
  if (!hasErrorCode(error, "plan_invalid")) return [];
  return (error.details.issues as PlanIssue[]).map(({ field, code, limit }) => ({
    field,
    message: i18n.t(ISSUE_KEYS[code] ?? "errors.validation_failed", {
      ...AGE_LIMITS,
      limit: formatBudget(limit ?? 0, unit),
    }),
  }));
}

/** Returns the messages in the order of the fields in values, which is their order on the screen. */
export function listErrorMessages(errors: FieldErrors<PlanFormValues>, values: PlanFormValues): string[] {
  const adPaths = values.ads.flatMap((ad, index) => Object.keys(ad).map((name) => `ads.${index}.${name}`));
  const paths = Object.keys(values).flatMap((name) => (name === "ads" ? adPaths : [name]));
  return paths.map((path) => get(errors, `${path}.message`)).filter((message) => typeof message === "string");
}
