import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useIsOffline } from "@/stores/connectivityStore";

import { useCanPropose } from "./useCanPropose";

export function NewCampaignButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!useCanPropose()) return null;
  return (
    <IconButton
      variant="primary"
      icon={Plus}
      label={t("plans.title")}
      isDisabled={isOffline}
      onPress={() => router.push("/plans/new")}
    />
  );
}
