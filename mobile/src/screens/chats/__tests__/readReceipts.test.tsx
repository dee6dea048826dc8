import { act, screen, waitFor } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import type { TimelineRow } from "../../../domain/timelineRows";
import { buildCall, createCallAdapters } from "../../../test-utils/calls";
import {
  buildMessage,
  buildMessages,
  disconnectChatServer,
  serveChat,
} from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import type { FakeAdapters } from "../../../test-utils/fakes";
import { setUpMondayClock } from "../../../test-utils/hires";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { openChat } from "../../../test-utils/openChat";
import { showTimelineRows } from "../../../test-utils/timeline";
import { buildUserSummary } from "../../../test-utils/users";

let adapters: FakeAdapters;

setUpMondayClock();

async function openChatWith(messages: Message[], readSequenceNumber = messages.length) {
  adapters = createCallAdapters();
  const unreadCount = messages.length - readSequenceNumber;
  serveChat(adapters, messages, { readSequenceNumber, unreadCount });
  await openChat(adapters);
  await screen.findAllByTestId("bubble");
}

function receiveMessage(sequenceNumber: number) {
  const message = buildMessage(sequenceNumber);
  return act(async () => adapters.server.sendEvent("message.new", { message }));
}

function getReadNumbers() {
  return adapters.server.getRequests("read").map(({ body }) => body.sequenceNumber);
}

function getKeyAfterDivider() {
  const rows: TimelineRow[] = screen.getByTestId("timeline").props.data;
  return rows[rows.findIndex(({ type }) => type === "unreadDivider") - 1]?.key;
}

test("a message that arrives at the bottom of the open chat is read", async () => {
  await openChatWith(buildMessages(1, 3));

  await receiveMessage(4);

  expect(getReadNumbers()).toEqual([4]);
});

test("a message that arrives under a sheet is not read", async () => {
  await openChatWith(buildMessages(1, 3));
  await pressButton(/Chat options/);

  await receiveMessage(4);

  expect(getReadNumbers()).toEqual([]);
});

describe("a message that arrives while the reader is scrolled back", () => {
  beforeEach(async () => {
    await openChatWith(buildMessages(1, 30));
    await showTimelineRows(["message-20"], 900);
    await receiveMessage(31);
  });

  test("is not read", () => {
    expect(getReadNumbers()).toEqual([]);
  });

  test("is counted on the jump button", () => {
    const name = "Go to the latest message, 1 unread message";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("is read once it is on screen", async () => {
    await showTimelineRows(["message-31"], 0);

    expect(getReadNumbers()).toEqual([31]);
  });
});

describe("under the missed-call screen", () => {
  beforeEach(async () => {
    await openChatWith(buildMessages(1, 3));
    await act(async () => {
      adapters.server.sendEvent("call.invite", { call: buildCall(), caller: buildUserSummary() });
      adapters.server.sendEvent("call.end", { call: buildCall({ status: "missed" }) });
    });
  });

  test("a message is not read", async () => {
    await receiveMessage(4);

    expect(getReadNumbers()).toEqual([]);
  });

  test("the chat's push is displayed", async () => {
    const push = { userId: "family-1", notification: buildInboxNotification() };

    await act(async () => adapters.server.sendEvent("push", push));

    expect([...adapters.localNotifications.displayed.keys()]).toEqual(["chat-chat-1"]);
  });

  test("a message is read when the screen closes", async () => {
    await receiveMessage(4);

    await pressButton("Close");

    expect(getReadNumbers()).toEqual([4]);
  });

  test("several messages get a divider when the screen closes", async () => {
    await receiveMessage(4);
    await receiveMessage(5);

    await pressButton("Close");

    expect(getKeyAfterDivider()).toBe("message-4");
  });
});

describe("a chat with 70 unread messages", () => {
  beforeEach(() => openChatWith(buildMessages(1, 100), 30));

  test("has its divider before the first of them", async () => {
    await waitFor(() => expect(getKeyAfterDivider()).toBe("message-31"));
  });

  test("reads nothing before it has scrolled to the divider", () => {
    expect(getReadNumbers()).toEqual([]);
  });

  test("reads only those on screen, and counts the others", async () => {
    await showTimelineRows(["message-32", "message-31", "unread-30"], 5000);

    expect(getReadNumbers()).toEqual([32]);
    expect(screen.getByRole("button", { name: /68 unread messages/ })).toBeOnTheScreen();
  });
});

describe("a gap that cannot be fetched", () => {
  beforeEach(async () => {
    await openChatWith(buildMessages(1, 3));
    disconnectChatServer(adapters);
    await receiveMessage(6);
  });

  test("is marked", async () => {
    expect(await screen.findByText("2 messages aren’t loaded yet")).toBeOnTheScreen();
  });

  test("keeps the messages after it unread", () => {
    expect(getReadNumbers()).toEqual([]);
  });

  test("is filled by its retry", async () => {
    serveChat(adapters, buildMessages(1, 6));

    await pressButton("Try again");

    expect(await screen.findByText("Message 4")).toBeOnTheScreen();
  });
});
