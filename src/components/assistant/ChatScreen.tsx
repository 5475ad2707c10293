import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { showToast } from "@/components/ui/toast";
import { useReplyActionMutation } from "@/hooks/useAssistant";
import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { getErrorMessage } from "@/services/apiError";
import type { ReplyAction } from "@/services/assistant";
import { useIsOffline } from "@/stores/connectivityStore";

import { ChatOptions } from "./ChatOptions";
import { ChatStart } from "./ChatStart";
import { ChatThread } from "./ChatThread";
import { Composer } from "./Composer";
import { ConsentDialog } from "./ConsentDialog";
import { useQuestionForm } from "./useQuestionForm";
import { useStreamedMessages } from "./useStreamedMessages";

export function AssistantHeader({ onOpenOptions }: { onOpenOptions?: () => void }) {
  const { t } = useTranslation();
  return (
    <PageHeader
      eyebrow={useCurrentOrganization()?.name}
      title={t("assistant.title")}
      trailing={
        onOpenOptions && <IconButton icon={Ellipsis} label={t("assistant.options.title")} onPress={onOpenOptions} />
      }
    />
  );
}

export function ChatSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="flex-end">
        <Skeleton width="60%" height={46} radius="field" />
      </Column>
      <Skeleton width="80%" height={112} radius="field" />
      <Column align="flex-end">
        <Skeleton width="45%" height={46} radius="field" />
      </Column>
      <Skeleton width="70%" height={68} radius="field" />
    </SkeletonGroup>
  );
}

export function ChatScreen({ providerName, hasConsent }: { providerName: string; hasConsent: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { query, messages, hasHiddenMessages, unfinishedReplyId } = useStreamedMessages();
  const form = useQuestionForm();
  const replyMutation = useReplyActionMutation();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [consentRequest, setConsentRequest] = useState<{ action: () => void } | null>(null);
  const hasMessages = !!messages?.length;

  function runWithConsent(action: () => void) {
    if (hasConsent) action();
    else setConsentRequest({ action });
  }

  function sendReplyAction(replyId: string, action: ReplyAction) {
    replyMutation.mutate(
      { replyId, action },
      { onError: (error) => showToast({ tone: "danger", title: getErrorMessage(error) }) },
    );
  }

  const accessNotice = hasHiddenMessages && <Notice message={t("assistant.hiddenMessages")} />;
  const composer = messages && (
    <Composer
      form={form}
      onSubmit={() => runWithConsent(form.submitQuestion)}
      onStop={unfinishedReplyId ? () => sendReplyAction(unfinishedReplyId, "cancel") : undefined}
    />
  );

  return (
    <>
      <Screen
        header={<AssistantHeader onOpenOptions={() => setAreOptionsOpen(true)} />}
        footer={composer}
        isScrollable={!hasMessages}
      >
        {!messages && <QueryFallback query={query} skeleton={<ChatSkeleton />} />}
        {!hasMessages && accessNotice}
        {messages?.length === 0 && (
          <ChatStart
            isDisabled={isOffline || form.isSending}
            onAsk={(suggestion) => runWithConsent(() => form.sendSuggestion(suggestion))}
          />
        )}
        {hasMessages && (
          <ChatThread
            messages={messages}
            query={query}
            startNotice={accessNotice}
            isRetrying={replyMutation.isPending}
            onRetry={(replyId) => runWithConsent(() => sendReplyAction(replyId, "retry"))}
          />
        )}
      </Screen>
      {areOptionsOpen && (
        <ChatOptions
          providerName={providerName}
          hasConsent={hasConsent}
          hasMessages={hasMessages || hasHiddenMessages}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
      {consentRequest && (
        <ConsentDialog
          providerName={providerName}
          onGranted={consentRequest.action}
          onClose={() => setConsentRequest(null)}
        />
      )}
    </>
  );
}
