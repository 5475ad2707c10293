import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { formatBadgeCount } from "@/components/ui/CountBadge";
import { ListCard } from "@/components/ui/ListCard";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { Section } from "@/components/ui/Section";
import { useFindingsQuery } from "@/hooks/useFindings";

import { FindingRow } from "./FindingRow";
import { useFindingActions } from "./useFindingActions";

const TODAY_ROW_COUNT = 3;
const MAX_PAGE_SIZE = 200;

/** The most urgent findings in scope, or every finding of campaignId. It is hidden while there are none. */
export function FindingsSection({ campaignId }: { campaignId?: string }) {
  const { t } = useTranslation();
  const query = useFindingsQuery(
    campaignId ? { state: "all", campaignId, limit: MAX_PAGE_SIZE } : { state: "active", limit: TODAY_ROW_COUNT },
  );
  const { handlers, sheets } = useFindingActions();
  const total = formatBadgeCount(query.data?.pages[0].activeCount ?? 0);
  const listAction = { label: t("findings.seeAll", { total }), onPress: () => router.push("/findings") };

  return (
    <>
      <SectionErrorNotice query={query} title={t("findings.loadFailed")} />
      {!!query.items?.length && (
        <Section title={t("findings.title")} action={campaignId ? undefined : listAction}>
          <ListCard>
            {query.items.map((finding) => (
              <FindingRow key={finding.id} finding={finding} handlers={handlers} isOnCampaignScreen={!!campaignId} />
            ))}
          </ListCard>
        </Section>
      )}
      {sheets}
    </>
  );
}
