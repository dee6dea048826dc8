import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { NETWORK_ERROR } from "../../../adapters/apiErrors";
import { SUPPORT_TEAM_ID } from "../../../domain/support";
import { buildMessage } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { serveSupport } from "../../../test-utils/support";
import { showTimelineRows } from "../../../test-utils/timeline";
import { buildAdmin, buildFamily } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /chats", { items: [], nextCursor: null, totalUnreadCount: 0 });
  adapters.server.setHandler("POST /translations", { text: "Good morning", language: "en" });
});

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Message"), text);
  await pressButton("Send");
}

describe("a user", () => {
  const SEND_ROUTE = "POST /support/family-1/messages";

  async function openSupport(texts: string[] = [], me = buildFamily()) {
    const messages = serveSupport(adapters, me, texts);
    await renderApp(adapters, me);
    await pressControl("tab", /Chats/);
    await pressButton(/Waijai team/);
    return messages;
  }

  test("has the team's row before any message", async () => {
    await openSupport();

    expect(await screen.findByText("How can we help?")).toBeOnTheScreen();
  });

  test("sees the team's unread messages in the tab's badge", async () => {
    serveSupport(adapters, buildFamily(), ["1", "2"]);

    await renderApp(adapters, buildFamily());

    const tab = within(await screen.findByRole("tab", { name: /Chats/ }));
    expect(await tab.findByText("2")).toBeOnTheScreen();
  });

  test("reads a translation without a tap, also while paywalled", async () => {
    const me = buildFamily();

    await openSupport(["สวัสดีค่ะ"], { ...me, family: { ...me.family!, entitlement: "paywalled" } });

    const bubble = within(await screen.findByTestId("bubble"));
    expect(await bubble.findByText("Good morning")).toBeOnTheScreen();
  });

  test("can show the original", async () => {
    await openSupport(["สวัสดีค่ะ"]);

    await pressButton(/Show original/);

    expect(screen.getByText("สวัสดีค่ะ")).toBeOnTheScreen();
  });

  test("marks a visible message as read", async () => {
    await openSupport(["1"]);

    await showTimelineRows(["unread-0", "support-1"], 0);

    await waitFor(() =>
      expect(adapters.server.getRequests("PUT /support/family-1/read-position")).toMatchObject([
        { body: { sequenceNumber: 1 } },
      ]),
    );
  });

  test("receives an answer live", async () => {
    const messages = await openSupport(["1"]);
    const message = buildMessage(2, { chatId: "family-1", senderId: SUPPORT_TEAM_ID, text: "42" });
    messages.push(message);

    act(() => adapters.server.sendEvent("message.new", { message }));

    expect(await within(await screen.findByTestId("timeline")).findByText("42")).toBeOnTheScreen();
  });

  test("sends a phone number without a warning", async () => {
    await openSupport();

    await sendText("Call me on 080 000 0000");

    expect(await screen.findByLabelText(/Sent$/)).toBeOnTheScreen();
    expect(screen.queryByText("May contain a phone number")).toBeNull();
  });

  test("resends a message with the same client id after a reconnect", async () => {
    await openSupport();
    adapters.server.setHandler(SEND_ROUTE, () => Promise.reject(NETWORK_ERROR));
    await sendText("Hello");
    await waitFor(() => expect(adapters.server.getRequests(SEND_ROUTE)).toHaveLength(1));
    serveSupport(adapters, buildFamily(), []);

    act(() => adapters.server.sendEvent("connected"));

    await screen.findByLabelText(/Sent$/);
    const clientIds = adapters.server.getRequests(SEND_ROUTE).map(({ body }) => body.clientId);
    expect(new Set(clientIds).size).toBe(1);
  });
});

describe("an admin", () => {
  const CLOSE_ROUTE = "POST /admin/support/helper-1/close";

  async function openInbox(overrides = {}) {
    serveSupport(adapters, buildAdmin(), ["ສະບາຍດີ"], overrides);
    await renderApp(adapters, buildAdmin());
    await pressControl("tab", /Support/);
  }

  test("sees the unanswered count in the tab's badge", async () => {
    await openInbox();

    const tab = within(screen.getByRole("tab", { name: /Support/ }));
    expect(await tab.findByText("1")).toBeOnTheScreen();
  });

  test("reads a translated preview", async () => {
    await openInbox();

    expect(await screen.findByText("Good morning")).toBeOnTheScreen();
  });

  test("sees an answer as the admin's own message", async () => {
    await openInbox();
    await pressButton(/Mali/);

    await sendText("Hello");

    expect(await screen.findByLabelText(/Sent$/)).toBeOnTheScreen();
  });

  test("is told that a suspended user gets the answer by mail", async () => {
    await openInbox({ isUserSuspended: true });

    await pressButton(/Mali/);

    expect(await screen.findByText(/Your answer goes by email/)).toBeOnTheScreen();
  });

  test("closes the conversation at its newest message", async () => {
    adapters.server.setHandler(CLOSE_ROUTE, undefined);
    await openInbox();
    await pressButton(/Mali/);

    await pressButton("Close");

    expect(await screen.findByText("Closed. A new message reopens it.")).toBeOnTheScreen();
    expect(adapters.server.getRequests(CLOSE_ROUTE)[0]?.body).toEqual({ sequenceNumber: 1 });
  });

  test("cannot close the conversation while an answer is unsent", async () => {
    await openInbox();
    await pressButton(/Mali/);
    adapters.server.setHandler("POST /support/helper-1/messages", () =>
      Promise.reject(NETWORK_ERROR),
    );

    await sendText("Hello");

    expect(screen.getByRole("button", { name: "Close" })).toBeDisabled();
  });

  test("stays in the conversation if a new message prevents the close", async () => {
    const error = buildApiError(409, "support_message_unseen");
    adapters.server.setHandler(CLOSE_ROUTE, () => Promise.reject(error));
    await openInbox();
    await pressButton(/Mali/);

    await pressButton("Close");

    expect(await screen.findByText(/Read it before closing/)).toBeOnTheScreen();
    expect(screen.getByTestId("timeline")).toBeOnTheScreen();
  });
});
