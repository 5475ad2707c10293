import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { formatPercent } from "@/utils/numbers";

export function BackfillCard({ progress }: { progress: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <TintedIcon icon={CloudDownload} size={36} />
        <Column gap="xxs" isFlexible>
          <AppText variant="calloutStrong">{t("today.backfill.title")}</AppText>
          <AppText variant="footnote" color="secondary">
            {t("today.backfill.message")}
          </AppText>
        </Column>
        <AppText variant="calloutStrong" color="primary" isTabular>
          {formatPercent(Math.floor(progress * 100) / 100)}
        </AppText>
      </Row>
      <ProgressBar fraction={progress} label={t("today.backfill.title")} />
    </Card>
  );
}
