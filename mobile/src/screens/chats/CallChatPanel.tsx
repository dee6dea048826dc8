import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGetChatQuery } from "../../api/chats";
import { IconButton } from "../../components/IconButton";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stack";
import { selectChatSummary } from "../../realtime/chatUpdates";
import { callChatToggled } from "../../store/callSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { writeQueued } from "../../store/outboxSlice";
import { contentColumn, radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import type { CallChatProps } from "../calls/LiveCallScreen";
import { ErrorView } from "../common/QueryView";
import { CallComposer } from "./CallComposer";
import { CallTimeline } from "./CallTimeline";
import { MessagesSkeleton } from "./ChatMessages";
import { PhraseList } from "./PhraseList";
import { INTERVIEW_QUESTIONS, QUICK_REPLIES } from "./phraseLists";

/** The chat, over the lower part of a call. */
export function CallChatPanel({ chatId, onReport }: CallChatProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { error, refetch } = useGetChatQuery(chatId);
  const chat = useAppSelector((state) => selectChatSummary(state, chatId));
  const [tab, setTab] = useState<"messages" | "questions">("messages");

  function sendPhrase(text: string) {
    dispatch(writeQueued({ kind: "message", chatId, text }));
    setTab("messages");
  }

  function renderMessages() {
    if (chat) return <CallTimeline chat={chat} onReport={onReport} />;
    return error ? <ErrorView error={error} onRetry={refetch} /> : <MessagesSkeleton />;
  }

  return (
    <View
      testID="call-chat"
      style={[styles.panel, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <Row style={styles.header}>
        <Column isFlexible>
          <SegmentedControl
            options={[
              { value: "messages", label: t("callChat.title") },
              { value: "questions", label: t("callChat.questions") },
            ]}
            value={tab}
            onChange={setTab}
          />
        </Column>
        <IconButton
          icon="chevron-down"
          label={t("callChat.close")}
          onPress={() => dispatch(callChatToggled(false))}
        />
      </Row>
      {tab === "questions" ? (
        <ScrollView contentContainerStyle={styles.phrases}>
          <PhraseList phrases={INTERVIEW_QUESTIONS} onSelect={sendPhrase} />
          <PhraseList
            title={t("chat.quickReplies")}
            phrases={QUICK_REPLIES}
            onSelect={sendPhrase}
          />
        </ScrollView>
      ) : (
        <>
          {renderMessages()}
          <CallComposer chatId={chatId} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    // The panel takes 55% of the height, and shrinks with the stage when the keyboard opens.
    flex: 1.22,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  phrases: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
