import { ACTIVE, buildCall, type Phone, startPhone } from "../../test-utils/calls";

let phone: Phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

test("the first media is reported at once", async () => {
  await phone.connectAsCaller();

  expect(phone.server.getRequests("call.heartbeat")).toMatchObject([
    { body: { hasConnected: true } },
  ]);
});

test("an answered call without media for 30 s ends as never connected", async () => {
  await phone.dial();
  await phone.receiveEvent("call.accept", ACTIVE);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.getCall()?.outcome).toBe("notConnected");
  expect(phone.server.getRequests("call.end")).toMatchObject([{ body: { hasConnected: false } }]);
});

describe("a call that was declined offline", () => {
  async function reconnectSocket() {
    phone.server.setHandler("call.end", buildCall({ status: "ended", endReason: "declined" }));
    phone.server.sendEvent("connected");
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(async () => {
    await phone.receiveInvite();
    phone.setEventError("call.end", 0, "network");
    await phone.issueCommand("hangUp");
  });

  test("does not ring when its invite is repeated", async () => {
    await phone.receiveInvite();

    expect(phone.getCall()).toBeNull();
  });

  test("is declined again on the next connect only", async () => {
    await reconnectSocket();
    await reconnectSocket();

    expect(phone.server.getRequests("call.end")).toHaveLength(2);
  });

  test("does not silence the next call", async () => {
    await phone.receiveInvite({ id: "call-2" });

    expect(phone.getCall()?.phase).toBe("incoming");
  });
});
