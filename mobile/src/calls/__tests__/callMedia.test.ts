import { connectionChanged } from "../../store/connectionSlice";
import { ACTIVE, buildCall, type Phone, startPhone } from "../../test-utils/calls";

const OFFER = { type: "offer", sdp: "offer-sdp" } as const;
const CANDIDATE = {
  type: "candidate",
  candidate: "candidate:1",
  sdpMid: "0",
  sdpMLineIndex: 0,
} as const;

let phone: Phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

function getSentTrackIds() {
  return phone.getConnection().transceivers.map(({ sender }) => sender.track?.id);
}

describe("negotiation", () => {
  test("the connection uses exactly the ICE servers of the server's reply", async () => {
    const iceServers = [{ urls: ["turn:turn.waijai.test"], username: "user", credential: "hmac" }];
    phone.server.setHandler("call.accept", { call: buildCall(ACTIVE), iceServers });

    await phone.answerCall();

    expect(phone.getConnection().iceServers).toEqual(iceServers);
  });

  test("a heartbeat of an active call opens no second connection", async () => {
    await phone.connectAsCaller();
    phone.server.setHandler("call.heartbeat", buildCall(ACTIVE));

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.webRtc.connections).toHaveLength(1);
  });

  test("a lost signal does not end the call", async () => {
    await phone.connectAsCaller();
    phone.setEventError("call.signal", 0, "network");

    await phone.issueCommand("toggleMute");

    expect(phone.getCall()?.phase).toBe("active");
  });

  test("a description without SDP is not sent", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    await phone.answerCall();
    jest.spyOn(phone.getConnection(), "createAnswer").mockResolvedValue({} as { sdp: string });

    await phone.receiveSignal(OFFER);

    expect(phone.getSentSignals("answer")).toEqual([]);
  });

  test("a camera that is turned off before the offer arrives is not sent", async () => {
    await phone.answerCall();
    await phone.issueCommand("toggleCamera");

    await phone.receiveSignal(OFFER);

    expect(getSentTrackIds()).toEqual(["microphone", undefined]);
  });

  test("an answer without a video track leaves the peer's video empty", async () => {
    await phone.dial();
    await phone.receiveEvent("call.accept", ACTIVE);
    Object.assign(phone.getConnection().transceivers[1]!.receiver, { track: null });

    await phone.receiveSignal({ type: "answer", sdp: "answer-sdp" });

    expect(phone.getCall()?.remoteVideoTrackId).toBeNull();
  });

  test("a connection that fails before any media stays in the connecting phase", async () => {
    await phone.answerCall();

    await phone.setConnectionState("failed");

    expect(phone.getCall()?.phase).toBe("connecting");
  });

  test("the caller offers once the call is accepted", async () => {
    await phone.dial();

    await phone.receiveEvent("call.accept", ACTIVE);

    expect(phone.getSentSignals("offer")).toEqual([OFFER]);
  });

  test("the callee answers an offer with its tracks attached", async () => {
    await phone.answerCall();

    await phone.receiveSignal(OFFER);

    expect(phone.getSentSignals("answer")).toHaveLength(1);
    expect(getSentTrackIds()).toEqual(["microphone", "user-camera"]);
  });

  test("a candidate that precedes the description is added after it", async () => {
    await phone.answerCall();
    await phone.receiveSignal(CANDIDATE);

    await phone.receiveSignal(OFFER);

    expect(phone.getConnection().candidates).toMatchObject([{ candidate: "candidate:1" }]);
  });

  test("an offer that precedes the accept's acknowledgement is answered", async () => {
    phone.server.setHandler("call.accept", () => {
      phone.server.sendEvent("call.signal", { callId: "call-1", signal: OFFER });
      return { call: buildCall(ACTIVE), iceServers: [] };
    });

    await phone.answerCall();

    expect(phone.getSentSignals("answer")).toHaveLength(1);
  });

  test("a second answer to one offer is ignored", async () => {
    await phone.connectAsCaller();

    await phone.receiveSignal({ type: "answer", sdp: "stale-sdp" });

    expect(phone.getConnection().remoteDescription?.sdp).toBe("answer-sdp");
  });

  test("a local candidate is sent to the peer", async () => {
    await phone.connectAsCaller();

    phone.getConnection().listeners.onIceCandidate(CANDIDATE);

    expect(phone.getSentSignals("candidate")).toEqual([CANDIDATE]);
  });

  test("a candidate that WebRTC rejects does not stop later ones", async () => {
    await phone.connectAsCaller();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest
      .spyOn(phone.getConnection(), "addIceCandidate")
      .mockRejectedValueOnce(new Error("invalid"));
    await phone.receiveSignal(CANDIDATE);

    await phone.receiveSignal(CANDIDATE);

    expect(phone.getConnection().candidates).toHaveLength(1);
  });
});

describe("ICE restart", () => {
  const TRIGGERS: Record<string, () => unknown> = {
    "a dropped connection": () => phone.setConnectionState("disconnected"),
    "a change to cellular": () => phone.store.dispatch(connectionChanged({ isCellular: true })),
    "a return to the network": () =>
      [false, true].forEach((isOnline) => phone.store.dispatch(connectionChanged({ isOnline }))),
    "a socket reconnect": () => phone.server.sendEvent("connected"),
    "the callee's request": () => phone.receiveSignal({ type: "restart_request" }),
  };

  test.each(Object.entries(TRIGGERS))("follows %s", async (_name, trigger) => {
    await phone.connectAsCaller();

    trigger();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSentSignals("offer").at(-1)).toMatchObject({ sdp: "restart-offer-sdp" });
  });

  test("does not follow the connecting state", async () => {
    await phone.connectAsCaller();

    await phone.setConnectionState("connecting");

    expect(phone.getSentSignals("offer")).toEqual([OFFER]);
  });

  test("makes one offer for simultaneous triggers", async () => {
    await phone.connectAsCaller();

    Object.values(TRIGGERS).forEach((trigger) => trigger());
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSentSignals("offer")).toHaveLength(2);
  });

  test("that is requested during an offer follows its answer", async () => {
    await phone.connectAsCaller();
    await phone.receiveSignal({ type: "restart_request" });
    await phone.receiveSignal({ type: "restart_request" });

    await phone.receiveSignal({ type: "answer", sdp: "restart-answer-sdp" });

    expect(phone.getSentSignals("offer")).toHaveLength(3);
  });

  test("that is requested during a lost offer follows the answer timeout", async () => {
    await phone.connectAsCaller();
    phone.store.dispatch(connectionChanged({ isCellular: true }));
    phone.server.sendEvent("connected");

    await jest.advanceTimersByTimeAsync(5001);

    expect(phone.getSentSignals("offer")).toHaveLength(3);
  });

  test("is requested by a callee whose offer was lost", async () => {
    await phone.answerCall();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.getSentSignals("restart_request")).toHaveLength(1);
  });

  test("returns the call to active without resetting its timer", async () => {
    await phone.connectAsCaller();
    const { connectedAtMs } = phone.getCall()!;
    await phone.setConnectionState("disconnected");
    await jest.advanceTimersByTimeAsync(20_000);

    await phone.setConnectionState("connected");
    await jest.advanceTimersByTimeAsync(20_000);

    expect(phone.getCall()).toMatchObject({ phase: "active", connectedAtMs });
  });
});

describe("controls", () => {
  beforeEach(() => phone.connectAsCaller());

  test("mute disables the microphone and tells the peer", async () => {
    await phone.issueCommand("toggleMute");

    expect(phone.webRtc.openTracks.get("microphone")?.enabled).toBe(false);
    expect(phone.getSentSignals("media_state").at(-1)).toMatchObject({ isMuted: true });
  });

  test("turning the camera off closes it and tells the peer", async () => {
    await phone.issueCommand("toggleCamera");

    expect(phone.getOpenTrackIds()).toEqual(["microphone"]);
    expect(phone.getSentSignals("media_state").at(-1)).toMatchObject({ isCameraOn: false });
  });

  test("turning the camera on again sends it", async () => {
    await phone.issueCommand("toggleCamera");

    await phone.issueCommand("toggleCamera");

    expect(getSentTrackIds()).toEqual(["microphone", "user-camera"]);
  });

  test("a second flip returns to the front camera", async () => {
    await phone.issueCommand("flipCamera");

    await phone.issueCommand("flipCamera");

    expect(getSentTrackIds()).toEqual(["microphone", "user-camera"]);
  });

  test("the peer's mute and camera state is shown", async () => {
    await phone.receiveSignal({ type: "media_state", isCameraOn: true, isMuted: true });

    expect(phone.getCall()).toMatchObject({ isPeerCameraOn: true, isPeerMuted: true });
  });

  test("the inactive state keeps the camera open", async () => {
    await phone.setAppState("inactive");

    expect(phone.getOpenTrackIds()).toEqual(["microphone", "user-camera"]);
  });

  test("flip sends the back camera and closes the front one", async () => {
    await phone.issueCommand("flipCamera");

    expect(getSentTrackIds()).toEqual(["microphone", "environment-camera"]);
    expect(phone.getOpenTrackIds()).toEqual(["microphone", "environment-camera"]);
  });

  test("the background closes the camera and keeps the microphone", async () => {
    await phone.setAppState("background");

    expect(phone.getOpenTrackIds()).toEqual(["microphone"]);
    expect(phone.localNotifications.isOngoingCallShown).toBe(true);
  });

  test("the foreground opens the camera again", async () => {
    await phone.setAppState("background");

    await phone.setAppState("active");

    expect(getSentTrackIds()).toEqual(["microphone", "user-camera"]);
  });

  test("the foreground leaves off a camera that the user turned off", async () => {
    await phone.issueCommand("toggleCamera");
    await phone.setAppState("background");

    await phone.setAppState("active");

    expect(phone.getOpenTrackIds()).toEqual(["microphone"]);
  });
});
