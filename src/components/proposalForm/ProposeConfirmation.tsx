import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { CHANGE_DEFINITIONS, describeChange } from "@/components/changes/changeDefinitions";
import { ChangeSummary } from "@/components/changes/ChangeSummary";
import type { BeforeAndAfter, ChangeConfirmationProps } from "@/components/changes/definitionTypes";
import type { NestedIds } from "@/components/changes/targets";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { i18n } from "@/locales/i18n";
import type { ChangeRequest, ChangeType } from "@/services/proposals";
import type { CurrencyUnit } from "@/utils/money";

export interface PendingConfirmation {
  request: ChangeRequest;
  /** Null if the question is the change type's own. */
  baselineChange: BeforeAndAfter | null;
}

export function describeBaselineChange(
  proposed: NestedIds & { type: ChangeType },
  { before, after }: BeforeAndAfter,
  unit: CurrencyUnit,
) {
  const change = describeChange({ ...proposed, before, after }, unit).sentence;
  return {
    title: i18n.t("proposalForm.baselineChanged.title"),
    message: i18n.t("proposalForm.baselineChanged.message", { change }),
  };
}

type ProposeConfirmationProps = PendingConfirmation & Omit<ChangeConfirmationProps, "change">;

/** The question before request is sent. It shows request itself, even if the target changes again meanwhile. */
export function ProposeConfirmation({ request, baselineChange, unit, ...handlers }: ProposeConfirmationProps) {
  const { t } = useTranslation();
  const { confirmation } = CHANGE_DEFINITIONS[request.type];
  if (!baselineChange) return confirmation && <confirmation.Dialog {...handlers} change={request} unit={unit} />;
  return (
    <ConfirmationDialog
      {...handlers}
      {...describeBaselineChange(request, baselineChange, unit)}
      icon={TriangleAlert}
      tone="warning"
      confirmLabel={t("proposalForm.baselineChanged.confirm")}
      cancelLabel={t("common.discard.cancel")}
    >
      <ChangeSummary change={describeChange(request, unit)} />
    </ConfirmationDialog>
  );
}
