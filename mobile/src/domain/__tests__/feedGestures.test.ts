import { resolveDragAction } from "../feedGestures";

test.each([
  ["horizontal", 100, "like"],
  ["horizontal", -100, "pass"],
  ["vertical", -100, "next"],
  ["vertical", 100, "previous"],
] as const)("a slow %s drag of %d dp is %s", (axis, distance, expectedAction) => {
  expect(resolveDragAction(axis, distance, 0)).toBe(expectedAction);
});

test("a slow drag short of the threshold does nothing", () => {
  expect(resolveDragAction("horizontal", 99, 0)).toBeNull();
});

test("a flick decides before the threshold", () => {
  expect(resolveDragAction("horizontal", 40, 900)).toBe("like");
});

test("a tap that slips is not a flick", () => {
  expect(resolveDragAction("horizontal", 15, 2000)).toBeNull();
});

test("a flick back toward the centre cancels the drag", () => {
  expect(resolveDragAction("horizontal", 120, -2500)).toBeNull();
});
