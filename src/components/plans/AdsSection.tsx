import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useFieldArray, type UseFormGetValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/layout";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/constants/theme";
import { useIsUploadingPhoto } from "@/hooks/useImages";
import type { PlanOptions } from "@/services/plans";

import { EditableAdPreview } from "./EditableAdPreview";
import { buildAdValues } from "./planFormValues";
import { CALL_TO_ACTION_KEYS, CALLS_TO_ACTION, getAdTitle } from "./planLabels";
import { MAX_AD_COUNT, type PlanFormValues } from "./planSchema";
import { SelectField } from "./SelectField";
import type { PlanControl } from "./usePlanForm";

type AdsSectionProps = {
  control: PlanControl;
  getValues: UseFormGetValues<PlanFormValues>;
  pages: PlanOptions["pages"] | undefined;
};

export function AdsSection({ control, getValues, pages }: AdsSectionProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "ads" });
  const pageId = useWatch({ control, name: "pageId" });
  const [indexToRemove, setIndexToRemove] = useState<number | null>(null);
  // A removal would shift the index under which a running upload stores its result.
  const isUploading = useIsUploadingPhoto();
  const pageName = pages?.find(({ externalId }) => externalId === pageId)?.name ?? t("plans.ad.pagePlaceholder");

  function addAd() {
    const { link, callToAction } = getValues(`ads.${fields.length - 1}`);
    append(buildAdValues({ link, callToAction }), { shouldFocus: false });
  }

  function removeAd(index: number) {
    remove(index);
    setIndexToRemove(null);
  }

  return (
    <Section title={t("plans.sections.ads")}>
      {fields.map(({ id }, index) => (
        <Card key={id} style={styles.card}>
          <Row justify="space-between">
            <AppText variant="overline" color="secondary" role="heading">
              {getAdTitle(index)}
            </AppText>
            {fields.length > 1 && (
              <IconButton
                icon={Trash2}
                label={t("plans.ad.remove", { title: getAdTitle(index) })}
                isDisabled={isUploading}
                onPress={() => setIndexToRemove(index)}
              />
            )}
          </Row>
          <EditableAdPreview control={control} index={index} pageName={pageName} />
          <FormTextField control={control} name={`ads.${index}.text`} label={t("plans.fields.text")} multiline />
          <FormTextField control={control} name={`ads.${index}.headline`} label={t("plans.fields.headline")} />
          <FormTextField
            control={control}
            name={`ads.${index}.link`}
            label={t("plans.fields.link")}
            placeholder={t("plans.form.linkPlaceholder")}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SelectField
            control={control}
            name={`ads.${index}.callToAction`}
            label={t("plans.fields.callToAction")}
            choices={CALLS_TO_ACTION.map((value) => ({ value, name: t(CALL_TO_ACTION_KEYS[value]) }))}
          />
        </Card>
      ))}
      {fields.length < MAX_AD_COUNT && (
        <Button variant="outline" icon={Plus} label={t("plans.ad.add")} onPress={addAd} />
      )}
      {indexToRemove !== null && (
        <ConfirmationDialog
          icon={Trash2}
          tone="danger"
          title={t("plans.ad.removeTitle", { title: getAdTitle(indexToRemove) })}
          message={t("plans.ad.removeMessage")}
          confirmLabel={t("plans.ad.removeConfirm")}
          onConfirm={() => removeAd(indexToRemove)}
          onCancel={() => setIndexToRemove(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
