import { getLogFields } from "../../domain/dayLogs";
import { writeQueued } from "../../store/outboxSlice";
import { buildLogEntry } from "../../test-utils/dayLogs";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { startSession } from "../../test-utils/startSession";
import { buildFamily, buildHelper } from "../../test-utils/users";
import { queueWriteWithFile } from "../attachmentFiles";

const ENTRY_IDS = { hireId: "hire-1", entryId: "log-1" };
const SAVE_ROUTE = "PUT /hires/hire-1/log/log-1";
const ENTRY_WRITE = {
  kind: "logEntry",
  ...ENTRY_IDS,
  fields: { ...getLogFields(buildLogEntry()), version: 1 },
} as const;
const PHOTO_WRITE = {
  kind: "logPhoto",
  ...ENTRY_IDS,
  chatId: "chat-1",
  attachment: { id: "photo-1", kind: "photo", width: 1280, height: 960 },
} as const;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

async function queueFailingEntry(status: number, code: string, user = buildHelper()) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler(SAVE_ROUTE, () => Promise.reject(buildApiError(status, code)));
  const { store } = await startSession(adapters, user);
  store.dispatch(writeQueued(ENTRY_WRITE));
  await jest.advanceTimersByTimeAsync(0);
  return { adapters, store };
}

test.each([
  [404, "not_found"],
  [403, "log_closed"],
  [403, "blocked"],
])("a helper's entry leaves the outbox after %i %s", async (status, code) => {
  const { store } = await queueFailingEntry(status, code);

  expect(store.getState().outbox).toEqual([]);
});

test("a blocked family's entry stays as failed", async () => {
  const { store } = await queueFailingEntry(403, "blocked", buildFamily());

  expect(store.getState().outbox[0]?.errorCode).toBe("blocked");
});

test("a photo fails with its entry", async () => {
  const { store } = await queueFailingEntry(422, "invalid_input");

  await store.dispatch(queueWriteWithFile(PHOTO_WRITE, "file:///lunch.jpg"));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().outbox[1]?.errorCode).toBe("invalid_input");
});

test("a photo is not uploaded while its entry waits for a retry", async () => {
  const { adapters, store } = await queueFailingEntry(503, "service_unavailable");

  await store.dispatch(queueWriteWithFile(PHOTO_WRITE, "file:///lunch.jpg"));
  await jest.advanceTimersByTimeAsync(0);

  expect(adapters.mediaFiles.uploadFile).not.toHaveBeenCalled();
});
