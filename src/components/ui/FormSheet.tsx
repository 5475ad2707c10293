import Trash2 from "lucide-react-native/icons/trash-2";
import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "./ConfirmationDialog";
import { Sheet } from "./Sheet";

type FormSheetProps = ComponentProps<typeof Sheet> & {
  /** Keeps the sheet open, so that the outcome of the request is seen. */
  isSubmitting?: boolean;
};

/** A `Sheet` that asks before it closes over unsaved input. */
export function FormSheet({ onClose, hasUnsavedInput, isSubmitting, ...sheetProps }: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (isSubmitting) return;
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} hasUnsavedInput={hasUnsavedInput || isSubmitting} onClose={requestClose} />
      {isConfirmingDiscard && (
        <ConfirmationDialog
          icon={Trash2}
          tone="danger"
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
