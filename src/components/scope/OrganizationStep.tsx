import Building2 from "lucide-react-native/icons/building-2";
import { useTranslation } from "react-i18next";

import { ROLE_LABEL_KEYS } from "@/components/settings/ProfileHero";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { useOrganizationsQuery } from "@/hooks/useOrganizations";

import { CheckAgainButton } from "./CheckAgainButton";
import { ScopeFrame, type StepNavigation } from "./ScopeFrame";
import { SetupSteps } from "./SetupSteps";

type OrganizationStepProps = Pick<StepNavigation, "onChangeStep"> & {
  selectedId: string | undefined;
  onSelect: (orgId: string) => void;
};

export function OrganizationStep({ selectedId, onSelect, onChangeStep }: OrganizationStepProps) {
  const { t } = useTranslation();
  const query = useOrganizationsQuery();
  const frameProps = { step: "organization", onChangeStep } as const;

  if (query.data?.length === 0) {
    return (
      <ScopeFrame
        {...frameProps}
        title={t("scope.setup.title")}
        footer={<CheckAgainButton query={query} isReady={(organizations) => organizations.length > 0} />}
      >
        <SetupSteps missing="organization" />
      </ScopeFrame>
    );
  }

  return (
    <ScopeFrame
      {...frameProps}
      title={t("scope.chooseOrganization")}
      footer={
        <Button
          size="large"
          label={t("scope.continue")}
          isDisabled={!selectedId}
          onPress={() => onChangeStep("businessManager")}
        />
      }
    >
      <AppText color="secondary">{t("scope.organizationHint")}</AppText>
      {query.data ? (
        <Column role="radiogroup" aria-label={t("scope.steps.organization")}>
          {query.data.map(({ id, name, role }) => (
            <SelectableRow
              key={id}
              icon={Building2}
              title={name}
              subtitle={t(ROLE_LABEL_KEYS[role])}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </Column>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
      )}
    </ScopeFrame>
  );
}
