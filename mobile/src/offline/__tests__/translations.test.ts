import type { FakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { buildTask, createHireAdapters, setUpMondayClock } from "../../test-utils/hires";
import { buildInboxNotification } from "../../test-utils/notifications";
import { startSession } from "../../test-utils/startSession";
import { buildHelper } from "../../test-utils/users";

const ROUTE = "POST /translations";
const TITLE = "Give Leo his inhaler";
const BURMESE_TITLE = "လီယိုကို ရှူဆေးပေးပါ";

setUpMondayClock();

function createAdapters(titles = [TITLE], taskValues = {}) {
  const adapters = createHireAdapters(
    titles.map((title, index) =>
      buildTask({ id: `task-${index}`, title, templateKey: null, ...taskValues }),
    ),
  );
  restoreTranslator(adapters);
  return adapters;
}

function restoreTranslator({ server }: FakeAdapters) {
  server.setHandler(ROUTE, { text: BURMESE_TITLE, language: "my" });
}

function failTranslator({ server }: FakeAdapters, status = 502) {
  server.setHandler(ROUTE, () => Promise.reject(buildApiError(status, "translation_unavailable")));
}

async function runSession(adapters: FakeAdapters) {
  const session = await startSession(adapters, { ...buildHelper(), chatLang: "my" });
  await jest.advanceTimersByTimeAsync(100);
  return session;
}

function getReminderTitle({ localNotifications }: FakeAdapters) {
  return localNotifications.reminders[0]?.title;
}

test("a typed task's reminder is translated without opening a screen", async () => {
  const adapters = createAdapters();

  await runSession(adapters);

  expect(getReminderTitle(adapters)).toBe("လီယိုကို ရှူဆေးပေးပါ");
});

test("two tasks with one title need one request", async () => {
  const adapters = createAdapters([TITLE, TITLE]);

  await runSession(adapters);

  expect(adapters.server.getRequests(ROUTE)).toHaveLength(1);
});

test.each([
  ["a template", TITLE, { templateKey: "cookDinner" }],
  ["the reader's own task", TITLE, { createdBy: "helper-1" }],
  ["a title in the reader's script", BURMESE_TITLE, {}],
  ["a title without letters", "12:30 🍼", {}],
])("%s is not translated", async (_name, title, taskValues) => {
  const adapters = createAdapters([title], taskValues);

  await runSession(adapters);

  expect(adapters.server.getRequests(ROUTE)).toEqual([]);
});

test("the reader's task is translated after an edit into another script", async () => {
  const adapters = createAdapters([TITLE], { createdBy: "helper-1", version: 2 });

  await runSession(adapters);

  expect(getReminderTitle(adapters)).toBe("လီယိုကို ရှူဆေးပေးပါ");
});

test("a translation is available after a restart without the translator", async () => {
  const adapters = createAdapters();
  (await runSession(adapters)).stopApp();
  failTranslator(adapters);

  await runSession(adapters);

  expect(getReminderTitle(adapters)).toBe("လီယိုကို ရှူဆေးပေးပါ");
});

test("a stalled translator occupies two requests", async () => {
  const adapters = createAdapters(["One", "Two", "Three"]);
  adapters.server.setHandler(ROUTE, () => new Promise(() => undefined));

  await runSession(adapters);

  expect(adapters.server.getRequests(ROUTE)).toHaveLength(2);
});

test("during an outage, one text is retried at a time", async () => {
  const adapters = createAdapters(["One", "Two", "Three"]);
  failTranslator(adapters);
  await runSession(adapters);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(adapters.server.getRequests(ROUTE)).toHaveLength(4);
});

test("every failed text is translated after the outage", async () => {
  const adapters = createAdapters(["One", "Two", "Three"]);
  failTranslator(adapters);
  const { store } = await runSession(adapters);

  restoreTranslator(adapters);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(Object.keys(store.getState().translation.texts)).toHaveLength(3);
});

test("a refused request is not retried", async () => {
  const adapters = createAdapters();
  failTranslator(adapters, 404);
  await runSession(adapters);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(adapters.server.getRequests(ROUTE)).toHaveLength(1);
});

describe("a task's notification", () => {
  async function receivePush(adapters: FakeAdapters) {
    await runSession(adapters);
    const display = jest.spyOn(adapters.localNotifications, "display");
    const data = { hireId: "hire-1", taskId: "task-0", title: TITLE, chatId: "chat-1" };
    const notification = buildInboxNotification({ kind: "task_added", data });
    adapters.server.sendEvent("push", { userId: "helper-1", notification });
    await jest.advanceTimersByTimeAsync(100);
    return display.mock.calls.map(([content]) => content);
  }

  test("shows the original, then is updated with the translation", async () => {
    expect(await receivePush(createAdapters([]))).toMatchObject([
      { body: expect.stringContaining(TITLE) },
      { body: expect.stringContaining(BURMESE_TITLE), isUpdate: true },
    ]);
  });

  test("is displayed once if its title is already translated", async () => {
    expect(await receivePush(createAdapters())).toMatchObject([
      { body: expect.stringContaining(BURMESE_TITLE) },
    ]);
  });
});
