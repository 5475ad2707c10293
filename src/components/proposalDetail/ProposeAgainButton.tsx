import { differenceInHours } from "date-fns/differenceInHours";
import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import type { ChangePrefill } from "@/components/proposalForm/useProposeForm";
import { Button } from "@/components/ui/Button";
import type { Proposal } from "@/services/proposals";

/** Returns null for a plan, which has its own form. */
function buildPrefill({
  type,
  campaignId,
  adSetId,
  after,
  reason,
  createdAt,
  expiresAt,
}: Proposal): ChangePrefill | null {
  if (type === "campaign_plan" || campaignId === null) return null;
  const expiresInHours = Math.max(differenceInHours(expiresAt, createdAt, { roundingMethod: "round" }), 1);
  return { type, campaignId, adSetId, dailyBudgetMinor: after.dailyBudgetMinor, reason, expiresInHours };
}

export function ProposeAgainButton({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const prefill = buildPrefill(proposal);

  return (
    <>
      <Button
        size="large"
        icon={RotateCcw}
        label={t("proposalDetail.proposeAgain")}
        onPress={() => (prefill ? setIsOpen(true) : router.push(`/plans/new?copyOf=${proposal.id}`))}
      />
      {isOpen && prefill && (
        <ProposeSheet
          prefill={prefill}
          onClose={() => setIsOpen(false)}
          onProposed={({ id }) => router.replace(`/proposals/${id}`)}
        />
      )}
    </>
  );
}
