import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/layout";
import { spacing } from "@/constants/theme";
import type { MonthlyBudget } from "@/services/oversight";
import { formatDate } from "@/utils/dates";
import { formatMonthlyAmount, formatOverrun } from "@/utils/money";

import { BudgetBar } from "./BudgetBar";

export function MonthlyBudgetRow({ budget }: { budget: MonthlyBudget }) {
  const { t } = useTranslation();
  const { account, amount, spend, projectedSpend, isOverrun, lastDay } = budget;
  const formatAmount = (value: number) => formatMonthlyAmount(value, account);
  const name = (
    <AppText variant="bodyStrong" style={styles.name}>
      {account.name}
    </AppText>
  );

  if (spend === null || projectedSpend === null) {
    return (
      <Column accessible gap="xxs" style={styles.row}>
        {name}
        <AppText variant="caption" color="secondary">
          {t("monthlyBudgets.notImported", { budget: formatAmount(amount) })}
        </AppText>
      </Column>
    );
  }

  return (
    <Column accessible style={styles.row}>
      <Row justify="space-between" isWrapping>
        {name}
        {isOverrun ? (
          <Badge
            tone="warning"
            label={t("monthlyBudgets.over", { amount: formatOverrun(projectedSpend, amount, account) })}
          />
        ) : (
          <Badge tone="success" label={t("monthlyBudgets.onTrack")} />
        )}
      </Row>
      <BudgetBar
        budget={amount}
        solidAmount={spend}
        faintAmount={projectedSpend}
        tone={isOverrun ? "warning" : "primary"}
      />
      <Column gap="xxs">
        <AppText variant="calloutStrong" isTabular>
          {t("monthlyBudgets.spentOfBudget", { spend: formatAmount(spend), budget: formatAmount(amount) })}
        </AppText>
        <AppText variant="caption" color={isOverrun ? "warning" : "secondary"} isTabular>
          {t("monthlyBudgets.projected", { amount: formatAmount(projectedSpend), date: formatDate(lastDay) })}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg }, name: { flexShrink: 1 } });
