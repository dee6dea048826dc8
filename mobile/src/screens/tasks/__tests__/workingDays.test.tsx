import { screen, waitFor } from "@testing-library/react-native";

import type { DayOffReason } from "../../../domain/taskOccurrences";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildEntry } from "../../../test-utils/guides";
import {
  buildHire,
  buildOffer,
  buildPage,
  buildTask,
  buildTaskCalendar,
  buildTaskPage,
  createHireAdapters,
  setUpMondayClock,
} from "../../../test-utils/hires";
import { buildJobPost } from "../../../test-utils/jobPosts";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const CREATE_ROUTE = "POST /hires/hire-1/tasks";
const TICK_ROUTE = "POST /tasks/task-1/ticks";

setUpMondayClock();

async function openTasks(adapters = createHireAdapters(), me = buildHelper()) {
  await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  return adapters.server;
}

function createDayOffAdapters(reason: DayOffReason) {
  const adapters = createHireAdapters();
  const calendar = buildTaskCalendar({ "2027-01-11": reason });
  const page = { ...buildTaskPage([buildTask()]), calendar };
  adapters.server.setHandler("GET /hires/hire-1/tasks", page);
  return adapters;
}

test("the header has today's hours", async () => {
  await openTasks();

  expect(await screen.findByText("Work today: 8:00–17:00")).toBeOnTheScreen();
});

test("on a day off the tasks stay under a line that says why", async () => {
  await openTasks(createDayOffAdapters("holiday"));

  expect(await screen.findByText("Holiday. Nothing is due today.")).toBeOnTheScreen();
  expect(screen.getByText("Cook dinner")).toBeOnTheScreen();
});

test("no reminder is scheduled on a day off", async () => {
  const adapters = createDayOffAdapters("leave");
  await openTasks(adapters);
  await screen.findByText("Cook dinner");

  expect(adapters.localNotifications.reminders[0]?.id).toBe("task-1:2027-01-12");
});

describe("several templates at once", () => {
  const ROUTINE = [
    "Make breakfast",
    "School drop-off",
    "Mop the floors",
    "Wash clothes",
    "School pick-up",
    "Cook dinner",
  ];

  async function addRoutine(server: Awaited<ReturnType<typeof openTasks>>) {
    const taps = [
      () => pressButton("Add task"),
      () => pressButton("Add several at once"),
      ...ROUTINE.map((title) => () => pressControl("checkbox", new RegExp(title))),
      () => pressButton("Add selected (6)"),
    ];
    for (const tap of taps) await tap();
    return { tapCount: taps.length, requests: server.getRequests(CREATE_ROUTE) };
  }

  const createAdapters = () => createHireAdapters([buildTask({ title: "Old", templateKey: null })]);

  test("add a weekday routine of six tasks in nine taps", async () => {
    const server = await openTasks(createAdapters());
    server.setHandler(CREATE_ROUTE, ({ body }) => buildTask({ id: body.id }));

    const { tapCount, requests } = await addRoutine(server);

    expect(tapCount).toBe(9);
    expect(requests.map(({ body }) => body.recurrence)).toEqual(Array(6).fill("workdays"));
  });

  test("keep their ids when they are sent again after a failure", async () => {
    const server = await openTasks(createAdapters());
    await addRoutine(server);

    await pressButton("Add selected (6)");

    const [first, second] = server.getRequests(CREATE_ROUTE);
    expect(second?.body.id).toBe(first?.body.id);
  });
});

describe("a missed occurrence", () => {
  async function openMissedTasks() {
    const server = await openTasks(
      createHireAdapters([buildTask({ createdAt: "2027-01-10T01:00:00Z" })]),
    );
    await pressButton(/Not done in the last 7 days: 1/);
    return server;
  }

  test("is ticked late on its own date", async () => {
    const server = await openMissedTasks();

    await pressButton("It’s done");

    await waitFor(() =>
      expect(server.getRequests(TICK_ROUTE)[0]?.body).toMatchObject({
        date: "2027-01-10",
        isDone: true,
      }),
    );
  });

  test("is marked as not possible, with a reason", async () => {
    const server = await openMissedTasks();
    await pressButton("Couldn’t do it");

    await pressButton("No supplies");

    await waitFor(() =>
      expect(server.getRequests(TICK_ROUTE)[0]?.body).toMatchObject({
        date: "2027-01-10",
        isDone: false,
        skipReason: "no_supplies",
      }),
    );
  });
});

test("a tick that can never be accepted offers no retry", async () => {
  const server = await openTasks();
  server.setHandler(TICK_ROUTE, () => Promise.reject(buildApiError(409, "hire_ended")));

  await pressControl("checkbox", "Cook dinner");

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Retry|Try again/ })).toBeNull();
});

describe("the open tasks of a second hire", () => {
  function openFirstOfTwoHires() {
    const adapters = createHireAdapters();
    const hires = [buildHire(), buildHire({ id: "hire-2" })];
    const tasks = [buildTask({ id: "task-2" }), buildTask({ id: "task-3" })];
    adapters.server.setHandler("GET /hires", buildPage(hires));
    adapters.server.setHandler("GET /hires/hire-2/tasks", buildTaskPage(tasks));
    return openTasks(adapters);
  }

  test("are counted on the closed switcher", async () => {
    await openFirstOfTwoHires();

    expect(await screen.findByLabelText("Switch hire, Still to do today: 2")).toBeOnTheScreen();
  });

  test("are counted in the switcher", async () => {
    await openFirstOfTwoHires();

    await pressButton(/^Switch hire/);

    expect(await screen.findByRole("radio", { name: "Still to do today: 2" })).not.toBeChecked();
  });
});

test("the allergy line opens the guide", async () => {
  const adapters = createHireAdapters();
  const entries = [buildEntry({ name: "Leo", allergies: "Peanuts" })];
  adapters.server.setHandler("GET /hires/hire-1/guide", { entries });
  await openTasks(adapters);

  await pressButton("Allergies noted for Leo");

  expect(await screen.findByRole("heading", { name: "Household guide" })).toBeOnTheScreen();
});

test("a hire without weekdays proposes them from today", async () => {
  const offer = buildOffer({ status: "accepted", weekdays: null, startTime: null, endTime: null });
  const server = await openTasks(createHireAdapters([buildTask()], buildHire({ offer })));
  await pressButton("Choose days");

  await pressButton("Send new terms");

  expect(server.getRequests("POST /chats/chat-1/offers")[0]?.body).toMatchObject({
    salaryThb: 14_000,
    weekdays: [1, 2, 3, 4, 5],
    startDate: "2027-01-11",
  });
});

describe("a new hire offers its family", () => {
  async function openNewHire() {
    const adapters = createHireAdapters([], buildHire({ startedAt: "2027-01-10T04:00:00Z" }));
    adapters.server.setHandler("GET /hires/hire-1/setup", {
      openJobPost: buildJobPost({ title: "Nanny" }),
      copyableTaskCount: 3,
      copyableGuideEntryCount: 1,
    });
    return openTasks(adapters, buildFamily());
  }

  test("to close the job post", async () => {
    const server = await openNewHire();

    await pressButton("Close post");

    expect(server.getRequests("PUT /job-posts/post-1/status")).toMatchObject([
      { body: { status: "closed" } },
    ]);
  });

  test("to copy the previous hire", async () => {
    const server = await openNewHire();

    await pressButton("Copy them");

    expect(server.getRequests("POST /hires/hire-1/copy-previous")).toHaveLength(1);
  });
});
