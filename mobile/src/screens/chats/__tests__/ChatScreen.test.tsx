import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMessage, buildMessages, serveChat } from "../../../test-utils/chats";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { createRefusal } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildUserSummary } from "../../../test-utils/users";

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

const findInput = () => screen.findByPlaceholderText(/^Write in/);

async function openChat(adapters, me = buildFamily(), rowName = /Mali/) {
  const app = await renderApp(adapters, me);
  fireEvent.press(await screen.findByRole("tab", { name: /Chats/ }));
  await pressButton(rowName);
  await screen.findByRole("button", { name: /Chat options/ });
  return app;
}

function createChatAdapters(messages = [buildMessage(1, { text: "สวัสดีค่ะ" })], overrides = {}) {
  const adapters = createFakeAdapters();
  serveChat(adapters, messages, overrides);
  adapters.server.setHandler("POST /translations", { text: "Hello", language: "en" });
  return adapters;
}

async function sendText(text: string) {
  fireEvent.changeText(await findInput(), text);
  await pressButton("Send");
}

describe("performance", () => {
  async function measureOpening(messageCount: number) {
    const adapters = createChatAdapters(buildMessages(1, messageCount));
    const app = await openChat(adapters);
    const work = {
      renderedBubbleCount: (await screen.findAllByTestId("bubble")).length,
      loadedRowCount: screen.getByTestId("timeline").props.data.length,
      requestCount: adapters.server.getRequests("GET /chats/chat-1/messages").length,
    };
    app.unmount();
    return work;
  }

  test("opening a chat of 5,000 messages does the same work as one of 50", async () => {
    expect(await measureOpening(5000)).toEqual(await measureOpening(50));
  });

  test("typing re-renders no bubble", async () => {
    await openChat(createChatAdapters(buildMessages(1, 5000)));
    // A render gives a host element a new props object.
    const propsBefore = (await screen.findAllByTestId("bubble")).map(({ props }) => props);

    fireEvent.changeText(await findInput(), "H");

    const propsAfter = screen.getAllByTestId("bubble").map(({ props }) => props);
    expect(screen.getByDisplayValue("H")).toBeOnTheScreen();
    expect(propsAfter.filter((props) => !propsBefore.includes(props))).toHaveLength(0);
  });
});

describe("composer", () => {
  test("a draft survives a restart", async () => {
    const adapters = createChatAdapters();
    const app = await openChat(adapters);
    fireEvent.changeText(await findInput(), "Half a thought");
    app.unmount();

    await openChat(adapters, buildFamily(), /Draft: Half a thought/);

    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test("a phone number is sent only after a warning, and its bubble is marked", async () => {
    const adapters = createChatAdapters();
    await openChat(adapters);

    await sendText("โทร๐๘๐-๐๐๐-๐๐๐๐ค่ะ");
    const requestsBeforeConfirming = adapters.server.getRequests("message.send");
    await pressButton("Send anyway");

    expect(requestsBeforeConfirming).toEqual([]);
    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
    expect(screen.getByText("May contain a phone number")).toBeOnTheScreen();
  });

  test("2,001 emoji cannot be sent, and the limit is named", async () => {
    await openChat(createChatAdapters());

    fireEvent.changeText(await findInput(), "😀".repeat(2001));

    expect(screen.getByText("A message can have up to 2,000 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("a quick reply is in the chat language, not the interface language", async () => {
    await openChat(createChatAdapters(), { ...buildFamily(), chatLang: "fr" });

    await pressButton("Quick replies");
    await pressButton("Merci beaucoup.");

    expect(screen.getByDisplayValue("Merci beaucoup.")).toBeOnTheScreen();
  });

  test("a refused message shows its reason and can be discarded", async () => {
    const adapters = createChatAdapters();
    adapters.server.setHandler("message.send", () => Promise.reject(createRefusal(403, "blocked")));
    await openChat(adapters);
    await sendText("Are you there?");
    await screen.findByText("You can’t contact this person.");

    await pressButton("Discard");

    expect(screen.queryByText("Are you there?")).toBeNull();
  });
});

describe("translation and speech", () => {
  test("a translation that came with the message needs no request", async () => {
    const adapters = createChatAdapters([buildMessage(1, { translations: { en: "Cached" } })]);
    await openChat(adapters);

    await pressButton("Translate");

    expect(await screen.findByText("Cached")).toBeOnTheScreen();
    expect(adapters.server.getRequests("POST /translations")).toEqual([]);
  });

  test("the automatic switch translates only incoming messages", async () => {
    const adapters = createChatAdapters([
      buildMessage(1),
      buildMessage(2, { senderId: "family-1" }),
    ]);
    await openChat(adapters);

    await pressButton(/Chat options/);
    fireEvent.press(screen.getByRole("switch", { name: "Translate automatically" }));

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
    expect(adapters.server.getRequests("POST /translations")).toMatchObject([
      { body: { source: "message", id: "message-1" } },
    ]);
  });

  test("read aloud speaks the original, then the shown translation", async () => {
    const adapters = createChatAdapters();
    adapters.speech.listLanguages.mockResolvedValue(["th", "en"]);
    await openChat(adapters);

    await pressButton("Read aloud");
    await pressButton("Translate");
    await screen.findByText("Hello");
    await pressButton("Read aloud");

    await waitFor(() =>
      expect(adapters.speech.speak.mock.calls).toEqual([
        ["สวัสดีค่ะ", "th"],
        ["Hello", "en"],
      ]),
    );
  });

  test("read aloud is absent without a voice for the language", async () => {
    const adapters = createChatAdapters();
    adapters.speech.listLanguages.mockResolvedValue(["en"]);

    await openChat(adapters);

    await screen.findByTestId("bubble");
    expect(screen.queryByRole("button", { name: "Read aloud" })).toBeNull();
  });
});

describe("states", () => {
  test("a gap in the sequence numbers is filled at once", async () => {
    const messages = [buildMessage(1)];
    const adapters = createChatAdapters(messages);
    await openChat(adapters);
    messages.push(...buildMessages(2, 3));

    await act(async () => adapters.server.sendEvent("message.new", { message: buildMessage(3) }));

    expect(await screen.findByText("Message 2")).toBeOnTheScreen();
  });

  test("a paywalled chat hides its messages and still offers Report", async () => {
    await openChat(createChatAdapters(), buildFamily({ entitlement: "paywalled" }));

    expect(screen.getByRole("button", { name: "See the subscription" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Report" })).toBeOnTheScreen();
    expect(screen.queryByTestId("bubble")).toBeNull();
  });

  test("a chat with a deleted user has no composer", async () => {
    const otherUser = buildUserSummary({ displayName: null, isDeleted: true, isVerified: false });

    await openChat(
      createChatAdapters(undefined, { otherUser, availability: "unavailable" }),
      buildFamily(),
      /Deleted user/,
    );

    expect(await screen.findByText("This person can’t receive messages.")).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText(/^Write in/)).toBeNull();
  });
});
