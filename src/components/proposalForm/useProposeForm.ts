import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { useCampaignQuery } from "@/hooks/useCampaigns";
import type { CampaignDetail } from "@/services/campaigns";
import type { ChangeType } from "@/services/proposals";
import { formatBudgetInput } from "@/utils/money";

import { buildChange, type ChangeTarget, createProposeSchema, DEFAULT_EXPIRY_HOURS } from "./proposeSchema";

/** What to propose. The optional values prefill the form; the current values are read from the server. */
export interface ChangePrefill {
  campaignId: string;
  adSetId?: string | null;
  type: ChangeType;
  dailyBudgetMinor?: number;
  reason?: string;
  expiresInHours?: number;
}

function findTarget(campaign: CampaignDetail, { adSetId }: ChangePrefill): ChangeTarget | undefined {
  const item = adSetId ? campaign.adSets.find(({ id }) => id === adSetId) : campaign;
  return item && { ...item, unit: campaign.account };
}

export function useProposeForm(prefill: ChangePrefill) {
  const campaignQuery = useCampaignQuery(prefill.campaignId);
  const target = campaignQuery.data && findTarget(campaignQuery.data, prefill);
  const form = useForm({
    resolver: zodResolver(createProposeSchema(prefill.type, target)),
    // values, unlike defaultValues, lets the prefilled amount wait for the account's currency.
    values: {
      amount: target && prefill.dailyBudgetMinor ? formatBudgetInput(prefill.dailyBudgetMinor, target.unit) : "",
      reason: prefill.reason ?? "",
      expiresInHours: String(prefill.expiresInHours ?? DEFAULT_EXPIRY_HOURS),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const amountText = useWatch({ control: form.control, name: "amount" });
  const change = target && { ...buildChange(prefill.type, target, amountText), adSetId: prefill.adSetId };

  return { campaignQuery, target, form, change };
}
