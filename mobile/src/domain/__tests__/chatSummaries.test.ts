import { buildCall } from "../../test-utils/calls";
import { buildChat, buildMessage } from "../../test-utils/chats";
import { getMessageChanges } from "../chatSummaries";

test.each([
  ["missed", 1],
  ["ended", 0],
])("the row of an incoming call with status %s sets unreadCount to %i", (status, expected) => {
  const message = buildMessage(1, { kind: "call", call: buildCall({ status }) });

  expect(getMessageChanges(buildChat(), message).unreadCount).toBe(expected);
});
