import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useCurrentOrganization, useOrganizationsQuery } from "@/hooks/useOrganizations";
import { i18n } from "@/locales/i18n";
import { ApiError, getErrorMessage, hasErrorCode, isTransportError } from "@/services/apiError";
import type { ProposalState } from "@/services/proposals";

import { ApplyRefusalNotice } from "./ApplyRefusalNotice";
import { STATE_APPEARANCES } from "./proposalStates";

export const describeSupersededCommand = (newState: ProposalState): string =>
  i18n.t("proposals.superseded", { state: i18n.t(STATE_APPEARANCES[newState].labelKey) });

/** Shows a writes_stopped refusal until a later read of the organization finds the stop lifted. */
function StopRefusalNotice({ error }: { error: unknown }) {
  const { dataUpdatedAt } = useOrganizationsQuery();
  const organization = useCurrentOrganization();
  const [initialUpdatedAt] = useState(dataUpdatedAt);
  const isLifted = dataUpdatedAt !== initialUpdatedAt && !organization?.writeStopped;
  return !isLifted && <Notice tone="danger" message={getErrorMessage(error)} />;
}

type CommandFailureNoticeProps = {
  error: unknown;
  /** The state that something else has given the proposal since the command was sent. */
  newState?: ProposalState | null;
  /** An apply was refused, and the proposal is still approved. */
  isApprovalKept?: boolean;
  /** The response was lost, and the proposal could not be read since. */
  isOutcomeUnknown: boolean;
  onCheckAgain: () => void;
};

export function CommandFailureNotice({
  error,
  newState,
  isApprovalKept,
  isOutcomeUnknown,
  onCheckAgain,
}: CommandFailureNoticeProps) {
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
  if (newState) return <Notice tone="danger" message={describeSupersededCommand(newState)} />;
  if (hasErrorCode(error, "writes_stopped")) return <StopRefusalNotice error={error} />;
  if (isApprovalKept && error instanceof ApiError) return <ApplyRefusalNotice error={error} />;
  return <Notice tone="danger" message={isTransportError(error) ? t("proposals.unchanged") : getErrorMessage(error)} />;
}
