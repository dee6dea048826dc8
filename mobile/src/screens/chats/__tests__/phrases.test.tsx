import { screen, within } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import { catalogues } from "../../../i18n/catalogues";
import { findPhraseKey, type PhraseKey } from "../../../i18n/phrases";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { openChat } from "../../../test-utils/openChat";
import { buildFamily } from "../../../test-utils/users";

const THAI_THANKS = buildMessage(1, { text: "ขอบคุณมาก", phraseKey: "thanks" });

async function openChatWith(message: Message, me = buildFamily()) {
  const adapters = createFakeAdapters();
  serveChat(adapters, [message]);
  await openChat(adapters, me);
  return { server: adapters.server, bubble: within(await screen.findByTestId("bubble")) };
}

test("a quick reply is sent with its key", async () => {
  const { server } = await openChatWith(buildMessage(1));

  await pressButton("Quick replies");
  await pressButton("What can you cook?");
  await pressButton("Send");

  expect(server.getRequests("message.send")[0]?.body).toMatchObject({ phraseKey: "askCooking" });
});

test("a phrase arrives in the reader's chat language", async () => {
  const { bubble } = await openChatWith(THAI_THANKS, { ...buildFamily(), chatLang: "fr" });

  expect(bubble.getByText("Merci beaucoup.")).toBeOnTheScreen();
});

test("a phrase offers Translate to a reader whose chat language has no catalogue", async () => {
  const { bubble } = await openChatWith(THAI_THANKS, { ...buildFamily(), chatLang: "de" });

  expect(bubble.getByRole("button", { name: "Translate" })).toBeOnTheScreen();
});

test("a key of a later release shows the sender's text", async () => {
  const { bubble } = await openChatWith({ ...THAI_THANKS, phraseKey: "later" as PhraseKey });

  expect(bubble.getByText("ขอบคุณมาก")).toBeOnTheScreen();
});

test.each(Object.entries(catalogues))("each phrase in %s has one key", (_language, catalogue) => {
  const { quickReplies } = catalogue;

  expect(Object.values(quickReplies).map(findPhraseKey)).toEqual(Object.keys(quickReplies));
});
