import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Completion } from "../../../domain/taskOccurrences";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import {
  buildCompletion,
  buildTask,
  createHireAdapters,
  setUpMondayClock,
} from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

setUpMondayClock();

async function openTasks(tasks = [buildTask()]) {
  const adapters = createHireAdapters(tasks);
  await renderApp(adapters, buildHelper());
  await pressControl("tab", "Tasks");
  return adapters;
}

test("a blank task carries every field of the form", async () => {
  const { server, DateTimePicker } = await openTasks();
  await pressButton("Add task");

  await typeText("Title", "Wash the curtains");
  await pressControl("radio", "Laundry");
  await pressControl("radio", "Weekly");
  await pressControl("checkbox", "Thu");
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "change", "14:30");
  await typeText("Notes", "Cold water");
  await pressButton("Add to the list");

  expect(server.getRequests("POST /hires/hire-1/tasks")[0]?.body).toMatchObject({
    title: "Wash the curtains",
    templateKey: null,
    category: "laundry",
    recurrence: "weekly",
    weekday: 4,
    dueTime: "14:30",
    notes: "Cold water",
  });
});

describe("on a Monday", () => {
  const buildWeeklyTask = (title: string, weekday: number, completions: Completion[] = []) =>
    buildTask({ id: title, title, templateKey: null, recurrence: "weekly", weekday, completions });

  test.each([
    ["Today", ["Task of Monday"]],
    ["Upcoming", ["Task of Monday", "Task of Sunday", "Task of Thursday"]],
    ["Done", ["Task of Sunday"]],
  ])("%s lists %j", async (view, expectedTitles) => {
    await openTasks([
      buildWeeklyTask("Task of Monday", 1),
      buildWeeklyTask("Task of Thursday", 4),
      buildWeeklyTask("Task of Sunday", 7, [buildCompletion({ date: "2027-01-10" })]),
    ]);

    await pressControl("radio", view);

    const titles = screen.getAllByText(/^Task of/).map(({ children }) => children[0]);
    expect(titles.sort()).toEqual(expectedTitles);
  });
});

describe("a tap on yesterday's tick", () => {
  async function tapYesterdaysTick() {
    const task = buildTask({ completions: [buildCompletion({ date: "2027-01-10" })] });
    const { server } = await openTasks([task]);
    await pressControl("radio", "Done");
    await pressControl("checkbox", "Cook dinner");
    return server;
  }

  test("changes nothing unless it is confirmed", async () => {
    const server = await tapYesterdaysTick();

    await pressButton("Cancel");

    expect(server.getRequests("POST /tasks/task-1/ticks")).toEqual([]);
  });

  test("removes that day's tick once it is confirmed", async () => {
    const server = await tapYesterdaysTick();

    await pressButton("Remove tick");

    await waitFor(() =>
      expect(server.getRequests("POST /tasks/task-1/ticks")[0]!.body).toMatchObject({
        date: "2027-01-10",
        isDone: false,
      }),
    );
  });
});
