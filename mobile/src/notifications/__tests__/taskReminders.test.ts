import { writeQueued } from "../../store/outboxSlice";
import { preferencesChanged } from "../../store/preferencesSlice";
import {
  buildHire,
  buildPage,
  buildTask,
  createHireAdapters,
  setUpMondayClock,
} from "../../test-utils/hires";
import { startSession } from "../../test-utils/startSession";
import { buildFamily, buildHelper } from "../../test-utils/users";

setUpMondayClock();

async function startWithTask(task = buildTask(), me = buildHelper()) {
  const adapters = createHireAdapters([task]);
  const { store } = await startSession(adapters, me);
  await jest.advanceTimersByTimeAsync(100);
  return { ...adapters, store };
}

test("the helper gets a reminder at the due time in Bangkok", async () => {
  const { localNotifications } = await startWithTask();

  expect(localNotifications.reminders[0]).toEqual({
    id: "task-1:2027-01-11",
    title: "Cook dinner",
    body: "Due at 17:00 · Emma",
    channel: "tasks",
    timestampMs: Date.parse("2027-01-11T10:00:00Z"),
    target: { screen: "Tasks", hireId: "hire-1" },
  });
});

test("a due time that has passed today is first reminded tomorrow", async () => {
  const { localNotifications } = await startWithTask(buildTask({ dueTime: "08:00" }));

  expect(localNotifications.reminders[0]!.id).toBe("task-1:2027-01-12");
});

test.each([
  ["a family", buildFamily()],
  ["a helper who turned task notifications off", { ...buildHelper(), notifyTasks: false }],
])("%s gets no reminders", async (_description, me) => {
  const { localNotifications } = await startWithTask(buildTask(), me);

  expect(localNotifications.reminders).toEqual([]);
});

test("an edit by the family reschedules the reminder", async () => {
  const { localNotifications, server } = await startWithTask();

  const task = buildTask({ dueTime: "18:30", revision: 2 });
  server.sendEvent("task.updated", { hireId: "hire-1", taskId: "task-1", task });
  await jest.advanceTimersByTimeAsync(100);

  expect(localNotifications.reminders[0]!.timestampMs).toBe(Date.parse("2027-01-11T11:30:00Z"));
});

test("an offline tick cancels today's reminder", async () => {
  const { localNotifications, store } = await startWithTask();

  const tick = {
    taskId: "task-1",
    date: "2027-01-11",
    isDone: true,
    tappedAt: "2027-01-11T02:00Z",
  };
  store.dispatch(writeQueued({ kind: "tick", hireId: "hire-1", ...tick }));

  expect(localNotifications.reminders[0]!.id).toBe("task-1:2027-01-12");
});

test("reminders follow the interface language", async () => {
  const { localNotifications, store } = await startWithTask();

  store.dispatch(preferencesChanged({ uiLang: "lo" }));

  expect(localNotifications.reminders[0]!.title).toBe("ເຮັດອາຫານແລງ");
});

test.each([
  ["hire.updated", { status: "ended" }],
  ["visibility.updated", { visibility: "blocked" }],
] as const)("%s with a hire that is %j clears the reminders", async (eventName, hireChanges) => {
  const { localNotifications, server } = await startWithTask();
  server.setHandler("GET /hires", buildPage([buildHire(hireChanges)]));

  server.sendEvent(eventName, { hireId: "hire-1", userId: "family-1" });
  await jest.advanceTimersByTimeAsync(100);

  expect(localNotifications.reminders).toEqual([]);
});
