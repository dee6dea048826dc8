import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { ChatSummary, Message } from "../../api/types";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { SheetHost } from "../../components/Sheet";
import { getLastSequenceNumber } from "../../domain/chatSummaries";
import { collectLatestEntryRowIds } from "../../domain/calendars";
import { collectLatestInterviewRowIds } from "../../domain/interviews";
import { hasAnswered } from "../../domain/messageAttachments";
import { collectOffers, hasOlderMessages } from "../../domain/messageHistory";
import type { OutboxMessage } from "../../domain/outbox";
import { getSenderId, isSupportChat } from "../../domain/support";
import { buildTimelineRows, type TimelineRow } from "../../domain/timelineRows";
import { useMe } from "../../store/hooks";
import { contentColumn, radii, shadows, spacing } from "../../theme/spacing";
import { PhotoViewerHost } from "../common/PhotoViewer";
import { useIsScreenUncovered } from "../common/useIsScreenUncovered";
import { MessageRow } from "./MessageRow";
import { OutboxBubble } from "./OutboxBubble";
import { ScamNotice } from "./ScamNotice";
import { DayMarker, GapMarker, UnreadDivider } from "./TimelineMarkers";
import { useDividerScroll } from "./useDividerScroll";
import { useOlderMessages } from "./useOlderMessages";
import { useReadReceipt } from "./useReadReceipt";
import { FOLLOW_DISTANCE, useTimelineViewport } from "./useTimelineViewport";
import { useUnreadDivider } from "./useUnreadDivider";
import { useVoiceLanguages } from "./useVoiceLanguages";

interface Props {
  chat: ChatSummary;
  messages: Message[];
  outboxMessages: OutboxMessage[];
  isOtherUserReachable: boolean;
  /** `onRetry` is defined after a request for missing messages has failed. */
  onRetry?: () => void;
}

/** The list is inverted: index 0 is the newest row, so older pages and the keyboard move nothing. */
export function Timeline({ chat, messages, outboxMessages, isOtherUserReachable, onRetry }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const userId = getSenderId(me);
  const isSupport = isSupportChat(me, chat.id);
  const isFocused = useIsFocused();
  const isVisible = useIsScreenUncovered() && isFocused;
  const voiceLanguages = useVoiceLanguages();
  const olderMessages = useOlderMessages(chat.id);
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const { isAtBottom, isScrolledBack, viewableKeys, listProps } = useTimelineViewport();
  const unreadAfter = useUnreadDivider({ chat, messages, isVisible, isScrolledBack });
  const lastSequenceNumber = getLastSequenceNumber(chat);
  const offers = useMemo(() => collectOffers(messages), [messages]);
  const latestEntryRowIds = useMemo(() => collectLatestEntryRowIds(messages), [messages]);
  const latestInterviewRowIds = useMemo(() => collectLatestInterviewRowIds(messages), [messages]);
  const hasUserAnswered = useMemo(() => hasAnswered(messages, userId), [messages, userId]);
  const rows = useMemo(
    () => buildTimelineRows({ messages, outboxMessages, userId, lastSequenceNumber, unreadAfter }),
    [messages, outboxMessages, userId, lastSequenceNumber, unreadAfter],
  );
  const dividerScroll = useDividerScroll(listRef, rows, viewableKeys);
  const { isScrollPending } = dividerScroll;

  /** The newest row needs no viewability event, which a list that cannot scroll does not send. */
  function isInViewport(message: Message): boolean {
    if (isScrollPending) return false;
    return viewableKeys.includes(message.id) || (isAtBottom && message === messages.at(-1));
  }
  useReadReceipt(chat, messages, isVisible ? messages.filter(isInViewport) : []);

  const lastQueuedId = outboxMessages.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  function scrollToLatest() {
    dividerScroll.finishScroll();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderRow(row: TimelineRow): ReactElement {
    switch (row.type) {
      case "day":
        return <DayMarker date={row.date} />;
      case "unreadDivider":
        return <UnreadDivider onLayout={dividerScroll.scrollToDivider} />;
      case "gap":
        return <GapMarker messageCount={row.messageCount} onRetry={onRetry} />;
      case "outbox":
        return <OutboxBubble isSupport={isSupport} item={row.item} isGrouped={row.isGrouped} />;
      case "message":
        return (
          <>
            <MessageRow
              chat={chat}
              message={row.message}
              isGrouped={row.isGrouped}
              isInViewport={isInViewport(row.message)}
              isOtherUserReachable={isOtherUserReachable}
              isIncomingBlurred={!isSupport && chat.activeHireId === null && !hasUserAnswered}
              offers={offers}
              latestInterviewRowIds={latestInterviewRowIds}
              latestEntryRowIds={latestEntryRowIds}
              voiceLanguages={voiceLanguages}
            />
            {!isSupport && <ScamNotice chat={chat} message={row.message} />}
          </>
        );
    }
  }

  return (
    <View style={styles.container}>
      <PhotoViewerHost>
        <SheetHost>
          <FlatList
            ref={listRef}
            testID="timeline"
            inverted
            {...listProps}
            {...dividerScroll.listProps}
            data={rows}
            renderItem={({ item }) => (
              <View style={"isGrouped" in item && item.isGrouped ? styles.groupedRow : styles.row}>
                {renderRow(item)}
              </View>
            )}
            maintainVisibleContentPosition={{
              minIndexForVisible: 0,
              autoscrollToTopThreshold: isScrollPending ? undefined : FOLLOW_DISTANCE,
            }}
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
      </PhotoViewerHost>
      {(isScrolledBack || (!isAtBottom && chat.unreadCount > 0)) && (
        <JumpButton unreadCount={chat.unreadCount} onPress={scrollToLatest} />
      )}
    </View>
  );
}

function JumpButton({ unreadCount, onPress }: { unreadCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const labels: string[] = [t("chat.jumpToLatest")];
  if (unreadCount > 0) labels.push(t("chats.unreadCount", { count: unreadCount }));
  return (
    <View style={styles.jumpButton}>
      <IconButton
        icon="chevron-down"
        variant="surface"
        label={labels.join(", ")}
        badgeCount={unreadCount}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { paddingTop: spacing.md },
  groupedRow: { paddingTop: 3 },
  jumpButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
