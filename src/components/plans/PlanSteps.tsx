import Check from "lucide-react-native/icons/check";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import Minus from "lucide-react-native/icons/minus";
import Send from "lucide-react-native/icons/send";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import type { PlanStep } from "@/services/plans";
import { formatNumber } from "@/utils/numbers";

const KIND_KEYS = {
  image: "plans.steps.image",
  creative: "plans.steps.creative",
  campaign: "plans.steps.campaign",
  ad_set: "plans.steps.adSet",
  ad: "plans.ad.title",
} as const;

const STATUS_APPEARANCES = {
  not_sent: { icon: Minus, tone: "neutral", labelKey: "plans.stepStatus.notSent" },
  sending: { icon: Send, tone: "primary", labelKey: "plans.stepStatus.sending" },
  created: { icon: Check, tone: "success", labelKey: "plans.stepStatus.created" },
  refused: { icon: X, tone: "danger", labelKey: "plans.stepStatus.refused" },
  unknown: { icon: CircleHelp, tone: "warning", labelKey: "plans.stepStatus.unknown" },
} as const;

/** One row per request to Meta, with the id of each object that can be searched in Ads Manager. */
export function PlanSteps({ steps }: { steps: PlanStep[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {steps.map(({ kind, adIndex, status, externalId }) => {
        const { icon, tone, labelKey } = STATUS_APPEARANCES[status];
        return (
          <Row key={`${kind}-${adIndex}`} accessible gap="md">
            <TintedIcon icon={icon} tone={tone} size={28} shape="circle" />
            <Column gap="xxs" isFlexible>
              <AppText variant="calloutStrong">{t(KIND_KEYS[kind], { number: formatNumber(adIndex + 1) })}</AppText>
              {externalId !== null && kind !== "image" && kind !== "creative" && (
                <AppText variant="footnote" color="secondary" selectable>
                  {t("plans.steps.id", { id: externalId })}
                </AppText>
              )}
            </Column>
            <AppText variant="footnoteStrong" color={tone === "neutral" ? "secondary" : tone}>
              {t(labelKey)}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}
