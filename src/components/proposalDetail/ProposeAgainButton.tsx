import { differenceInHours } from "date-fns/differenceInHours";
import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { buildChangePrefill, type ChangePrefill } from "@/components/changes/changeDefinitions";
import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import { Button } from "@/components/ui/Button";
import type { Proposal } from "@/services/proposals";

/** Returns null for a plan, which has its own form. */
function buildPrefill(proposal: Proposal): ChangePrefill | null {
  const prefill = buildChangePrefill(proposal);
  const lifetimeHours = differenceInHours(proposal.expiresAt, proposal.createdAt, { roundingMethod: "round" });
  return prefill && { ...prefill, expiresInHours: Math.max(lifetimeHours, 1) };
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
