import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { isOpenState } from "@/components/proposals/proposalStates";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Section } from "@/components/ui/Section";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { i18n } from "@/locales/i18n";
import type { PlanDetail } from "@/services/plans";
import type { ProposalDetail } from "@/services/proposals";
import { formatNumber } from "@/utils/numbers";

import { PlanCreatedCard } from "./PlanCreatedCard";
import { PlanSteps } from "./PlanSteps";

const FAILURE_KEYS = {
  platform_error: "plans.failure.platformError",
  outcome_unknown: "plans.failure.outcomeUnknown",
  app_not_published: "plans.failure.appNotPublished",
  writes_stopped: "plans.failure.writesStopped",
  access_lost: "plans.failure.accessLost",
  timed_out: "plans.failure.timedOut",
} as const;

type PlanOutcomeProps = { proposal: ProposalDetail; plan: PlanDetail };

function PlanProgress({ plan: { steps } }: Pick<PlanOutcomeProps, "plan">) {
  const { t } = useTranslation();
  const createdCount = steps.filter(({ status }) => status === "created").length;
  const progressText =
    createdCount === steps.length
      ? t("plans.progress.confirming")
      : t("plans.progress.step", { number: formatNumber(createdCount + 1), total: formatNumber(steps.length) });
  useAnnouncement(progressText);

  return (
    <Section title={t("plans.progress.title")}>
      <Card>
        <AppText variant="callout" color="secondary">
          {progressText}
        </AppText>
        <ProgressBar fraction={createdCount / steps.length} label={t("plans.progress.title")} />
        <PlanSteps steps={steps} />
      </Card>
    </Section>
  );
}

function describeFailure({ failureCode, failureMessage }: ProposalDetail): string {
  if (failureCode === "app_not_published") return i18n.t("plans.failure.publishApp");
  return failureMessage ?? i18n.t("plans.failure.message");
}

function PlanFailure({ proposal, plan: { steps } }: PlanOutcomeProps) {
  const { t } = useTranslation();
  const mayHaveCampaign = steps.some(
    ({ kind, status }) => kind === "campaign" && ["created", "unknown"].includes(status),
  );
  const adsManagerAction = {
    label: t("common.openAdsManager"),
    onPress: () => void openURL(proposal.adsManagerUrl),
  };

  return (
    <>
      <Notice
        tone="danger"
        title={t(FAILURE_KEYS[proposal.failureCode ?? "platform_error"])}
        message={describeFailure(proposal)}
        action={mayHaveCampaign ? adsManagerAction : undefined}
      />
      <Section title={t("plans.failure.inMeta")}>
        <Card>
          <AppText variant="callout" color="secondary">
            {mayHaveCampaign ? t("plans.failure.partialCampaign") : t("plans.failure.noCampaign")}
          </AppText>
          <PlanSteps steps={steps} />
        </Card>
      </Section>
    </>
  );
}

/** What an apply of the plan will do, is doing or has done in Meta. */
export function PlanOutcome({ proposal, plan }: PlanOutcomeProps) {
  const { t } = useTranslation();
  if (isOpenState(proposal.state)) return <Notice message={t("plans.startsPaused")} />;
  if (proposal.state === "applying") return <PlanProgress plan={plan} />;
  if (proposal.state === "failed") return <PlanFailure proposal={proposal} plan={plan} />;
  if (!plan.createdCampaignId) return null;
  return <PlanCreatedCard campaignId={plan.createdCampaignId} canProposeResume={plan.canProposeResume} />;
}
