import { useState } from "react";

import { useOrganizationsQuery } from "@/hooks/useOrganizations";
import { useSessionStore } from "@/stores/sessionStore";

import { AdAccountsStep } from "./AdAccountsStep";
import { BusinessManagerStep } from "./BusinessManagerStep";
import { OrganizationStep } from "./OrganizationStep";
import type { ScopeStep } from "./StepIndicator";

export function ScopeScreen() {
  const organizations = useOrganizationsQuery().data ?? [];
  const [orgId, setOrgId] = useState(useSessionStore((state) => state.orgId));
  const [businessManagerId, setBusinessManagerId] = useState<string | null>(null);
  // A member of one organization who reopens the picker wants to change the accounts.
  const [step, setStep] = useState<ScopeStep>(orgId && organizations.length === 1 ? "adAccounts" : "organization");
  const organization = organizations.length === 1 ? organizations[0] : organizations.find(({ id }) => id === orgId);

  function handleSelectOrganization(selectedId: string) {
    setOrgId(selectedId);
    setBusinessManagerId(null);
  }

  if (step === "organization" || !organization) {
    return (
      <OrganizationStep selectedId={organization?.id} onSelect={handleSelectOrganization} onChangeStep={setStep} />
    );
  }
  if (step === "businessManager") {
    return (
      <BusinessManagerStep
        organization={organization}
        selectedId={businessManagerId}
        onSelect={setBusinessManagerId}
        onChangeStep={setStep}
      />
    );
  }
  return <AdAccountsStep organization={organization} businessManagerId={businessManagerId} onChangeStep={setStep} />;
}
