import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useAdAccountsQuery } from "@/hooks/useAdAccounts";

import { listFaults } from "./groupAdAccounts";
import { ISSUE_DEFINITIONS } from "./issueDefinitions";

const MESSAGE_KEYS = {
  unreadable: "adAccountHealth.notices.unreadable",
  restricted: "adAccountHealth.notices.restricted",
  failing: "adAccountHealth.notices.failing",
} as const;

type AdAccountNoticeProps = {
  orgId: string;
  adAccountId: string;
  /** False inside a sheet, which would cover the opened screen. */
  hasLink?: boolean;
};

/** Warns, on a campaign or a proposal, that its ad account is unreadable, restricted or not updating. */
export function AdAccountNotice({ orgId, adAccountId, hasLink = true }: AdAccountNoticeProps) {
  const { t } = useTranslation();
  const adAccount = useAdAccountsQuery(orgId).data?.items.find(({ id }) => id === adAccountId);
  const fault = adAccount && listFaults(adAccount).at(0);
  if (!fault) return null;

  const { icon, title } = ISSUE_DEFINITIONS[fault.code];
  const link = { label: t("adAccountHealth.open"), onPress: () => router.push("/account-health") };
  return (
    <Notice
      tone="warning"
      icon={icon}
      title={t(title)}
      message={t(MESSAGE_KEYS[fault.severity])}
      action={hasLink ? link : undefined}
    />
  );
}
