import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { useExternalChangesQuery } from "@/hooks/useOversight";
import { formatNumber } from "@/utils/numbers";

import { ExternalChangeRow } from "./ExternalChangeRow";
import { useExternalChangeActions } from "./useExternalChangeActions";

const ROW_COUNT = 2;

/** The latest unacknowledged changes in scope, or of campaignId. It is hidden while there are none. */
export function ExternalChangesSection({ campaignId }: { campaignId?: string }) {
  const { t } = useTranslation();
  const query = useExternalChangesQuery({ state: "open", campaignId, limit: ROW_COUNT });
  const { handlers, revertSheet } = useExternalChangeActions();
  const total = formatNumber(query.data?.pages[0].openCount ?? 0);
  const listAction = {
    label: t("externalChanges.seeAll", { total }),
    onPress: () => router.push("/external-changes"),
  };
  const hasListAction = !campaignId || query.hasNextPage;

  return (
    <>
      <SectionErrorNotice query={query} title={t("externalChanges.loadFailed")} />
      {!!query.items?.length && (
        <Section title={t("externalChanges.title")} action={hasListAction ? listAction : undefined}>
          <ListCard>
            {query.items.map((change) => (
              <ExternalChangeRow
                key={change.id}
                change={change}
                handlers={handlers}
                isOnCampaignScreen={!!campaignId}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {revertSheet}
    </>
  );
}
