import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ListSkeleton } from "@/components/ui/skeletons";
import { StatusTabs } from "@/components/ui/StatusTabs";
import { usePreferencesQuery } from "@/hooks/useNotifications";
import { useCurrentUser } from "@/stores/sessionStore";

import { isKnownKind } from "./notificationKinds";
import { PermissionNotice } from "./PermissionNotice";
import { type Channel, PreferenceRow } from "./PreferenceRow";

export function PreferencesScreen() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const [channel, setChannel] = useState<Channel>("isPushEnabled");
  const query = usePreferencesQuery();
  const preferences = query.data?.filter((preference) => isKnownKind(preference.kind) && preference[channel] !== null);
  const isPush = channel === "isPushEnabled";

  const tabs = [
    { value: "isPushEnabled", label: t("notifications.preferences.push") },
    { value: "isMailEnabled", label: t("notifications.preferences.mail") },
  ] as const;

  return (
    <Screen
      header={<PageHeader hasBackButton eyebrow={t("settings.title")} title={t("notifications.title")} />}
      toolbar={<StatusTabs label={t("notifications.title")} tabs={tabs} value={channel} onChange={setChannel} />}
      onRefresh={query.refetch}
    >
      <RefreshErrorNotice query={query} />
      {isPush && <PermissionNotice />}
      <AppText variant="caption" color="secondary">
        {isPush ? t("notifications.preferences.pushNote") : t("notifications.preferences.mailNote", { email })}
      </AppText>
      {preferences ? (
        <ListCard>
          {preferences.map((preference) => (
            <PreferenceRow key={`${channel}:${preference.kind}`} preference={preference} channel={channel} />
          ))}
        </ListCard>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={8} />} />
      )}
    </Screen>
  );
}
