import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/layout";
import { Eyebrow, PageHeader } from "@/components/ui/PageHeader";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import { MAX_FONT_SCALE, typography } from "@/constants/typography";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { useTheme } from "@/hooks/useTheme";

function ScopeButton({ organizationName, accountCount }: { organizationName: string; accountCount?: number }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const label =
    accountCount === undefined ? t("scope.allAdAccounts") : t("scope.adAccountCount", { count: accountCount });

  return (
    <Touchable
      label={t("scope.change", { scope: label })}
      accessibilityValue={{ text: organizationName }}
      onPress={() => router.push("/scope")}
      style={styles.button}
    >
      <Row gap="xxs">
        <Eyebrow style={styles.organization}>{organizationName}</Eyebrow>
        <AppText
          variant="footnoteStrong"
          color="primary"
          style={styles.scope}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {label}
        </AppText>
        <Icon icon={ChevronDown} size={14} color={tones.primary.icon} />
      </Row>
    </Touchable>
  );
}

/** The header of a tab that follows the scope. The line above the title names the scope and opens its picker. */
export function ScopeHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const organization = useCurrentOrganization();
  const eyebrow = organization ? (
    <ScopeButton organizationName={organization.name} accountCount={organization.scopeAccountIds?.length} />
  ) : (
    t("common.appName")
  );
  return <PageHeader title={title} eyebrow={eyebrow} trailing={trailing} />;
}

const styles = StyleSheet.create({
  // The touch target extends over the title.
  button: {
    zIndex: 1,
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingBottom: typography.title.lineHeight,
    marginBottom: -typography.title.lineHeight,
  },
  scope: { flexShrink: 0 },
  organization: { flexShrink: 1, marginEnd: spacing.xs },
});
