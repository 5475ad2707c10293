import Building2 from "lucide-react-native/icons/building-2";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { IntroductionCard, IntroductionCardSkeleton } from "@/components/ui/IntroductionCard";
import { ListCard } from "@/components/ui/ListCard";
import { PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { ListSkeleton } from "@/components/ui/skeletons";
import { showToast } from "@/components/ui/toast";
import { useAdAccountsQuery, useScopeAdAccounts } from "@/hooks/useAdAccounts";
import { useSyncMutation } from "@/hooks/useMetrics";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { useTheme } from "@/hooks/useTheme";
import { getErrorMessage } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";
import { useCurrentUser, useOrgId } from "@/stores/sessionStore";

import { AdAccountRows } from "./AdAccountRows";
import { groupAdAccounts } from "./groupAdAccounts";
import { IssueCard } from "./IssueCard";
import { summarizeHealth } from "./summarizeHealth";

const SKELETON = (
  <ListSkeleton rowCount={4}>
    <IntroductionCardSkeleton />
  </ListSkeleton>
);

function RequestSyncButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useSyncMutation();

  function requestSync() {
    mutation.mutate(undefined, {
      onSuccess: () =>
        showToast({
          tone: "info",
          title: t("adAccountHealth.checkAgain.started"),
          message: t("adAccountHealth.checkAgain.startedMessage"),
        }),
      onError: (error) =>
        showToast({ tone: "danger", title: t("adAccountHealth.checkAgain.failed"), message: getErrorMessage(error) }),
    });
  }

  return (
    <Button
      size="large"
      icon={RefreshCw}
      label={t("adAccountHealth.checkAgain.action")}
      isLoading={mutation.isPending}
      isDisabled={isOffline}
      onPress={requestSync}
    />
  );
}

/** Covers every account that the member may access, whatever the scope. */
export function AdAccountHealthScreen() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const userId = useCurrentUser().id;
  const query = useAdAccountsQuery(useOrgId());
  const scopeAdAccounts = useScopeAdAccounts();
  const header = (
    <PageHeader hasBackButton eyebrow={useCurrentOrganization()?.name} title={t("adAccountHealth.title")} />
  );

  if (!query.data?.items.length) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        {query.data ? (
          <EmptyState
            icon={Building2}
            title={t("adAccountHealth.empty.title")}
            message={t("adAccountHealth.empty.message")}
          />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )}
      </Screen>
    );
  }

  const { items, admins } = query.data;
  const groups = groupAdAccounts(items, query.dataUpdatedAt);
  const adminNames = admins.some(({ id }) => id === userId) ? [] : admins.map(({ name }) => name);
  // A requested sync covers only the scope.
  const hasFixableIssue = groupAdAccounts(scopeAdAccounts, query.dataUpdatedAt).issues.some(
    ({ fixer }) => fixer !== null,
  );

  return (
    <Screen header={header} footer={hasFixableIssue && <RequestSyncButton />} onRefresh={query.refetch}>
      <RefreshErrorNotice query={query} />
      <IntroductionCard {...summarizeHealth(groups)} />
      {groups.issues.map((group) => (
        <IssueCard key={group.code} group={group} adminNames={adminNames} />
      ))}
      {groups.healthyAdAccounts.length > 0 && (
        <Section variant="group" title={t("adAccountHealth.healthyAdAccounts")}>
          <ListCard>
            <AdAccountRows
              adAccounts={groups.healthyAdAccounts}
              trailing={<Icon icon={CircleCheck} size={20} color={tones.success.icon} />}
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
