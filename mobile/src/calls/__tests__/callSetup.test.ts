import { paywallClosed } from "../../api/globalErrors";
import { preferencesChanged } from "../../store/preferencesSlice";
import { meChanged } from "../../store/sessionSlice";
import { ACTIVE, buildCall, type Phone, startPhone } from "../../test-utils/calls";
import { buildFamily, buildUserSummary } from "../../test-utils/users";

let phone: Phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

describe("an outgoing call", () => {
  test("opens the devices and plays the ringback tone", async () => {
    await phone.dial();

    expect(phone.getOpenTrackIds()).toEqual(["microphone", "user-camera"]);
    expect(phone.callAudio.mode).toBe("ringback");
  });

  test("invites once for a double tap", async () => {
    await Promise.all([phone.dial(), phone.dial()]);

    expect(phone.server.getRequests("call.invite")).toHaveLength(1);
  });

  test("opens no device until the user has read why they are needed", async () => {
    phone.webRtc.hasMicrophonePermission.mockResolvedValue(false);

    await phone.dial();

    expect(phone.getCall()?.phase).toBe("permission");
    expect(phone.getOpenTrackIds()).toEqual([]);
  });

  test("invites after the permission explanation", async () => {
    phone.webRtc.hasMicrophonePermission.mockResolvedValue(false);
    await phone.dial();

    await phone.issueCommand("dial");

    expect(phone.server.getRequests("call.invite")).toHaveLength(1);
  });

  test("sends no invite when the microphone is denied", async () => {
    phone.webRtc.openMicrophone.mockRejectedValue(new Error("Permission denied"));

    await phone.dial();

    expect(phone.getCall()?.outcome).toBe("microphoneDenied");
    expect(phone.server.getRequests("call.invite")).toEqual([]);
  });

  test("continues with audio when the camera is denied", async () => {
    phone.webRtc.openCamera.mockRejectedValue(new Error("Permission denied"));

    await phone.dial();

    expect(phone.getCall()).toMatchObject({ phase: "outgoing", isCameraDenied: true });
  });

  test("learns of a lost accept from the heartbeat", async () => {
    await phone.dial();
    phone.server.setHandler("call.heartbeat", buildCall(ACTIVE));

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.getCall()?.phase).toBe("connecting");
  });

  test.each([
    ["Mali", { helperName: "Mali" }],
    [null, {}],
  ])("to displayName=%s opens the paywall on 402 with %j", async (displayName, expectedPaywall) => {
    phone.setEventError("call.invite", 402, "subscription_required");

    await phone.dial(buildUserSummary({ displayName }));

    expect(phone.store.getState().session.paywall).toEqual(expectedPaywall);
  });

  test.each([
    ["subscriber", "outgoing"],
    ["paywalled", undefined],
  ] as const)(
    "after the paywall closes on a %s family has the phase %s",
    async (entitlement, phase) => {
      phone.setEventError("call.invite", 402, "subscription_required");
      await phone.dial();
      phone.server.setHandler("call.invite", { call: buildCall(), iceServers: [] });

      phone.store.dispatch(meChanged(buildFamily({ entitlement })));
      phone.store.dispatch(paywallClosed());
      await jest.advanceTimersByTimeAsync(0);

      expect(phone.getCall()?.phase).toBe(phase);
    },
  );

  test("gives way to a crossing invite and answers it", async () => {
    phone.server.setHandler("call.invite", () => new Promise(() => undefined));
    await phone.dial();

    await phone.receiveInvite();

    expect(phone.getCall()).toMatchObject({ id: "call-1", isCaller: false, phase: "connecting" });
  });
});

describe("an incoming call", () => {
  test("rings without opening a device", async () => {
    await phone.receiveInvite();

    expect(phone.callAudio.mode).toBe("ringtone");
    expect(phone.getOpenTrackIds()).toEqual([]);
  });

  test("ignores a repeated invite", async () => {
    await phone.receiveInvite();

    await phone.receiveInvite();

    expect(phone.server.getRequests("call.end")).toEqual([]);
  });

  test("opens no camera when answered with audio only", async () => {
    await phone.receiveInvite();

    await phone.issueCommand("answerWithAudio");

    expect(phone.getOpenTrackIds()).toEqual(["microphone"]);
  });

  test("is not accepted when the microphone is denied", async () => {
    phone.webRtc.openMicrophone.mockRejectedValue(new Error("Permission denied"));

    await phone.answerCall();

    expect(phone.getCall()?.outcome).toBe("microphoneDenied");
    expect(phone.server.getRequests("call.accept")).toEqual([]);
  });

  test("accepts once for a double tap", async () => {
    await phone.receiveInvite();

    await Promise.all([
      phone.issueCommand("answerWithVideo"),
      phone.issueCommand("answerWithVideo"),
    ]);

    expect(phone.server.getRequests("call.accept")).toHaveLength(1);
  });

  test("stops ringing when another device answers", async () => {
    await phone.receiveInvite();

    await phone.receiveEvent("call.accept", ACTIVE);

    expect(phone.getCall()).toBeNull();
    expect(phone.callAudio.mode).toBe("off");
  });

  test("stops ringing when the heartbeat finds it on another device", async () => {
    await phone.receiveInvite();
    phone.setEventError("call.heartbeat", 409, "call_on_other_device");

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.getCall()).toBeNull();
  });

  test("is missed after 30 s without the server", async () => {
    await phone.receiveInvite();
    phone.setEventError("call.heartbeat", 0, "network");

    await jest.advanceTimersByTimeAsync(30_000);

    expect(phone.getCall()?.outcome).toBe("missed");
  });

  test("shows a notification with actions while the app is in the background", async () => {
    await phone.setAppState("background");

    await phone.receiveInvite();

    expect([...phone.localNotifications.displayed.values()]).toMatchObject([
      { title: "Mali", body: "Incoming video call", hasCallActions: true },
    ]);
  });

  test("leaves the ringing to its notification in the background", async () => {
    await phone.setAppState("background");

    await phone.receiveInvite();

    expect(phone.callAudio.mode).toBe("off");
  });

  test("changes from its notification to the ringtone when the app opens", async () => {
    await phone.setAppState("background");
    await phone.receiveInvite();

    await phone.setAppState("active");

    expect(phone.callAudio.mode).toBe("ringtone");
    expect(phone.localNotifications.displayed.size).toBe(0);
  });

  test("removes its notification when the ringing stops", async () => {
    await phone.setAppState("background");
    await phone.receiveInvite();

    await phone.receiveEvent("call.end", { status: "missed" });

    expect(phone.localNotifications.displayed.size).toBe(0);
  });
});

test("a connect during a call tells the server its id", async () => {
  await phone.answerCall();

  phone.server.sendEvent("connected");

  expect(phone.server.getRequests("call.sync").at(-1)?.body).toEqual({ callId: "call-1" });
});

test("a connect tells the server that the app is in no call", () => {
  expect(phone.server.getRequests("call.sync")[0]?.body).toEqual({ callId: null });
});

test("headset access is requested once media flows, after the other prompts", async () => {
  await phone.answerCall();
  expect(phone.callAudio.requestHeadsetAccess).not.toHaveBeenCalled();

  await phone.setConnectionState("connected");

  expect(phone.callAudio.requestHeadsetAccess).toHaveBeenCalledTimes(1);
});

test("headset access is not requested again on a phone that was offered it", async () => {
  phone.store.dispatch(preferencesChanged({ wasHeadsetAccessOffered: true }));
  await phone.answerCall();

  await phone.setConnectionState("connected");

  expect(phone.callAudio.requestHeadsetAccess).not.toHaveBeenCalled();
});
