import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ChatSummary } from "../../api/types";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { selectChatSummary } from "../../realtime/chatUpdates";
import { useAppSelector } from "../../store/hooks";
import { radii, spacing } from "../../theme/spacing";
import { ErrorView, isPermanentError } from "../common/QueryView";
import { Timeline } from "./Timeline";
import { useChatHistory } from "./useChatHistory";
import { useOutboxMessages } from "./useOutboxMessages";

const SKELETON_BUBBLES = [
  { width: "55%", alignItems: "flex-start" },
  { width: "70%", alignItems: "flex-end" },
  { width: "45%", alignItems: "flex-start" },
  { width: "62%", alignItems: "flex-start" },
  { width: "50%", alignItems: "flex-end" },
] as const;

interface Props {
  chat: ChatSummary;
  isOtherUserReachable: boolean;
  empty: ReactElement;
}

/** A chat's timeline, or its empty, loading or error state. */
export function ChatMessages({ chat, isOtherUserReachable, empty }: Props) {
  const summary = useAppSelector((state) => selectChatSummary(state, chat.id)) ?? chat;
  const { messages, error, catchUp } = useChatHistory(summary);
  const outboxMessages = useOutboxMessages(chat.id);

  if (error && isPermanentError(error)) return <ErrorView error={error} onRetry={catchUp} />;
  if (messages?.length || outboxMessages.length > 0) {
    return (
      <Timeline
        chat={summary}
        messages={messages ?? []}
        outboxMessages={outboxMessages}
        isOtherUserReachable={isOtherUserReachable}
        onRetry={error && catchUp}
      />
    );
  }
  if (chat.lastMessage === null) return empty;
  return error ? <ErrorView error={error} onRetry={catchUp} /> : <MessagesSkeleton />;
}

export function MessagesSkeleton() {
  return (
    <Skeleton>
      <Column gap="md" isFlexible style={styles.skeleton}>
        {SKELETON_BUBBLES.map(({ width, alignItems }) => (
          <View key={width} style={{ alignItems }}>
            <SkeletonBlock width={width} height={60} radius={radii.lg} />
          </View>
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { justifyContent: "flex-end", paddingBottom: spacing.md },
});
