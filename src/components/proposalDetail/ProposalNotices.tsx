import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { AdAccountNotice } from "@/components/adAccountHealth/AdAccountNotice";
import { isOpenState } from "@/components/proposals/proposalStates";
import { SpendWarning } from "@/components/proposals/SpendWarning";
import { Notice, type NoticeProps } from "@/components/ui/Notice";
import { i18n } from "@/locales/i18n";
import type { ProposalDetail } from "@/services/proposals";
import { useCurrentUser } from "@/stores/sessionStore";
import { getUserName } from "@/utils/text";

function describeFailure({ failureCode, failureMessage }: ProposalDetail): NoticeProps {
  if (failureCode === "outcome_unknown") {
    return {
      title: i18n.t("proposalDetail.notice.unconfirmed.title"),
      message: i18n.t("proposalDetail.notice.unconfirmed.message"),
    };
  }
  return {
    title: i18n.t("proposalDetail.notice.failed.title"),
    message: failureMessage ?? i18n.t("proposalDetail.notice.failed.message"),
  };
}

/** Explains a state that needs more than its badge. */
function describeState(proposal: ProposalDetail, userId: string): NoticeProps | null {
  const { t } = i18n;
  if (proposal.waitingFor === "approver_access") return { tone: "warning", message: t("errors.approval_revoked") };
  // PlanOutcome explains these states step by step.
  if (proposal.plan && ["applying", "failed"].includes(proposal.state)) return null;
  switch (proposal.state) {
    case "waiting": {
      const needsOtherApprover = proposal.proposedBy.id === userId && !proposal.allowedActions.includes("approve");
      return needsOtherApprover ? { message: t("proposalDetail.notice.ownProposal") } : null;
    }
    case "applying":
      return { title: t("proposalDetail.notice.applying.title"), message: t("proposalDetail.notice.applying.message") };
    case "rejected":
      return {
        tone: "neutral",
        title: t("proposalDetail.timeline.rejected", { name: proposal.decidedBy && getUserName(proposal.decidedBy) }),
        message: proposal.decisionNote ?? undefined,
      };
    case "failed":
      return { tone: "danger", ...describeFailure(proposal) };
    case "expired":
      return { tone: "neutral", message: t("proposalDetail.notice.expired") };
    case "out_of_date":
      return { tone: "warning", message: t("proposalDetail.notice.outOfDate") };
    default:
      return null;
  }
}

export function ProposalNotices({ proposal, mayStillSpend }: { proposal: ProposalDetail; mayStillSpend: boolean }) {
  const { t } = useTranslation();
  const stateNotice = describeState(proposal, useCurrentUser().id);
  const adsManagerAction = {
    label: t("common.openAdsManager"),
    onPress: () => void openURL(proposal.adsManagerUrl),
  };
  const isUnconfirmed = proposal.failureCode === "outcome_unknown";

  return (
    <>
      {isOpenState(proposal.state) && <AdAccountNotice orgId={proposal.orgId} adAccountId={proposal.adAccountId} />}
      {stateNotice && (
        <Notice {...stateNotice} action={isUnconfirmed && !mayStillSpend ? adsManagerAction : undefined} />
      )}
      {mayStillSpend && <SpendWarning proposal={proposal} adsManagerUrl={proposal.adsManagerUrl} />}
    </>
  );
}
