import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { i18n } from "@/locales/i18n";
import type { Batch } from "@/services/batches";

import { countProgress, describeProgress } from "./describeBatch";

function describeStatus(batch: Batch, problemCount: number) {
  const { t } = i18n;
  const { action, finishedAt, skippedCount } = batch;
  const { doneCount, totalCount } = countProgress(batch);
  if (!finishedAt) return { icon: Hourglass, tone: "primary", message: t("batches.progress.continues") } as const;
  if (problemCount > 0) {
    const message = t("batches.progress.problems", { count: problemCount });
    return { icon: TriangleAlert, tone: "warning", message } as const;
  }
  if (doneCount < totalCount) {
    return { icon: Hourglass, tone: "info", message: t("proposalDetail.notice.applying.message") } as const;
  }
  if (skippedCount > 0) {
    return {
      icon: CircleCheck,
      tone: "success",
      message: t("batches.progress.skipped", { count: skippedCount }),
    } as const;
  }
  const message = action === "apply" ? t("batches.progress.allApplied") : t("batches.progress.allApproved");
  return { icon: CircleCheck, tone: "success", message } as const;
}

export function BatchHero({ batch, problemCount }: { batch: Batch; problemCount: number }) {
  const { t } = useTranslation();
  const { icon, tone, message } = describeStatus(batch, problemCount);
  const title = describeProgress(batch);
  useAnnouncement(batch.finishedAt ? title : undefined);

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <TintedIcon icon={icon} tone={tone} shape="circle" />
        <Column gap="xxs" isFlexible>
          <AppText variant="subtitle" isTabular>
            {title}
          </AppText>
          <AppText variant="callout" color="secondary">
            {message}
          </AppText>
        </Column>
      </Row>
      <ProgressBar
        fraction={countProgress(batch).fraction}
        tone={batch.finishedAt ? "success" : "primary"}
        label={t("batches.progress.label")}
      />
    </Card>
  );
}
