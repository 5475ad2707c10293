import MailOpen from "lucide-react-native/icons/mail-open";
import MailX from "lucide-react-native/icons/mail-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { showToast } from "@/components/ui/toast";
import { useAcceptInvitationMutation, useDeclineInvitationMutation } from "@/hooks/useOrganizations";
import { getErrorMessage } from "@/services/apiError";
import type { Invitation } from "@/services/organizations";
import { useIsOffline } from "@/stores/connectivityStore";
import { formatDate } from "@/utils/dates";

export const ROLE_LABEL_KEYS = {
  owner: "organizations.roles.owner",
  admin: "organizations.roles.admin",
  approver: "organizations.roles.approver",
  applier: "organizations.roles.applier",
  member: "organizations.roles.member",
} as const;

type InvitationCardProps = { invitation: Invitation; onAccepted?: (orgId: string) => void };

export function InvitationCard({ invitation, onAccepted }: InvitationCardProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const acceptMutation = useAcceptInvitationMutation(invitation.id);
  const declineMutation = useDeclineInvitationMutation(invitation.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const organization = invitation.organization.name;

  // An answer removes this card, and the callbacks of mutate() do not run after an unmount.
  async function acceptInvitation() {
    try {
      const { id } = await acceptMutation.mutateAsync();
      showToast({ title: t("organizations.invitations.accepted", { organization }) });
      onAccepted?.(id);
    } catch (error) {
      showToast({ tone: "danger", title: getErrorMessage(error) });
    }
  }

  async function declineInvitation() {
    try {
      await declineMutation.mutateAsync();
      showToast({ tone: "info", title: t("organizations.invitations.declined") });
    } catch (error) {
      showToast({ tone: "danger", title: getErrorMessage(error) });
    }
    setIsDeclining(false);
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <TintedIcon icon={MailOpen} size={44} />
        <Column gap="xs" isFlexible>
          <Column gap="xxs">
            <AppText variant="bodyStrong">{organization}</AppText>
            <AppText variant="caption" color="secondary">
              {t("organizations.invitations.invitedBy", { name: invitation.invitedBy.name })}
            </AppText>
          </Column>
          <Row isWrapping>
            <Badge tone="primary" label={t(ROLE_LABEL_KEYS[invitation.role])} />
            <AppText variant="footnote" color="secondary">
              {t("organizations.invitations.expires", { date: formatDate(invitation.expiresAt) })}
            </AppText>
          </Row>
        </Column>
      </Row>
      <Row align="stretch">
        <Button
          label={t("organizations.invitations.decline")}
          accessibilityLabel={t("organizations.invitations.declineLabel", { organization })}
          variant="secondary"
          isDisabled={isOffline || acceptMutation.isPending}
          onPress={() => setIsDeclining(true)}
          style={styles.action}
        />
        <Button
          label={t("organizations.invitations.accept")}
          accessibilityLabel={t("organizations.invitations.acceptLabel", { organization })}
          isDisabled={isOffline}
          isLoading={acceptMutation.isPending}
          onPress={acceptInvitation}
          style={styles.action}
        />
      </Row>
      {isDeclining && (
        <ConfirmationDialog
          icon={MailX}
          title={t("organizations.invitations.declineTitle")}
          message={t("organizations.invitations.declineMessage", { organization })}
          confirmLabel={t("organizations.invitations.decline")}
          isPending={declineMutation.isPending}
          onConfirm={declineInvitation}
          onCancel={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
