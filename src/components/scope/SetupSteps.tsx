import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { HeroCard } from "@/components/ui/HeroCard";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { NumberedSteps } from "@/components/ui/NumberedSteps";
import { useConsoleUrl } from "@/hooks/useOrganizations";
import { useCurrentUser } from "@/stores/sessionStore";

const SETUP_TEXT_KEYS = {
  organization: {
    title: "scope.setup.organization.title",
    message: "scope.setup.organization.message",
    steps: ["scope.setup.openConsole", "scope.setup.organization.create", "scope.setup.connect"],
  },
  connection: {
    title: "scope.setup.connection.title",
    message: "scope.setup.connection.message",
    steps: [
      "scope.setup.connection.publishApp",
      "scope.setup.connection.createToken",
      "scope.setup.openConsole",
      "scope.setup.connect",
    ],
  },
} as const;

export function SetupSteps({ missing }: { missing: keyof typeof SETUP_TEXT_KEYS }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const address = useConsoleUrl() ?? t("scope.setup.unknownAddress");
  const { title, message, steps } = SETUP_TEXT_KEYS[missing];

  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="subtitle" role="heading" color="onGradient">
            {t(title)}
          </AppText>
          <AppText variant="callout" color="onGradientSecondary">
            {t(message, { email })}
          </AppText>
        </Column>
      </HeroCard>
      <Card>
        <NumberedSteps steps={steps.map((stepKey) => t(stepKey, { address }))} />
      </Card>
      <Notice tone="neutral" icon={MonitorSmartphone} message={t("scope.setup.webOnly")} />
    </>
  );
}
