import { type ComponentProps, useState } from "react";

import { DiscardDialog } from "./ConfirmationDialog";
import { Sheet } from "./Sheet";

type FormSheetProps = ComponentProps<typeof Sheet> & {
  /** Keeps the sheet open, so that the outcome of the request is seen. */
  isSubmitting?: boolean;
};

/** A `Sheet` that asks before it closes over unsaved input. */
export function FormSheet({ onClose, hasUnsavedInput, isSubmitting, ...sheetProps }: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (isSubmitting) return;
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} hasUnsavedInput={hasUnsavedInput || isSubmitting} onClose={requestClose} />
      {isConfirmingDiscard && <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />}
    </>
  );
}
