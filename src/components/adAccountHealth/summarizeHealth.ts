import ShieldCheck from "lucide-react-native/icons/shield-check";
import Timer from "lucide-react-native/icons/timer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/locales/i18n";
import { formatNumber } from "@/utils/numbers";

import type { AdAccountGroups, IssueGroup } from "./groupAdAccounts";

type HealthSummary = { icon: IconComponent; tone: Tone; title: string; message: string };

const listAdAccounts = (issues: IssueGroup[]) => [...new Set(issues.flatMap((group) => group.adAccounts))];

export function summarizeHealth({ issues, healthyAdAccounts }: AdAccountGroups): HealthSummary {
  const adAccounts = [...healthyAdAccounts, ...listAdAccounts(issues)];
  const adAccountsToFix = listAdAccounts(issues.filter(({ severity }) => severity !== "delayed"));
  if (adAccountsToFix.length > 0) {
    const readableCount = formatNumber(adAccounts.filter(({ readable, syncError }) => readable && !syncError).length);
    return {
      icon: TriangleAlert,
      tone: "warning",
      title: i18n.t("adAccountHealth.summary.attention", { count: adAccountsToFix.length }),
      message: i18n.t("adAccountHealth.summary.readable", { count: adAccounts.length, readableCount }),
    };
  }
  if (issues.length > 0) {
    const message = i18n.t("adAccountHealth.summary.delayedMessage");
    return { icon: Timer, tone: "info", title: i18n.t("adAccountHealth.summary.delayed"), message };
  }
  const message = i18n.t("adAccountHealth.summary.healthyMessage");
  return { icon: ShieldCheck, tone: "success", title: i18n.t("adAccountHealth.summary.healthy"), message };
}
