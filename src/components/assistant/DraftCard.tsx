import { router } from "expo-router";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";

import { buildChangePrefill } from "@/components/changes/changeDefinitions";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useSendDraftMutation } from "@/hooks/useAssistant";
import type { Draft } from "@/services/assistant";
import { useIsOffline } from "@/stores/connectivityStore";

import { DraftActions } from "./DraftActions";
import { DraftFrame } from "./DraftFrame";
import { SentDraftCard } from "./SentDraftCard";

/** The card omits most of a plan, so a plan is sent only from its form, which shows every value and ad. */
function ReviewPlanButton({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Button
      label={t("assistant.draft.review")}
      isDisabled={isOffline}
      onPress={() => router.push(`/drafts/${draftId}`)}
    />
  );
}

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const mutation = useSendDraftMutation(draft);
  const proposalId = draft.proposalId ?? mutation.data?.id;
  // Null for a plan.
  const prefill = buildChangePrefill(draft);

  if (proposalId) return <SentDraftCard proposalId={proposalId} />;
  if (draft.isReplaced) {
    return <Notice tone="neutral" icon={PenLine} title={draft.campaign.name} message={t("errors.draft_replaced")} />;
  }
  return (
    <DraftFrame
      change={draft}
      plan={draft.plan}
      badge={<Badge icon={PenLine} tone="primary" label={t("assistant.draft.badge")} />}
    >
      {!draft.canSend && <Notice tone="warning" message={t("assistant.draft.notAllowed")} />}
      {draft.canSend &&
        (prefill ? (
          <DraftActions draft={draft} prefill={prefill} mutation={mutation} />
        ) : (
          <ReviewPlanButton draftId={draft.id} />
        ))}
    </DraftFrame>
  );
}
