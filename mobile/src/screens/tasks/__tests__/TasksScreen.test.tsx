import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";

import { pressButton, pressControl } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import {
  buildCompletion,
  buildHire,
  buildPage,
  buildTask,
  buildTaskPage,
  createHireAdapters,
  setUpMondayClock,
} from "../../../test-utils/hires";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const TICK_ROUTE = "POST /tasks/task-1/ticks";
const EDIT_ROUTE = "PUT /tasks/task-1";

setUpMondayClock();

async function openTasks(adapters = createHireAdapters(), me = buildHelper()) {
  await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  return adapters.server;
}

const tickDinner = () => pressControl("checkbox", "Cook dinner");
const createErrorHandler =
  (status: number, code: string, details = {}) =>
  () =>
    Promise.reject(buildApiError(status, code, details));

async function openEditForm() {
  fireEvent.press(await screen.findByText("Cook dinner"));
  await pressButton("Edit");
}

test("a tick shows as pending until the server has it", async () => {
  await openTasks();

  await tickDinner();

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText("All done for today")).toBeOnTheScreen();
});

test("a rejected tick is undone and explained", async () => {
  const server = await openTasks();
  server.setHandler(TICK_ROUTE, createErrorHandler(403, "blocked"));

  await tickDinner();

  expect(await screen.findByText("Not saved: Cook dinner")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Cook dinner" })).not.toBeChecked();
});

test("the tick of a deleted task is removed with the task", async () => {
  const server = await openTasks();
  await screen.findByText("Cook dinner");
  server.setHandler(TICK_ROUTE, createErrorHandler(404, "not_found"));
  server.setHandler("GET /hires/hire-1/tasks", buildTaskPage([]));

  await tickDinner();

  expect(await screen.findByText("Nothing for today")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("Today resets at midnight in Bangkok", async () => {
  jest.setSystemTime(new Date("2027-01-11T23:59:00+07:00"));
  await openTasks(createHireAdapters([buildTask({ completions: [buildCompletion()] })]));
  await screen.findByText("Done by Emma · 8:25");

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("0 of 1 done")).toBeOnTheScreen();
});

test("an edit keeps the stored title of a template, whatever its language", async () => {
  const server = await openTasks(createHireAdapters([buildTask({ title: "夕食作り" })]));
  await openEditForm();

  await pressButton("Save");

  await waitFor(() => expect(server.getRequests(EDIT_ROUTE)[0]!.body.title).toBe("夕食作り"));
});

test("after a stale edit the form keeps its text and saves over the current version", async () => {
  const server = await openTasks();
  server.setHandler(EDIT_ROUTE, createErrorHandler(409, "task_changed", { currentVersion: 4 }));
  await openEditForm();
  fireEvent.changeText(screen.getByLabelText("Notes"), "No chilli");
  await pressButton("Save");
  await screen.findByText(/changed while you were editing/);

  await pressButton("Save");

  await waitFor(() =>
    expect(server.getRequests(EDIT_ROUTE)[1]!.body).toMatchObject({
      notes: "No chilli",
      version: 4,
    }),
  );
});

test("saving after a stale edit keeps the other side's change to another field", async () => {
  const server = await openTasks();
  await openEditForm();
  fireEvent.changeText(screen.getByLabelText("Notes"), "No chilli");
  const changedTask = buildTask({ recurrence: "weekly", weekday: 1, version: 2, revision: 2 });
  server.setHandler("GET /hires/hire-1/tasks", buildTaskPage([changedTask]));
  server.setHandler(EDIT_ROUTE, createErrorHandler(409, "task_changed", { currentVersion: 2 }));
  await pressButton("Save");
  await screen.findByRole("radio", { name: "Weekly", checked: true });

  await pressButton("Save");

  await waitFor(() =>
    expect(server.getRequests(EDIT_ROUTE)[1]!.body).toMatchObject({
      notes: "No chilli",
      recurrence: "weekly",
    }),
  );
});

test("the edit form shares the native modal of the task's details", async () => {
  await openTasks();

  await openEditForm();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("Android's back button closes only the top sheet", async () => {
  await openTasks();
  await openEditForm();

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  expect(screen.getByRole("button", { name: "Edit" })).toBeOnTheScreen();
});

test("a retried creation sends the same task id", async () => {
  const server = await openTasks();
  await pressButton("Add task");
  fireEvent.press(screen.getByRole("checkbox", { name: "Walk the dog" }));
  await pressButton("Add to the list");
  await screen.findByText(/can’t reach Waijai/);

  await pressButton("Add to the list");

  await waitFor(() => expect(server.getRequests("POST /hires/hire-1/tasks")).toHaveLength(2));
  const [first, second] = server.getRequests("POST /hires/hire-1/tasks");
  expect(second!.body.id).toBe(first!.body.id);
});

test("a block freezes the list", async () => {
  await openTasks(createHireAdapters([buildTask()], buildHire({ visibility: "blocked" })));

  await screen.findByText("Cook dinner");

  expect(screen.getByText(/Tasks are frozen/)).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
  expect(screen.queryByRole("button", { name: "Add task" })).toBeNull();
});

test("an ended hire has no Upcoming list", async () => {
  const hire = buildHire({ status: "ended", endedAt: "2027-01-10T04:00:00Z" });

  await openTasks(createHireAdapters([buildTask()], hire));

  expect(await screen.findByRole("radio", { name: "Done" })).toBeChecked();
  expect(screen.queryByRole("radio", { name: "Upcoming" })).toBeNull();
});

test("a paywalled family still reaches the hire's terms", async () => {
  const adapters = createHireAdapters();
  adapters.server.setHandler(
    "GET /hires/hire-1/tasks",
    createErrorHandler(402, "subscription_required"),
  );
  await openTasks(adapters, buildFamily({ entitlement: "paywalled" }));
  await screen.findByText("Subscribe to continue");

  await pressButton(/Terms of the hire/);

  expect(await screen.findByText("฿14,000")).toBeOnTheScreen();
});

test.each([
  ["Subscription ended", { status: "cancelled", gracePeriodEnd: null }],
  ["Payment failed", { status: "past_due", gracePeriodEnd: "2027-01-08T00:00:00Z" }],
] as const)("a former subscriber reads %s instead of the tasks", async (expected, subscription) => {
  const adapters = createHireAdapters();
  adapters.server.setHandler(
    "GET /hires/hire-1/tasks",
    createErrorHandler(402, "subscription_required"),
  );
  adapters.server.setHandler("GET /subscription", {
    ...subscription,
    entitlement: "paywalled",
    periodEnd: "2027-01-05T00:00:00Z",
    isGrant: false,
  });

  await openTasks(adapters, buildFamily({ entitlement: "paywalled" }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("the list marks only its own hire's task notifications as read", async () => {
  const adapters = createHireAdapters();
  const notifications = [
    buildInboxNotification({ id: "own-task", kind: "task_added", data: { hireId: "hire-1" } }),
    buildInboxNotification({ id: "other-task", kind: "task_added", data: { hireId: "hire-2" } }),
    buildInboxNotification({ id: "guide", kind: "guide_updated", data: { hireId: "hire-1" } }),
  ];
  adapters.server.setHandler("GET /notifications", buildPage(notifications));
  adapters.server.setHandler("GET /notifications/unread-count", { unreadCount: 3 });

  const server = await openTasks(adapters);

  await waitFor(() =>
    expect(server.getRequests("POST /notifications/read")).toMatchObject([
      { body: { notificationIds: ["own-task"] } },
    ]),
  );
});

test("Done loads earlier completions on request", async () => {
  const server = await openTasks();
  const completion = buildCompletion({ date: "2027-01-04" });
  server.setHandler(
    "GET /hires/hire-1/completions",
    buildPage([{ task: buildTask(), completion }]),
  );
  fireEvent.press(await screen.findByRole("radio", { name: "Done" }));

  await pressButton("Show earlier");

  expect(await screen.findByText("Monday 4 Jan")).toBeOnTheScreen();
});

test("the switcher shows another hire's tasks", async () => {
  const adapters = createHireAdapters();
  const otherUser = { ...buildHire().otherUser, id: "family-2", displayName: "Yuki" };
  const task = buildTask({ id: "task-2", hireId: "hire-2", templateKey: "walkDog" });
  adapters.server.setHandler(
    "GET /hires",
    buildPage([buildHire(), buildHire({ id: "hire-2", otherUser })]),
  );
  adapters.server.setHandler("GET /hires/hire-2/tasks", buildTaskPage([task]));
  await openTasks(adapters);
  await pressButton(/^Switch hire/);

  await pressControl("radio", /Yuki/);

  expect(await screen.findByText("Walk the dog")).toBeOnTheScreen();
});
