import { tasksApi } from "../../api/tasks";
import type { Schemas } from "../../api/types";
import type { FakeAdapters } from "../../test-utils/fakes";
import {
  buildTask,
  buildTaskPage,
  createHireAdapters,
  setUpMondayClock,
} from "../../test-utils/hires";
import { startSession } from "../../test-utils/startSession";
import { buildAdmin, buildHelper } from "../../test-utils/users";

const TASKS_ROUTE = "GET /hires/hire-1/tasks";

setUpMondayClock();

async function startHelperSession(adapters: FakeAdapters) {
  const { store, stopApp } = await startSession(adapters, buildHelper());
  await jest.advanceTimersByTimeAsync(100);
  const getTasks = () => tasksApi.endpoints.getTasks.select("hire-1")(store.getState()).data!.items;
  return { getTasks, stopApp };
}

function sendTaskEvent({ server }: FakeAdapters, task: Schemas["TaskResponse"] | null) {
  server.sendEvent("task.updated", { hireId: "hire-1", taskId: task?.id ?? "task-1", task });
}

test("every page of an active hire's tasks loads without a screen", async () => {
  const adapters = createHireAdapters();
  adapters.server.setHandler(TASKS_ROUTE, ({ params }) =>
    params!.cursor
      ? buildTaskPage([buildTask({ id: "task-2" })])
      : buildTaskPage([buildTask()], "next"),
  );

  const { getTasks } = await startHelperSession(adapters);

  expect(getTasks().map(({ id }) => id)).toEqual(["task-1", "task-2"]);
});

test("tasks are available after a restart without a network", async () => {
  const adapters = createHireAdapters();
  (await startHelperSession(adapters)).stopApp();
  const failRequest = () => Promise.reject({ status: 0 });
  adapters.server.setHandler("GET /hires", failRequest);
  adapters.server.setHandler(TASKS_ROUTE, failRequest);

  const { getTasks } = await startHelperSession(adapters);

  expect(getTasks()).toEqual([buildTask()]);
});

test("an event with an older revision is ignored", async () => {
  const adapters = createHireAdapters([buildTask({ revision: 3 })]);
  const { getTasks } = await startHelperSession(adapters);

  sendTaskEvent(adapters, buildTask({ revision: 2 }));

  expect(getTasks()[0]!.revision).toBe(3);
});

test("a list with an older revision does not undo an event", async () => {
  const adapters = createHireAdapters();
  const { getTasks } = await startHelperSession(adapters);
  sendTaskEvent(adapters, buildTask({ revision: 2 }));

  adapters.server.sendEvent("connected");
  await jest.advanceTimersByTimeAsync(100);

  expect(getTasks()[0]!.revision).toBe(2);
});

test("a task that is added while the list loads is not lost", async () => {
  const adapters = createHireAdapters([]);
  adapters.server.setHandler(TASKS_ROUTE, () => {
    adapters.server.setHandler(TASKS_ROUTE, buildTaskPage([buildTask()]));
    sendTaskEvent(adapters, buildTask());
    return buildTaskPage([]);
  });

  const { getTasks } = await startHelperSession(adapters);

  expect(getTasks()).toEqual([buildTask()]);
});

test("an event without a task deletes it", async () => {
  const adapters = createHireAdapters();
  const { getTasks } = await startHelperSession(adapters);

  sendTaskEvent(adapters, null);

  expect(getTasks()).toEqual([]);
});

test("an admin requests no hires", async () => {
  const adapters = createHireAdapters();

  await startSession(adapters, buildAdmin());
  await jest.advanceTimersByTimeAsync(100);

  expect(adapters.server.getRequests("GET /hires")).toEqual([]);
});
