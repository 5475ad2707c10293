import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

/** A screen opened by a deep link has no history, so it returns to the start route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type BackButtonProps = { onPress?: () => void; variant?: "muted" | "onGradient" };

export function BackButton({ onPress = navigateBack, variant }: BackButtonProps) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t("common.back")} variant={variant} onPress={onPress} isDirectional />;
}
