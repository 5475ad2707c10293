import Building2 from "lucide-react-native/icons/building-2";
import Crown from "lucide-react-native/icons/crown";
import Globe from "lucide-react-native/icons/globe";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { IntroductionCard } from "@/components/ui/IntroductionCard";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useConsoleUrl } from "@/hooks/useOrganizations";
import type { Schemas } from "@/types/schemas";

export function SoleOwnerSteps({ organizations }: { organizations: Schemas["OrganizationReference"][] }) {
  const { t } = useTranslation();
  const consoleUrl = useConsoleUrl();
  return (
    <>
      <IntroductionCard
        icon={Crown}
        tone="warning"
        title={t("user.deletion.ownerTitle")}
        message={t("user.deletion.ownerMessage")}
      />
      <Section variant="group" title={t("user.deletion.ownedOrganizations")}>
        <ListCard>
          {organizations.map(({ id, name }) => (
            <ListRow key={id} icon={Building2} title={name} />
          ))}
        </ListCard>
      </Section>
      {!!consoleUrl && (
        <ListCard>
          <ListRow icon={Globe} tone="info" title={t("user.deletion.consoleTitle")}>
            <AppText variant="caption" color="secondary" selectable>
              {consoleUrl}
            </AppText>
          </ListRow>
        </ListCard>
      )}
    </>
  );
}
