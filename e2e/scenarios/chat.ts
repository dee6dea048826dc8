import type { Page } from "@playwright/test";

import { callApi, createFamily, setSubscriptionStatus } from "../support/api";
import { getBubble, sendText } from "../support/chats";
import { API_URL } from "../support/environment";
import { expect, readLocalStorage } from "../support/fixtures";
import { closeJobPost, createJobPost } from "../support/jobPosts";
import { getVisibleText, openTab, pressButton } from "../support/navigation";
import {
  createEmptyPair,
  createPairWithoutFreeViews,
  type Pair,
  postMessage,
  postNumberedMessages,
} from "../support/pairs";
import { blockUser } from "../support/reports";
import {
  EMPTY_PAGE,
  openPairChat,
  type Scenario,
  type ScenarioContext,
  signInAs,
} from "../support/scenarios";

/** Opening a chat marks it read, so each scenario has a conversation of its own. */
async function createConversation() {
  const pair = await createEmptyPair();
  await postMessage(pair, "family", "Hello Noi! We loved your video.");
  await postMessage(pair, "family", "Could you start on 1 February?");
  await postMessage(pair, "helper", "ได้ค่ะ ขอเป็น 15,000 บาทได้ไหมคะ");
  await postMessage(pair, "helper", "ทำอาหารเด็กได้ด้วยค่ะ");
  await postMessage(pair, "helper", "โทร ๐๘๐-๐๐๐-๐๐๐๐ ค่ะ");
  return pair;
}

async function answerTwoPosts(pair: Pair) {
  const answers = { "Weekend cook": "ทำอาหารไทยได้ค่ะ", "Nanny for twins": "เคยเลี้ยงเด็กแฝดด้วยค่ะ" };
  for (const [title, answer] of Object.entries(answers)) {
    const post = await createJobPost(pair.family, { title });
    await callApi(pair.helper, "POST", "/chats", { jobPostId: post.id });
    await postMessage(pair, "helper", answer);
    await closeJobPost(pair.family, post);
  }
}

/** Serves the first page without its third and fourth message, and fails every later page. */
function withholdTwoMessages(page: Page) {
  return page.route(`${API_URL}/chats/*/messages*`, async (route) => {
    if (new URL(route.request().url()).searchParams.get("after") !== "0") return route.abort();
    const response = await route.fetch();
    const { items } = await response.json();
    items.splice(2, 2);
    await route.fulfill({ response, json: { items, hasMore: false } });
  });
}

function pressTranslate({ page, t }: ScenarioContext, text: string) {
  return getBubble(page, text)
    .getByRole("button", { name: t("translation.hidden") })
    .click();
}

const AS_FAMILY = signInAs("family", createConversation);
const AS_HELPER = signInAs("helper", createConversation);

export const chatScenarios: Scenario[] = [
  {
    name: "chats-family",
    role: "family",
    user: "emma",
    options: { permissions: [] },
    open: (context) => openTab(context, "Chats"),
    request: { path: /^\/chats$/, emptyBody: { ...EMPTY_PAGE, totalUnreadCount: 0 } },
    rows: { getAll: ({ page }) => page.getByTestId("chat-row") },
  },
  {
    name: "chats-helper",
    role: "helper",
    user: "mali",
    open: (context) => openTab(context, "Chats"),
  },
  {
    name: "chats-new-user",
    role: "family",
    user: createFamily,
    open: (context) => openTab(context, "Chats"),
  },
  { name: "chat-helper", ...AS_HELPER, open: openPairChat, request: { path: /\/messages$/ } },
  {
    name: "chat-translated",
    ...AS_FAMILY,
    async open(context) {
      const translation = { text: "Yes. Could we make it ฿15,000?", language: "en" };
      const { page } = context;
      await openPairChat(context);
      await page.route(`${API_URL}/translations`, (route) => route.fulfill({ json: translation }));
      await pressTranslate(context, "15,000");
      await page.getByText(translation.text).waitFor();
      await page.route(`${API_URL}/translations`, (route) => route.abort());
      await pressTranslate(context, "ทำอาหาร");
    },
  },
  {
    name: "chat-job-posts",
    ...signInAs("helper", createEmptyPair, answerTwoPosts),
    open: openPairChat,
  },
  {
    name: "chat-unread",
    ...signInAs("family", createConversation, (pair) => postNumberedMessages(pair, 12)),
    async open(context) {
      await openPairChat(context);
      await context.page.getByRole("button", { name: context.t("chat.jumpToLatest") }).waitFor();
    },
  },
  {
    name: "chat-gap",
    ...AS_FAMILY,
    options: { preparePage: withholdTwoMessages },
    async open(context) {
      await openPairChat(context);
      await context.page.getByRole("button", { name: context.t("common.retry") }).waitFor();
    },
  },
  {
    name: "chat-new",
    ...signInAs("family", createEmptyPair),
    open: openPairChat,
  },
  {
    name: "chat-quick-replies",
    ...AS_HELPER,
    async open(context) {
      await openPairChat(context);
      await pressButton(context, context.t("chat.quickReplies"));
    },
  },
  {
    name: "chat-options",
    ...AS_HELPER,
    async open(context) {
      await openPairChat(context);
      await pressButton(context, context.t("chat.options", { name: "Anna" }));
    },
  },
  {
    name: "chat-phone-warning",
    ...AS_HELPER,
    async open(context) {
      await openPairChat(context);
      await sendText(context, "080 000 0000");
    },
  },
  {
    name: "chat-unsent",
    ...AS_FAMILY,
    async open(context) {
      const { page, t } = context;
      await openPairChat(context);
      await expect.poll(() => readLocalStorage(page)).toContain("Hello Noi");
      await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
      await page.route(`${API_URL}/**`, (route) => route.abort());
      const errorResponse = { status: 403, json: { error: { code: "user_unavailable" } } };
      await page.route(`${API_URL}/messages`, (route) =>
        route.request().postData()?.includes("free") ? route.fulfill(errorResponse) : route.abort(),
      );
      await page.reload();
      await openPairChat(context);
      await sendText(context, "Are you free on Saturday?");
      await page.getByText(t("errors.user_unavailable")).waitFor();
      await sendText(context, "Lovely. Shall we have a quick call?");
      await getVisibleText(page, t("states.offlineTitle")).waitFor();
    },
  },
  {
    name: "chat-blocked",
    ...signInAs("helper", createConversation, ({ family, helper }) => blockUser(family, helper)),
    open: openPairChat,
  },
  {
    name: "chat-paywalled",
    ...signInAs("family", createPairWithoutFreeViews, ({ family }) =>
      setSubscriptionStatus(family, "none"),
    ),
    open: openPairChat,
  },
];
