import { useTranslation } from "react-i18next";

import { describeNestedTarget } from "@/components/changes/targets";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { ValueChange } from "@/components/ui/ValueChange";
import type { ExternalChange } from "@/services/oversight";

import { describeExternalChange } from "./describeExternalChange";

/** An external change without actions, for a ListCard on a screen that names its campaign. */
export function ExternalChangeHistoryRow({ change }: { change: ExternalChange }) {
  const { t } = useTranslation();
  const { icon, title, before, after, sentence, attribution } = describeExternalChange(change);

  return (
    <ListRow icon={icon} tone="warning" title={title} subtitle={describeNestedTarget(change)?.caption}>
      <Row justify="space-between" isWrapping>
        <ValueChange before={before} after={after} sentence={sentence} variant="value" />
        <Badge tone="warning" label={t("externalChanges.badge")} />
      </Row>
      <AppText variant="footnote" color="secondary">
        {attribution}
      </AppText>
    </ListRow>
  );
}
