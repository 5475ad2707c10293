import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { SectionErrorNotice } from "@/components/ui/queryErrorNotices";
import { usePreviewProjectionsQuery } from "@/hooks/useOversight";
import type { ChangeValues, TargetIds } from "@/services/proposals";
import { formatMonthlyAmount, formatOverrun } from "@/utils/money";

/** Shown only if the ad account would end the month over its budget with the values of after. */
export function MonthlyBudgetWarning({ targetIds, after }: { targetIds: TargetIds; after: ChangeValues }) {
  const { t } = useTranslation();
  const query = usePreviewProjectionsQuery(targetIds, after);
  if (!query.data) return <SectionErrorNotice query={query} title={t("monthlyBudgets.projection.loadFailed")} />;

  const projection = query.data.find(({ isOverrun }) => isOverrun);
  if (!projection) return null;
  const { account, amount } = projection;
  const message = t("assistant.draft.overrun", {
    budget: formatMonthlyAmount(amount, account),
    amount: formatOverrun(projection.after, amount, account),
  });
  return <Notice tone="warning" message={message} />;
}
