import { buildHire } from "../../test-utils/hires";
import { hasWritableTasks } from "../hires";

test.each([
  [{}, true],
  [{ status: "ended" }, false],
  [{ visibility: "blocked" }, false],
] as const)("a hire with %j has hasWritableTasks=%s", (overrides, isWritable) => {
  expect(hasWritableTasks(buildHire(overrides))).toBe(isWritable);
});
