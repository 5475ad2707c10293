import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "./ConfirmationDialog";

/** Asks before unsaved input is lost. Open while it is mounted. */
export function DiscardDialog({ onConfirm, onCancel }: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      icon={Trash2}
      tone="danger"
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
