import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import type { CampaignDetail } from "@/services/campaigns";

import { READ_ONLY_REASON_KEYS } from "./budgetLabels";

const AD_ACCOUNT_REASONS: CampaignDetail["budgetReadOnlyReason"][] = ["account_unreadable", "account_restricted"];

/** The campaign's open proposals, and why its budget cannot be changed here. */
export function CampaignNotices({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation();
  const { openProposalIds, budgetReadOnlyReason } = campaign;
  // AdAccountNotice explains the ad account's state.
  const readOnlyReason = AD_ACCOUNT_REASONS.includes(budgetReadOnlyReason) ? null : budgetReadOnlyReason;

  function openProposals() {
    if (openProposalIds.length === 1) router.push(`/proposals/${openProposalIds[0]}`);
    else router.dismissTo("/approvals");
  }

  return (
    <>
      {openProposalIds.length > 0 && (
        <ListCard>
          <ListRow
            icon={Hourglass}
            title={t("campaignDetail.openProposals", { count: openProposalIds.length })}
            onPress={openProposals}
          />
        </ListCard>
      )}
      {readOnlyReason && <Notice tone="neutral" message={t(READ_ONLY_REASON_KEYS[readOnlyReason])} />}
    </>
  );
}
