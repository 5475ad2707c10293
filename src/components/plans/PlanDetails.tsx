import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { LabelValueRow } from "@/components/ui/LabelValueRow";
import { Column } from "@/components/ui/layout";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useCanPropose } from "@/hooks/useOrganizations";
import { useCountryNames } from "@/hooks/usePlans";
import type { PlanDetail } from "@/services/plans";
import type { ProposalDetail } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";
import { formatBudget } from "@/utils/money";
import { formatList } from "@/utils/text";

import { AdPreview } from "./AdPreview";
import { CATEGORY_KEYS, formatAgeRange, getAdTitle, OBJECTIVE_KEYS } from "./planLabels";

/** Every value that an apply sends, and a preview of each ad. */
export function PlanDetails({ proposal, plan }: { proposal: ProposalDetail; plan: PlanDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canPropose = useCanPropose();
  const { values } = plan;
  const countryNames = useCountryNames(values.countries);
  const categoryNames = values.specialAdCategories.map((category) => t(CATEGORY_KEYS[category]));

  return (
    <>
      <Section title={t("plans.sections.campaign")}>
        <ListCard>
          <LabelValueRow label={t("plans.fields.name")} value={values.name} />
          <LabelValueRow label={t("plans.fields.objective")} value={t(OBJECTIVE_KEYS[values.objective].title)} />
          <LabelValueRow
            label={t("plans.fields.budget")}
            value={formatBudget(values.dailyBudgetMinor, proposal.account)}
          />
          <LabelValueRow label={t("plans.fields.page")} value={plan.pageName} />
          <LabelValueRow label={t("plans.fields.instagram")} value={plan.instagramName ?? t("plans.none")} />
          {plan.pixelName !== null && <LabelValueRow label={t("plans.fields.pixel")} value={plan.pixelName} />}
        </ListCard>
      </Section>
      <Section title={t("plans.sections.audience")}>
        <ListCard>
          <LabelValueRow label={t("plans.fields.countries")} value={countryNames} />
          <LabelValueRow label={t("plans.fields.ages")} value={formatAgeRange(values)} />
          <LabelValueRow label={t("plans.fields.categories")} value={formatList(categoryNames) || t("plans.none")} />
          {!!values.dsaBeneficiary && (
            <LabelValueRow label={t("plans.fields.beneficiary")} value={values.dsaBeneficiary} />
          )}
          {!!values.dsaPayor && <LabelValueRow label={t("plans.fields.payer")} value={values.dsaPayor} />}
        </ListCard>
      </Section>
      <Section title={t("plans.sections.ads")}>
        {values.ads.map((ad, index) => (
          <Card key={index}>
            <AppText variant="overline" color="secondary" role="heading">
              {getAdTitle(index)}
            </AppText>
            <AdPreview ad={ad} pageName={plan.pageName} />
            <Column gap="xxs">
              <AppText variant="caption" color="secondary">
                {t("plans.fields.link")}
              </AppText>
              <AppText variant="calloutStrong" selectable>
                {ad.link}
              </AppText>
            </Column>
          </Card>
        ))}
        <FieldMessage hint={t("plans.ad.previewHint")} />
      </Section>
      {canPropose && (
        <Button
          variant="secondary"
          icon={Copy}
          label={t("plans.copy")}
          isDisabled={isOffline}
          onPress={() => router.push({ pathname: "/plans/new", params: { copyOf: proposal.id } })}
        />
      )}
    </>
  );
}
