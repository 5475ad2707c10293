import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { PageHeader } from "@/components/ui/PageHeader";
import { useCurrentOrganization } from "@/hooks/useOrganizations";

/** The header of a tab that follows the scope: the organization, and a chip that opens the scope picker. */
export function ScopeHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const organization = useCurrentOrganization();
  const count = organization?.scopeAccountIds?.length;
  const label = count === undefined ? t("scope.allAccounts") : t("scope.accountCount", { count });

  return (
    <PageHeader
      title={title}
      eyebrow={organization?.name ?? t("common.appName")}
      trailing={
        <>
          {organization && (
            <Chip
              role="button"
              label={label}
              accessibilityLabel={t("scope.change", { scope: label })}
              trailingIcon={ChevronDown}
              onPress={() => router.push("/scope")}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
