import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { PageHeader } from "@/components/ui/PageHeader";
import { useCurrentOrganization } from "@/hooks/useOrganizations";

export function AssistantHeader({ onOpenOptions }: { onOpenOptions?: () => void }) {
  const { t } = useTranslation();
  return (
    <PageHeader
      eyebrow={useCurrentOrganization()?.name}
      title={t("assistant.title")}
      trailing={
        onOpenOptions && <IconButton icon={Ellipsis} label={t("assistant.options.title")} onPress={onOpenOptions} />
      }
    />
  );
}
