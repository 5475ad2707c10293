import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { HeroCard } from "@/components/ui/HeroCard";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { radii } from "@/constants/theme";
import { useDeviceServices } from "@/device/DeviceServicesContext";
import { createThemedStyles } from "@/hooks/useTheme";
import { useCurrentUser } from "@/stores/sessionStore";
import { formatNumber } from "@/utils/numbers";

const SETUP_TEXT_KEYS = {
  organization: {
    title: "scope.setup.organization.title",
    message: "scope.setup.organization.message",
    steps: ["scope.setup.openConsole", "scope.setup.organization.create", "scope.setup.connect"],
  },
  connection: {
    title: "scope.setup.connection.title",
    message: "scope.setup.connection.message",
    steps: ["scope.setup.connection.createToken", "scope.setup.openConsole", "scope.setup.connect"],
  },
} as const;

export function SetupSteps({ missing }: { missing: keyof typeof SETUP_TEXT_KEYS }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = useCurrentUser();
  const address = `${useDeviceServices().apiUrl}/console`;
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
        <Column role="list" gap="lg">
          {steps.map((stepKey, index) => (
            <Row key={stepKey} role="listitem" gap="md" align="flex-start">
              <View style={styles.number}>
                <AppText variant="captionStrong" color="primary">
                  {formatNumber(index + 1)}
                </AppText>
              </View>
              <AppText selectable style={styles.text}>
                {t(stepKey, { address })}
              </AppText>
            </Row>
          ))}
        </Column>
      </Card>
      <Notice tone="neutral" icon={MonitorSmartphone} message={t("scope.setup.webOnly")} />
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: tones.primary.iconFill,
  },
  text: { flex: 1, paddingTop: 3 },
}));
