import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildCall, createCallAdapters } from "../../../test-utils/calls";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper, buildUserSummary } from "../../../test-utils/users";

async function renderIncomingCall() {
  const adapters = createCallAdapters();
  await renderApp(adapters, buildHelper());
  await screen.findByRole("tab", { name: /More/ });
  const caller = buildUserSummary({ id: "family-1", displayName: "Emma" });
  await act(async () => adapters.server.sendEvent("call.invite", { call: buildCall(), caller }));
  return adapters;
}

async function pressButton(name: string) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

test("a denied microphone is explained with a link to the settings", async () => {
  const { webRtc, openSystemSettings } = await renderIncomingCall();
  webRtc.openMicrophone.mockRejectedValue(new Error("Permission denied"));
  await pressButton("Answer");

  await pressButton("Open phone settings");

  expect(screen.getByText("Allow the microphone")).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});

test("a denied camera is explained with a link to the settings", async () => {
  const { webRtc, openSystemSettings } = await renderIncomingCall();
  webRtc.openCamera.mockRejectedValue(new Error("Permission denied"));
  await pressButton("Answer");

  await pressButton("Open phone settings");

  expect(screen.getByText(/can’t use your camera/)).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});

test("Hang up ignores the second tap of a double tap on Answer", async () => {
  await renderIncomingCall();

  fireEvent.press(screen.getByRole("button", { name: "Answer" }));

  expect(await screen.findByRole("button", { name: "Hang up" })).toBeDisabled();
});

test("reporting hangs up first", async () => {
  const { webRtc, server } = await renderIncomingCall();
  await pressButton("Answer");
  act(() => webRtc.connections[0]?.listeners.onConnectionStateChange("connected"));
  await pressButton("Report");

  await pressButton("Hang up and report");

  expect(server.getRequests("call.end")).toHaveLength(1);
});

test.each([
  ["answer", "call.accept"],
  ["decline", "call.end"],
] as const)("the notification's %s action sends %s", async (action, eventName) => {
  const { localNotifications, server } = await renderIncomingCall();

  await act(async () => localNotifications.press({ target: { screen: "Call" }, action }));

  expect(server.getRequests(eventName)).toHaveLength(1);
});
