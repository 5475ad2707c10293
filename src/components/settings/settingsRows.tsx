import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Building2 from "lucide-react-native/icons/building-2";
import Languages from "lucide-react-native/icons/languages";
import OctagonPause from "lucide-react-native/icons/octagon-pause";
import Radar from "lucide-react-native/icons/radar";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LanguageSheet } from "@/components/language/LanguageSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useLanguage } from "@/hooks/useLanguage";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { LANGUAGES } from "@/locales/languages";
import type { Organization } from "@/services/organizations";
import { joinDetails } from "@/utils/text";

export function EmergencyStopRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={OctagonPause}
      tone="danger"
      title={t("emergencyStop.title")}
      subtitle={organization.writeStopped ? t("emergencyStop.summaryOn") : t("emergencyStop.summaryOff")}
      onPress={() => router.push("/emergency-stop")}
    />
  );
}

export function ScopeRow({ organization }: { organization: Organization | undefined }) {
  const { t } = useTranslation();
  const adAccountSummary = organization?.scopeAccountIds
    ? t("settings.scope.adAccountCount", { count: organization.scopeAccountIds.length })
    : t("settings.scope.allAdAccounts");
  return (
    <ListRow
      icon={Building2}
      title={t("settings.scope.title")}
      subtitle={organization && joinDetails(organization.name, adAccountSummary)}
      onPress={() => router.push("/scope")}
    />
  );
}

/** Leads to the snoozed findings when no other is left, and Today therefore hides its card. */
export function FindingsSettingsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Radar}
      tone="warning"
      title={t("findings.title")}
      subtitle={t("findings.settingsSummary")}
      onPress={() => router.push("/findings")}
    />
  );
}

export function ExternalChangesSettingsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ShieldAlert}
      tone="info"
      title={t("externalChanges.title")}
      subtitle={t("externalChanges.settingsSummary")}
      onPress={() => router.push("/external-changes")}
    />
  );
}

export function MonthlyBudgetsSettingsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Wallet}
      tone="success"
      title={t("monthlyBudgets.title")}
      subtitle={t("monthlyBudgets.settingsSummary")}
      onPress={() => router.push("/monthly-budgets")}
    />
  );
}

/** The row in Settings. */
export function PreferencesLinkRow() {
  const { t } = useTranslation();
  const { permission = "granted" } = useNotificationPermission();
  return (
    <ListRow
      icon={Bell}
      tone="warning"
      title={t("notifications.title")}
      subtitle={permission === "granted" ? t("notifications.preferences.summary") : t("notifications.permission.off")}
      onPress={() => router.push("/notification-preferences")}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        tone="success"
        title={t("language.title")}
        subtitle={LANGUAGES[language].name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
