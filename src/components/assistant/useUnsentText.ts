import { useEffect, useState } from "react";

import { useDeviceServices } from "@/device/DeviceServices";
import { readUnsentText, storeUnsentText } from "@/services/unsentText";
import { useOrgId, useSessionStore } from "@/stores/sessionStore";

/** The composer's text, which survives a restart. The caller remounts when the organization changes. */
export function useUnsentText() {
  const { reportError } = useDeviceServices();
  const userId = useSessionStore((state) => state.user?.id);
  const orgId = useOrgId();
  // Null until the stored text is read or the user types.
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    if (!userId) return;
    readUnsentText(userId, orgId).then((storedText) => setText((current) => current ?? storedText), reportError);
  }, [userId, orgId, reportError]);
  useEffect(() => {
    if (userId && text !== null) storeUnsentText(userId, orgId, text).catch(reportError);
  }, [userId, orgId, text, reportError]);

  return [text ?? "", setText] as const;
}
