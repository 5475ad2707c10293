import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { CHANGE_DEFINITIONS, type ChangePrefill } from "@/components/changes/changeDefinitions";
import type { ChangeFormOutput, ChangeFormValues } from "@/components/changes/definitionTypes";
import { findTarget } from "@/components/changes/targets";
import { useCampaignQuery } from "@/hooks/useCampaigns";

import { createProposeSchema, DEFAULT_EXPIRY_HOURS } from "./proposeSchema";

export function useProposeForm({
  type,
  targetIds,
  after = {},
  reason = "",
  expiresInHours = DEFAULT_EXPIRY_HOURS,
}: ChangePrefill) {
  const definition = CHANGE_DEFINITIONS[type];
  const campaignQuery = useCampaignQuery(targetIds.campaignId);
  const target = campaignQuery.data && findTarget(campaignQuery.data, targetIds);

  const form = useForm<ChangeFormValues, unknown, ChangeFormOutput>({
    resolver: zodResolver(createProposeSchema(definition, target)),
    // values, unlike defaultValues, lets a prefilled amount wait for the ad account's currency.
    values: { input: definition.buildInput(after, target?.unit), reason, expiresInHours: String(expiresInHours) },
    resetOptions: { keepDirtyValues: true },
  });

  const input = useWatch({ control: form.control, name: "input" });
  const change = target && { type, ...targetIds, ...definition.buildChange(input, target) };
  return { campaignQuery, target, form, change };
}
