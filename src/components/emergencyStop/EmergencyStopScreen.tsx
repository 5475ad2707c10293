import OctagonPause from "lucide-react-native/icons/octagon-pause";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { IntroductionCard, IntroductionCardSkeleton } from "@/components/ui/IntroductionCard";
import { Notice } from "@/components/ui/Notice";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useCurrentOrganization, useOrganizationsQuery } from "@/hooks/useOrganizations";
import type { Organization } from "@/services/organizations";

import { describeStop } from "./StopBanner";
import { StopControl } from "./StopControl";
import { StopEffects } from "./StopEffects";

function StopStatus({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  return organization.writeStopped ? (
    <IntroductionCard
      icon={OctagonPause}
      tone="danger"
      title={t("emergencyStop.stoppedTitle")}
      message={describeStop(t, organization)}
    />
  ) : (
    <IntroductionCard
      icon={ShieldCheck}
      tone="success"
      title={t("emergencyStop.allowedTitle")}
      message={t("emergencyStop.allowedMessage")}
    />
  );
}

export function EmergencyStopScreen() {
  const { t } = useTranslation();
  const query = useOrganizationsQuery();
  const organization = useCurrentOrganization();
  return (
    <Screen
      header={<PageHeader eyebrow={organization?.name} title={t("emergencyStop.title")} hasBackButton />}
      onRefresh={query.refetch}
    >
      {!organization && (
        <QueryFallback
          query={query}
          skeleton={
            <ListSkeleton rowCount={4}>
              <IntroductionCardSkeleton />
            </ListSkeleton>
          }
        />
      )}
      {organization && (
        <>
          <StopStatus organization={organization} />
          {organization.perms.includes("stop") ? (
            <StopControl organization={organization} />
          ) : (
            <Notice message={t("emergencyStop.noPermission")} />
          )}
          <StopEffects />
        </>
      )}
    </Screen>
  );
}
