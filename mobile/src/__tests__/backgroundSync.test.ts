import { getAppRuntime } from "../auth/appRuntime";
import { runBackgroundSync } from "../backgroundSync";
import { NETWORK_ERROR } from "../adapters/apiErrors";
import type { InboxNotification } from "../api/notifications";
import { writeQueued } from "../store/outboxSlice";
import { buildMessage } from "../test-utils/chats";
import type { FakeAdapters } from "../test-utils/fakes";
import {
  buildTask,
  buildTaskPage,
  createHireAdapters,
  setUpMondayClock,
} from "../test-utils/hires";
import { buildInboxNotification } from "../test-utils/notifications";
import { startSession } from "../test-utils/startSession";
import { buildHelper } from "../test-utils/users";

setUpMondayClock();

let adapters: FakeAdapters;
let display: jest.SpyInstance;

beforeEach(() => {
  adapters = createHireAdapters([buildTask()]);
  display = jest.spyOn(adapters.localNotifications, "display");
  serveUnreadPushes([]);
});

function serveUnreadPushes(items: InboxNotification[]) {
  adapters.server.setHandler("GET /notifications", { items, nextCursor: null });
}

/** Signs in, runs `runSteps` and closes the app. */
async function signInAndClose(
  runSteps?: (session: Awaited<ReturnType<typeof startSession>>) => void,
) {
  const session = await startSession(adapters, buildHelper());
  runSteps?.(session);
  await jest.advanceTimersByTimeAsync(100);
  session.stopApp();
}

async function runTask(durationMs = 100) {
  await Promise.all([runBackgroundSync(adapters), jest.advanceTimersByTimeAsync(durationMs)]);
}

test("a notification that arrived while the app was closed is displayed once", async () => {
  await signInAndClose();
  serveUnreadPushes([buildInboxNotification()]);

  await runTask();
  await runTask();

  expect(display.mock.calls).toMatchObject([[{ title: "Emma", body: "Hello" }]]);
});

test("a notification that a push displayed is not displayed again", async () => {
  const notification = buildInboxNotification();
  await signInAndClose(() =>
    adapters.server.sendEvent("push", { userId: "helper-1", notification }),
  );
  serveUnreadPushes([notification]);

  await runTask();

  expect(display).toHaveBeenCalledTimes(1);
});

test("a notification that was read on another phone is dismissed", async () => {
  await signInAndClose();
  serveUnreadPushes([buildInboxNotification()]);
  await runTask();
  serveUnreadPushes([]);

  await runTask();

  expect(adapters.localNotifications.displayed.size).toBe(0);
});

test("of a backlog, the newest ten are displayed", async () => {
  await signInAndClose();
  const ids = Array.from({ length: 12 }, (_, index) => String(12 - index));
  serveUnreadPushes(ids.map((id) => buildInboxNotification({ id, kind: "liked" })));

  await runTask();

  expect([...adapters.localNotifications.displayed.keys()].join()).toBe("3,4,5,6,7,8,9,10,11,12");
});

test("the stored outbox is sent", async () => {
  await signInAndClose(({ store }) =>
    store.dispatch(writeQueued({ kind: "message", chatId: "chat-1", text: "Hello" })),
  );
  adapters.server.setHandler("message.send", () => buildMessage(1));

  await runTask();

  expect(await adapters.storage.getItem("waijai:1:helper-1:outbox")).toBe("[]");
});

test("without a server the task ends after 20 seconds and keeps the outbox", async () => {
  await signInAndClose(({ store }) =>
    store.dispatch(writeQueued({ kind: "message", chatId: "chat-1", text: "Hello" })),
  );
  adapters.server.setHandler("GET /notifications", () => Promise.reject(NETWORK_ERROR));

  await runTask(20_100);

  expect(await adapters.storage.getItem("waijai:1:helper-1:outbox")).toContain("Hello");
});

test("reminders follow a task that changed while the app was closed", async () => {
  await signInAndClose();
  const task = buildTask({ dueTime: "18:30", revision: 2 });
  adapters.server.setHandler("GET /hires/hire-1/tasks", {
    ...buildTaskPage([task]),
    fromDate: "2027-01-04",
  });

  await runTask();

  expect(adapters.localNotifications.reminders[0]?.timestampMs).toBe(
    Date.parse("2027-01-11T11:30:00Z"),
  );
});

test("the task leaves the session of a running app connected", async () => {
  await signInAndClose();
  const runtime = getAppRuntime(adapters);
  await runtime.acquire();
  jest.mocked(adapters.socket.disconnect).mockClear();

  await runTask();

  expect(adapters.socket.disconnect).not.toHaveBeenCalled();
  runtime.release();
});

test("the task renews the reminders of a running app after a day", async () => {
  await signInAndClose();
  const runtime = getAppRuntime(adapters);
  await runtime.acquire();
  jest.setSystemTime(Date.now() + 24 * 3_600_000);

  await runTask();

  expect(adapters.localNotifications.reminders[0]?.id).toBe("task-1:2027-01-12");
  runtime.release();
});

test("signed out, the task sends no request", async () => {
  await runTask();

  expect(adapters.server.getRequests("GET /notifications")).toEqual([]);
});
