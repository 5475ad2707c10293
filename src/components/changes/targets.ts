import { i18n, type TranslationKey } from "@/locales/i18n";
import type { AdSet, CampaignDetail } from "@/services/campaigns";
import type { Proposal, TargetIdField, TargetIds } from "@/services/proposals";
import type { CurrencyUnit } from "@/utils/money";

/** The kind of target that each id selects inside its campaign, innermost first. */
const NESTED_KINDS = { adSetId: "ad_set" } as const satisfies Record<Exclude<TargetIdField, "campaignId">, string>;

type NestedIdField = keyof typeof NESTED_KINDS;
export type NestedIds = Pick<TargetIds, NestedIdField>;
export type TargetKind = "campaign" | (typeof NESTED_KINDS)[NestedIdField];

type AdObject = CampaignDetail | AdSet;
/** The current values of the ad object that a change writes to, with its ad account's currency. */
export type ChangeTarget = AdObject & { unit: CurrencyUnit };

/** A proposal, draft, external change or impact report. */
type TargetReference = Pick<Proposal, NestedIdField | "adSet">;

interface TargetDefinition {
  findInCampaign: (campaign: CampaignDetail, ids: TargetIds) => AdObject | undefined;
  /** How to name an object below its campaign. Null for the campaign itself. */
  nested: {
    getName: (reference: TargetReference) => string | undefined;
    labelKey: TranslationKey;
    captionKey: TranslationKey;
  } | null;
  maySpendKey: TranslationKey;
  impactNoteKey: TranslationKey | null;
}

const TARGET_DEFINITIONS: Record<TargetKind, TargetDefinition> = {
  campaign: {
    findInCampaign: (campaign) => campaign,
    nested: null,
    maySpendKey: "changes.campaign.maySpend",
    impactNoteKey: null,
  },
  ad_set: {
    findInCampaign: ({ adSets }, { adSetId }) => adSets.find(({ id }) => id === adSetId),
    nested: {
      getName: ({ adSet }) => adSet?.name,
      labelKey: "changes.adSet.label",
      captionKey: "changes.adSet.caption",
    },
    maySpendKey: "changes.adSet.maySpend",
    impactNoteKey: "impact.adSetNote",
  },
};

/** False for a kind that a newer server has added. */
export const isTargetKind = (kind: string): kind is TargetKind => Object.hasOwn(TARGET_DEFINITIONS, kind);

export function getTargetKind(ids: NestedIds): TargetKind {
  const innermostField = (Object.keys(NESTED_KINDS) as NestedIdField[]).find((field) => ids[field]);
  return innermostField ? NESTED_KINDS[innermostField] : "campaign";
}

export const getTargetDefinition = (ids: NestedIds): TargetDefinition => TARGET_DEFINITIONS[getTargetKind(ids)];

export function buildTargetIds(campaignId: string, { adSetId }: Required<NestedIds>): Required<TargetIds> {
  return { campaignId, adSetId };
}

/** Returns undefined if campaign no longer contains the object. */
export function findTarget(campaign: CampaignDetail, ids: TargetIds): ChangeTarget | undefined {
  const adObject = getTargetDefinition(ids).findInCampaign(campaign, ids);
  return adObject && { ...adObject, unit: campaign.account };
}

/** Returns "Broad US", "Ad set" and "Ad set: Broad US", or null if the target is the campaign. */
export function describeNestedTarget(
  reference: TargetReference,
): { name: string; label: string; caption: string } | null {
  const { nested } = getTargetDefinition(reference);
  const name = nested?.getName(reference);
  if (!nested || name === undefined) return null;
  return { name, label: i18n.t(nested.labelKey), caption: i18n.t(nested.captionKey, { name }) };
}
