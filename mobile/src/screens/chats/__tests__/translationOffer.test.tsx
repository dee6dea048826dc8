import { screen } from "@testing-library/react-native";

import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { openChat } from "../../../test-utils/openChat";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const OFFER = "Always translate this chat?";

function createChatAdapters(overrides = {}) {
  const adapters = createFakeAdapters();
  serveChat(adapters, [buildMessage(1, { text: "สวัสดีค่ะ", ...overrides })]);
  adapters.server.setHandler("POST /translations", { text: "Hello", language: "en" });
  return adapters;
}

async function translateFirstMessage() {
  await openChat(createChatAdapters());
  await pressButton("Translate");
  await screen.findByText("Hello");
}

test("the switch is not offered before the first Translate", async () => {
  await openChat(createChatAdapters());
  await screen.findByText("สวัสดีค่ะ");

  expect(screen.queryByText(OFFER)).toBeNull();
});

test("accepting the offer turns the switch on", async () => {
  await translateFirstMessage();

  await pressButton("Turn on");
  await pressButton(/Chat options/);

  expect(screen.getByRole("switch", { name: "Translate automatically" })).toBeChecked();
});

test("a declined offer does not return", async () => {
  await translateFirstMessage();

  await pressButton("No, thanks");
  await pressButton("AI translation");
  await pressButton("Translate");

  expect(screen.queryByText(OFFER)).toBeNull();
});

test("a translation made in the chat becomes its preview", async () => {
  await translateFirstMessage();

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /Hello/ })).toBeOnTheScreen();
});

test.each([
  ["an incoming", "helper-1", "Cached"],
  ["the user's own", "family-1", "สวัสดีค่ะ"],
])("the preview of %s message from %s is %s", async (_name, senderId, expectedText) => {
  await renderApp(createChatAdapters({ senderId, translations: { en: "Cached" } }), buildFamily());

  await pressControl("tab", /Chats/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
