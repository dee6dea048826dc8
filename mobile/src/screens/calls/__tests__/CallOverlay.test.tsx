import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { ACTIVE, buildCall, createCallAdapters } from "../../../test-utils/calls";
import { pressButton, pressControl } from "../../../test-utils/controls";
import type { FakeAdapters } from "../../../test-utils/fakes";
import { setUpMondayClock } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper, buildUserSummary } from "../../../test-utils/users";

const OFFER_SIGNAL = { type: "offer", sdp: "offer-sdp" } as const;

let adapters: FakeAdapters;

setUpMondayClock();

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function receiveCall(displayName: string | null = "Emma") {
  adapters = createCallAdapters();
  await renderApp(adapters, buildHelper());
  await screen.findByRole("tab", { name: /More/ });
  const caller = buildUserSummary({ id: "family-1", displayName });
  await act(async () => adapters.server.sendEvent("call.invite", { call: buildCall(), caller }));
}

function setConnectionState(state: string) {
  return act(async () => adapters.webRtc.connections[0]!.listeners.onConnectionStateChange(state));
}

async function connectCall(answerLabel = "Answer") {
  await receiveCall();
  await pressButton(answerLabel);
  await setConnectionState("connected");
}

function receiveMediaState({ isCameraOn = true, isMuted = false } = {}) {
  const signal = { type: "media_state", isCameraOn, isMuted } as const;
  return act(async () => {
    adapters.server.sendEvent("call.signal", { callId: "call-1", signal: OFFER_SIGNAL });
    adapters.server.sendEvent("call.signal", { callId: "call-1", signal });
  });
}

function receiveCallEnd(overrides: Parameters<typeof buildCall>[0]) {
  return act(async () => adapters.server.sendEvent("call.end", { call: buildCall(overrides) }));
}

describe("an incoming call", () => {
  test("names the caller", async () => {
    await receiveCall();

    expect(screen.getByRole("heading", { name: "Emma" })).toBeOnTheScreen();
  });

  test("has a generic name for a caller without one", async () => {
    await receiveCall(null);

    expect(screen.getByRole("heading", { name: "Waijai member" })).toBeOnTheScreen();
  });

  test("closes when it is declined", async () => {
    await receiveCall();

    await pressButton("Decline");

    expect(screen.queryByText("Incoming video call")).toBeNull();
  });

  test("opens no camera when it is answered with audio only", async () => {
    await connectCall("Audio only");

    expect([...adapters.webRtc.openTracks.keys()]).toEqual(["microphone"]);
  });

  test("disables Hang up for the second tap of a double tap on Answer", async () => {
    await receiveCall();

    await pressButton("Answer");

    expect(screen.getByRole("button", { name: "Hang up" })).toBeDisabled();
  });

  test.each([
    ["answer", "call.accept"],
    ["decline", "call.end"],
  ] as const)("handles the notification's %s action with %s", async (action, eventName) => {
    await receiveCall();

    await act(async () =>
      adapters.localNotifications.press({ target: { screen: "Call" }, action }),
    );

    expect(adapters.server.getRequests(eventName)).toHaveLength(1);
  });
});

test.each([
  ["microphone", "openMicrophone", "Allow the microphone"],
  ["camera", "openCamera", /can’t use your camera/],
] as const)(
  "a denied %s is explained with a link to the settings",
  async (_device, method, explanation) => {
    await receiveCall();
    adapters.webRtc[method].mockRejectedValue(new Error("Permission denied"));
    await pressButton("Answer");

    await pressButton("Open phone settings");

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(adapters.openSystemSettings).toHaveBeenCalled();
  },
);

describe("a connected call", () => {
  beforeEach(() => connectCall());

  test("shows both videos", async () => {
    await receiveMediaState();

    expect(screen.getByTestId("remote-video")).toBeOnTheScreen();
    expect(screen.getByTestId("local-video")).toBeOnTheScreen();
  });

  test("replaces the peer's video with a status while that camera is off", async () => {
    await receiveMediaState({ isCameraOn: false });

    expect(screen.getByText("Camera is off")).toBeOnTheScreen();
    expect(screen.queryByTestId("remote-video")).toBeNull();
  });

  test("says that the peer is muted", async () => {
    await receiveMediaState({ isMuted: true });

    expect(screen.getByText("Emma is muted")).toBeOnTheScreen();
  });

  test("shows Reconnecting over the peer's video when the connection drops", async () => {
    await receiveMediaState();

    await setConnectionState("disconnected");

    expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
    expect(screen.getByTestId("remote-video")).toBeOnTheScreen();
  });

  test("shows its elapsed time", async () => {
    await advanceTime(3000);

    expect(screen.getByRole("timer")).toHaveTextContent("00:03");
  });

  test("disables the microphone track on Mute", async () => {
    await pressControl("switch", "Mute");

    expect(adapters.webRtc.openTracks.get("microphone")!.enabled).toBe(false);
    expect(screen.getByRole("switch", { name: "Mute" })).toBeChecked();
  });

  test("hides the self view when the camera is switched off", async () => {
    await pressControl("switch", "Camera");

    expect(screen.queryByTestId("local-video")).toBeNull();
  });

  test("opens the rear camera on Flip", async () => {
    await pressButton("Flip");

    expect(adapters.webRtc.openCamera).toHaveBeenLastCalledWith("environment");
  });

  test.each([
    { translationX: -40, translationY: -40, expectedX: 0, expectedY: 0 },
    { translationX: -150, translationY: -300, expectedX: -200, expectedY: -400 },
  ])(
    "moves the self view to the nearest corner after a drag by $translationX, $translationY",
    async ({ translationX, translationY, expectedX, expectedY }) => {
      const layout = { width: 304, height: 544 };
      fireEvent(screen.getByTestId("self-view"), "layout", { nativeEvent: { layout } });
      await advanceTime(0);

      fireGestureHandler(getByGestureTestId("self-view-drag"), [
        { state: State.BEGAN, translationX: 0, translationY: 0 },
        { state: State.ACTIVE, translationX: 0, translationY: 0 },
        { translationX, translationY },
        { state: State.END, translationX, translationY },
      ]);
      await advanceTime(1000);

      expect(screen.getByTestId("self-view")).toHaveAnimatedStyle({
        transform: [{ translateX: expectedX }, { translateY: expectedY }],
      });
    },
  );

  test("hangs up before it opens the report form", async () => {
    await pressButton("Report");

    await pressButton("Hang up and report");

    expect(adapters.server.getRequests("call.end")).toHaveLength(1);
    expect(screen.getByRole("heading", { name: "Report Emma" })).toBeOnTheScreen();
  });

  test("continues when the report is cancelled", async () => {
    await pressButton("Report");

    await pressButton("Cancel");

    expect(screen.queryByRole("button", { name: "Hang up and report" })).toBeNull();
    expect(adapters.server.getRequests("call.end")).toEqual([]);
  });
});

describe("an ended call", () => {
  test("shows its duration after Hang up", async () => {
    await connectCall();
    await advanceTime(2000);

    await pressButton("Hang up");

    expect(screen.getByText("With Emma · 00:02")).toBeOnTheScreen();
  });

  test("closes 3 s after it was completed", async () => {
    await connectCall();
    await receiveCallEnd({ ...ACTIVE, status: "ended" });
    await screen.findByText("Call ended");

    await advanceTime(3000);

    expect(screen.queryByText("Call ended")).toBeNull();
  });

  test("closes after 8 s if it was missed", async () => {
    await receiveCall();
    await receiveCallEnd({ status: "missed" });

    await advanceTime(8000);

    expect(screen.queryByText("Missed call")).toBeNull();
  });

  test("closes when a notification is tapped", async () => {
    await receiveCall();
    await receiveCallEnd({ status: "missed" });

    await act(async () =>
      adapters.localNotifications.press({
        target: { screen: "Chat", chatId: "chat-1" },
        action: null,
      }),
    );

    expect(screen.queryByText("Missed call")).toBeNull();
  });

  test("stays on screen for more than 3 s if it was missed", async () => {
    await receiveCall();
    await receiveCallEnd({ status: "missed" });

    await advanceTime(3000);

    expect(screen.getByText("Emma tried to call you.")).toBeOnTheScreen();
  });

  test("dials the same chat on Call back", async () => {
    await receiveCall();
    await receiveCallEnd({ status: "missed" });

    await pressButton("Call back");

    expect(adapters.server.getRequests("call.invite")).toMatchObject([
      { body: { chatId: "chat-1" } },
    ]);
  });

  test("opens the chat on Send a message", async () => {
    await receiveCall();
    await receiveCallEnd({ status: "missed" });

    await pressButton("Send a message");

    expect(screen.queryByText("Missed call")).toBeNull();
    expect(adapters.server.getRequests("GET /chats/chat-1")).toHaveLength(1);
  });

  test("closes on Close", async () => {
    await receiveCall();
    await receiveCallEnd({ status: "missed" });

    await pressButton("Close");

    expect(screen.queryByText("Missed call")).toBeNull();
  });
});

describe("Android's back button", () => {
  let platformReplacement: jest.ReplaceProperty<string>;

  beforeEach(async () => {
    platformReplacement = jest.replaceProperty(Platform, "OS", "android");
    await receiveCall();
  });
  afterEach(() => platformReplacement.restore());

  function pressBackButton() {
    return act(async () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose"));
  }

  test("does not decline a ringing call", async () => {
    await pressBackButton();

    expect(screen.getByText("Incoming video call")).toBeOnTheScreen();
  });

  test("closes an ended call", async () => {
    await receiveCallEnd({ status: "missed" });

    await pressBackButton();

    expect(screen.queryByText("Missed call")).toBeNull();
  });
});
