import type { UseQueryResult } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { getErrorMessage } from "@/services/apiError";
import type { PlanOptions } from "@/services/plans";

import { type Choice, SelectField } from "./SelectField";
import type { PlanControl } from "./usePlanForm";

const listChoices = (assets: PlanOptions["pages"]): Choice[] =>
  assets.map(({ externalId, name }) => ({ value: externalId, name, caption: externalId }));

type IdentityFieldsProps = { control: PlanControl; optionsQuery: UseQueryResult<PlanOptions> };

/** The page, Instagram profile and pixel, which come from the chosen ad account. */
export function IdentityFields({ control, optionsQuery }: IdentityFieldsProps) {
  const { t } = useTranslation();
  const [adAccountId, objective] = useWatch({ control, name: ["adAccountId", "objective"] });
  const { data: options, error, isFetching } = optionsQuery;
  const retryAction = { label: t("common.retry"), onPress: () => void optionsQuery.refetch() };

  if (!adAccountId) {
    return (
      <AppText variant="callout" color="secondary">
        {t("plans.form.adAccountFirst")}
      </AppText>
    );
  }
  if (!options && error && !isFetching) {
    return (
      <Notice
        tone="danger"
        title={t("plans.form.optionsFailed")}
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  if (!options) {
    return (
      <SkeletonGroup>
        <Column gap="lg">
          <Skeleton height={52} radius="field" />
          <Skeleton height={52} radius="field" />
        </Column>
      </SkeletonGroup>
    );
  }
  if (options.pages.length === 0)
    return <Notice tone="warning" message={t("plans.form.noPage")} action={retryAction} />;

  const needsPixel = objective === "OUTCOME_SALES";
  return (
    <>
      <SelectField
        control={control}
        name="pageId"
        label={t("plans.fields.page")}
        choices={listChoices(options.pages)}
      />
      <SelectField
        control={control}
        name="instagramUserId"
        label={t("plans.fields.instagram")}
        choices={[{ value: "", name: t("plans.none") }, ...listChoices(options.instagramProfiles)]}
      />
      {needsPixel && options.pixels.length > 0 && (
        <SelectField
          control={control}
          name="pixelId"
          label={t("plans.fields.pixel")}
          hint={t("plans.form.pixelHint")}
          choices={listChoices(options.pixels)}
        />
      )}
      {needsPixel && options.pixels.length === 0 && (
        <Notice tone="warning" message={t("plans.form.noPixel")} action={retryAction} />
      )}
    </>
  );
}
