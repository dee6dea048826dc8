import { act, screen } from "@testing-library/react-native";

import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildOwnProfile, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /me/helper-profile", buildOwnProfile());
  await renderApp(adapters, buildHelper({ verifyStatus: "pending" }));
  await pressButton("Edit profile");
  await pressButton(/^Video/);
});
afterEach(() => jest.useRealTimers());

function getUploadOptions() {
  return adapters.mediaFiles.uploadFile.mock.lastCall![1];
}

async function startEndlessUpload() {
  adapters.mediaFiles.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton("Gallery");
}

async function setOnline(isOnline: boolean) {
  await act(async () => adapters.network.setState({ isOnline, isCellular: false }));
}

describe("leaving during an upload", () => {
  beforeEach(async () => {
    await startEndlessUpload();
    await pressButton("Back");
    await pressButton("Back");
  });

  test("asks before it cancels", () => {
    expect(screen.getByText("Stop the upload?")).toBeOnTheScreen();
    expect(getUploadOptions().signal.aborted).toBe(false);
  });

  test("cancels once confirmed", async () => {
    await pressButton("Stop and leave");

    await screen.findByText("Thank you, Mali");
    expect(getUploadOptions().signal.aborted).toBe(true);
  });
});

describe("the stall timeout", () => {
  const advanceSeconds = (seconds: number) =>
    act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick", "setImmediate"] });
    await startEndlessUpload();
  });

  test("fails an upload without progress for 60 seconds", async () => {
    await advanceSeconds(60);

    expect(screen.getByText(/^The upload stopped moving/)).toBeOnTheScreen();
    expect(getUploadOptions().signal.aborted).toBe(true);
  });

  test("starts again with each progress report", async () => {
    await advanceSeconds(50);
    await act(async () => getUploadOptions().onProgress(0.5));

    await advanceSeconds(50);

    expect(getUploadOptions().signal.aborted).toBe(false);
  });
});

test("an upload that failed offline resumes with the network", async () => {
  await setOnline(false);
  adapters.mediaFiles.uploadFile.mockRejectedValueOnce(new Error("network is down"));
  await pressButton("Gallery");

  await setOnline(true);

  expect(await screen.findByText("Uploaded")).toBeOnTheScreen();
});

test("a cancelled upload does not resume with the network", async () => {
  await startEndlessUpload();
  await pressButton("Cancel upload");
  await setOnline(false);

  await setOnline(true);

  expect(adapters.mediaFiles.uploadFile).toHaveBeenCalledTimes(1);
});

describe("a failed conversion", () => {
  beforeEach(async () => {
    await pressButton("Gallery");
    const videoId = getUploadOptions().url.split("/").at(-1)!;
    const video = { ...buildSubmission().video, id: videoId, status: "failed" as const };
    adapters.server.setHandler(`GET /me/videos/${videoId}`, video);
  });

  const announceResult = () => act(async () => adapters.server.sendEvent("me.updated", {}));

  test("replaces the word Uploaded on the video's step", async () => {
    await announceResult();

    expect(await screen.findByText(/^We couldn’t prepare this video/)).toBeOnTheScreen();
    expect(screen.queryByText("Uploaded")).toBeNull();
  });

  test("is shown on the summary", async () => {
    await pressButton("Done");

    await announceResult();

    expect(await screen.findByText(/^We couldn’t prepare this video/)).toBeOnTheScreen();
  });
});
