import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, hasErrorCode } from "@/services/apiError";
import { useIsOffline } from "@/stores/connectivityStore";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";

type QueryFallbackProps = {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
};

/** Shown while a query has no data: its skeleton, or why it failed. */
export function QueryFallback({ query: { error, isFetching, refetch }, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!error) return skeleton;
  if (hasErrorCode(error, "not_found")) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t("common.notCached.title")}
        message={t("common.notCached.message")}
        action={{ label: t("common.retry"), onPress: refetch, isLoading: isFetching }}
      />
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={refetch} isRetrying={isFetching} />;
}
