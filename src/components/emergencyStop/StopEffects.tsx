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
    <Section variant="group" title={t("settings.stop.effects.title")}>
      <ListCard>
        <ListRow
          icon={Ban}
          tone="danger"
          title={t("settings.stop.effects.writesTitle")}
          subtitle={t("settings.stop.effects.writes")}
        />
        <ListRow
          icon={Megaphone}
          tone="warning"
          title={t("settings.stop.effects.adsTitle")}
          subtitle={t("settings.stop.effects.ads")}
        />
        <ListRow
          icon={Users}
          tone="info"
          title={t("settings.stop.effects.teamTitle")}
          subtitle={t("settings.stop.effects.team")}
        />
      </ListCard>
    </Section>
  );
}
