import { act, screen } from "@testing-library/react-native";

import { buildChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const UPDATE_REQUIRED = buildApiError(426, "update_required");
const UNSENT_MESSAGE = {
  id: "message-1",
  kind: "message",
  chatId: "chat-1",
  text: "Hello",
  createdAt: "2027-01-10T09:00:00Z",
  errorCode: null,
};

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

function refuseVersion(): never {
  throw UPDATE_REQUIRED;
}

describe("an outdated app", () => {
  async function refuseSocket() {
    await renderApp(adapters, buildHelper());
    await screen.findByRole("tab", { name: /More/ });
    await act(async () => adapters.server.sendEvent("connectionFailed", UPDATE_REQUIRED));
  }

  test("shows the update screen after a refused request", async () => {
    adapters.server.setHandler("GET /notifications/unread-count", refuseVersion);

    await renderApp(adapters, buildHelper());

    expect(await screen.findByText("Time to update Waijai")).toBeOnTheScreen();
  });

  test("opens the store from the screen that follows a refused socket", async () => {
    await refuseSocket();

    await pressButton("Update Waijai");

    expect(adapters.openAppStore).toHaveBeenCalled();
  });

  test("says so if the store cannot be opened", async () => {
    adapters.openAppStore.mockRejectedValue(new Error("no store"));
    await refuseSocket();

    await pressButton("Update Waijai");

    expect(await screen.findByText(/Open your phone’s app store/)).toBeOnTheScreen();
  });

  test("resumes when the server accepts it again", async () => {
    await refuseSocket();

    await act(async () => adapters.server.sendEvent("connected"));

    expect(await screen.findByRole("tab", { name: /More/ })).toBeOnTheScreen();
  });

  test("keeps a message in the outbox, not failed", async () => {
    await adapters.storage.setItem("waijai:1:helper-1:outbox", JSON.stringify([UNSENT_MESSAGE]));
    adapters.server.setHandler("POST /messages", refuseVersion);
    adapters.server.setHandler("GET /notifications/unread-count", refuseVersion);

    await renderApp(adapters, buildHelper());

    await screen.findByText(/sent after the update/);
    const storedOutbox = await adapters.storage.getItem("waijai:1:helper-1:outbox");
    expect(JSON.parse(storedOutbox!)).toEqual([UNSENT_MESSAGE]);
  });
});

describe("a render error", () => {
  async function openBrokenChatList() {
    jest.spyOn(console, "error").mockImplementation();
    const chat = buildChat({ otherUser: undefined });
    adapters.server.setHandler("GET /chats", {
      items: [chat],
      nextCursor: null,
      totalUnreadCount: 0,
    });
    await renderApp(adapters, buildHelper());
    await pressControl("tab", /Chats/);
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test("shows the crash screen", async () => {
    await openBrokenChatList();

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  });

  test("is left by starting again", async () => {
    await openBrokenChatList();
    await screen.findByText("Something went wrong");
    adapters.server.setHandler("GET /chats", { items: [], nextCursor: null, totalUnreadCount: 0 });

    await pressButton("Start again");

    expect(await screen.findByRole("tab", { name: /More/ })).toBeOnTheScreen();
  });
});
