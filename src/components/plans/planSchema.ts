import { z } from "zod/v3";

import { describeAmountError } from "@/components/changes/BudgetField";
import { createExpirySchema, createNoteSchema } from "@/components/proposalForm/proposeSchema";
import { i18n } from "@/locales/i18n";
import type { AdAccount } from "@/services/adAccounts";
import type { Country, PlanInput } from "@/services/plans";
import { formatNumber, normalizeDigits } from "@/utils/numbers";
import { parseAmount } from "@/utils/parseAmount";

import { AGE_LIMITS, CALLS_TO_ACTION, CATEGORIES } from "./planLabels";

export const MAX_AD_COUNT = 5;
const MAX_NAME_LENGTH = 200;
const MAX_LINK_LENGTH = 1000;

function createTextSchema(maxLength: number) {
  const message = i18n.t("proposalForm.noteTooLong", { limit: formatNumber(maxLength) });
  return z.string().trim().max(maxLength, message);
}

function createChoiceSchema<Choice extends string>([firstChoice, ...otherChoices]: Choice[]) {
  return z.enum([firstChoice, ...otherChoices]);
}

function createAgeSchema() {
  const message = i18n.t("plans.errors.age", AGE_LIMITS);
  return z
    .string()
    .transform((text) => normalizeDigits(text).trim())
    .pipe(z.string().regex(/^\d{2}\+?$/, message))
    .transform((text) => parseInt(text, 10))
    .pipe(z.number().min(AGE_LIMITS.min, message).max(AGE_LIMITS.max, message));
}

/** People type links without a scheme. */
function completeLink(text: string): string {
  const link = text.trim();
  return link === "" || /^\w+:\/\//.test(link) ? link : `https://${link}`;
}

function createAdSchema() {
  return z.object({
    imageId: z.string().min(1, i18n.t("plans.errors.photo")),
    text: createNoteSchema(i18n.t("plans.errors.text")),
    headline: createTextSchema(MAX_NAME_LENGTH).min(1, i18n.t("plans.errors.headline")),
    link: z
      .string()
      .transform(completeLink)
      .pipe(createTextSchema(MAX_LINK_LENGTH).min(1, i18n.t("plans.errors.link"))),
    callToAction: createChoiceSchema(CALLS_TO_ACTION),
  });
}

function createAmountSchema(adAccount: AdAccount | undefined) {
  return z.string().transform((text, context) => {
    // Without an account there is no currency, and the account field has the error.
    if (!adAccount) return z.NEVER;
    const { amountMinor, error } = parseAmount(text, adAccount);
    if (amountMinor) return amountMinor;
    const message = error && error !== "empty" ? describeAmountError(error, adAccount) : i18n.t("plans.errors.budget");
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

/** Checks that each visible field is present and readable. The server checks Meta's rules, and names the fields. */
export function createPlanSchema(adAccount: AdAccount | undefined, hasDisclosure: boolean) {
  const disclosureSchema = hasDisclosure ? createTextSchema(MAX_NAME_LENGTH) : z.string();
  return z.object({
    adAccountId: z.string().refine(() => adAccount !== undefined, i18n.t("plans.errors.adAccount")),
    name: createTextSchema(MAX_NAME_LENGTH).min(1, i18n.t("plans.errors.name")),
    objective: z.enum(["OUTCOME_SALES", "OUTCOME_TRAFFIC"]),
    dailyBudgetMinor: createAmountSchema(adAccount),
    specialAdCategories: z.array(createChoiceSchema(CATEGORIES)),
    countries: z.array(z.string()).min(1, i18n.t("plans.errors.countries")),
    ageMin: createAgeSchema(),
    ageMax: createAgeSchema(),
    dsaBeneficiary: disclosureSchema,
    dsaPayor: disclosureSchema,
    pageId: z.string().refine((pageId) => pageId !== "" || !adAccount, i18n.t("plans.errors.page")),
    instagramUserId: z.string(),
    pixelId: z.string(),
    ads: z.array(createAdSchema()),
    reason: createNoteSchema(i18n.t("proposalForm.reasonRequired")),
    expiresInHours: createExpirySchema(),
  });
}

export type PlanFormValues = z.input<ReturnType<typeof createPlanSchema>>;
export type PlanFormOutput = z.output<ReturnType<typeof createPlanSchema>>;

/** Without the country list the answer is unknown, so the disclosure fields stay available. */
export function requiresDisclosure(codes: string[], countries: Country[] | undefined): boolean {
  return codes.some((code) => countries?.find((country) => country.code === code)?.requiresDisclosure ?? true);
}

/** Omits the values of fields that the form hides, so that the approver sees only what the proposer saw. */
export function buildPlanInput(output: PlanFormOutput, countries: Country[] | undefined): PlanInput {
  const { adAccountId, reason, expiresInHours, ...plan } = output;
  const hasDisclosure = requiresDisclosure(plan.countries, countries);
  const after = {
    ...plan,
    instagramUserId: plan.instagramUserId || null,
    pixelId: (plan.objective === "OUTCOME_SALES" && plan.pixelId) || null,
    dsaBeneficiary: (hasDisclosure && plan.dsaBeneficiary) || null,
    dsaPayor: (hasDisclosure && plan.dsaPayor) || null,
  };
  return { adAccountId, after, reason, expiresInHours };
}
