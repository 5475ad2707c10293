import { i18n } from "@/locales/i18n";

/** Returns the name to show for user. The API sends an empty name for a deleted account. */
export const getUserName = (user: { name: string }): string => user.name || i18n.t("account.deletedUser");
