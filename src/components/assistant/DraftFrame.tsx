import type { ReactNode } from "react";

import { describeChange } from "@/components/changes/changeDefinitions";
import { ChangeSummary } from "@/components/changes/ChangeSummary";
import { describeNestedTarget } from "@/components/changes/targets";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import type { Draft } from "@/services/assistant";
import type { CampaignPlan } from "@/services/plans";
import type { ProposalDetail } from "@/services/proposals";

import { PlanSummary } from "./PlanSummary";

type DraftFrameProps = {
  /** A draft, or the proposal that was sent from it. */
  change: Draft | ProposalDetail;
  plan?: CampaignPlan | null;
  badge: ReactNode;
  children: ReactNode;
};

export function DraftFrame({ change, plan, badge, children }: DraftFrameProps) {
  const nestedTarget = describeNestedTarget(change);

  return (
    <Card>
      <Column gap="md">
        <Column gap="xxs">
          <Row justify="space-between" isWrapping>
            <AppText variant="footnoteStrong" color="secondary">
              {change.account.name}
            </AppText>
            {badge}
          </Row>
          <AppText variant="heading">{change.campaign.name}</AppText>
          {nestedTarget && (
            <AppText variant="caption" color="secondary">
              {nestedTarget.name}
            </AppText>
          )}
        </Column>
        <ChangeSummary change={describeChange(change, change.account)} />
        {plan && <PlanSummary plan={plan} />}
        <AppText variant="callout" color="secondary">
          {change.reason}
        </AppText>
        {children}
      </Column>
    </Card>
  );
}
