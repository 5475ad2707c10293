import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProposeSheet } from "@/components/proposalForm/ProposeSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useIsOffline } from "@/stores/connectivityStore";

export function PlanCreatedCard({ campaignId, canProposeResume }: { campaignId: string; canProposeResume: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isProposing, setIsProposing] = useState(false);

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <TintedIcon icon={CircleCheck} tone="success" />
        <Column gap="xxs" isFlexible>
          <AppText variant="heading">{t("plans.created.title")}</AppText>
          <AppText variant="callout" color="secondary">
            {canProposeResume ? t("plans.created.paused") : t("plans.created.message")}
          </AppText>
        </Column>
      </Row>
      <Column>
        {canProposeResume && (
          <Button
            icon={Play}
            label={t("plans.created.proposeResume")}
            isDisabled={isOffline}
            onPress={() => setIsProposing(true)}
          />
        )}
        <Button
          variant="secondary"
          label={t("proposalDetail.openCampaign")}
          onPress={() => router.push(`/campaigns/${campaignId}`)}
        />
      </Column>
      {isProposing && (
        <ProposeSheet
          prefill={{ type: "resume", targetIds: { campaignId } }}
          onClose={() => setIsProposing(false)}
          onProposed={({ id }) => router.push(`/proposals/${id}`)}
        />
      )}
    </Card>
  );
}
