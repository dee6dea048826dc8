import "../../i18n";

import { fireEvent, render, screen } from "@testing-library/react-native";

import { Photo } from "../Photo";

function renderFailedPhoto(hasRetry = true) {
  render(<Photo uri="https://example.com/first.jpg" hasRetry={hasRetry} style={null} />);
  fireEvent(screen.getByTestId("photo"), "error");
}

test("a tap on a failed photo loads it again", () => {
  renderFailedPhoto();

  fireEvent.press(screen.getByText("Not loaded. Tap to retry"));

  expect(screen.getByTestId("photo")).toBeOnTheScreen();
});

test("a failed photo without `hasRetry` has no button", () => {
  renderFailedPhoto(false);

  expect(screen.queryByRole("button")).toBeNull();
});

test("a new `uri` loads after a failure", () => {
  renderFailedPhoto();

  screen.rerender(<Photo uri="https://example.com/second.jpg" style={null} />);

  expect(screen.getByTestId("photo")).toBeOnTheScreen();
});
