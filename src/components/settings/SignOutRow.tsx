import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { ListRow } from "@/components/ui/ListRow";
import { useSignOutMutation } from "@/hooks/useAuth";

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="danger"
        title={t("settings.signOut.action")}
        titleColor="danger"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon={LogOut}
          tone="danger"
          title={t("settings.signOut.confirmTitle")}
          message={t("settings.signOut.confirmMessage")}
          confirmLabel={t("settings.signOut.action")}
          isPending={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
