import { screen, within } from "@testing-library/react-native";

import { buildCall } from "../../../test-utils/calls";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildOffer, setUpMondayClock } from "../../../test-utils/hires";
import { buildInterview } from "../../../test-utils/interviews";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

setUpMondayClock();

async function findChatRow(messageOverrides = {}, chatOverrides = {}) {
  const adapters = createFakeAdapters();
  serveChat(adapters, [buildMessage(1, messageOverrides)], chatOverrides);
  await renderApp(adapters, buildFamily());
  await pressControl("tab", /Chats/);
  return within(await screen.findByRole("button", { name: /Mali/ }));
}

test.each([
  ["Good morning", { text: "Good morning" }],
  ["Missed call", { kind: "call", call: buildCall({ status: "missed" }) }],
  ["Interview suggested", { kind: "interview", interview: buildInterview() }],
  ["Offer: ฿14,000 per month", { kind: "offer", offer: buildOffer() }],
  ["Offer declined", { kind: "offer_answer", offer: buildOffer({ status: "declined" }) }],
])("a row previews its last message as %s", async (expected, message) => {
  const row = await findChatRow(message);

  expect(row.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ["3", { unreadCount: 3 }],
  ["99+", { unreadCount: 100 }],
  ["Hired", { activeHireId: "hire-1" }],
  ["Your turn", { openOfferFromId: "helper-1" }],
  ["Offer sent", { openOfferFromId: "family-1" }],
  ["8:15", { lastMessageAt: "2027-01-11T01:15:00Z" }],
  ["Yesterday", { lastMessageAt: "2027-01-10T16:59:00Z" }],
  ["Tue", { lastMessageAt: "2027-01-05T03:00:00Z" }],
  ["4 Jan", { lastMessageAt: "2027-01-04T03:00:00Z" }],
])("a row shows %s for %j", async (expected, chat) => {
  const row = await findChatRow({}, chat);

  expect(row.getByText(expected)).toBeOnTheScreen();
});

test("a row previews a job post by the headline from its fields", async () => {
  const jobPostHeadline = {
    title: "",
    roleType: "nanny",
    liveIn: "no",
    childAges: [3, 6],
    weekdays: [1],
  };

  const row = await findChatRow({ kind: "job_post", text: "", jobPostHeadline });

  expect(row.getByText("Job post: Nanny for 2 children")).toBeOnTheScreen();
});

test("a row whose last message is withheld says how to read it", async () => {
  const row = await findChatRow({}, { lastMessage: null, isLastMessageWithheld: true });

  expect(row.getByText("Subscribe to read this chat")).toBeOnTheScreen();
});
