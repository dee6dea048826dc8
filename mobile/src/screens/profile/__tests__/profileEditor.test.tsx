import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildOwnProfile, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const SUBMIT_ROUTE = "PUT /me/helper-profile";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /me/helper-profile", buildOwnProfile());
  adapters.server.setHandler(SUBMIT_ROUTE, buildOwnProfile());
});
afterEach(() => jest.useRealTimers());

async function openEditor() {
  await renderApp(adapters, buildHelper({ verifyStatus: "pending" }));
  await pressButton("Edit profile");
}

async function openStep(label: string) {
  await openEditor();
  await pressButton(new RegExp(`^${label}`));
}

async function saveProfile() {
  await pressButton("Done");
  await pressButton("Save changes");
  return adapters.server.getRequests(SUBMIT_ROUTE).at(-1)!.body;
}

function setUploadError(status: number, code: string) {
  const body = JSON.stringify({ error: { code, details: {} } });
  adapters.mediaFiles.uploadFile.mockResolvedValue({ status, body });
}

async function recordVideo(durationSeconds: number) {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick", "setImmediate"] });
  await pressButton("Start recording");
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await act(() => jest.advanceTimersByTimeAsync(durationSeconds * 1000));
  await pressButton("Stop recording");
}

test("an upload shows its progress", async () => {
  adapters.mediaFiles.uploadFile.mockImplementation((_file, { onProgress }) => {
    onProgress(0.5);
    return new Promise(() => undefined);
  });
  await openStep("Video");

  await pressButton("Gallery");

  expect(await screen.findByText("6.0 of 12.0 MB")).toBeOnTheScreen();
});

test("cancelling aborts the upload", async () => {
  adapters.mediaFiles.uploadFile.mockReturnValue(new Promise(() => undefined));
  await openStep("Video");
  await pressButton("Gallery");

  await pressButton("Cancel upload");

  expect(adapters.mediaFiles.uploadFile.mock.calls[0]![1]!.signal.aborted).toBe(true);
});

test("a cancelled upload can be retried", async () => {
  adapters.mediaFiles.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
  await openStep("Video");
  await pressButton("Gallery");
  await pressButton("Cancel upload");
  await screen.findByText("Not uploaded yet");

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Done" })).toBeOnTheScreen();
});

test("the previous video can be kept after its replacement fails to upload", async () => {
  adapters.mediaFiles.uploadFile.mockRejectedValue(new Error("connection reset"));
  await openStep("Video");
  await pressButton("Gallery");

  await pressButton("Keep the previous one");

  expect((await saveProfile()).videoId).toBe("video-1");
});

test.each(["video_unclear", "id_unreadable"] as const)(
  "after %s the editor asks for a new file",
  async (rejectionReason) => {
    const profile = buildOwnProfile({ verifyStatus: "rejected", rejectionReason });
    adapters.server.setHandler("GET /me/helper-profile", profile);
    await renderApp(adapters, buildHelper({ verifyStatus: "rejected" }));

    await pressButton("Edit and resubmit");

    expect(await screen.findByRole("button", { name: "Gallery" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  },
);

test("a retry uploads to the same id", async () => {
  adapters.mediaFiles.uploadFile.mockRejectedValueOnce(new Error("connection reset"));
  await openStep("Video");
  await pressButton("Gallery");

  await pressButton("Try again");

  const [firstUrl, secondUrl] = adapters.mediaFiles.uploadFile.mock.calls.map(([, { url }]) => url);
  expect(secondUrl).toBe(firstUrl);
  expect(firstUrl).toBe(`https://api.waijai.test/me/videos/${(await saveProfile()).videoId}`);
});

test("a rejected video names the cause", async () => {
  setUploadError(422, "video_truncated");
  await openStep("Video");

  await pressButton("Gallery");

  expect(await screen.findByText(/^The end of this video is missing/)).toBeOnTheScreen();
});

test("a rejected video leaves the previous one in the form", async () => {
  setUploadError(422, "video_truncated");
  await openStep("Video");

  await pressButton("Gallery");

  expect((await saveProfile()).videoId).toBe("video-1");
});

test("a video over 50 MB is rejected before any transfer", async () => {
  adapters.mediaFiles.prepareFile.mockResolvedValue({ uri: "", byteCount: 52_428_801 });
  await openStep("Video");

  await pressButton("Gallery");

  expect(await screen.findByText(/^This video is over 50 MB/)).toBeOnTheScreen();
  expect(adapters.mediaFiles.uploadFile).not.toHaveBeenCalled();
});

test("a video that the compressor rejects suggests recording", async () => {
  adapters.mediaFiles.prepareFile.mockRejectedValue(new Error("Dolby Vision"));
  await openStep("Video");

  await pressButton("Gallery");

  expect(await screen.findByText(/Record one here instead/)).toBeOnTheScreen();
});

test("a recording under 15 seconds must be repeated", async () => {
  await openStep("Video");
  await pressButton("Retake");

  await recordVideo(10);

  expect(await screen.findByText("This video is shorter than 15 seconds.")).toBeOnTheScreen();
});

test("a recording is uploaded only once accepted", async () => {
  await openStep("Video");
  await pressButton("Retake");
  await recordVideo(20);
  expect(adapters.mediaFiles.uploadFile).not.toHaveBeenCalled();

  await pressButton("Use this video");

  expect(adapters.mediaFiles.uploadFile.mock.calls[0]![0]!.uri).toBe("file:///recording.mp4");
});

test("leaving the playback discards the recording only after a confirmation", async () => {
  await openStep("Video");
  await pressButton("Retake");
  await recordVideo(20);
  await pressButton("Back");
  expect(screen.getByText("Discard this video?")).toBeOnTheScreen();

  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: "Gallery" })).toBeOnTheScreen();
  expect(adapters.mediaFiles.uploadFile).not.toHaveBeenCalled();
});

test("Android's back button asks before it discards a recording", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openStep("Video");
  await pressButton("Retake");
  await recordVideo(20);

  await act(
    async () => void addListener.mock.lastCall![1]({ type: "hardwareBackPress", timeStamp: 0 }),
  );

  expect(screen.getByText("Discard this video?")).toBeOnTheScreen();
});

test("the ID step names the accepted documents", async () => {
  await openStep("ID photo");

  expect(
    screen.getByText(/Thai ID card, passport, certificate of identity .* pink card/),
  ).toBeOnTheScreen();
});

test("the camera permission is explained before the system asks", async () => {
  adapters.mediaCapture.getPermission.mockResolvedValue("undetermined");
  await openStep("ID photo");
  await pressButton("Retake");
  expect(adapters.mediaCapture.requestPermission).not.toHaveBeenCalled();

  await pressButton("Continue");

  expect(adapters.mediaCapture.takePhoto).toHaveBeenCalled();
});

test("a denied camera links to the phone's settings", async () => {
  adapters.mediaCapture.getPermission.mockResolvedValue("denied");
  await openStep("Video");
  await pressButton("Retake");

  await pressButton("Open phone settings");

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});

test("a photo picked while Android killed the app is uploaded", async () => {
  adapters.mediaCapture.recoverPickedMedia.mockResolvedValue({
    kind: "photo",
    uri: "file:///id",
    durationSeconds: null,
  });

  await openEditor();

  await waitFor(() => expect(adapters.mediaFiles.uploadFile).toHaveBeenCalled());
});

test("a change that needs a review is sent again after a confirmation", async () => {
  adapters.server.setHandler(SUBMIT_ROUTE, ({ body }) => {
    if (!body.isReviewConfirmed) throw buildApiError(409, "review_required");
    return buildOwnProfile({ submission: buildSubmission({ displayName: "Malee" }) });
  });
  await openStep("Name");
  await typeText("Name", "Malee");
  await saveProfile();

  await pressButton("Send for review");

  expect(adapters.server.getRequests(SUBMIT_ROUTE).at(-1)!.body).toMatchObject({
    displayName: "Malee",
    isReviewConfirmed: true,
  });
});

test("an upload that the server no longer has reopens its step", async () => {
  adapters.server.setHandler(SUBMIT_ROUTE, () => {
    throw buildApiError(422, "invalid_input", { videoId: ["erased"] });
  });
  await openEditor();

  await pressButton("Save changes");

  expect(await screen.findByText("Please add your video again.")).toBeOnTheScreen();
});

test("a failed submission keeps the draft across a restart", async () => {
  adapters.server.setHandler(SUBMIT_ROUTE, () => {
    throw buildApiError(500, "internal_error");
  });
  await openStep("Monthly salary");
  await typeText("Monthly salary", "๑๘๐๐๐");
  await saveProfile();

  screen.unmount();
  await openEditor();

  expect(await screen.findByText("฿18,000")).toBeOnTheScreen();
});

test("discarding the changes restores the submitted values", async () => {
  await openStep("Name");
  await typeText("Name", "Malee");
  await pressButton("Done");
  await pressButton("Discard changes");

  await pressButton("Discard");

  await pressButton("Edit profile");
  expect(await screen.findByText("Mali")).toBeOnTheScreen();
});

test("saving with an invalid answer opens its step", async () => {
  await openStep("Name");
  await typeText("Name", "");
  await pressButton("Back");

  await pressButton("Save changes");

  expect(await screen.findByText("What’s your name?")).toBeOnTheScreen();
});

test("a picker that fails shows an error", async () => {
  adapters.mediaCapture.pickFromGallery.mockRejectedValue(new Error("file not found"));
  await openStep("Video");

  await pressButton("Gallery");

  expect(await screen.findByText(/Record one here instead/)).toBeOnTheScreen();
});

test("a denied camera still allows an upload from the gallery", async () => {
  adapters.mediaCapture.getPermission.mockResolvedValue("denied");
  await openStep("Video");
  await pressButton("Retake");

  await pressButton("Gallery");

  expect(adapters.mediaFiles.uploadFile.mock.calls[0]![0]!.uri).toBe("file:///picked");
});

describe("a first profile", () => {
  beforeEach(async () => {
    const profile = buildOwnProfile({ verifyStatus: "draft", submission: null });
    adapters.server.setHandler("GET /me/helper-profile", profile);
    await renderApp(adapters, buildHelper({ verifyStatus: "draft" }));
  });

  async function answerWithText(label: string, text: string) {
    await typeText(label, text);
    await pressButton("Next");
  }

  async function answerWithChoice(role: "checkbox" | "radio", name: string) {
    await pressControl(role, name);
    await pressButton("Next");
  }

  async function answerWithFile() {
    await pressButton("Gallery");
    await pressButton("Next");
  }

  async function answerEveryStep() {
    await answerWithText("Name", "Nok");
    await answerWithText("Year of birth", "2535");
    await pressButton(/Choose a district/);
    await answerWithChoice("radio", "Sathon");
    await answerWithChoice("radio", "Maid");
    await answerWithText("Years of experience", "3");
    await answerWithChoice("checkbox", "First aid");
    await answerWithChoice("checkbox", "English");
    await answerWithText("Monthly salary", "14,000");
    await answerWithChoice("radio", "Live-out");
    await answerWithFile();
    await answerWithFile();
  }

  test("an empty answer does not advance", async () => {
    await pressButton("Next");

    expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  });

  test("going back keeps the previous answer", async () => {
    await answerWithText("Name", "Nok");

    await pressButton("Back");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Nok");
  });

  test("the submission needs consent", async () => {
    await answerEveryStep();

    await pressButton("Send for review");

    expect(await screen.findByText(/^We need your consent/)).toBeOnTheScreen();
    expect(adapters.server.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  test("the submission contains every answer", async () => {
    await answerEveryStep();
    await pressControl("checkbox", /^I agree that Waijai checks/);

    await pressButton("Send for review");

    expect(adapters.server.getRequests(SUBMIT_ROUTE)[0]!.body).toEqual({
      displayName: "Nok",
      birthYear: 1992,
      district: "1028",
      roleType: "maid",
      experienceYears: 3,
      skills: ["first_aid"],
      languages: ["th", "en"],
      salaryThb: 14_000,
      liveIn: "no",
      videoId: expect.any(String),
      documentId: expect.any(String),
      bgConsent: true,
      version: 1,
      isReviewConfirmed: false,
    });
  });
});
