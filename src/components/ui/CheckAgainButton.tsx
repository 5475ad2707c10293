import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/services/apiError";

import { Button } from "./Button";
import { showToast } from "./toast";

type CheckAgainButtonProps<Data> = {
  query: { isFetching: boolean; refetch: () => Promise<{ data?: Data; error: unknown }> };
  isReady: (data: Data) => boolean;
};

/** Refetches a query, and says so when the setup is still incomplete. */
export function CheckAgainButton<Data>({ query, isReady }: CheckAgainButtonProps<Data>) {
  const { t } = useTranslation();

  async function checkAgain() {
    const { data, error } = await query.refetch();
    if (error) showToast({ tone: "danger", title: getErrorMessage(error) });
    else if (data && !isReady(data)) showToast({ tone: "info", title: t("common.checkAgain.notReady") });
  }

  return (
    <Button
      size="large"
      icon={RefreshCw}
      label={t("common.checkAgain.action")}
      isLoading={query.isFetching}
      onPress={checkAgain}
    />
  );
}
