import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetChatQuery } from "../../api/chats";
import { CountBadge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { selectChatSummary } from "../../realtime/chatUpdates";
import { callChatToggled } from "../../store/callSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { mediaColors } from "../../theme/colors";
import { radii, spacing, touchTargets } from "../../theme/spacing";

/** Opens the chat over the call, and counts its unread messages. */
export function CallChatButton({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The chat list lacks a chat that began with this call.
  useGetChatQuery(chatId);
  const unreadCount = useAppSelector((state) => selectChatSummary(state, chatId)?.unreadCount ?? 0);
  const labels: string[] = [t("callChat.title")];
  if (unreadCount > 0) labels.push(t("chats.unreadCount", { count: unreadCount }));
  return (
    <Touchable
      aria-label={labels.join(", ")}
      onPress={() => dispatch(callChatToggled(true))}
      style={styles.button}
    >
      <Icon name="chatbubble-ellipses" size={20} />
      <Text variant="bodyStrong">{t("callChat.title")}</Text>
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    left: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.control,
  },
});
