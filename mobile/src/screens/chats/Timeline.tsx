import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { ChatSummary, Message } from "../../api/chats";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { SheetHost } from "../../components/Sheet";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { collectLatestInterviewRowIds } from "../../domain/interviews";
import { collectOffers, hasOlderMessages } from "../../domain/messageHistory";
import { buildTimelineRows, type TimelineRow } from "../../domain/timelineRows";
import { formatRelativeDay } from "../../i18n/dates";
import { useMe } from "../../store/hooks";
import type { OutboxMessage } from "../../store/outboxSlice";
import { contentColumn, radii, shadows, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { CallRow } from "../calls/CallRow";
import { InterviewRow } from "../interviews/InterviewRow";
import { OfferRow } from "../offers/OfferRow";
import { MessageBubble } from "./MessageBubble";
import { OutboxBubble } from "./OutboxBubble";
import { useOlderMessages } from "./useOlderMessages";
import { useVoiceLanguages } from "./useVoiceLanguages";

const INITIAL_ROW_COUNT = 14;
// Within this distance of the newest row, the list follows new messages.
const FOLLOW_DISTANCE = 160;

interface Props {
  chat: ChatSummary;
  messages: Message[];
  outboxMessages: OutboxMessage[];
  /** The sequence number that the unread divider follows, or null for no divider. */
  unreadAfter: number | null;
  isPeerReachable: boolean;
}

/** The list is inverted: index 0 is the newest row, so older pages and the keyboard move nothing. */
export function Timeline({ chat, messages, outboxMessages, unreadAfter, isPeerReachable }: Props) {
  const { t } = useTranslation();
  const userId = useMe().id;
  const peer = chat.otherUser;
  const voiceLanguages = useVoiceLanguages();
  const olderMessages = useOlderMessages(chat.id);
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const hasShownDividerRef = useRef(false);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const offers = useMemo(() => collectOffers(messages), [messages]);
  const latestInterviewRowIds = useMemo(() => collectLatestInterviewRowIds(messages), [messages]);
  const rows = useMemo(
    () => buildTimelineRows({ messages, outboxMessages, userId, unreadAfter }),
    [messages, outboxMessages, userId, unreadAfter],
  );
  const dividerIndex = rows.findIndex(({ type }) => type === "unreadDivider");

  const lastQueuedId = outboxMessages.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  function scrollToDivider() {
    if (hasShownDividerRef.current) return;
    hasShownDividerRef.current = true;
    // The list records the row's position after this layout event.
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: dividerIndex, viewPosition: 0.9, animated: false }),
    );
  }

  function renderRow(row: TimelineRow) {
    if (row.type === "day") {
      return (
        <Row style={styles.day}>
          <Badge tone="neutral" label={formatRelativeDay(t, row.date)} />
        </Row>
      );
    }
    if (row.type === "unreadDivider") return <UnreadDivider onLayout={scrollToDivider} />;
    if (row.type === "outbox") return <OutboxBubble item={row.item} isGrouped={row.isGrouped} />;

    const { message, isGrouped } = row;
    const { call, interview, offer } = message;
    if (call) return <CallRow call={call} peer={peer} isPeerReachable={isPeerReachable} />;
    if (interview) {
      return (
        <InterviewRow
          message={message}
          interview={interview}
          isLatestRow={latestInterviewRowIds.has(message.id)}
          peer={peer}
        />
      );
    }
    if (offer) return <OfferRow message={message} offer={offer} peer={peer} offers={offers} />;
    return (
      <MessageBubble
        message={message}
        isGrouped={isGrouped}
        isReadByPeer={message.sequenceNumber <= chat.otherReadSequenceNumber}
        peerLanguage={peer.chatLang}
        voiceLanguages={voiceLanguages}
      />
    );
  }

  return (
    <View style={styles.container}>
      <SheetHost>
        <FlatList
          ref={listRef}
          testID="timeline"
          inverted
          data={rows}
          renderItem={({ item }) => (
            <View style={"isGrouped" in item && item.isGrouped ? styles.groupedRow : styles.row}>
              {renderRow(item)}
            </View>
          )}
          initialNumToRender={Math.max(INITIAL_ROW_COUNT, dividerIndex + 1)}
          maintainVisibleContentPosition={{
            minIndexForVisible: 0,
            autoscrollToTopThreshold: FOLLOW_DISTANCE,
          }}
          onScroll={({ nativeEvent }) =>
            setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
          }
          scrollEventThrottle={100}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
          }
          onEndReached={() => hasOlderMessages(messages) && olderMessages.loadPage()}
          onEndReachedThreshold={1}
          ListFooterComponent={
            hasOlderMessages(messages) ? (
              <Button
                variant="ghost"
                label={t("chat.loadEarlier")}
                isLoading={olderMessages.isLoading}
                onPress={olderMessages.loadPage}
              />
            ) : null
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </SheetHost>
      {isScrolledBack && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            variant="surface"
            label={t("chat.jumpToLatest")}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

function UnreadDivider({ onLayout }: { onLayout: () => void }) {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: useTheme().colors.accent }];
  return (
    <Row gap="md" onLayout={onLayout}>
      <View style={lineStyle} />
      <Text variant="footnote" color="primary">
        {t("chat.unreadDivider")}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { paddingTop: spacing.md },
  groupedRow: { paddingTop: 3 },
  day: { justifyContent: "center" },
  line: { flex: 1, height: 1 },
  jumpButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
