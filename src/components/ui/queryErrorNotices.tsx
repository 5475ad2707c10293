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

type SectionErrorNoticeProps = {
  title: string;
  query: { error: unknown; isLoadingError: boolean; refetch: () => unknown };
};

/** Keeps a section that is hidden when empty from looking empty after a failed load. Offline, the banner does that. */
export function SectionErrorNotice({ title, query }: SectionErrorNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.isLoadingError || isOffline) return null;
  const action = { label: t("common.retry"), onPress: query.refetch };
  return <Notice tone="warning" title={title} message={getErrorMessage(query.error)} action={action} />;
}
