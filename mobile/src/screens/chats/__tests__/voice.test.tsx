import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import { buildCall, controlAppState } from "../../../test-utils/calls";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { openChat } from "../../../test-utils/openChat";
import { buildUserSummary } from "../../../test-utils/users";

let adapters: FakeAdapters;
let setAppState: ReturnType<typeof controlAppState>;

beforeEach(() => {
  adapters = createFakeAdapters();
  setAppState = controlAppState();
});

function buildVoiceMessage(sequenceNumber: number, senderId = "helper-1") {
  const attachment = { id: `voice-${sequenceNumber}`, durationMs: 12_000, waveform: [0, 100] };
  return buildMessage(sequenceNumber, { kind: "voice", text: "", senderId, attachment });
}

async function openChatWith(...messages: Message[]) {
  serveChat(adapters, messages);
  await openChat(adapters);
}

function receiveCall() {
  const invite = { call: buildCall(), caller: buildUserSummary() };
  return act(async () => adapters.server.sendEvent("call.invite", invite));
}

describe("recording", () => {
  async function openRecorder() {
    await openChatWith(buildMessage(1));
    await pressButton("Record a voice message");
  }

  async function startRecording() {
    await openRecorder();
    await screen.findByText("0:03 / 1:00");
  }

  async function recordVoice() {
    await startRecording();
    await pressButton("Stop");
  }

  test("a sent recording is uploaded and then posted", async () => {
    const message = buildVoiceMessage(2, "family-1");
    adapters.server.setHandler("POST /attachment-messages", { message });
    await recordVoice();

    await pressButton("Send");

    expect(await screen.findByText("0:00 / 0:12")).toBeOnTheScreen();
    expect(adapters.mediaFiles.uploadFile).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ url: expect.stringContaining("/chats/chat-1/voice-recordings/") }),
    );
  });

  test("a recording that the server refuses shows the cause", async () => {
    const body = JSON.stringify({ error: { code: "voice_too_long", message: "", details: {} } });
    jest.mocked(adapters.mediaFiles.uploadFile).mockResolvedValue({ status: 422, body });
    await recordVoice();

    await pressButton("Send");

    expect(await screen.findByText(/can last up to 60 seconds/)).toBeOnTheScreen();
  });

  test("a recording can be heard before it is sent", async () => {
    await recordVoice();

    await pressButton("Play");

    expect(adapters.voiceAudio.players[0]?.source).toEqual({ uri: "file:///recording.m4a" });
  });

  test("a discarded recording is not uploaded", async () => {
    await recordVoice();

    await pressButton("Discard");

    expect(screen.queryByTestId("voice-player")).toBeNull();
    expect(adapters.mediaFiles.uploadFile).not.toHaveBeenCalled();
  });

  test("closing the sheet asks before it discards", async () => {
    await startRecording();

    await pressButton("Close");

    expect(await screen.findByText("Discard this recording?")).toBeOnTheScreen();
  });

  test("recording stops at 60 s", async () => {
    adapters.voiceAudio.recorder.getStatus.mockReturnValue({ durationMs: 60_000, decibels: -20 });

    await openRecorder();

    expect(await screen.findByRole("button", { name: "Send" })).toBeOnTheScreen();
  });

  test("an incoming call frees the microphone", async () => {
    await startRecording();

    await receiveCall();

    expect(adapters.voiceAudio.recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test("leaving the app stops and keeps the recording", async () => {
    await startRecording();

    await act(async () => setAppState("background"));

    expect(await screen.findByText("0:00 / 0:03")).toBeOnTheScreen();
  });

  test("a recording under a second is refused", async () => {
    const recording = { uri: "file:///recording.m4a", durationMs: 400 };
    adapters.voiceAudio.recorder.stopRecording.mockResolvedValue(recording);

    await recordVoice();

    expect(await screen.findByText(/too short/)).toBeOnTheScreen();
  });

  test("a microphone that fails can be tried again", async () => {
    adapters.voiceAudio.recorder.startRecording.mockRejectedValueOnce(new Error("busy"));
    await openRecorder();
    await screen.findByText(/Couldn’t record/);

    await pressButton("Try again");

    expect(await screen.findByText("0:03 / 1:00")).toBeOnTheScreen();
  });

  test("the permission is explained before the system asks", async () => {
    adapters.voiceAudio.getPermission.mockResolvedValue("undetermined");

    await openRecorder();

    expect(await screen.findByText("Allow the microphone")).toBeOnTheScreen();
    expect(adapters.voiceAudio.requestPermission).not.toHaveBeenCalled();
  });

  test("granting the permission starts the recording", async () => {
    adapters.voiceAudio.getPermission.mockResolvedValue("undetermined");
    await openRecorder();

    await pressButton("Continue");

    expect(await screen.findByText("0:03 / 1:00")).toBeOnTheScreen();
  });

  test("a denied permission links to the settings", async () => {
    adapters.voiceAudio.getPermission.mockResolvedValue("denied");
    await openRecorder();

    await pressButton("Open phone settings");

    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("the sender is told that another language is not translated", async () => {
    await startRecording();

    expect(screen.getByText(/Mali writes in Thai\. Voice messages aren’t/)).toBeOnTheScreen();
  });
});

describe("playback", () => {
  async function playMessage() {
    await openChatWith(buildVoiceMessage(1));
    await pressButton("Play");
    return adapters.voiceAudio.players[0]!;
  }

  test("nothing is loaded before a tap", async () => {
    await openChatWith(buildVoiceMessage(1));

    await screen.findByText("0:00 / 0:12");

    expect(adapters.voiceAudio.players).toEqual([]);
  });

  test("the position follows the player", async () => {
    const player = await playMessage();

    act(() => player.reportStatus({ state: "playing", positionMs: 5000 }));

    expect(screen.getByText("0:05 / 0:12")).toBeOnTheScreen();
  });

  test("a paused message resumes at its position", async () => {
    const player = await playMessage();
    act(() => player.reportStatus({ state: "playing", positionMs: 5000 }));

    await pressButton("Pause");
    await pressButton("Play");

    expect(player.play).toHaveBeenLastCalledWith(5000);
  });

  test("a tap on the waveform seeks", async () => {
    const player = await playMessage();
    fireEvent(screen.getByRole("slider"), "layout", { nativeEvent: { layout: { width: 200 } } });

    fireEvent(screen.getByRole("slider"), "pressIn", { nativeEvent: { locationX: 50 } });
    fireEvent.press(screen.getByRole("slider"));

    expect(player.play).toHaveBeenLastCalledWith(3000);
  });

  test("the speed button raises the rate", async () => {
    const player = await playMessage();

    await pressButton("Speed 1×");

    expect(player.setRate).toHaveBeenLastCalledWith(1.5);
  });

  test("playing a second message stops the first", async () => {
    await openChatWith(buildVoiceMessage(1), buildVoiceMessage(2));
    fireEvent.press((await screen.findAllByRole("button", { name: "Play" }))[0]!);

    await pressButton("Play");

    await waitFor(() => expect(adapters.voiceAudio.players[0]?.release).toHaveBeenCalledTimes(1));
    expect(screen.getAllByRole("button", { name: "Pause" })).toHaveLength(1);
  });

  test("an incoming call stops playback", async () => {
    const player = await playMessage();

    await receiveCall();

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test("a failure is shown", async () => {
    const player = await playMessage();

    act(() => player.reportStatus({ state: "failed", positionMs: 0 }));

    expect(screen.getByText(/Couldn’t play/)).toBeOnTheScreen();
  });

  test("a message in another language is marked as untranslated", async () => {
    await openChatWith(buildVoiceMessage(1));

    expect(await screen.findByText("Voice isn’t translated")).toBeOnTheScreen();
  });

  test("a deleted message has no player", async () => {
    await openChatWith({ ...buildVoiceMessage(1), attachment: null });

    await screen.findByTestId("bubble");

    expect(screen.queryByTestId("voice-player")).toBeNull();
  });
});
