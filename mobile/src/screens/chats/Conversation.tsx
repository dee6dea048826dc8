import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ChatDetail, ChatSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Notice } from "../../components/Notice";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { getUserName } from "../../i18n/labels";
import { selectChatSummary } from "../../realtime/chatUpdates";
import { useAppSelector } from "../../store/hooks";
import { contentColumn, radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { OfflineNotice } from "../common/OfflineNotice";
import { ErrorView, isPermanentError } from "../common/QueryView";
import { InterviewBar } from "../interviews/InterviewBar";
import { AutoTranslationOffer } from "./AutoTranslationOffer";
import { Composer } from "./Composer";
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
  availability: ChatDetail["availability"];
}

/** A helper can still reach a paywalled family. */
export function isReachable(availability: Props["availability"]) {
  return availability === "open" || availability === "paywalled";
}

/** Everything under the header of a chat that the user may read. */
export function Conversation({ chat, availability }: Props) {
  const { t } = useTranslation();
  const summary = useAppSelector((state) => selectChatSummary(state, chat.id)) ?? chat;
  const { messages, error, catchUp } = useChatHistory(summary);
  const outboxMessages = useOutboxMessages(chat.id);

  function renderMessages() {
    if (error && isPermanentError(error)) return <ErrorView error={error} onRetry={catchUp} />;
    if (messages?.length || outboxMessages.length > 0) {
      return (
        <Timeline
          chat={summary}
          messages={messages ?? []}
          outboxMessages={outboxMessages}
          isOtherUserReachable={isReachable(availability)}
          onRetry={error && catchUp}
        />
      );
    }
    if (chat.lastMessage === null) {
      return (
        <StateView
          artwork={<Avatar user={chat.otherUser} size={96} />}
          title={t("chat.emptyTitle", { name: getUserName(t, chat.otherUser) })}
          message={t("chat.emptyMessage")}
        />
      );
    }
    return error ? <ErrorView error={error} onRetry={catchUp} /> : <ConversationSkeleton />;
  }

  return (
    <>
      {availability === "open" && <InterviewBar chat={chat} />}
      <OfflineNotice isCompact />
      <AutoTranslationOffer chatId={chat.id} />
      {renderMessages()}
      <ConversationFooter chat={chat} availability={availability} />
    </>
  );
}

/** The composer, or the reason why the user cannot write. */
function ConversationFooter({ chat, availability }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const name = getUserName(t, chat.otherUser);
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Column gap="sm" style={styles.footerContent}>
        {availability === "paywalled" && (
          <Notice
            tone="neutral"
            icon="hourglass-outline"
            message={t("chat.familyPaywalled", { name })}
          />
        )}
        {isReachable(availability) ? (
          <Composer chat={chat} />
        ) : (
          <Notice tone="neutral" icon="lock-closed-outline" message={t(`chat.${availability}`)} />
        )}
      </Column>
    </View>
  );
}

export function ConversationSkeleton() {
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
  footer: { borderTopWidth: 1 },
  footerContent: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  skeleton: { justifyContent: "flex-end", paddingBottom: spacing.md },
});
