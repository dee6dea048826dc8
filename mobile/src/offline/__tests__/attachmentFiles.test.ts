import { sessionRejected } from "../../api/globalErrors";
import type { Message } from "../../api/types";
import { writeQueued, writeRemoved } from "../../store/outboxSlice";
import { createFakeAdapters } from "../../test-utils/fakes";
import { servePhotoChat } from "../../test-utils/photos";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";
import { queueWriteWithFile } from "../attachmentFiles";

const PHOTO_WRITE = {
  kind: "message",
  chatId: "chat-1",
  text: "Lunch",
  attachment: { id: "photo-1", kind: "photo", width: 1280, height: 960 },
} as const;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startPhotoSession() {
  const adapters = createFakeAdapters();
  const messages: Message[] = [];
  servePhotoChat(adapters, messages);
  const session = await startSession(adapters, buildFamily());
  return {
    ...session,
    adapters,
    uploadFile: adapters.mediaFiles.uploadFile,
    listTexts: () => messages.map(({ text }) => text),
    listFileNames: () => adapters.outboxFiles.listFileNames("family-1"),
    async queuePhoto() {
      await session.store.dispatch(queueWriteWithFile(PHOTO_WRITE, "file:///lunch.jpg"));
      await advanceTime();
    },
  };
}

/** Starts a session with a photo whose upload never ends. */
async function startPendingUpload() {
  const session = await startPhotoSession();
  session.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
  await session.queuePhoto();
  return { ...session, request: session.uploadFile.mock.calls[0]![1] };
}

test("a photo is uploaded to its chat under its client id", async () => {
  const { request } = await startPendingUpload();

  expect(request.url).toBe("https://api.waijai.test/chats/chat-1/photos/photo-1");
});

test("the file is kept until the message is acknowledged", async () => {
  const { adapters, queuePhoto, listFileNames } = await startPhotoSession();
  adapters.server.setHandler("POST /attachment-messages", () => new Promise(() => undefined));

  await queuePhoto();

  expect(await listFileNames()).toEqual(["photo-1.jpg"]);
});

test("the acknowledgement deletes the file", async () => {
  const { queuePhoto, listFileNames } = await startPhotoSession();

  await queuePhoto();

  expect(await listFileNames()).toEqual([]);
});

test("an upload holds up no later text", async () => {
  const { store, listTexts } = await startPendingUpload();

  store.dispatch(writeQueued({ kind: "message", chatId: "chat-1", text: "Hello" }));
  await advanceTime();

  expect(listTexts()).toEqual(["Hello"]);
});

test("an upload reports its progress", async () => {
  const { store, request } = await startPendingUpload();

  request.onProgress(0.4);

  expect(store.getState().chat.uploadFractions).toEqual({ "photo-1": 0.4 });
});

test("a photo is sent after a restart", async () => {
  const { adapters, stopApp, listTexts } = await startPendingUpload();

  stopApp();
  await startSession(adapters, buildFamily());
  await advanceTime();

  expect(listTexts()).toEqual(["Lunch"]);
});

test("a stalled upload is retried", async () => {
  const { listTexts } = await startPendingUpload();

  await advanceTime(61_000);

  expect(listTexts()).toEqual(["Lunch"]);
});

test("discarding aborts the upload and deletes the file", async () => {
  const { store, request, listFileNames } = await startPendingUpload();

  store.dispatch(writeRemoved(store.getState().outbox[0]!.id));
  await advanceTime();

  expect(request.signal.aborted).toBe(true);
  expect(await listFileNames()).toEqual([]);
});

test.each([
  [429, "daily_limit", "daily_limit"],
  [413, "payload_too_large", "photo_too_large"],
  [422, "photo_unreadable", "photo_unreadable"],
])("status %i with %s fails the photo as %s", async (status, code, expectedCode) => {
  const { store, uploadFile, queuePhoto } = await startPhotoSession();
  uploadFile.mockResolvedValue({ status, body: JSON.stringify({ error: { code } }) });

  await queuePhoto();

  expect(store.getState().outbox[0]?.errorCode).toBe(expectedCode);
});

test("a stored photo leaves the outbox although a block refuses its repeated upload", async () => {
  const { store, uploadFile, queuePhoto } = await startPhotoSession();
  uploadFile.mockResolvedValue({ status: 403, body: '{"error":{"code":"blocked"}}' });

  await queuePhoto();

  expect(store.getState().outbox).toEqual([]);
});

test("a photo whose file is gone fails", async () => {
  const { store, adapters, queuePhoto } = await startPhotoSession();
  adapters.outboxFiles.saveFile.mockResolvedValue(undefined);

  await queuePhoto();

  expect(store.getState().outbox[0]?.errorCode).toBe("attachment_missing");
});

test("a file that cannot be saved queues nothing", async () => {
  const { store, adapters, queuePhoto } = await startPhotoSession();
  adapters.outboxFiles.saveFile.mockRejectedValue(new Error("ENOSPC"));

  await expect(queuePhoto()).rejects.toMatchObject({ code: "attachment_not_saved" });

  expect(store.getState().outbox).toEqual([]);
});

test("a launch deletes a file that no item has", async () => {
  const adapters = createFakeAdapters();
  await adapters.outboxFiles.saveFile("family-1", "orphan.jpg", "file:///lunch.jpg");

  await startSession(adapters, buildFamily());

  expect(await adapters.outboxFiles.listFileNames("family-1")).toEqual([]);
});

test("a sign-out deletes the file", async () => {
  const { sessionManager, listFileNames } = await startPendingUpload();

  await sessionManager.signOut();

  expect(await listFileNames()).toEqual([]);
});

test("a forced sign-out keeps the file", async () => {
  const { store, listFileNames } = await startPendingUpload();

  store.dispatch(sessionRejected("expired"));
  await advanceTime();

  expect(await listFileNames()).toEqual(["photo-1.jpg"]);
});
