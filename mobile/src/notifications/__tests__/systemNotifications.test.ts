import type { InboxNotification } from "../../api/notifications";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { buildInboxNotification } from "../../test-utils/notifications";
import { startSession } from "../../test-utils/startSession";
import { buildHelper } from "../../test-utils/users";

const MESSAGE = buildInboxNotification({ id: "message-1" });
const NEXT_MESSAGE = buildInboxNotification({ id: "message-2" });
const OFFER = buildInboxNotification({ id: "offer-1", kind: "offer_received" });

let adapters: FakeAdapters;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });
  adapters = createFakeAdapters();
  await startSession(adapters, buildHelper());
});
afterEach(() => jest.useRealTimers());

function receivePush(notification: InboxNotification) {
  adapters.server.sendEvent("push", { userId: "helper-1", notification });
}

async function receiveRead(unreadItems: InboxNotification[]) {
  adapters.server.setHandler("GET /notifications", { items: unreadItems, nextCursor: null });
  adapters.server.sendEvent("notification.read");
  await jest.advanceTimersByTimeAsync(100);
}

const getDisplayedIds = () => [...adapters.localNotifications.displayed.keys()];

test("a read dismisses what was read and keeps the rest", async () => {
  [MESSAGE, OFFER].forEach(receivePush);

  await receiveRead([OFFER]);

  expect(getDisplayedIds()).toEqual(["offer-1"]);
});

test("a chat's notification stays while its latest message is unread", async () => {
  [MESSAGE, NEXT_MESSAGE].forEach(receivePush);

  await receiveRead([NEXT_MESSAGE]);

  expect(getDisplayedIds()).toEqual(["chat-chat-1"]);
});

test("a push that arrives during the check stays", async () => {
  receivePush(MESSAGE);

  const read = receiveRead([]);
  receivePush(NEXT_MESSAGE);
  await read;

  expect(getDisplayedIds()).toEqual(["chat-chat-1"]);
});

test("a failed check dismisses nothing", async () => {
  receivePush(OFFER);

  adapters.server.sendEvent("notification.read");
  await jest.advanceTimersByTimeAsync(100);

  expect(getDisplayedIds()).toEqual(["offer-1"]);
});

test("with nothing displayed, a read sends no request", async () => {
  await receiveRead([]);

  expect(adapters.server.getRequests("GET /notifications")).toEqual([]);
});
