import type { Message } from "../api/types";
import { parseBangkokTime } from "./dates";
import type { OutboxMessage } from "./outbox";

const GROUP_INTERVAL_MS = 5 * 60_000;

/** `isGrouped`: the bubble continues a run of bubbles by the same sender. */
export type TimelineRow = { key: string } & (
  | { type: "day"; date: string }
  | { type: "unreadDivider" }
  | { type: "gap"; messageCount: number }
  | { type: "message"; message: Message; isGrouped: boolean }
  | { type: "outbox"; item: OutboxMessage; isGrouped: boolean }
);

interface TimelineInput {
  messages: Message[];
  outboxMessages: OutboxMessage[];
  userId: string;
  /** The chat's newest sequence number, which `messages` may not reach. */
  lastSequenceNumber: number;
  /** The read position that the unread divider marks, or null for no divider. */
  unreadAfter: number | null;
}

/** Returns the rows of a chat, newest first. Unsent messages follow all stored ones. */
export function buildTimelineRows({
  messages,
  outboxMessages,
  userId,
  lastSequenceNumber,
  unreadAfter,
}: TimelineInput): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let currentDate = "";
  let previousBubble: { senderId: string; timeMs: number } | null = null;

  function addDayRow(timestamp: string) {
    const date = parseBangkokTime(timestamp).toISODate();
    if (date <= currentDate) return;
    rows.push({ type: "day", key: date, date });
    currentDate = date;
    previousBubble = null;
  }

  /** Marks the messages that are missing between the sequence numbers `after` and `before`. */
  function addGapRow(after: number | undefined, before: number) {
    if (after === undefined || before <= after + 1) return;
    rows.push({ type: "gap", key: `gap-${after}`, messageCount: before - after - 1 });
    previousBubble = null;
  }

  /** Records a bubble and returns whether it continues the previous one's group. */
  function extendGroup(senderId: string, timestamp: string): boolean {
    const timeMs = parseBangkokTime(timestamp).toMillis();
    const isGrouped =
      previousBubble?.senderId === senderId && timeMs - previousBubble.timeMs < GROUP_INTERVAL_MS;
    previousBubble = { senderId, timeMs };
    return isGrouped;
  }

  const firstUnreadMessage = messages.find(
    ({ senderId, sequenceNumber }) =>
      senderId !== userId && sequenceNumber > (unreadAfter ?? Infinity),
  );
  for (const [index, message] of messages.entries()) {
    addGapRow(messages[index - 1]?.sequenceNumber, message.sequenceNumber);
    addDayRow(message.sentAt);
    if (message === firstUnreadMessage)
      rows.push({ type: "unreadDivider", key: `unread-${unreadAfter}` });
    const isBubble = message.kind === "text" || "attachment" in message;
    if (message === firstUnreadMessage || !isBubble) previousBubble = null;
    const isGrouped = isBubble && extendGroup(message.senderId, message.sentAt);
    rows.push({ type: "message", key: message.id, message, isGrouped });
  }
  addGapRow(messages.at(-1)?.sequenceNumber, lastSequenceNumber + 1);

  // The server's copy may arrive before its acknowledgement does.
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  for (const item of outboxMessages.filter(({ id }) => !storedClientIds.has(id))) {
    addDayRow(item.createdAt);
    rows.push({
      type: "outbox",
      key: item.id,
      item,
      isGrouped: extendGroup(userId, item.createdAt),
    });
  }
  return rows.reverse();
}

const TEXT_ROWS_PER_SCREEN = 14;
const TEXT_ROWS_PER_PHOTO = 4;

/** Returns how many of the newest `rows` fill a screen, so that opening renders no more. */
export function countInitialRows(rows: TimelineRow[]): number {
  let textRowCount = 0;
  for (const [index, row] of rows.entries()) {
    const isPhoto =
      row.type === "message" && row.message.kind === "photo" && row.message.attachment;
    textRowCount += isPhoto ? TEXT_ROWS_PER_PHOTO : 1;
    if (textRowCount >= TEXT_ROWS_PER_SCREEN) return index + 1;
  }
  return TEXT_ROWS_PER_SCREEN;
}
