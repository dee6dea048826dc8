import { act, screen } from "@testing-library/react-native";

import { buildChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildJobPost } from "../../../test-utils/jobPosts";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper, buildUserSummary } from "../../../test-utils/users";

const EMMA = buildUserSummary({ id: "family-1", displayName: "Emma" });
const LIKES = [
  buildInboxNotification({ id: "like-1", kind: "liked", actor: EMMA, data: {} }),
  buildInboxNotification({
    id: "like-2",
    kind: "liked",
    actor: buildUserSummary({ id: "family-2", displayName: "Wei" }),
    data: {},
  }),
];

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /notifications", { items: LIKES, nextCursor: null });
  adapters.server.setHandler("GET /notifications/unread-count", { unreadCount: 2 });
  adapters.server.setHandler("GET /job-board", { items: [], nextCursor: null });
});

async function openLike() {
  await renderApp(adapters, buildHelper());
  await pressControl("tab", /More/);
  await pressButton(/Notifications/);
  await pressButton(/Emma/);
  await screen.findByText("Emma liked your profile");
}

test("a like leads to the family's open post", async () => {
  adapters.server.setHandler("GET /job-board", ({ params }) => ({
    items: params?.familyId === "family-1" ? [buildJobPost()] : [],
    nextCursor: null,
  }));
  adapters.server.setHandler("GET /job-board/post-1", buildJobPost());
  await openLike();

  await pressButton(/Nanny for twins/);

  expect(await screen.findByRole("button", { name: "Message family" })).toBeOnTheScreen();
});

test("a like of a family without a post or a chat offers no message", async () => {
  await openLike();

  expect(screen.queryByRole("button", { name: "Message family" })).toBeNull();
});

test("a like of a family without a post leads to the job board", async () => {
  await openLike();

  await pressButton("See other jobs");

  expect(await screen.findByText("No jobs right now")).toBeOnTheScreen();
});

test("a like of a family leads to its chat, even if the chat list has not loaded it", async () => {
  const items = [buildChat({ id: "chat-7", otherUser: EMMA })];
  adapters.server.setHandler("GET /chats", ({ params }) => ({
    items: params?.otherUserId === "family-1" ? items : [],
    nextCursor: null,
    totalUnreadCount: 0,
  }));
  await openLike();

  await pressButton("Message family");

  expect(adapters.server.getRequests("GET /chats/chat-7")).not.toHaveLength(0);
});

test("opening a like from a push marks only that like as read", async () => {
  await renderApp(adapters, buildHelper());
  await screen.findByText("No jobs right now");
  const target = { screen: "ProfileLike", familyId: "family-1", familyName: "Emma" } as const;

  await act(async () => adapters.localNotifications.press({ target, action: null }));

  await screen.findByText("Emma liked your profile");
  expect(adapters.server.getRequests("POST /notifications/read")).toMatchObject([
    { body: { notificationIds: ["like-1"] } },
  ]);
});
