import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Notice } from "@/components/ui/Notice";
import { useSendDraftMutation } from "@/hooks/useAssistant";
import type { Draft } from "@/services/assistant";

import { DraftActions } from "./DraftActions";
import { DraftFrame } from "./DraftFrame";
import { SentDraftCard } from "./SentDraftCard";

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const mutation = useSendDraftMutation(draft);
  const proposalId = draft.proposalId ?? mutation.data?.id;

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
      <DraftActions draft={draft} mutation={mutation} />
    </DraftFrame>
  );
}
