import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import type { Schemas } from "@/types/schemas";

/** The writes that were sent before the stop and are not confirmed yet; null if they are unknown. */
export function WritesInFlight({ proposals }: { proposals: Schemas["Proposal"][] | null }) {
  const { t } = useTranslation();
  if (proposals === null) return <Notice tone="warning" message={t("emergencyStop.inFlight.message")} />;
  if (proposals.length === 0) return null;
  return (
    <Column>
      <Notice
        tone="warning"
        title={t("emergencyStop.inFlight.title", { count: proposals.length })}
        message={t("emergencyStop.inFlight.message")}
        isAnnounced
      />
      <ListCard>
        {proposals.map(({ id, campaign, account }) => (
          <ListRow key={id} icon={Send} tone="warning" title={campaign.name} subtitle={account.name} />
        ))}
      </ListCard>
    </Column>
  );
}
