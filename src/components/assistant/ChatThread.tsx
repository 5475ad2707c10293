import { type ReactNode, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { NextPageFooter } from "@/components/ui/NextPageFooter";
import { RefreshErrorNotice } from "@/components/ui/queryErrorNotices";
import { spacing } from "@/constants/theme";
import type { useMessagesQuery } from "@/hooks/useAssistant";
import type { ChatMessage } from "@/services/assistant";

import { QuestionBubble } from "./QuestionBubble";
import { Reply } from "./Reply";

type ChatThreadProps = {
  /** The latest comes first. */
  messages: ChatMessage[];
  query: ReturnType<typeof useMessagesQuery>;
  /** Shown above the oldest message. */
  startNotice: ReactNode;
  isRetrying: boolean;
  onRetry: (replyId: string) => void;
};

/** The list is inverted, so that its end stays in view while a reply grows or the keyboard opens. */
export function ChatThread({ messages, query, startNotice, isRetrying, onRetry }: ChatThreadProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const latestId = messages[0].id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [latestId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        item.role === "user" ? (
          <QuestionBubble message={item} />
        ) : (
          <Reply reply={item} retry={item.id === latestId ? { isPending: isRetrying, onRetry } : undefined} />
        )
      }
      onEndReached={query.loadMore}
      ListHeaderComponent={query.isRefetchError ? <RefreshErrorNotice query={query} /> : null}
      ListFooterComponent={
        <View>
          {!query.hasNextPage && startNotice}
          <NextPageFooter query={query} />
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end puts a short chat at the top.
  content: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.lg, padding: spacing.lg },
});
