import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useIsOffline } from "@/stores/connectivityStore";

import { DeletionSheet } from "./DeletionSheet";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t("account.deletion.title")}
        icon={Trash2}
        variant="danger"
        size="large"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
