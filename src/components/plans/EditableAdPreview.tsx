import ImagePlus from "lucide-react-native/icons/image-plus";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Column } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import { usePhotoUploadMutation } from "@/hooks/useImages";
import { createThemedStyles } from "@/hooks/useTheme";
import { getErrorMessage } from "@/services/apiError";

import { AdPreview } from "./AdPreview";
import type { PlanControl } from "./usePlanForm";

type EditableAdPreviewProps = { control: PlanControl; index: number; pageName: string };

/** The preview of the ad at index, which is also its photo field. */
export function EditableAdPreview({ control, index, pageName }: EditableAdPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ad = useWatch({ control, name: `ads.${index}` });
  const { field, fieldState } = useController({ control, name: `ads.${index}.imageId` });
  const upload = usePhotoUploadMutation();
  const choosePhoto = () => upload.mutate(undefined, { onSuccess: (image) => image && field.onChange(image.id) });

  const photoPlaceholder = (
    <Touchable label={t("plans.ad.addPhoto")} disabled={upload.isPending} onPress={choosePhoto} style={styles.target}>
      {upload.isPending ? <ActivityIndicator size={44} /> : <TintedIcon icon={ImagePlus} shape="circle" />}
      <AppText variant="calloutStrong" color="primary" isCentered>
        {upload.isPending ? t("plans.ad.uploading") : t("plans.ad.addPhoto")}
      </AppText>
      <AppText variant="footnote" color="secondary" isCentered>
        {t("plans.ad.photoHint")}
      </AppText>
    </Touchable>
  );

  return (
    <Column>
      {/* The watched value is undefined for one render after the last ad is removed. */}
      {ad && <AdPreview ad={ad} pageName={pageName} photoPlaceholder={photoPlaceholder} />}
      <FieldMessage error={upload.error ? getErrorMessage(upload.error) : fieldState.error?.message} />
      {!!field.value && (
        <Button
          variant="secondary"
          size="small"
          icon={ImagePlus}
          label={t("plans.ad.changePhoto")}
          isLoading={upload.isPending}
          onPress={choosePhoto}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  target: {
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 168,
    padding: spacing.lg,
    backgroundColor: tones.primary.iconFill,
  },
}));
