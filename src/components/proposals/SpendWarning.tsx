import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { getTargetDefinition, type NestedIds } from "@/components/changes/targets";
import { Notice } from "@/components/ui/Notice";

/** For a pause that is not known to be applied. Ads Manager is the other place where its target can be paused. */
export function SpendWarning({ proposal, adsManagerUrl }: { proposal: NestedIds; adsManagerUrl: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t(getTargetDefinition(proposal).maySpendKey)}
      action={{ label: t("common.openAdsManager"), onPress: () => void openURL(adsManagerUrl) }}
    />
  );
}
