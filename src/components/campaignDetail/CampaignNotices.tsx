import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import type { CampaignDetail } from "@/services/campaigns";

import { READ_ONLY_REASON_KEYS } from "./budgetLabels";

/** The campaign's open proposals, and why its budget cannot be changed here. */
export function CampaignNotices({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation();
  const { openProposalIds, account } = campaign;
  const readOnlyReason = account.readable ? campaign.budgetReadOnlyReason : "account_unreadable";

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
      {readOnlyReason && (
        <Notice tone={account.readable ? "neutral" : "warning"} message={t(READ_ONLY_REASON_KEYS[readOnlyReason])} />
      )}
    </>
  );
}
