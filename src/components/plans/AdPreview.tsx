import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { StoredImage } from "@/components/ui/StoredImage";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { PlannedAd } from "@/services/plans";

import { CALL_TO_ACTION_KEYS } from "./planLabels";

/** The host of a link that may be half typed, which the URL constructor would refuse. */
const extractHost = (link: string) => link.trim().replace(/^(\w+:\/\/)?(www\.)?|[/?#].*$/gi, "");

type AdPreviewProps = {
  ad: PlannedAd;
  pageName: string;
  /** Shown in place of the photo while the ad has none. */
  photoPlaceholder?: ReactNode;
};

/** The ad in the layout of a feed. No text is shortened, because people approve what they read here. */
export function AdPreview({ ad, pageName, photoPlaceholder }: AdPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <Column style={styles.header}>
        <Row>
          <Avatar name={pageName} />
          <Column gap="xxs" isFlexible>
            <AppText variant="calloutStrong">{pageName}</AppText>
            <Row gap="xs">
              <AppText variant="footnote" color="secondary">
                {t("plans.ad.sponsored")}
              </AppText>
              <Icon icon={Globe} size={12} />
            </Row>
          </Column>
        </Row>
        <AppText variant="callout" color={ad.text ? "default" : "secondary"}>
          {ad.text || t("plans.ad.textPlaceholder")}
        </AppText>
      </Column>
      {ad.imageId ? <StoredImage imageId={ad.imageId} label={t("plans.ad.photo")} /> : photoPlaceholder}
      <Row gap="md" style={styles.footer}>
        <Column gap="xxs" isFlexible>
          {!!ad.link && (
            <AppText variant="footnote" color="secondary">
              {extractHost(ad.link)}
            </AppText>
          )}
          <AppText variant="calloutStrong" color={ad.headline ? "default" : "secondary"}>
            {ad.headline || t("plans.ad.headlinePlaceholder")}
          </AppText>
        </Column>
        <View style={styles.callToAction}>
          <AppText variant="captionStrong" isCentered>
            {t(CALL_TO_ACTION_KEYS[ad.callToAction])}
          </AppText>
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
  header: { padding: spacing.md },
  footer: { padding: spacing.md, backgroundColor: colors.muted },
  callToAction: {
    maxWidth: "45%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
}));
