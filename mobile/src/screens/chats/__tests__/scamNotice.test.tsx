import { fireEvent, screen, within } from "@testing-library/react-native";

import type { ChatDetail, Message } from "../../../api/types";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildOffer } from "../../../test-utils/hires";
import { openChat } from "../../../test-utils/openChat";

const REQUEST = "Please transfer a 3,000 baht deposit first";
const WARNING = "Never pay a deposit, or share a code or passport.";

async function openChatWith(message: Message, overrides: Partial<ChatDetail> = {}) {
  const adapters = createFakeAdapters();
  serveChat(adapters, [message], overrides);
  await openChat(adapters);
  await screen.findByTestId("bubble");
}

test("an incoming request for a deposit gets the warning", async () => {
  await openChatWith(buildMessage(1, { text: REQUEST }));

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test("a request in an offer's notes gets the warning", async () => {
  const adapters = createFakeAdapters();
  const offer = buildOffer({ fromId: "helper-1", notes: REQUEST });
  serveChat(adapters, [buildMessage(1, { kind: "offer", text: "", offer })]);

  await openChat(adapters);

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test("the warning opens the report sheet", async () => {
  await openChatWith(buildMessage(1, { text: REQUEST }));

  fireEvent.press(within(screen.getByTestId("timeline")).getByRole("button", { name: "Report" }));

  expect(await screen.findByRole("heading", { name: /Report Mali/ })).toBeOnTheScreen();
});

test("the sender sees no warning", async () => {
  await openChatWith(buildMessage(1, { text: REQUEST, senderId: "family-1" }));

  expect(screen.queryByText(WARNING)).toBeNull();
});

test("a pair with an active hire sees no warning", async () => {
  await openChatWith(buildMessage(1, { text: REQUEST }), { activeHireId: "hire-1" });

  expect(screen.queryByText(WARNING)).toBeNull();
});
