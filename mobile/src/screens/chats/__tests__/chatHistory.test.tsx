import { act, screen } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import { buildMessage, buildMessages, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { setUpMondayClock } from "../../../test-utils/hires";
import { openChat } from "../../../test-utils/openChat";

setUpMondayClock();

function createAdapters(messages: Message[]) {
  const adapters = createFakeAdapters();
  serveChat(adapters, messages);
  return adapters;
}

test("a gap in the sequence numbers is filled at once", async () => {
  const messages: Message[] = [buildMessage(1)];
  const adapters = createAdapters(messages);
  await openChat(adapters);
  messages.push(...buildMessages(2, 3));

  await act(async () => adapters.server.sendEvent("message.new", { message: buildMessage(3) }));

  expect(await screen.findByText("Message 2")).toBeOnTheScreen();
});

test("a message without an event is fetched within 30 s", async () => {
  const messages: Message[] = [buildMessage(1)];
  await openChat(createAdapters(messages));
  await screen.findByText("Message 1");
  messages.push(buildMessage(2));

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText("Message 2")).toBeOnTheScreen();
});

test("Load earlier messages requests the page before the oldest loaded one", async () => {
  const adapters = createAdapters(buildMessages(1, 60));
  await openChat(adapters);

  await pressButton("Load earlier messages");

  expect(adapters.server.getRequests("GET /chats/chat-1/messages").at(-1)!.params).toMatchObject({
    before: 11,
  });
});
