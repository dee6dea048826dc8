import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ChatSummary } from "../../api/types";
import { Badge, CountBadge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { isSupportChat, isSupportTeam } from "../../domain/support";
import { useAppSelector, useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { ChatAvatar, getChatName } from "./ChatAvatar";
import { formatChatTime, getChatPreview } from "./chatPreview";
import { useOutboxMessages } from "./useOutboxMessages";
import { usePreviewedChat } from "./usePreviewedChat";

interface Props {
  chat: ChatSummary;
  /** Replaces the mark after the name. */
  badge?: ReactNode;
  /** Replaces the time of the last message. */
  timeLabel?: string;
}

export function ChatListRow({ chat, badge = <StatusBadge chat={chat} />, timeLabel }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const draft = useAppSelector((state) => state.chat.stored.drafts[chat.id]);
  const preview = getChatPreview(t, usePreviewedChat(chat), me, draft, useOutboxMessages(chat.id));
  const isUnread = chat.unreadCount > 0;
  const previewColor = preview.color ?? (isUnread ? "text" : "textMuted");
  const isSupport = isSupportChat(me, chat.id);

  function openChat() {
    if (isSupport) navigation.navigate("Support", { userId: chat.id });
    else navigation.navigate("Chat", { chatId: chat.id });
  }

  return (
    <Touchable testID="chat-row" onPress={openChat} style={styles.row}>
      <ChatAvatar user={chat.otherUser} size={52} />
      <Column isFlexible style={styles.lines}>
        <Row>
          <Row gap="xs" isFlexible isWrapping style={styles.identity}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {getChatName(t, chat.otherUser)}
            </Text>
            {badge}
          </Row>
          {!(isSupport && chat.lastMessage === null) && (
            <Text variant="footnote" color={isUnread ? "primary" : "textMuted"}>
              {timeLabel ?? formatChatTime(t, chat.lastMessageAt)}
            </Text>
          )}
        </Row>
        <Row gap="xs">
          {preview.icon && <Icon name={preview.icon} size={15} color={previewColor} />}
          <Text variant="caption" color={previewColor} numberOfLines={1} style={styles.preview}>
            {preview.text}
          </Text>
          <CountBadge count={chat.unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

function StatusBadge({
  chat: { activeHireId, openOfferFromId, otherUser },
}: {
  chat: ChatSummary;
}) {
  const { t } = useTranslation();
  if (isSupportTeam(otherUser)) return <Icon name="shield-checkmark" size={15} color="success" />;
  if (activeHireId) return <Badge tone="success" label={t("chats.hired")} />;
  if (openOfferFromId === otherUser.id) return <Badge tone="warning" label={t("chats.yourTurn")} />;
  return openOfferFromId ? <Badge tone="neutral" label={t("chats.offerSent")} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  lines: { gap: 2 },
  identity: { rowGap: 0 },
  preview: { flex: 1 },
});
