import { i18n } from "@/locales/i18n";
import type { AdAccount } from "@/services/adAccounts";

export function describeSyncError({ cause, message }: NonNullable<AdAccount["syncError"]>): string {
  switch (cause) {
    case "meta_error":
      return i18n.t("adAccountHealth.syncError.metaError", { message });
    case "no_response":
      return i18n.t("adAccountHealth.syncError.noResponse");
    case "internal_error":
      return i18n.t("adAccountHealth.syncError.internalError");
  }
}
