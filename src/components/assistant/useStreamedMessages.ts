import { useEffect, useMemo, useState } from "react";

import { useMessagesQuery } from "@/hooks/useAssistant";
import { useLiveEvent } from "@/hooks/useLiveUpdates";
import { type ChatMessage, isUnfinished, type ReplyProgress } from "@/services/assistant";
import { useIsOffline } from "@/stores/connectivityStore";

const POLL_INTERVAL_MS = 3000;

function applyProgress(message: ChatMessage, progress: ReplyProgress | null): ChatMessage {
  if (progress?.subjectId !== message.id || progress.revision <= message.revision) return message;
  return { ...message, text: progress.text, activity: progress.activity };
}

/** The chat with the streamed text of its unfinished reply, which is also polled in case the socket is down. */
export function useStreamedMessages() {
  const query = useMessagesQuery();
  const { items, refetch } = query;
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState<ReplyProgress | null>(null);
  const unfinishedReplyId = items?.find(isUnfinished)?.id;

  useLiveEvent<ReplyProgress>("assistant.progress", (event) =>
    setProgress((latest) =>
      latest?.subjectId === event.subjectId && latest.revision > event.revision ? latest : event,
    ),
  );
  useEffect(() => {
    if (!unfinishedReplyId || isOffline) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [unfinishedReplyId, isOffline, refetch]);

  const messages = useMemo(() => items?.map((message) => applyProgress(message, progress)), [items, progress]);
  const hasHiddenMessages = query.data?.pages[0].hasHiddenMessages ?? false;
  return { query, messages, hasHiddenMessages, unfinishedReplyId };
}
