import { fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";

import { SheetBody } from "../SheetBody";

const VIEWPORT_HEIGHT = 200;

/** Returns the calls of `scrollTo` after the keyboard opens for a field with this layout. */
function openKeyboard(top: number, height: number) {
  const field = {
    measureLayout: (_content: unknown, onSuccess: (...layout: number[]) => void) =>
      onSuccess(0, top, 300, height),
  };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field as never);
  render(<SheetBody>{null}</SheetBody>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.mocked(scrollView.instance.scrollTo).mockClear();
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });

  DeviceEventEmitter.emit("keyboardDidShow", {});
  return scrollTo.mock.calls;
}

test("a field below the shrunken viewport scrolls into it", () => {
  expect(openKeyboard(400, 48)).toEqual([[{ y: 280 }]]);
});

test("a visible field does not scroll", () => {
  expect(openKeyboard(40, 48)).toEqual([]);
});

test("a field that is taller than the viewport keeps its top visible", () => {
  expect(openKeyboard(400, 300)).toEqual([[{ y: 400 }]]);
});

function renderOverflowingBody() {
  render(<SheetBody>{null}</SheetBody>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(scrollView, "contentSizeChange", 300, 500);
  return scrollView;
}

test("content below the viewport shades its edge", () => {
  renderOverflowingBody();

  expect(screen.getByTestId("overflow-shadow")).toBeOnTheScreen();
});

test("scrolling to the end clears the shade", () => {
  const scrollView = renderOverflowingBody();

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 300 } } });

  expect(screen.queryByTestId("overflow-shadow")).toBeNull();
});
