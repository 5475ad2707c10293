import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";

import { Notice } from "./Notice";

type RefreshErrorNoticeProps = { query: { error: unknown; isRefetchError: boolean; refetch: () => unknown } };

/** Says that the data on screen could not be refreshed. When offline, the banner already says so. */
export function RefreshErrorNotice({ query }: RefreshErrorNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.isRefetchError || isOffline) return null;
  return (
    <Notice
      tone="warning"
      title={t("common.refreshFailed")}
      message={getErrorMessage(query.error)}
      action={{ label: t("common.retry"), onPress: query.refetch }}
    />
  );
}
