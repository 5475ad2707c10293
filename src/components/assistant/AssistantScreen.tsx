import { router } from "expo-router";
import Unplug from "lucide-react-native/icons/unplug";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { useAssistantStatusQuery } from "@/hooks/useAssistant";
import { useOrgId } from "@/stores/sessionStore";

import { AssistantHeader, ChatScreen, ChatSkeleton } from "./ChatScreen";

export function AssistantScreen() {
  const { t } = useTranslation();
  const orgId = useOrgId();
  const query = useAssistantStatusQuery();

  // The key keeps unsent input from moving to another organization's chat.
  if (query.data?.providerName) {
    return <ChatScreen key={orgId} providerName={query.data.providerName} hasConsent={query.data.hasConsent} />;
  }
  return (
    <Screen header={<AssistantHeader />} onRefresh={query.refetch}>
      {query.data ? (
        <EmptyState
          icon={Unplug}
          title={t("assistant.notSetUp.title")}
          message={t("assistant.notSetUp.message")}
          action={{ label: t("assistant.notSetUp.action"), onPress: () => router.navigate("/campaigns") }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ChatSkeleton />} />
      )}
    </Screen>
  );
}
