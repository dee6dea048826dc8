import { render } from "@testing-library/react-native";
import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { createRef } from "react";

import type { VoiceRecorderHandle } from "../../voice";
import { nativeVoiceAudio } from "../voice";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a", numberOfChannels: 2 } },
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(setAudioModeAsync).mockReset().mockResolvedValue();
});

test("a permission that the system no longer asks for is denied", async () => {
  jest
    .mocked(getRecordingPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await nativeVoiceAudio.getPermission()).toBe("denied");
});

describe("the recorder", () => {
  async function startRecording() {
    let durationMillis = 4200;
    const recorder = {
      uri: "file:///cache/recording.m4a",
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      getStatus: () => ({ durationMillis }),
      stop: jest.fn(async () => void (durationMillis = 0)),
    };
    jest.mocked(useAudioRecorder).mockReturnValue(recorder);
    const ref = createRef<VoiceRecorderHandle>();
    render(<nativeVoiceAudio.Recorder ref={ref} />);
    await ref.current.startRecording();
    return { recorder, handle: ref.current };
  }

  test("asks for recording together with playback in silent mode", async () => {
    await startRecording();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
    );
  });

  test("prepares a new metered mono file at 48 kbit/s", async () => {
    const { recorder } = await startRecording();

    expect(recorder.prepareToRecordAsync).toHaveBeenCalledWith({
      extension: ".m4a",
      numberOfChannels: 1,
      bitRate: 48_000,
      isMeteringEnabled: true,
    });
  });

  test("reports silence before the first metering", async () => {
    const { handle } = await startRecording();

    expect(handle.getStatus().decibels).toBe(-160);
  });

  test("reads the duration before the stop resets it", async () => {
    const { handle } = await startRecording();

    expect((await handle.stopRecording()).durationMs).toBe(4200);
  });

  test("leaves the recording mode after a stop that fails", async () => {
    const { recorder, handle } = await startRecording();
    recorder.stop.mockRejectedValue(new Error("released"));

    await expect(handle.stopRecording()).rejects.toThrow("released");

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false }),
    );
  });

  test("rejects a stop that Android reports through hasError", async () => {
    const { recorder, handle } = await startRecording();
    const [, reportStatus] = jest.mocked(useAudioRecorder).mock.lastCall;
    recorder.stop.mockImplementation(async () => reportStatus({ hasError: true }));

    await expect(handle.stopRecording()).rejects.toThrow("without a file");
  });
});

describe("a player", () => {
  const SOURCE = { uri: "https://api.waijai.test/voice", headers: { Authorization: "Bearer t" } };

  function createPlayer() {
    const nativePlayer = {
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      seekTo: jest.fn(),
      play: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    };
    jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer);
    const onStatus = jest.fn();
    return { nativePlayer, onStatus, player: nativeVoiceAudio.createPlayer(SOURCE, onStatus) };
  }

  test("sends the headers and keeps the audio session active", () => {
    createPlayer();

    expect(createAudioPlayer).toHaveBeenLastCalledWith(
      SOURCE,
      expect.objectContaining({ keepAudioSessionActive: true }),
    );
  });

  test("plays from the position in seconds", async () => {
    const { nativePlayer, player } = createPlayer();

    await player.play(1500);

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5);
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  test("does not start after a release that overtook the start", async () => {
    const { nativePlayer, player } = createPlayer();

    const start = player.play(0);
    player.release();
    await start;

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  test("fails when iOS refuses the audio mode", async () => {
    const { onStatus, player } = createPlayer();
    jest.mocked(setAudioModeAsync).mockRejectedValue(new Error("in a phone call"));

    await player.play(0);

    expect(onStatus).toHaveBeenCalledWith({ state: "failed", positionMs: 0 });
  });

  test.each([
    [{ isLoaded: false }, "loading"],
    [{ isLoaded: true, playing: true }, "playing"],
    [{ isLoaded: true, playing: false }, "paused"],
    [{ isLoaded: true, didJustFinish: true }, "finished"],
    [{ error: "Source error" }, "failed"],
  ])("maps %j to %s", (status, expectedState) => {
    const { nativePlayer, onStatus } = createPlayer();
    const [, reportStatus] = nativePlayer.addListener.mock.lastCall;

    reportStatus({ currentTime: 2, ...status });

    expect(onStatus).toHaveBeenCalledWith({ state: expectedState, positionMs: 2000 });
  });
});
