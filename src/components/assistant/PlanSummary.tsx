import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/layout";
import { StoredImage } from "@/components/ui/StoredImage";
import { radii } from "@/constants/theme";
import { useCountryNames } from "@/hooks/usePlans";
import { createThemedStyles } from "@/hooks/useTheme";
import type { CampaignPlan } from "@/services/plans";

/** The audience and ads of a plan. The plan form and Proposal detail show every field. */
export function PlanSummary({ plan }: { plan: CampaignPlan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countries = useCountryNames(plan.countries);

  return (
    <>
      {plan.ads.map((ad, index) => (
        <Row key={index} gap="md" align="flex-start">
          <View style={styles.photo}>
            <StoredImage imageId={ad.imageId} label={t("plans.ad.photo")} />
          </View>
          <Column gap="xxs" isFlexible>
            <AppText variant="calloutStrong">{ad.headline}</AppText>
            <AppText variant="caption">{ad.text}</AppText>
            <AppText variant="footnote" color="secondary">
              {ad.link}
            </AppText>
          </Column>
        </Row>
      ))}
      <AppText variant="captionStrong">{t("assistant.draft.countries", { countries })}</AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { width: 76, maxHeight: 96, overflow: "hidden", borderRadius: radii.md, backgroundColor: colors.muted },
}));
