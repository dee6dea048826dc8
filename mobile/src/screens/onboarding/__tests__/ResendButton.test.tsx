import "../../../i18n";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ResendButton } from "../ResendButton";

const onResend = jest.fn(async () => undefined);

beforeEach(() => {
  jest.useFakeTimers();
  render(<ResendButton sentTimeMs={Date.now()} onResend={onResend} />);
});

afterEach(() => jest.useRealTimers());

test("the button is disabled while it counts down", () => {
  act(() => jest.advanceTimersByTime(29_000));

  expect(screen.getByRole("button", { name: "New code in 0:01" })).toBeDisabled();
});

test("the countdown includes time spent in the background", () => {
  jest.setSystemTime(Date.now() + 60_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
});

test("a press after the countdown resends", async () => {
  act(() => jest.advanceTimersByTime(30_000));

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Send a new code" })));

  expect(onResend).toHaveBeenCalledTimes(1);
});

test("a newer code restarts the countdown", () => {
  act(() => jest.advanceTimersByTime(90_000));

  screen.rerender(<ResendButton sentTimeMs={Date.now()} onResend={onResend} />);

  expect(screen.getByRole("button", { name: "New code in 0:30" })).toBeDisabled();
});
