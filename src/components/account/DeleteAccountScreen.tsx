import { useTranslation } from "react-i18next";

import { CheckAgainButton } from "@/components/scope/CheckAgainButton";
import { IntroductionCardSkeleton } from "@/components/ui/IntroductionCard";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { useDeletionCheckQuery } from "@/hooks/useProfile";
import type { Schemas } from "@/types/schemas";

import { DeletionEffects } from "./DeletionEffects";
import { DeleteAccountButton } from "./DeleteAccountButton";
import { SoleOwnerSteps } from "./SoleOwnerSteps";

const canDelete = (check: Schemas["AccountDeletionCheck"]) => check.solelyOwnedOrganizations.length === 0;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionCheckQuery();
  const header = <PageHeader eyebrow={t("account.title")} title={t("account.deletion.title")} hasBackButton />;

  if (!query.data) {
    const skeleton = (
      <ListSkeleton rowCount={3}>
        <IntroductionCardSkeleton />
      </ListSkeleton>
    );
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  if (!canDelete(query.data)) {
    return (
      <Screen header={header} footer={<CheckAgainButton query={query} isReady={canDelete} />}>
        <SoleOwnerSteps organizations={query.data.solelyOwnedOrganizations} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<DeleteAccountButton />}>
      <DeletionEffects />
    </Screen>
  );
}
