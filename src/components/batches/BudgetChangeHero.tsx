import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { HeroCard } from "@/components/ui/HeroCard";
import { Column, Divider, Row } from "@/components/ui/layout";
import type { BatchSummary } from "@/services/batches";
import { formatBudget, formatSignedBudget } from "@/utils/money";
import { joinLabels } from "@/utils/text";

type BudgetChange = BatchSummary["budgetChanges"][number];

function CurrencyTotal({ change, isOnly }: { change: BudgetChange; isOnly: boolean }) {
  const { t } = useTranslation();
  const net = formatSignedBudget(change.netMinor, change);
  const totals = t("batches.review.totals", {
    before: formatBudget(change.beforeMinor, change),
    after: formatBudget(change.afterMinor, change),
  });
  return (
    <Column accessible aria-label={joinLabels(change.currency, net, totals)} gap="xxs">
      <Row justify="space-between" align="baseline" isWrapping>
        <AppText variant={isOnly ? "display" : "title"} color="onGradient">
          {net}
        </AppText>
        <AppText variant="captionStrong" color="onGradient">
          {change.currency}
        </AppText>
      </Row>
      <AppText variant="caption" color="onGradientSecondary">
        {totals}
      </AppText>
    </Column>
  );
}

/** The net change of the daily budgets, one line per currency, and what the amounts omit. */
export function BudgetChangeHero({ summary: { budgetChanges, planCount } }: { summary: BatchSummary }) {
  const { t } = useTranslation();
  const lifetimeCount = budgetChanges.reduce((sum, change) => sum + change.lifetimeBudgetCount, 0);
  const notes = [
    budgetChanges.length > 0 && t("batches.review.netNote"),
    lifetimeCount > 0 && t("batches.review.lifetimeNote", { count: lifetimeCount }),
    planCount > 0 && t("batches.review.planNote", { count: planCount }),
  ].filter((note) => note !== false);

  return (
    <HeroCard>
      <AppText variant="calloutStrong" color="onGradientSecondary" role="heading">
        {t("batches.review.netChange")}
      </AppText>
      {budgetChanges.length === 0 && (
        <AppText variant="headline" color="onGradient">
          {t("batches.review.noChange")}
        </AppText>
      )}
      {budgetChanges.map((change) => (
        <Fragment key={change.currency}>
          <CurrencyTotal change={change} isOnly={budgetChanges.length === 1} />
          <Divider isOnGradient />
        </Fragment>
      ))}
      {notes.map((note) => (
        <AppText key={note} variant="footnote" color="onGradientSecondary">
          {note}
        </AppText>
      ))}
    </HeroCard>
  );
}
