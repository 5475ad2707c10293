import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { NumberedSteps } from "@/components/ui/NumberedSteps";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { spacing } from "@/constants/theme";
import { formatList } from "@/utils/text";

import { AdAccountRows } from "./AdAccountRows";
import type { IssueGroup } from "./groupAdAccounts";
import { ISSUE_DEFINITIONS } from "./issueDefinitions";

const SEVERITY_STYLES = {
  unreadable: { tone: "warning", labelKey: "adAccountHealth.severities.unreadable" },
  restricted: { tone: "warning", labelKey: "adAccountHealth.severities.restricted" },
  failing: { tone: "warning", labelKey: "adAccountHealth.severities.failing" },
  delayed: { tone: "info", labelKey: "adAccountHealth.severities.delayed" },
} as const;

const FIXER_KEYS = {
  organization_admin: "adAccountHealth.fixers.organizationAdmin",
  meta_business_admin: "adAccountHealth.fixers.metaBusinessAdmin",
  server_operator: "adAccountHealth.fixers.serverOperator",
} as const;

/** adminNames is empty for a viewer who is an owner or admin, and so has nobody to ask. */
export function IssueCard({ group, adminNames }: { group: IssueGroup; adminNames: string[] }) {
  const { t } = useTranslation();
  const { icon, title, explanation, steps } = ISSUE_DEFINITIONS[group.code];
  const { tone, labelKey } = SEVERITY_STYLES[group.severity];

  return (
    <ListCard>
      <Column gap="md" style={styles.part}>
        <Row gap="md">
          <TintedIcon icon={icon} tone={tone} />
          <Column isFlexible>
            <AppText variant="heading" role="heading">
              {t(title)}
            </AppText>
          </Column>
        </Row>
        <AppText variant="callout">{t(explanation)}</AppText>
      </Column>
      <AdAccountRows
        adAccounts={group.adAccounts}
        isRateLimited={group.code === "rate_limited"}
        trailing={<Badge tone={tone} label={t(labelKey)} />}
      />
      {group.fixer && (
        <Column gap="lg" style={styles.part}>
          <Column gap="xs">
            <AppText variant="overline" color="secondary">
              {t("adAccountHealth.whoCanFix")}
            </AppText>
            <AppText variant="bodyStrong">{t(FIXER_KEYS[group.fixer])}</AppText>
            {adminNames.length > 0 && (
              <AppText variant="caption" color="secondary">
                {t("adAccountHealth.fixers.askAdmins", { names: formatList(adminNames) })}
              </AppText>
            )}
          </Column>
          <Column>
            <AppText variant="overline" color="secondary">
              {t("adAccountHealth.howToFix")}
            </AppText>
            <NumberedSteps steps={steps.map((stepKey) => t(stepKey))} />
          </Column>
        </Column>
      )}
      {group.severity === "unreadable" && (
        <AppText variant="footnote" color="secondary" selectable style={styles.part}>
          {t("adAccountHealth.reasonCode", { code: group.code })}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ part: { padding: spacing.lg } });
