import { useEffect } from "react";

import { showToast } from "@/components/ui/showToast";
import { i18n } from "@/locales/i18n";
import { useSessionStore } from "@/stores/sessionStore";

/** Explains why sign-in opened after the server rejected the session's token. */
export function useSignedOutToast(): void {
  const isTokenRejected = useSessionStore((state) => state.isTokenRejected);
  useEffect(() => {
    if (!isTokenRejected) return;
    showToast({
      tone: "info",
      title: i18n.t("navigation.signedOut.title"),
      message: i18n.t("navigation.signedOut.message"),
    });
  }, [isTokenRejected]);
}
