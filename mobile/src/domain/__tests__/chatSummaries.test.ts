import { buildCall } from "../../test-utils/calls";
import { buildChat, buildMessage } from "../../test-utils/chats";
import { getMessageChanges, getReadChanges } from "../chatSummaries";

test.each([
  ["missed", 1],
  ["ended", 0],
] as const)(
  "the row of an incoming call with status %s sets unreadCount to %i",
  (status, expected) => {
    const message = buildMessage(1, { kind: "call", call: buildCall({ status }) });

    expect(getMessageChanges(buildChat(), message).unreadCount).toBe(expected);
  },
);

test("a message that the chat already has changes nothing", () => {
  const chat = buildChat({ lastMessage: buildMessage(2) });

  expect(getMessageChanges(chat, buildMessage(2))).toEqual({});
});

test.each([
  ["helper-1", 3, { otherReadSequenceNumber: 3 }],
  ["helper-1", 1, { otherReadSequenceNumber: 2 }],
  ["family-1", 3, { readSequenceNumber: 3, unreadCount: 4 }],
  ["family-1", 1, {}],
])("with both at 2, a read by %s through %i changes %j", (readerId, sequenceNumber, expected) => {
  const chat = buildChat({ readSequenceNumber: 2, otherReadSequenceNumber: 2 });
  const readEvent = { chatId: "chat-1", readerId, sequenceNumber, unreadCount: 4 };

  expect(getReadChanges(chat, readEvent)).toEqual(expected);
});
