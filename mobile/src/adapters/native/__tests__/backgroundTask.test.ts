import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { backgroundTask, defineBackgroundTask } from "../backgroundTask";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function executeTask(runTask: () => Promise<void>) {
  defineBackgroundTask(runTask);
  const [, executor] = jest.mocked(defineTask).mock.lastCall!;
  return executor({ data: null, error: null, executionInfo: { eventId: "1", taskName: "" } });
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation());

test("a task that resolves reports success", async () => {
  expect(await executeTask(async () => undefined)).toBe(1);
});

test("a task that rejects reports failure", async () => {
  expect(await executeTask(() => Promise.reject(new Error("offline")))).toBe(2);
});

test("register schedules the task every 15 minutes", async () => {
  await backgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith("background-sync", { minimumInterval: 15 });
});

test("a refused registration does not reject", async () => {
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error("restricted"));

  await expect(backgroundTask.register()).resolves.toBeUndefined();
});

test("unregister cancels the task", async () => {
  await backgroundTask.unregister();

  expect(unregisterTaskAsync).toHaveBeenCalledWith("background-sync");
});
