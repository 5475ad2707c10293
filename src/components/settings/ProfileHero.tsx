import { useTranslation } from "react-i18next";

import { ROLE_LABEL_KEYS } from "@/components/organizations/InvitationCard";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { HeroCard } from "@/components/ui/HeroCard";
import { Column, Divider, Row } from "@/components/ui/layout";
import type { Organization } from "@/services/organizations";
import { useCurrentUser } from "@/stores/sessionStore";
import { joinDetails } from "@/utils/text";

const PERMISSION_LABEL_KEYS = [
  ["propose", "settings.permissions.propose"],
  ["approve", "settings.permissions.approve"],
  ["apply", "settings.permissions.apply"],
] as const;

function ProfileFact({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible gap="xxs" style={{ maxWidth: "100%" }}>
      <AppText variant="footnote" color="onGradientSecondary">
        {label}
      </AppText>
      <AppText variant="calloutStrong" color="onGradient">
        {value}
      </AppText>
    </Column>
  );
}

export function ProfileHero({ organization }: { organization: Organization | undefined }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const permissionLabels = PERMISSION_LABEL_KEYS.filter(([permission]) => organization?.perms.includes(permission)).map(
    ([, labelKey]) => t(labelKey),
  );
  return (
    <HeroCard>
      <Row gap="lg">
        <Avatar name={user.name} size={56} isOnGradient />
        <Column gap="xxs" isFlexible>
          <AppText variant="heading" color="onGradient" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="caption" color="onGradientSecondary" numberOfLines={2}>
            {user.email}
          </AppText>
        </Column>
      </Row>
      {organization && (
        <>
          <Divider isOnGradient />
          <Row gap="xxl" align="flex-start" isWrapping>
            <ProfileFact label={t("settings.role")} value={t(ROLE_LABEL_KEYS[organization.role])} />
            <ProfileFact
              label={t("settings.permissions.title")}
              value={joinDetails(...permissionLabels) || t("settings.permissions.none")}
            />
          </Row>
        </>
      )}
    </HeroCard>
  );
}
