import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import type { AdAccount } from "@/services/accounts";
import { formatTime, formatTimeAgo } from "@/utils/dates";

const COLLAPSED_ROW_COUNT = 8;

type AccountRowsProps = { accounts: AdAccount[]; isRateLimited?: boolean; trailing?: ReactNode };

export function AccountRows({ accounts, isRateLimited, trailing }: AccountRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAccounts = isExpanded ? accounts : accounts.slice(0, COLLAPSED_ROW_COUNT);

  function describeSync({ lastSyncedAt, syncDeferredUntil }: AdAccount): string {
    const lastSync = lastSyncedAt
      ? t("accountHealth.updated", { time: formatTimeAgo(lastSyncedAt) })
      : t("accountHealth.neverUpdated");
    if (!isRateLimited || !syncDeferredUntil) return lastSync;
    return `${lastSync}\n${t("accountHealth.resumesAt", { time: formatTime(syncDeferredUntil) })}`;
  }

  return (
    <View>
      {visibleAccounts.map((account, index) => (
        <Fragment key={account.id}>
          {index > 0 && <Divider />}
          <ListRow title={account.name} subtitle={describeSync(account)} trailing={trailing} />
        </Fragment>
      ))}
      {visibleAccounts.length < accounts.length && (
        <Button
          variant="text"
          label={t("accountHealth.showAll", { count: accounts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
