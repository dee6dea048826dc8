import { findDurationError } from "../mediaLimits";

test.each([
  [14.4, "video_too_short"],
  [14.6, null],
  [60.04, null],
  [60.6, "video_too_long"],
  [null, null],
])("a video of %s s gives %s", (durationSeconds, expectedCode) => {
  expect(findDurationError({ kind: "video", uri: "", durationSeconds })).toBe(expectedCode);
});
