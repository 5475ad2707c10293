import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { getErrorMessage, isTransportError } from "@/services/apiError";

type CommandFailureNoticeProps = {
  error: unknown;
  /** The response was lost, and the proposal could not be read since. */
  isOutcomeUnknown: boolean;
  onCheckAgain: () => void;
};

export function CommandFailureNotice({ error, isOutcomeUnknown, onCheckAgain }: CommandFailureNoticeProps) {
  const { t } = useTranslation();
  if (isOutcomeUnknown) {
    return (
      <Notice
        tone="warning"
        isAnnounced
        title={t("proposals.outcomeUnknown.title")}
        message={t("proposals.outcomeUnknown.message")}
        action={{ label: t("proposals.outcomeUnknown.check"), onPress: onCheckAgain }}
      />
    );
  }
  return <Notice tone="danger" message={isTransportError(error) ? t("proposals.unchanged") : getErrorMessage(error)} />;
}
