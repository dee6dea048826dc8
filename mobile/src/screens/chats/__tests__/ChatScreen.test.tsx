import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { Message } from "../../../api/types";
import { buildMessage, buildMessages, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildPage } from "../../../test-utils/hires";
import { buildJobPost } from "../../../test-utils/jobPosts";
import { openChat } from "../../../test-utils/openChat";
import { showTimelineRows } from "../../../test-utils/timeline";
import { buildFamily, buildHelper, buildUserSummary } from "../../../test-utils/users";

const findInput = () => screen.findByPlaceholderText(/^Write in/);

function createChatAdapters(
  messages: Message[] = [buildMessage(1, { text: "สวัสดีค่ะ" })],
  overrides = {},
) {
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

  test("a phone number is not sent before its warning is answered", async () => {
    const adapters = createChatAdapters();
    await openChat(adapters);

    await sendText("โทร๐๘๐-๐๐๐-๐๐๐๐ค่ะ");

    expect(screen.getByText("Share a phone number?")).toBeOnTheScreen();
    expect(adapters.server.getRequests("message.send")).toEqual([]);
  });

  test("a phone number that is sent anyway has a marked bubble", async () => {
    await openChat(createChatAdapters());
    await sendText("โทร๐๘๐-๐๐๐-๐๐๐๐ค่ะ");

    await pressButton("Send anyway");

    expect(await screen.findByLabelText(/Sent$/)).toBeOnTheScreen();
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
});

describe("a rejected message", () => {
  async function sendRejectedMessage(error = buildApiError(403, "blocked")) {
    const adapters = createChatAdapters();
    adapters.server.setHandler("message.send", () => Promise.reject(error));
    await openChat(adapters);
    await sendText("Are you there?");
    return adapters;
  }

  test("shows its reason", async () => {
    await sendRejectedMessage();

    expect(await screen.findByText("You can’t contact this person.")).toBeOnTheScreen();
  });

  test("can be discarded", async () => {
    await sendRejectedMessage();

    await pressButton("Discard");

    expect(screen.queryByText("Are you there?")).toBeNull();
  });

  test("offers no retry if the refusal is permanent", async () => {
    await sendRejectedMessage(buildApiError(422, "invalid_input"));

    await screen.findByRole("button", { name: "Discard" });

    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  test("can be sent again", async () => {
    const adapters = await sendRejectedMessage();
    serveChat(adapters, [buildMessage(1)]);

    await pressButton("Try again");

    expect(await screen.findByLabelText(/Sent$/)).toBeOnTheScreen();
  });
});

describe("header", () => {
  const defaultWindow = Dimensions.get("window");
  afterEach(() => act(async () => Dimensions.set({ window: defaultWindow })));

  test.each([
    { fontScale: 1, expectedCount: 1 },
    { fontScale: 2, expectedCount: 0 },
  ])("fontScale $fontScale shows $expectedCount avatar", async ({ fontScale, expectedCount }) => {
    Dimensions.set({ window: { ...defaultWindow, fontScale } });

    await openChat(createChatAdapters());

    const otherUserButton = within(screen.getByRole("button", { name: /Chat options/ }));
    expect(otherUserButton.queryAllByText("M", { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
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

  test("the user's own message can be translated", async () => {
    await openChat(createChatAdapters([buildMessage(1, { senderId: "family-1" })]));

    await pressButton("Translate");

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
  });

  test("the automatic switch translates only incoming messages", async () => {
    const adapters = createChatAdapters([
      buildMessage(1),
      buildMessage(2, { senderId: "family-1" }),
    ]);
    await openChat(adapters);
    await showTimelineRows(["message-1", "message-2"], 0);

    await pressButton(/Chat options/);
    fireEvent.press(screen.getByRole("switch", { name: "Translate automatically" }));

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
    expect(adapters.server.getRequests("POST /translations")).toMatchObject([
      { body: { source: "message", id: "message-1" } },
    ]);
  });

  test("the automatic switch translates no row outside the viewport", async () => {
    const adapters = createChatAdapters(buildMessages(1, 10));
    await openChat(adapters);
    await showTimelineRows(["message-4"], 500);

    await pressButton(/Chat options/);
    fireEvent.press(screen.getByRole("switch", { name: "Translate automatically" }));

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
    expect(adapters.server.getRequests("POST /translations")).toMatchObject([
      { body: { id: "message-4" } },
    ]);
  });

  test("read aloud speaks the original in its language", async () => {
    const adapters = createChatAdapters();
    adapters.speech.listLanguages.mockResolvedValue(["th", "en"]);
    await openChat(adapters);

    await pressButton("Read aloud");

    expect(adapters.speech.speak.mock.calls).toEqual([["สวัสดีค่ะ", "th"]]);
  });

  test("read aloud speaks the translation while it is shown", async () => {
    const adapters = createChatAdapters();
    adapters.speech.listLanguages.mockResolvedValue(["th", "en"]);
    await openChat(adapters);
    await pressButton("Translate");
    await screen.findByText("Hello");

    await pressButton("Read aloud");

    expect(adapters.speech.speak.mock.calls).toEqual([["Hello", "en"]]);
  });

  test("read aloud is absent without a voice for the language", async () => {
    const adapters = createChatAdapters();
    adapters.speech.listLanguages.mockResolvedValue(["en"]);

    await openChat(adapters);

    await screen.findByTestId("bubble");
    expect(screen.queryByRole("button", { name: "Read aloud" })).toBeNull();
  });
});

describe("the options of a chat that started from a job post", () => {
  test("name the family's own post", async () => {
    const adapters = createChatAdapters([], { jobPostId: "post-2" });
    const posts = [
      buildJobPost({ id: "post-1", title: "Weekend maid" }),
      buildJobPost({ id: "post-2", title: "Nanny for twins" }),
    ];
    adapters.server.setHandler("GET /job-posts", buildPage(posts));
    await openChat(adapters);

    await pressButton(/Chat options/);

    expect(await screen.findByText("Nanny for twins")).toBeOnTheScreen();
  });

  test("lead the helper to the post", async () => {
    await openChat(createChatAdapters([], { jobPostId: "post-2" }), buildHelper());
    await pressButton(/Chat options/);

    await pressButton("Job post");

    expect(await screen.findByRole("heading", { name: "Job post" })).toBeOnTheScreen();
  });
});

test("a job post's row leads the helper to the post", async () => {
  const row = buildMessage(1, {
    kind: "job_post",
    jobPostId: "post-2",
    jobPostHeadline: null,
    text: "Nanny for twins",
  });
  await openChat(createChatAdapters([row]), buildHelper());

  await pressButton("Nanny for twins");

  expect(await screen.findByRole("heading", { name: "Job post" })).toBeOnTheScreen();
});

describe("states", () => {
  test("a helper can still write to a paywalled family, and is told that it cannot reply", async () => {
    const otherUser = buildUserSummary({ id: "family-1", role: "family", displayName: "Emma" });
    const adapters = createChatAdapters([], { otherUser, availability: "paywalled" });

    await openChat(adapters, buildHelper(), /Emma/);

    expect(await screen.findByText(/Emma can’t reply for now/)).toBeOnTheScreen();
    expect(await findInput()).toBeOnTheScreen();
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
