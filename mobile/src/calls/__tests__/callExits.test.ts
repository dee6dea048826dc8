import { ACTIVE, buildCall, type Phone, startPhone } from "../../test-utils/calls";
import type { CallRecord } from "../callState";

let phone: Phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

function dialWithError(status: number, code: string) {
  phone.setEventError("call.invite", status, code);
  return phone.dial();
}

async function dialUntilEnd(ending: Partial<CallRecord>) {
  await phone.dial();
  await phone.receiveEvent("call.end", ending);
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
  [
    "a callee without a connection",
    "unreachable",
    () => dialUntilEnd({ status: "missed", endReason: "unreachable" }),
  ],
  ["the ring timeout", "unanswered", () => dialUntilEnd({ status: "missed" })],
  ["a block", "unavailable", () => dialWithError(403, "blocked")],
  ["no network", "offline", () => dialWithError(0, "network")],
  [
    "a callee without a microphone",
    "answerFailed",
    () => dialUntilEnd({ status: "ended", endReason: "failed" }),
  ],
  [
    "the peer hanging up before any media",
    "notConnected",
    () => dialUntilEnd({ ...ACTIVE, status: "ended" }),
  ],
  ["a server error", "notConnected", () => dialWithError(500, "internal_error")],
  ["a call on another phone", "alreadyInCall", () => dialWithError(409, "already_in_call")],
  ["a lapsed subscription", undefined, () => dialWithError(402, "subscription_required")],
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
      phone.setEventError("call.heartbeat", 0, "network");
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
      return phone.answerCall();
    },
  ],
  [
    "an accept that loses to another device",
    undefined,
    () => {
      phone.setEventError("call.accept", 409, "call_on_other_device");
      return phone.answerCall();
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
    expect(phone.getCall()?.outcome).toBe(outcome);
    expect(phone.getOpenTrackIds()).toEqual([]);
    expect(phone.callAudio.mode).toBe("off");
    expect(phone.localNotifications.isOngoingCallShown).toBe(false);
    expect(phone.webRtc.connections.filter((item) => item.signalingState !== "closed")).toEqual([]);
  },
);

test("an ended call sends no further heartbeat", async () => {
  await phone.connectAsCaller();
  await phone.issueCommand("hangUp");
  const heartbeatCount = phone.server.getRequests("call.heartbeat").length;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.server.getRequests("call.heartbeat")).toHaveLength(heartbeatCount);
});

test("declining tells the server", async () => {
  await phone.receiveInvite();

  await phone.issueCommand("hangUp");

  expect(phone.server.getRequests("call.end")[0]?.body).toEqual({
    callId: "call-1",
    hasConnected: false,
    hasFailed: false,
  });
});

test("the end of another call changes nothing", async () => {
  await phone.connectAsCaller();

  await phone.receiveEvent("call.end", { id: "call-2", status: "missed" });

  expect(phone.getCall()?.phase).toBe("active");
});

test("a call that the callee declined on another device shows no screen", async () => {
  await phone.receiveInvite();

  await phone.receiveEvent("call.end", { status: "ended", endReason: "declined" });

  expect(phone.getCall()).toBeNull();
});

test("a command after the end of the call opens no device", async () => {
  await dialUntilEnd({ status: "missed" });

  await phone.issueCommand("toggleCamera");

  expect(phone.getOpenTrackIds()).toEqual([]);
});

test("hanging up while the microphone is opening tells the server once", async () => {
  const { openMicrophone, openTrack } = phone.webRtc;
  openMicrophone.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(openTrack("microphone")), 1000)),
  );
  await phone.dial();

  await phone.issueCommand("hangUp");
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.server.getRequests("call.end")).toHaveLength(1);
});

test("a negotiation step that the hang-up aborts logs no warning", async () => {
  const warn = jest.spyOn(console, "warn");
  await phone.connectAsCaller();
  jest
    .spyOn(phone.getConnection(), "createOffer")
    .mockReturnValue(new Promise((_resolve, reject) => setTimeout(reject, 1000)));
  await phone.receiveSignal({ type: "restart_request" });

  await phone.issueCommand("hangUp");
  await jest.advanceTimersByTimeAsync(1000);

  expect(warn).not.toHaveBeenCalled();
});

test("a negotiation step that is queued at the hang-up does not run", async () => {
  await phone.connectAsCaller();
  const createOffer = jest.spyOn(phone.getConnection(), "createOffer");

  await Promise.all([
    phone.receiveSignal({ type: "restart_request" }),
    phone.issueCommand("hangUp"),
  ]);

  expect(createOffer).not.toHaveBeenCalled();
});
