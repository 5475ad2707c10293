import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import Layers from "lucide-react-native/icons/layers";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CheckAgainButton } from "@/components/ui/CheckAgainButton";
import { Column } from "@/components/ui/layout";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useBusinessManagersQuery } from "@/hooks/useAdAccounts";
import type { BusinessManager } from "@/services/adAccounts";
import type { Organization } from "@/services/organizations";

import { enterOrganization, ScopeFrame, type StepNavigation } from "./ScopeFrame";
import { SetupSteps } from "./SetupSteps";

type BusinessManagerStepProps = Pick<StepNavigation, "onChangeStep"> & {
  organization: Organization;
  /** null selects all of them. */
  selectedId: string | null;
  onSelect: (businessManagerId: string | null) => void;
};

const hasConnection = (businessManagers: BusinessManager[]) => businessManagers.some(({ connected }) => connected);

export function BusinessManagerStep({ organization, selectedId, onSelect, onChangeStep }: BusinessManagerStepProps) {
  const { t } = useTranslation();
  const query = useBusinessManagersQuery(organization.id);
  const frameProps = { step: "businessManager", eyebrow: organization.name, onChangeStep } as const;

  if (query.data && !hasConnection(query.data)) {
    return (
      <ScopeFrame
        {...frameProps}
        title={t("scope.setup.title")}
        footer={
          <>
            <CheckAgainButton query={query} isReady={hasConnection} />
            <Button variant="text" label={t("scope.setup.skip")} onPress={() => enterOrganization(organization.id)} />
          </>
        }
      >
        <SetupSteps missing="connection" />
      </ScopeFrame>
    );
  }

  const hasChoice = query.data !== undefined && query.data.length > 1;
  return (
    <ScopeFrame
      {...frameProps}
      title={t("scope.chooseBusinessManager")}
      footer={
        <Button
          size="large"
          label={t("scope.continue")}
          isDisabled={!query.data}
          onPress={() => onChangeStep("adAccounts")}
        />
      }
    >
      <AppText color="secondary">{t("scope.businessManagerHint")}</AppText>
      {query.data ? (
        <Column role="radiogroup" aria-label={t("scope.steps.businessManager")}>
          {hasChoice && (
            <SelectableRow
              icon={Layers}
              title={t("scope.allBusinessManagers")}
              isSelected={selectedId === null}
              onPress={() => onSelect(null)}
            />
          )}
          {query.data.map(({ id, name, connected }) => (
            <SelectableRow
              key={id}
              icon={BriefcaseBusiness}
              title={name}
              subtitle={connected ? t("scope.connected") : t("scope.disconnected")}
              isSelected={id === selectedId || !hasChoice}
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
