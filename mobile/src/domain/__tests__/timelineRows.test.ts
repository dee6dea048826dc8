import type { Message } from "../../api/types";
import { buildMessage, buildMessages } from "../../test-utils/chats";
import { buildTimelineRows } from "../timelineRows";

const outboxMessage = { id: "client-1", text: "Hi", createdAt: "2027-01-10T02:01:00Z" };

/** Returns the rows' keys, oldest first. A grouped bubble's key starts with "+". */
function listRowKeys(input: object): string[] {
  const defaults = {
    messages: [],
    outboxMessages: [],
    userId: "family-1",
    lastSequenceNumber: 0,
    unreadAfter: null,
  };
  return buildTimelineRows({ ...defaults, ...input })
    .map((row) => ("isGrouped" in row && row.isGrouped ? `+${row.key}` : row.key))
    .reverse();
}

test("a day starts at midnight in Bangkok", () => {
  const messages = [
    buildMessage(1, { sentAt: "2027-01-09T16:59:00Z" }),
    buildMessage(2, { sentAt: "2027-01-09T17:00:00Z" }),
  ];

  expect(listRowKeys({ messages })).toEqual(["2027-01-09", "message-1", "2027-01-10", "message-2"]);
});

test.each([
  ["the same sender", {}, "+message-2"],
  ["another sender", { senderId: "family-1" }, "message-2"],
  ["five minutes later", { sentAt: "2027-01-10T02:05:00Z" }, "message-2"],
  ["another kind", { kind: "call" }, "message-2"],
] as const)("grouping of a message from %s", (_name, overrides, expectedKey) => {
  expect(
    listRowKeys({ messages: [buildMessage(1), buildMessage<Message["kind"]>(2, overrides)] }).at(
      -1,
    ),
  ).toBe(expectedKey);
});

test("the divider precedes the first unread message", () => {
  expect(listRowKeys({ messages: buildMessages(1, 3), unreadAfter: 1 }).slice(1)).toEqual([
    "message-1",
    "unread-1",
    "message-2",
    "+message-3",
  ]);
});

test("a gap row stands between messages that are not consecutive", () => {
  const keys = listRowKeys({ messages: [buildMessage(1), buildMessage(4)] });

  expect(keys.slice(1)).toEqual(["message-1", "gap-1", "message-4"]);
});

test("a gap row follows a history that lacks the newest messages", () => {
  const keys = listRowKeys({ messages: [buildMessage(1)], lastSequenceNumber: 3 });

  expect(keys.slice(1)).toEqual(["message-1", "gap-1"]);
});

test("an unsent message follows the stored ones", () => {
  const keys = listRowKeys({ messages: [buildMessage(1)], outboxMessages: [outboxMessage] });

  expect(keys.slice(1)).toEqual(["message-1", "client-1"]);
});

test("a message that is stored but not acknowledged shows once", () => {
  const messages = [buildMessage(1, { clientId: "client-1" })];

  expect(listRowKeys({ messages, outboxMessages: [outboxMessage] }).slice(1)).toEqual([
    "message-1",
  ]);
});
