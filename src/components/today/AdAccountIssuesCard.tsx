import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeSyncError } from "@/components/adAccountHealth/describeSyncError";
import type { IssueGroup } from "@/components/adAccountHealth/groupAdAccounts";
import { ISSUE_DEFINITIONS } from "@/components/adAccountHealth/issueDefinitions";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { formatNumber } from "@/utils/numbers";
import { formatList } from "@/utils/text";

const MAX_NAME_COUNT = 2;

/** Lists the issues that the coverage count does not show. A closed account stays closed, so it gets no row. */
export function AdAccountIssuesCard({ issues }: { issues: IssueGroup[] }) {
  const { t } = useTranslation();
  const listedIssues = issues.filter(
    ({ severity, code }) => severity === "failing" || (severity === "restricted" && code !== "closed"),
  );
  if (listedIssues.length === 0) return null;

  function describeIssue({ severity, adAccounts }: IssueGroup): string {
    const names = formatList(adAccounts.slice(0, MAX_NAME_COUNT).map(({ name }) => name));
    const otherCount = adAccounts.length - MAX_NAME_COUNT;
    const subject = otherCount > 0 ? t("today.moreAdAccounts", { names, number: formatNumber(otherCount) }) : names;
    const { syncError } = adAccounts[0];
    return severity === "failing" && syncError ? `${subject}\n${describeSyncError(syncError)}` : subject;
  }

  return (
    <ListCard>
      {listedIssues.map((issue) => (
        <ListRow
          key={issue.code}
          icon={ISSUE_DEFINITIONS[issue.code].icon}
          tone="warning"
          title={t(ISSUE_DEFINITIONS[issue.code].title)}
          subtitle={describeIssue(issue)}
          onPress={() => router.push("/account-health")}
        />
      ))}
    </ListCard>
  );
}
