import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { navigateBack, PageHeader } from "@/components/ui/PageHeader";
import { Screen } from "@/components/ui/Screen";
import { useSignOutMutation } from "@/hooks/useAuth";
import { useAndroidBack } from "@/hooks/useGestures";
import { selectOrganization, useCurrentUser, useSessionStore } from "@/stores/sessionStore";

import { type ScopeStep, StepIndicator } from "./StepIndicator";

/** Leaves the scope picker for the screen that opened it, or for the first tab after sign-in. */
export function enterOrganization(orgId: string): void {
  const isFirstChoice = useSessionStore.getState().orgId === null;
  selectOrganization(orgId);
  if (isFirstChoice) router.replace("/");
  else navigateBack();
}

export type StepNavigation = { step: ScopeStep; onChangeStep: (step: ScopeStep) => void };

type ScopeFrameProps = StepNavigation & {
  title: string;
  eyebrow?: string;
  toolbar?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

/** The screen around each step. Before an organization is chosen there is no screen to return to, only sign-out. */
export function ScopeFrame({ step, onChangeStep, title, eyebrow, toolbar, ...screenProps }: ScopeFrameProps) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const hasOrganization = useSessionStore((state) => state.orgId !== null);
  const signOut = useSignOutMutation();
  // Without a screen to return to, Android back would close the app.
  useAndroidBack(() => onChangeStep(step === "adAccounts" ? "businessManager" : "organization"), {
    isEnabled: !hasOrganization && step !== "organization",
  });

  const signOutButton = (
    <Button
      size="small"
      variant="text"
      label={t("scope.signOut")}
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );

  return (
    <Screen
      {...screenProps}
      header={
        <PageHeader
          title={title}
          eyebrow={eyebrow ?? email}
          onBack={hasOrganization ? navigateBack : undefined}
          trailing={!hasOrganization && signOutButton}
        />
      }
      toolbar={
        <>
          <StepIndicator step={step} onChangeStep={onChangeStep} />
          {toolbar}
        </>
      }
    />
  );
}
