import LockOpen from "lucide-react-native/icons/lock-open";
import OctagonPause from "lucide-react-native/icons/octagon-pause";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { ListCard } from "@/components/ui/ListCard";
import { Notice } from "@/components/ui/Notice";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useDeviceCheck } from "@/components/ui/useDeviceCheck";
import { useDeviceServices } from "@/device/DeviceServices";
import { useAnnouncement } from "@/hooks/useAccessibility";
import { useWriteStopMutation } from "@/hooks/useOrganizations";
import { getErrorMessage } from "@/services/apiError";
import type { Organization, StopRequest } from "@/services/organizations";

import { WritesInFlight } from "./WritesInFlight";

const ENABLE_TEXT_KEYS = {
  title: "emergencyStop.enable.title",
  message: "emergencyStop.enable.message",
  confirm: "emergencyStop.enable.confirm",
  prompt: "emergencyStop.enable.prompt",
  done: "emergencyStop.enable.done",
  failed: "emergencyStop.enable.failed",
} as const;

const LIFT_TEXT_KEYS = {
  title: "emergencyStop.lift.title",
  message: "emergencyStop.lift.message",
  confirm: "emergencyStop.lift.confirm",
  prompt: "emergencyStop.lift.prompt",
  done: "emergencyStop.lift.done",
  failed: "emergencyStop.lift.failed",
} as const;

const getTextKeys = ({ writeStopped }: StopRequest) => (writeStopped ? ENABLE_TEXT_KEYS : LIFT_TEXT_KEYS);

export function StopControl({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const runWithDeviceCheck = useDeviceCheck();
  const writeStop = useWriteStopMutation(organization.id);
  // Built when the dialog opens, so that confirming cannot lift a newer stop that arrives meanwhile.
  const [request, setRequest] = useState<StopRequest | null>(null);
  useAnnouncement(writeStop.isSuccess ? t(getTextKeys(writeStop.variables).done) : undefined);
  // A later read can show that a request without an answer did take effect.
  const isFailureCurrent = writeStop.isError && writeStop.variables.writeStopped !== organization.writeStopped;

  function openConfirmation(writeStopped: boolean) {
    setRequest(writeStopped ? { writeStopped } : { writeStopped, stoppedAt: organization.stoppedAt });
  }

  function sendRequest(confirmedRequest: StopRequest) {
    writeStop.mutate(confirmedRequest, {
      onSettled: (_result, error) => {
        playHaptic(error ? "error" : "success");
        setRequest(null);
      },
    });
  }

  return (
    <>
      {isFailureCurrent && (
        <Notice
          tone="danger"
          title={t(getTextKeys(writeStop.variables).failed)}
          message={getErrorMessage(writeStop.error)}
        />
      )}
      <ListCard>
        <SwitchRow
          tone="danger"
          title={t("emergencyStop.toggle")}
          subtitle={t("emergencyStop.toggleHint", { organization: organization.name })}
          value={organization.writeStopped}
          onValueChange={openConfirmation}
        />
      </ListCard>
      {organization.writeStopped && writeStop.data && <WritesInFlight proposals={writeStop.data.writesInFlight} />}
      {request && (
        <ConfirmationDialog
          icon={request.writeStopped ? OctagonPause : LockOpen}
          tone={request.writeStopped ? "danger" : "primary"}
          title={t(getTextKeys(request).title)}
          message={t(getTextKeys(request).message, { organization: organization.name })}
          confirmLabel={t(getTextKeys(request).confirm)}
          isPending={writeStop.isPending}
          onConfirm={() => runWithDeviceCheck(t(getTextKeys(request).prompt), () => sendRequest(request))}
          onCancel={() => setRequest(null)}
        >
          {request.writeStopped && <Notice tone="warning" title={t("emergencyStop.enable.warning")} />}
        </ConfirmationDialog>
      )}
    </>
  );
}
