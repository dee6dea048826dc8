import { screen } from "@testing-library/react-native";

import type { ChatDetail } from "../../../api/types";
import type { CallRecord } from "../../../calls/callState";
import { ACTIVE, buildCall, createCallAdapters } from "../../../test-utils/calls";
import { buildChat, buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import type { FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildFeedPage, buildHelperDetail } from "../../../test-utils/helperCards";
import { openChat } from "../../../test-utils/openChat";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createCallAdapters();
  serveChat(adapters, []);
});

const getInvites = () => adapters.server.getRequests("call.invite");

describe("Call in a chat", () => {
  test("rings the peer", async () => {
    await openChat(adapters);

    await pressButton("Call");

    expect(screen.getByText("Calling…")).toBeOnTheScreen();
    expect(getInvites()).toMatchObject([{ body: { chatId: "chat-1" } }]);
  });

  test("does not dial without a subscription", async () => {
    await openChat(adapters, buildFamily({ entitlement: "free_tier" }));
    await pressButton("Call");

    await pressButton("Close");

    expect(getInvites()).toEqual([]);
  });

  test("dials after a purchase on the paywall", async () => {
    const subscription = { periodEnd: null, gracePeriodEnd: null, isGrant: false };
    adapters.server.setHandler("GET /subscription", {
      ...subscription,
      status: "none",
      entitlement: "free_tier",
    });
    adapters.server.setHandler("PUT /subscription", () => {
      adapters.server.setHandler("GET /me", buildFamily());
      return { ...subscription, status: "active", entitlement: "subscriber" };
    });
    await openChat(adapters, buildFamily({ entitlement: "free_tier" }));
    await pressButton("Call");

    await pressButton("Subscribe");

    expect(await screen.findByText("Calling…")).toBeOnTheScreen();
  });
});

describe("the explanation before the first permission prompt", () => {
  beforeEach(async () => {
    adapters.webRtc.hasMicrophonePermission.mockResolvedValue(false);
    await openChat(adapters);
    await pressButton("Call");
  });

  test("dials on Continue", async () => {
    await pressButton("Continue");

    expect(getInvites()).toHaveLength(1);
  });

  test("closes on Cancel without opening the microphone", async () => {
    await pressButton("Cancel");

    expect(screen.queryByText("Camera and microphone")).toBeNull();
    expect(adapters.webRtc.openMicrophone).not.toHaveBeenCalled();
  });
});

describe("Call on a profile", () => {
  beforeEach(async () => {
    const helper = {
      ...buildHelperDetail(),
      skills: [],
      languages: [],
      lastActiveOn: "2027-01-08",
      checks: null,
    };
    adapters.server.setHandler("GET /feed", buildFeedPage(["Mali"]));
    adapters.server.setHandler("PUT /profile-views/mali", { helper, isLiked: false });
    await renderApp(adapters, buildFamily());
    await pressButton("Open profile");
  });

  test("dials the chat that the server opens", async () => {
    adapters.server.setHandler("POST /chats", buildChat({ id: "chat-2" }));

    await pressButton("Call");

    expect(getInvites()).toMatchObject([{ body: { chatId: "chat-2" } }]);
  });

  test("shows why the chat could not be opened", async () => {
    adapters.server.setHandler("POST /chats", () => Promise.reject(buildApiError(403, "blocked")));

    await pressButton("Call");

    expect(await screen.findByText("You can’t contact this person.")).toBeOnTheScreen();
  });
});

describe("a call's row in the chat", () => {
  function serveCallRow(call: Partial<CallRecord>, chat: Partial<ChatDetail> = {}) {
    serveChat(adapters, [buildMessage(1, { kind: "call", call: buildCall(call) })], chat);
  }

  test("dials on Call back", async () => {
    serveCallRow({ status: "missed" });
    await openChat(adapters);

    await pressButton("Call back");

    expect(getInvites()).toHaveLength(1);
  });

  test("has no Call back for an answered call", async () => {
    serveCallRow({
      ...ACTIVE,
      status: "ended",
      connectedAt: "2027-01-10T09:00:05Z",
      endedAt: "2027-01-10T09:00:50Z",
    });

    await openChat(adapters);

    expect(await screen.findByText("Video call · 45 sec")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Call back" })).toBeNull();
  });

  test.each(["blocked", "unavailable"] as const)(
    "has no Call back in a chat that is %s",
    async (availability) => {
      serveCallRow({ status: "missed" }, { availability });

      await openChat(adapters);

      expect(await screen.findByText("Missed call")).toBeOnTheScreen();
      expect(screen.queryByRole("button", { name: "Call back" })).toBeNull();
    },
  );
});
