import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { useInvitationsQuery } from "@/hooks/useOrganizations";
import { useIsOffline } from "@/stores/connectivityStore";

import { InvitationCard } from "./InvitationCard";

/** Renders nothing while the invitations load or if there are none, which is the usual case. */
export function PendingInvitations({ onAccepted }: { onAccepted?: (orgId: string) => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: invitations, isLoadingError, refetch } = useInvitationsQuery();

  if (isLoadingError && !isOffline) {
    const action = { label: t("common.retry"), onPress: refetch };
    return <Notice tone="warning" title={t("organizations.invitations.loadFailed")} action={action} />;
  }
  if (!invitations?.length) return null;
  return (
    <Section variant="group" title={t("organizations.invitations.title", { count: invitations.length })}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onAccepted={onAccepted} />
      ))}
    </Section>
  );
}
