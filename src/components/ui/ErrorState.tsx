import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAccessibility";

import { EmptyState } from "./EmptyState";

type ErrorStateProps = {
  title?: string;
  /** The translated cause. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
};

export function ErrorState({ title, message, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title ?? t("common.loadFailed")}
      message={message}
      action={{ label: t("common.retry"), onPress: onRetry, isLoading: isRetrying }}
      isCompact={isCompact}
    />
  );
}
