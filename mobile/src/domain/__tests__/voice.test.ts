import { buildWaveform, convertDecibelsToLevel, formatVoiceTime } from "../voice";

test.each([
  [-160, 0],
  [-27.5, 50],
  [0, 100],
  [3, 100],
])("%d dB is level %d", (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test("a waveform keeps a peak of one sample", () => {
  const levels = [...Array<number>(599).fill(10), 90];

  expect(buildWaveform(levels).at(-1)).toBe(90);
});

test("a short recording fills every bar", () => {
  expect(new Set(buildWaveform([40, 40]))).toEqual(new Set([40]));
});

test.each([
  [7400, "0:07"],
  [59_600, "1:00"],
])("%d ms reads %s", (durationMs, expectedText) => {
  expect(formatVoiceTime(durationMs)).toBe(expectedText);
});
