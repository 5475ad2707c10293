import { router } from "expo-router";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";

import { AdAccountHealthRow } from "@/components/adAccountHealth/AdAccountHealthRow";
import { PendingInvitations } from "@/components/organizations/PendingInvitations";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { PageHeader } from "@/components/ui/PageHeader";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useCurrentOrganization, useInvitationsQuery, useOrganizationsQuery } from "@/hooks/useOrganizations";
import { useProfileQuery } from "@/hooks/useProfile";

import { ProfileHero } from "./ProfileHero";
import {
  EmergencyStopRow,
  ExternalChangesSettingsRow,
  FindingsSettingsRow,
  LanguageRow,
  MonthlyBudgetsSettingsRow,
  PreferencesLinkRow,
  ScopeRow,
} from "./settingsRows";
import { SignOutRow } from "./SignOutRow";
import { ThemeRow } from "./ThemeRow";

export function SettingsScreen() {
  const { t } = useTranslation();
  const queries = [useOrganizationsQuery(), useInvitationsQuery(), useProfileQuery()];
  const refetchQueries = () => Promise.all(queries.map((query) => query.refetch()));
  const organization = useCurrentOrganization();
  return (
    <Screen
      header={<PageHeader eyebrow={t("common.appName")} title={t("settings.title")} />}
      onRefresh={refetchQueries}
    >
      <ProfileHero organization={organization} />
      {organization?.perms.includes("stop") && (
        <Section variant="group" title={t("settings.groups.safety")}>
          <ListCard>
            <EmergencyStopRow organization={organization} />
          </ListCard>
        </Section>
      )}
      <PendingInvitations />
      <Section variant="group" title={t("settings.groups.workspace")}>
        <ListCard>
          <ScopeRow organization={organization} />
          <AdAccountHealthRow />
          <FindingsSettingsRow />
          <ExternalChangesSettingsRow />
          <MonthlyBudgetsSettingsRow />
        </ListCard>
      </Section>
      <Section variant="group" title={t("settings.groups.user")}>
        <ListCard>
          <ListRow
            icon={CircleUserRound}
            title={t("user.title")}
            subtitle={t("user.summary")}
            onPress={() => router.push("/account")}
          />
          <ListRow
            icon={MonitorSmartphone}
            tone="info"
            title={t("devices.title")}
            subtitle={t("devices.summary")}
            onPress={() => router.push("/devices")}
          />
          <PreferencesLinkRow />
          <LanguageRow />
          <ThemeRow />
        </ListCard>
      </Section>
      <ListCard>
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}
