import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import type { ChatSummary, Message } from "../../api/types";
import { Icon } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useIsForeground } from "../../components/useIsForeground";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { ErrorView } from "../common/QueryView";
import { describeMessage } from "./chatPreview";
import { MessagesSkeleton } from "./ChatMessages";
import { MessageBubble } from "./MessageBubble";
import { OutboxBubble } from "./OutboxBubble";
import { ScamNotice } from "./ScamNotice";
import { useChatHistory } from "./useChatHistory";
import { useOutboxMessages } from "./useOutboxMessages";
import { useReadReceipt } from "./useReadReceipt";
import { useTimelineViewport } from "./useTimelineViewport";

// Reading aloud would take the audio session from the call.
const NO_VOICE_LANGUAGES: string[] = [];

/** The loaded rows of a chat during a call: texts are translated, and other rows are one line. */
export function CallTimeline({ chat, onReport }: { chat: ChatSummary; onReport: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const isForeground = useIsForeground();
  const { messages = [], error, catchUp } = useChatHistory(chat);
  const outboxMessages = useOutboxMessages(chat.id);
  const { isAtBottom, viewableKeys, listProps } = useTimelineViewport();
  const isInViewport = (message: Message) =>
    viewableKeys.includes(message.id) || (isAtBottom && message === messages.at(-1));
  useReadReceipt(chat, messages, isForeground ? messages.filter(isInViewport) : []);

  function renderMessage(message: Message) {
    return (
      <Column>
        {message.kind === "text" ? (
          <MessageBubble
            message={message}
            isGrouped={false}
            isInCall
            isInViewport={isInViewport(message)}
            isReadByOtherUser={message.sequenceNumber <= chat.otherReadSequenceNumber}
            otherUserLanguage={chat.otherUser.chatLang}
            voiceLanguages={NO_VOICE_LANGUAGES}
          />
        ) : (
          <Text variant="caption" color="textMuted" align="center">
            {describeMessage(t, chat, me, message).text}
          </Text>
        )}
        <ScamNotice chat={chat} message={message} onReport={onReport} />
      </Column>
    );
  }

  if (messages.length === 0 && outboxMessages.length === 0) {
    if (chat.lastMessage === null) return <EmptyCallTimeline />;
    return error ? <ErrorView error={error} onRetry={catchUp} /> : <MessagesSkeleton />;
  }
  return (
    <FlatList
      inverted
      {...listProps}
      data={[...messages, ...outboxMessages].reverse()}
      renderItem={({ item }) =>
        "sequenceNumber" in item ? (
          renderMessage(item)
        ) : (
          <OutboxBubble item={item} isGrouped={false} />
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyCallTimeline() {
  const { t } = useTranslation();
  return (
    <Column gap="xs" isFlexible style={styles.empty}>
      <Icon name="language" size={28} color="primary" />
      <Text variant="bodyStrong" align="center">
        {t("callChat.hint")}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t("callChat.empty")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  empty: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
});
