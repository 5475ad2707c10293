import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/layout";
import { MetricTile } from "@/components/ui/MetricTile";
import { useProposalCountsQuery } from "@/hooks/useProposals";
import { formatNumber, MISSING_VALUE } from "@/utils/numbers";

const SHORTCUTS = [
  { tab: "waiting", countName: "waiting", labelKey: "today.waiting", icon: Hourglass, tone: "warning" },
  { tab: "to_apply", countName: "toApply", labelKey: "today.toApply", icon: Send, tone: "primary" },
] as const;

export function DecisionShortcuts() {
  const { t } = useTranslation();
  const counts = useProposalCountsQuery().data;
  return (
    <Row gap="md" align="stretch">
      {SHORTCUTS.map(({ tab, countName, labelKey, icon, tone }) => (
        <MetricTile
          key={tab}
          icon={icon}
          tone={counts?.[countName] ? tone : "neutral"}
          label={t(labelKey)}
          value={counts ? formatNumber(counts[countName]) : MISSING_VALUE}
          trailing={<Icon icon={ChevronRight} isDirectional />}
          onPress={() => router.navigate({ pathname: "/approvals", params: { tab } })}
        />
      ))}
    </Row>
  );
}
