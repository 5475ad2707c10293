import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui/SwitchRow";
import { showToast } from "@/components/ui/toast";
import { usePreferenceMutation } from "@/hooks/useNotifications";
import { getErrorMessage } from "@/services/apiError";
import type { NotificationPreference } from "@/services/notifications";
import { useIsOffline } from "@/stores/connectivityStore";

import { NOTIFICATION_KINDS } from "./notificationKinds";

export type Channel = "isPushEnabled" | "isMailEnabled";

/** The switch moves at once, and returns if the change is not saved. */
export function PreferenceRow({ preference, channel }: { preference: NotificationPreference; channel: Channel }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = usePreferenceMutation();
  const { icon, tone, preferenceTitle, preferenceDescription } = NOTIFICATION_KINDS[preference.kind];

  function savePreference(isEnabled: boolean): void {
    mutation.mutate(
      { kind: preference.kind, [channel]: isEnabled },
      {
        onError: (error) =>
          showToast({
            tone: "danger",
            title: t("notifications.preferences.saveFailed"),
            message: getErrorMessage(error),
          }),
      },
    );
  }

  return (
    <SwitchRow
      icon={icon}
      iconTone={tone}
      title={t(preferenceTitle)}
      subtitle={t(preferenceDescription)}
      value={(mutation.isPending ? mutation.variables : preference)[channel] === true}
      onValueChange={savePreference}
      isDisabled={isOffline}
    />
  );
}
