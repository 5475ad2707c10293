import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const STEPS = [
  { step: "organization", labelKey: "scope.steps.organization" },
  { step: "businessManager", labelKey: "scope.steps.businessManager" },
  { step: "adAccounts", labelKey: "scope.steps.adAccounts" },
] as const;

export type ScopeStep = (typeof STEPS)[number]["step"];

/** Shows the three steps. A completed step can be pressed to return to it. */
export function StepIndicator({ step, onChangeStep }: { step: ScopeStep; onChangeStep: (step: ScopeStep) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.findIndex((candidate) => candidate.step === step);

  return (
    <Row align="flex-start">
      {STEPS.map(({ step: target, labelKey }, index) => (
        <Touchable
          key={target}
          label={t("scope.steps.label", { number: index + 1, total: STEPS.length, name: t(labelKey) })}
          aria-selected={index === currentIndex}
          disabled={index >= currentIndex}
          onPress={() => onChangeStep(target)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText
            variant="footnoteStrong"
            color={index < currentIndex ? "primary" : index === currentIndex ? "default" : "secondary"}
          >
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  step: { flex: 1, gap: spacing.sm, justifyContent: "flex-start", paddingTop: spacing.sm },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: tones.primary.solid },
}));
