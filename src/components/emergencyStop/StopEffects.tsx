import Ban from "lucide-react-native/icons/ban";
import Megaphone from "lucide-react-native/icons/megaphone";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

export function StopEffects() {
  const { t } = useTranslation();
  return (
    <Section variant="group" title={t("emergencyStop.effects.title")}>
      <ListCard>
        <ListRow
          icon={Ban}
          tone="danger"
          title={t("emergencyStop.effects.writesTitle")}
          subtitle={t("emergencyStop.effects.writes")}
        />
        <ListRow
          icon={Megaphone}
          tone="warning"
          title={t("emergencyStop.effects.adsTitle")}
          subtitle={t("emergencyStop.effects.ads")}
        />
        <ListRow
          icon={Users}
          tone="info"
          title={t("emergencyStop.effects.teamTitle")}
          subtitle={t("emergencyStop.effects.team")}
        />
      </ListCard>
    </Section>
  );
}
