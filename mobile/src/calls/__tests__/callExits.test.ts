import { ACTIVE, buildCall, type Phone, startPhone } from "../../test-utils/calls";
import { createRefusal } from "../../test-utils/fakes/server";
import type { CallRecord } from "../callState";

let phone: Phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

function refuseEvent(eventName: string, status: number, code: string) {
  phone.server.setHandler(eventName, () => Promise.reject(createRefusal(status, code)));
}

function dialWithRefusal(status: number, code: string) {
  refuseEvent("call.invite", status, code);
  return phone.dial();
}

async function dialUntilEnd(ending: Partial<CallRecord>) {
  await phone.dial();
  await phone.receiveEvent("call.end", ending);
}

async function answerCall() {
  await phone.receiveInvite();
  await phone.issueCommand("answerWithVideo");
}

/** Each exit, the outcome on screen (undefined for no screen), and the steps that lead to it. */
const EXITS: [string, string | undefined, () => Promise<unknown>][] = [
  [
    "hanging up",
    "completed",
    () => phone.connectAsCaller().then(() => phone.issueCommand("hangUp")),
  ],
  ["cancelling", undefined, () => phone.dial().then(() => phone.issueCommand("hangUp"))],
  [
    "signing out",
    undefined,
    () => phone.connectAsCaller().then(() => phone.sessionManager.signOut()),
  ],
  ["a decline", "declined", () => dialUntilEnd({ status: "ended", endReason: "declined" })],
  ["a busy callee", "busy", () => dialUntilEnd({ status: "missed", endReason: "busy" })],
  ["the ring timeout", "unanswered", () => dialUntilEnd({ status: "missed" })],
  ["a block", "unavailable", () => dialWithRefusal(403, "blocked")],
  ["no network", "offline", () => dialWithRefusal(0, "network")],
  ["a server error", "failed", () => dialWithRefusal(500, "internal_error")],
  ["a call on another phone", "alreadyInCall", () => dialWithRefusal(409, "already_in_call")],
  ["a lapsed subscription", undefined, () => dialWithRefusal(402, "subscription_required")],
  [
    "the peer hanging up",
    "completed",
    async () => {
      await phone.connectAsCaller();
      await phone.receiveEvent("call.end", { ...ACTIVE, status: "ended" });
    },
  ],
  [
    "the peer's app dying",
    "failed",
    async () => {
      await phone.connectAsCaller();
      await phone.receiveEvent("call.end", { ...ACTIVE, status: "ended", endReason: "failed" });
    },
  ],
  [
    "30 s without media",
    "failed",
    async () => {
      await phone.connectAsCaller();
      await phone.setConnectionState("failed");
      await jest.advanceTimersByTimeAsync(30_000);
    },
  ],
  [
    "30 s without the server",
    "failed",
    async () => {
      await phone.connectAsCaller();
      refuseEvent("call.heartbeat", 0, "network");
      await jest.advanceTimersByTimeAsync(30_000);
    },
  ],
  [
    "an accept that loses to the ring timeout",
    "missed",
    () => {
      phone.server.setHandler("call.accept", {
        call: buildCall({ status: "missed" }),
        iceServers: [],
      });
      return answerCall();
    },
  ],
  [
    "an accept that loses to another device",
    undefined,
    () => {
      refuseEvent("call.accept", 409, "call_on_other_device");
      return answerCall();
    },
  ],
  [
    "hanging up while the camera is opening",
    undefined,
    async () => {
      const { openCamera, openTrack } = phone.webRtc;
      openCamera.mockReturnValue(
        new Promise((resolve) => setTimeout(() => resolve(openTrack("camera")), 1000)),
      );
      await phone.dial();
      await phone.issueCommand("hangUp");
      await jest.advanceTimersByTimeAsync(1000);
    },
  ],
];

test.each(EXITS)(
  "%s stops camera, microphone and sound, and shows %s",
  async (_name, outcome, exit) => {
    await exit();

    expect(phone.webRtc.openCamera).toHaveBeenCalled();
    expect({
      outcome: phone.getCall()?.outcome,
      openTrackIds: phone.getOpenTrackIds(),
      audioMode: phone.callAudio.mode,
      isOngoingCallShown: phone.localNotifications.isOngoingCallShown,
      openConnections: phone.webRtc.connections.filter((item) => item.signalingState !== "closed"),
    }).toEqual({
      outcome,
      openTrackIds: [],
      audioMode: "off",
      isOngoingCallShown: false,
      openConnections: [],
    });
  },
);

test("an ended call sends no further heartbeat", async () => {
  await phone.connectAsCaller();
  await phone.issueCommand("hangUp");

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.server.getRequests("call.heartbeat")).toEqual([]);
});

test("declining tells the server", async () => {
  await phone.receiveInvite();

  await phone.issueCommand("hangUp");

  expect(phone.server.getRequests("call.end")[0]?.body).toEqual({
    callId: "call-1",
    hasFailed: false,
  });
});

test("the end of another call changes nothing", async () => {
  await phone.connectAsCaller();

  await phone.receiveEvent("call.end", { id: "call-2", status: "missed" });

  expect(phone.getCall()?.phase).toBe("active");
});
