import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import Trash2 from "lucide-react-native/icons/trash-2";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { PageHeader } from "@/components/ui/PageHeader";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useProfileQuery } from "@/hooks/useProfile";
import { useCurrentUser } from "@/stores/sessionStore";

import { NameSheet } from "./NameSheet";
import { PasswordSheet } from "./PasswordSheet";

export function UserScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useProfileQuery();
  const [openSheet, setOpenSheet] = useState<"name" | "password" | null>(null);
  return (
    <Screen
      header={<PageHeader eyebrow={t("settings.title")} title={t("user.title")} hasBackButton />}
      onRefresh={query.refetch}
    >
      <RefreshErrorNotice query={query} />
      <Section variant="group" title={t("user.groups.profile")}>
        <ListCard>
          <ListRow icon={User} title={t("user.name.title")} subtitle={user.name} onPress={() => setOpenSheet("name")} />
          <ListRow icon={Mail} tone="neutral" title={t("auth.fields.email")} subtitle={user.email} />
        </ListCard>
      </Section>
      <Section variant="group" title={t("user.groups.security")}>
        <ListCard>
          <ListRow
            icon={KeyRound}
            tone="info"
            title={t("user.password.title")}
            subtitle={t("user.password.summary")}
            onPress={() => setOpenSheet("password")}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={Trash2}
          tone="danger"
          titleColor="danger"
          title={t("user.deletion.title")}
          subtitle={t("user.deletion.summary")}
          onPress={() => router.push("/delete-account")}
        />
      </ListCard>
      {openSheet === "name" && <NameSheet currentName={user.name} onClose={() => setOpenSheet(null)} />}
      {openSheet === "password" && <PasswordSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
