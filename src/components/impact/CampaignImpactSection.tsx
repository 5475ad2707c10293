import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { describeNestedTarget } from "@/components/changes/targets";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { useCampaignImpactsQuery } from "@/hooks/useMetrics";
import type { ChangeImpact } from "@/services/metrics";
import { formatDateTime } from "@/utils/dates";
import { joinLabels } from "@/utils/text";

import { ImpactChecks } from "./ImpactChecks";

function AppliedChangeRow({ impact }: { impact: ChangeImpact }) {
  const { t } = useTranslation();
  const change = describeChange(impact, impact.account);
  return (
    <ListCard>
      <ListRow
        icon={change.icon}
        tone={change.tone}
        title={change.sentence}
        subtitle={joinLabels(
          describeNestedTarget(impact)?.name,
          t("impact.appliedAt", { time: formatDateTime(impact.appliedAt) }),
        )}
        onPress={() => router.push(`/proposals/${impact.proposalId}`)}
      />
    </ListCard>
  );
}

/** Hidden until a change to the campaign has been applied. */
export function CampaignImpactSection({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation();
  const query = useCampaignImpactsQuery(campaignId);
  if (!query.items?.length) return <SectionErrorNotice query={query} title={t("impact.loadFailed")} />;

  return (
    <Section title={t("impact.title")}>
      <Column gap="lg">
        {query.items.map((impact) => (
          <Column key={impact.proposalId} gap="md">
            <AppliedChangeRow impact={impact} />
            <ImpactChecks impact={impact} />
          </Column>
        ))}
      </Column>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={query.isFetchNextPageError ? t("common.retryNextPage") : t("impact.showEarlier")}
          isLoading={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </Section>
  );
}
