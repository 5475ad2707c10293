import type { ReactNode } from "react";

import { ChangeSummary } from "@/components/changes/ChangeSummary";
import { describeChange } from "@/components/changes/describeChange";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import type { Draft } from "@/services/assistant";
import type { CampaignPlan } from "@/services/plans";

import { PlanSummary } from "./PlanSummary";

type DraftFrameProps = {
  /** A draft, or the proposal that was sent from it. */
  change: Pick<Draft, "account" | "campaign" | "adSet" | "adSetId" | "type" | "before" | "after" | "reason">;
  plan?: CampaignPlan | null;
  badge: ReactNode;
  children: ReactNode;
};

export function DraftFrame({ change, plan, badge, children }: DraftFrameProps) {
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
          {change.adSet && (
            <AppText variant="caption" color="secondary">
              {change.adSet.name}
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
