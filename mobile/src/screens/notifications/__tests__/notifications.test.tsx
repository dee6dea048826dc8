import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { controlAppState } from "../../../test-utils/calls";
import { buildChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

let adapters: FakeAdapters;
let setAppState: ReturnType<typeof controlAppState>;

beforeEach(async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  setAppState = controlAppState();
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /notifications", {
    items: [buildInboxNotification()],
    nextCursor: null,
  });
  adapters.server.setHandler("GET /notifications/unread-count", { unreadCount: 1 });
  await renderApp(adapters, buildHelper());
  await screen.findByRole("tab", { name: /More/ });
});

function receivePush(userId = "helper-1") {
  return act(async () =>
    adapters.server.sendEvent("push", { userId, notification: buildInboxNotification() }),
  );
}

function pressChatNotification(chatId: string) {
  return act(async () =>
    adapters.localNotifications.press({ target: { screen: "Chat", chatId }, action: null }),
  );
}

function getDisplayedBodies() {
  return [...adapters.localNotifications.displayed.values()].map(({ body }) => body);
}

async function openInbox() {
  fireEvent.press(screen.getByRole("tab", { name: /More/ }));
  fireEvent.press(await screen.findByText("Notifications"));
  await screen.findByText("1 unread");
}

describe("a push", () => {
  test("is displayed while another chat is open", async () => {
    await pressChatNotification("chat-2");

    await receivePush();

    expect(getDisplayedBodies()).toEqual(["Hello"]);
  });

  test("is not displayed for the open chat", async () => {
    await pressChatNotification("chat-1");

    await receivePush();

    expect(getDisplayedBodies()).toEqual([]);
  });

  test("is displayed for the open chat while the app is in the background", async () => {
    await pressChatNotification("chat-1");
    await act(async () => setAppState("background"));

    await receivePush();

    expect(getDisplayedBodies()).toEqual(["Hello"]);
  });

  test("is not displayed if addressed to another user", async () => {
    await receivePush("helper-2");

    expect(getDisplayedBodies()).toEqual([]);
  });

  test("is dismissed when the app returns to its open chat", async () => {
    await pressChatNotification("chat-1");
    await act(async () => setAppState("background"));
    await receivePush();

    await act(async () => setAppState("active"));

    expect(getDisplayedBodies()).toEqual([]);
  });

  test("is dismissed when its chat opens", async () => {
    await receivePush();

    await pressChatNotification("chat-1");

    expect(getDisplayedBodies()).toEqual([]);
  });
});

describe("the inbox", () => {
  test("updates its count for a new notification", async () => {
    await openInbox();
    adapters.server.setHandler("GET /notifications/unread-count", { unreadCount: 2 });

    await act(async () =>
      adapters.server.sendEvent("notification.new", { notification: buildInboxNotification() }),
    );

    expect(await screen.findByText("2 unread")).toBeOnTheScreen();
  });

  test("updates its count for a push", async () => {
    await openInbox();
    adapters.server.setHandler("GET /notifications/unread-count", { unreadCount: 2 });

    await receivePush();

    expect(await screen.findByText("2 unread")).toBeOnTheScreen();
  });

  test("opens from a mail's link", async () => {
    const listeners = jest
      .mocked(Linking.addEventListener)
      .mock.calls.map(([, listener]) => listener);

    await act(async () =>
      listeners.forEach((listener) => listener({ url: "waijai://notifications" })),
    );

    expect(await screen.findByText("1 unread")).toBeOnTheScreen();
  });

  test("leads to the store from a notification of an unknown kind", async () => {
    const items = [buildInboxNotification({ kind: "a_later_kind" as never })];
    adapters.server.setHandler("GET /notifications", { items, nextCursor: null });
    await openInbox();

    await pressButton(/Update the app to see this/);

    expect(adapters.openAppStore).toHaveBeenCalled();
  });

  test("reports a failure to mark all as read", async () => {
    await openInbox();

    await pressButton("Mark all as read");

    expect(await screen.findByText(/can’t reach Waijai/)).toBeOnTheScreen();
  });

  test("links to the phone's settings once permission is denied", async () => {
    adapters.localNotifications.isPermitted = false;
    await openInbox();

    await pressButton("Turn on");

    expect(await screen.findByRole("button", { name: "Open phone settings" })).toBeOnTheScreen();
  });

  test("hides the permission card once permission is granted", async () => {
    adapters.localNotifications.isPermitted = false;
    adapters.localNotifications.requestPermission.mockResolvedValue(true);
    await openInbox();

    await pressButton("Turn on");

    expect(screen.queryByText("Know when someone replies")).toBeNull();
  });
});

test("the Chats tab hides its permission card after an answer in the inbox", async () => {
  adapters.localNotifications.isPermitted = false;
  adapters.server.setHandler("GET /chats", {
    items: [buildChat()],
    nextCursor: null,
    totalUnreadCount: 0,
  });
  await pressControl("tab", /Chats/);
  await screen.findByRole("button", { name: "Not now" });
  await openInbox();
  await pressButton("Turn on");

  await pressControl("tab", /Chats/);

  expect(screen.queryByRole("button", { name: "Not now" })).toBeNull();
});
