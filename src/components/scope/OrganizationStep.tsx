import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";

import { ROLE_LABEL_KEYS } from "@/components/organizations/InvitationCard";
import { PendingInvitations } from "@/components/organizations/PendingInvitations";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CheckAgainButton } from "@/components/ui/CheckAgainButton";
import { IntroductionCard } from "@/components/ui/IntroductionCard";
import { Column } from "@/components/ui/layout";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useInvitationsQuery, useOrganizationsQuery } from "@/hooks/useOrganizations";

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
  const invitationsQuery = useInvitationsQuery();
  const hasInvitations = !!invitationsQuery.data?.length;

  /** Resolves with the number of organizations and invitations. */
  async function refetchChoices() {
    const [organizations, invitations] = await Promise.all([query.refetch(), invitationsQuery.refetch()]);
    return {
      data: (organizations.data?.length ?? 0) + (invitations.data?.length ?? 0),
      error: organizations.error ?? invitations.error,
    };
  }

  if (query.data?.length === 0) {
    const footer = (
      <>
        {!hasInvitations && (
          <CheckAgainButton
            query={{ isFetching: query.isFetching, refetch: refetchChoices }}
            isReady={(count) => count > 0}
          />
        )}
        <Button variant="text" label={t("user.manage")} onPress={() => router.push("/account")} />
      </>
    );
    return (
      <ScopeFrame {...frameProps} title={t("scope.setup.title")} footer={footer}>
        {hasInvitations && (
          <IntroductionCard
            icon={UsersRound}
            title={t("organizations.invitations.welcomeTitle")}
            message={t("organizations.invitations.welcomeMessage")}
          />
        )}
        <PendingInvitations onAccepted={onSelect} />
        {!hasInvitations && <SetupSteps missing="organization" />}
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
      {query.data && <PendingInvitations onAccepted={onSelect} />}
    </ScopeFrame>
  );
}
