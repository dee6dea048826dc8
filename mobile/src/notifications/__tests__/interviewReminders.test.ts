import type { Interview } from "../../domain/interviews";
import { createFakeAdapters } from "../../test-utils/fakes";
import { createHireAdapters, setUpMondayClock } from "../../test-utils/hires";
import {
  buildInterview,
  buildScheduledInterview,
  serveOpenInterviews,
} from "../../test-utils/interviews";
import { startSession } from "../../test-utils/startSession";
import { buildFamily, buildHelper } from "../../test-utils/users";

setUpMondayClock();

async function startWithInterview(
  interview: Interview,
  me = buildFamily(),
  adapters = createFakeAdapters(),
) {
  serveOpenInterviews(adapters, [interview]);
  await startSession(adapters, me);
  await jest.advanceTimersByTimeAsync(100);
  return adapters;
}

test("a scheduled interview has reminders a day and 15 minutes before", async () => {
  const { localNotifications } = await startWithInterview(buildScheduledInterview());

  const target = { screen: "Chat", chatId: "chat-1" };
  expect(localNotifications.reminders).toMatchObject([
    {
      body: "Tomorrow at 10:00 Bangkok time, with Mali",
      timestampMs: Date.parse("2027-01-12T03:00Z"),
      target,
    },
    { title: "Video interview", timestampMs: Date.parse("2027-01-13T02:45Z"), target },
  ]);
});

test("a proposal has no reminders", async () => {
  const { localNotifications } = await startWithInterview(buildInterview());

  expect(localNotifications.reminders).toEqual([]);
});

test("a user who turned notifications off gets no reminders", async () => {
  const me = { ...buildFamily(), pushEnabled: false };

  const { localNotifications } = await startWithInterview(buildScheduledInterview(), me);

  expect(localNotifications.reminders).toEqual([]);
});

test("a cancellation removes the reminders", async () => {
  const adapters = await startWithInterview(buildScheduledInterview());

  serveOpenInterviews(adapters, []);
  adapters.server.sendEvent("interview.updated", { chatId: "chat-1" });
  await jest.advanceTimersByTimeAsync(100);

  expect(adapters.localNotifications.reminders).toEqual([]);
});

test("a helper has task and interview reminders together", async () => {
  const { localNotifications } = await startWithInterview(
    buildScheduledInterview(),
    buildHelper(),
    createHireAdapters(),
  );

  const channels = new Set(localNotifications.reminders.map(({ channel }) => channel));
  expect(channels).toEqual(new Set(["tasks", "updates"]));
});
