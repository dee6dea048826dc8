import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ChatSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Badge, CountBadge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getUserName } from "../../i18n/labels";
import { useAppSelector, useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { formatChatTime, getChatPreview } from "./chatPreview";
import { useOutboxMessages } from "./useOutboxMessages";

export function ChatListRow({ chat }: { chat: ChatSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useAppSelector((state) => state.chat.stored.drafts[chat.id]);
  // The history's copy also has the translations that arrived after the list was fetched.
  const newTranslations = useAppSelector((state) => {
    const newestMessage = state.chat.histories[chat.id]?.at(-1);
    const isSameMessage = newestMessage !== undefined && newestMessage.id === chat.lastMessage?.id;
    return isSameMessage ? newestMessage.translations : undefined;
  });
  const previewedChat = chat.lastMessage
    ? {
        ...chat,
        lastMessage: {
          ...chat.lastMessage,
          translations: { ...chat.lastMessage.translations, ...newTranslations },
        },
      }
    : chat;
  const preview = getChatPreview(t, previewedChat, useMe(), draft, useOutboxMessages(chat.id));
  const isUnread = chat.unreadCount > 0;
  const previewColor = preview.color ?? (isUnread ? "text" : "textMuted");

  return (
    <Card style={styles.card} onPress={() => navigation.navigate("Chat", { chatId: chat.id })}>
      <Row gap="md">
        <Avatar user={chat.otherUser} size={54} />
        <Column gap="xs" isFlexible>
          <Row>
            <Row isFlexible isWrapping style={styles.identity}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {getUserName(t, chat.otherUser)}
              </Text>
              <StatusBadge chat={chat} />
            </Row>
            <Text variant="footnote" color={isUnread ? "primary" : "textFaint"}>
              {formatChatTime(t, chat.lastMessageAt)}
            </Text>
          </Row>
          <Row gap="xs">
            {preview.icon && <Icon name={preview.icon} size={16} color={previewColor} />}
            <Text variant="caption" color={previewColor} numberOfLines={1} style={styles.preview}>
              {preview.text}
            </Text>
            <CountBadge count={chat.unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function StatusBadge({
  chat: { activeHireId, openOfferFromId, otherUser },
}: {
  chat: ChatSummary;
}) {
  const { t } = useTranslation();
  if (activeHireId) return <Badge tone="success" label={t("chats.hired")} />;
  if (openOfferFromId === otherUser.id) return <Badge tone="warning" label={t("chats.yourTurn")} />;
  return openOfferFromId ? <Badge tone="neutral" label={t("chats.offerSent")} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  identity: { rowGap: 0 },
  preview: { flex: 1 },
});
