import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Divider } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { spacing } from "@/constants/theme";
import type { AdAccount } from "@/services/adAccounts";
import { formatDateTime, formatTime, formatTimeAgo } from "@/utils/dates";

import { describeSyncError } from "./describeSyncError";

const COLLAPSED_ROW_COUNT = 8;

type AdAccountRowsProps = { adAccounts: AdAccount[]; isRateLimited?: boolean; trailing?: ReactNode };

function SyncErrorDetails({ syncError }: { syncError: NonNullable<AdAccount["syncError"]> }) {
  const { t } = useTranslation();
  return (
    <Column gap="xxs" style={styles.details}>
      <AppText variant="callout" selectable>
        {describeSyncError(syncError)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t("adAccountHealth.syncError.since", { time: formatDateTime(syncError.firstFailedAt) })}
      </AppText>
    </Column>
  );
}

export function AdAccountRows({ adAccounts, isRateLimited, trailing }: AdAccountRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAdAccounts = isExpanded ? adAccounts : adAccounts.slice(0, COLLAPSED_ROW_COUNT);

  function describeSync({ lastSyncedAt, syncDeferredUntil }: AdAccount): string {
    const lastSync = lastSyncedAt
      ? t("adAccountHealth.updated", { time: formatTimeAgo(lastSyncedAt) })
      : t("adAccountHealth.neverUpdated");
    if (!isRateLimited || !syncDeferredUntil) return lastSync;
    return `${lastSync}\n${t("adAccountHealth.resumesAt", { time: formatTime(syncDeferredUntil) })}`;
  }

  return (
    <View>
      {visibleAdAccounts.map((adAccount, index) => (
        <Fragment key={adAccount.id}>
          {index > 0 && <Divider />}
          <ListRow title={adAccount.name} subtitle={describeSync(adAccount)} trailing={trailing} />
          {adAccount.syncError && <SyncErrorDetails syncError={adAccount.syncError} />}
        </Fragment>
      ))}
      {visibleAdAccounts.length < adAccounts.length && (
        <Button
          variant="text"
          label={t("adAccountHealth.showAll", { count: adAccounts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
