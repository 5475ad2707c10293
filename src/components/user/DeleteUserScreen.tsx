import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { CheckAgainButton } from "@/components/ui/CheckAgainButton";
import { IntroductionCardSkeleton } from "@/components/ui/IntroductionCard";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useDeletionCheckQuery } from "@/hooks/useProfile";
import { useIsOffline } from "@/stores/connectivityStore";
import type { Schemas } from "@/types/schemas";

import { DeletionEffects } from "./DeletionEffects";
import { DeletionSheet } from "./DeletionSheet";
import { SoleOwnerSteps } from "./SoleOwnerSteps";

function DeleteUserButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t("user.deletion.title")}
        icon={Trash2}
        variant="danger"
        size="large"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const canDelete = (check: Schemas["AccountDeletionCheck"]) => check.solelyOwnedOrganizations.length === 0;

export function DeleteUserScreen() {
  const { t } = useTranslation();
  const query = useDeletionCheckQuery();
  const header = <PageHeader eyebrow={t("user.title")} title={t("user.deletion.title")} hasBackButton />;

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
    <Screen header={header} footer={<DeleteUserButton />}>
      <DeletionEffects />
    </Screen>
  );
}
