import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import { speech } from "../speech";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(async () => undefined) }));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}));

test("voices are listed by language code", async () => {
  const tags = ["th-TH", "th_TH", "in-ID", "cmn-CN", "fil-PH"];
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(tags.map((language) => ({ language })));

  expect(await speech.listLanguages()).toEqual(["th", "id", "zh", "fil"]);
});

test("a phone without a speech engine has no languages", async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error("no engine"));

  expect(await speech.listLanguages()).toEqual([]);
});

test.each(["onDone", "onStopped", "onError"])("speaking ends with %s", async (callbackName) => {
  jest.mocked(Speech.speak).mockImplementation((_text, options) => options[callbackName]());

  await speech.speak("สวัสดี", "th");

  expect(Speech.speak).toHaveBeenLastCalledWith(
    "สวัสดี",
    expect.objectContaining({ language: "th" }),
  );
});

test("speech ignores the silent switch on iOS", async () => {
  jest.mocked(Speech.speak).mockImplementation((_text, options) => options?.onDone?.());

  await speech.speak("Hello", "en");

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ playsInSilentMode: true });
});
