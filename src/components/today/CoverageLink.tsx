import { isToday } from "date-fns/isToday";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { MetricsSummary } from "@/services/metrics";
import { useIsOffline } from "@/stores/connectivityStore";
import { formatDateTime, formatTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";
import { joinLabels } from "@/utils/text";

type CoverageLinkProps = Pick<MetricsSummary, "coverage"> & { hasFault: boolean };

/** "7 of 8 accounts, as of 9:15 AM" */
export function CoverageLink({ coverage, hasFault }: CoverageLinkProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOffline = useIsOffline();
  const { accountCount, coveredAccountCount, asOf } = coverage;
  const isHealthy = coveredAccountCount === accountCount && !hasFault;
  const isSyncing = coverage.isSyncing && !isOffline;
  const countText = t("today.coverage.adAccounts", { covered: formatNumber(coveredAccountCount), count: accountCount });
  const time = asOf && (isToday(asOf) ? formatTime(asOf) : formatDateTime(asOf));
  const text = time ? t("today.coverage.asOf", { accounts: countText, time }) : countText;

  return (
    <Touchable
      role="link"
      label={joinLabels(text, isSyncing && t("today.coverage.syncing"), t("adAccountHealth.open"))}
      onPress={() => router.push("/account-health")}
      style={styles.link}
    >
      <Icon
        icon={isHealthy ? CircleCheck : TriangleAlert}
        size={16}
        color={tones[isHealthy ? "success" : "warning"].icon}
      />
      <AppText variant="caption" color="secondary" style={styles.text}>
        {text}
      </AppText>
      {isSyncing && <Badge tone="info" label={t("today.coverage.syncing")} />}
      <Icon icon={ChevronRight} size={16} isDirectional />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
