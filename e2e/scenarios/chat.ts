import { createApiSwitch, createChatPair } from "../support/chats";
import { API_URL } from "../support/environment";
import { callApi, createFamily, createHelper } from "../support/fixtures";
import {
  EMPTY_PAGE,
  openTab,
  pressButton,
  type Scenario,
  type ScenarioContext,
} from "../support/scenarios";

/** Opening a chat marks it read, so each scenario has a conversation of its own. */
async function createConversation() {
  const pair = await createChatPair();
  const { family, helper, postMessage } = pair;
  await postMessage(family, "Hello Mali! We loved your video.");
  await postMessage(family, "Could you start on 1 February?");
  await postMessage(helper, "ได้ค่ะ ขอเป็น 15,000 บาทได้ไหมคะ");
  await postMessage(helper, "ทำอาหารเด็กได้ด้วยค่ะ");
  await postMessage(helper, "โทร ๐๘๐-๐๐๐-๐๐๐๐ ค่ะ");
  return pair;
}

const createChattingFamily = async () => (await createConversation()).family;
const createChattingHelper = async () => (await createConversation()).helper;

async function openChat(context: ScenarioContext) {
  await openTab(context, "Chats");
  await pressButton(context, context.account?.me.role === "family" ? /^Mali/ : /^Anna/);
}

async function sendText(context: ScenarioContext, text: string) {
  const { page, t } = context;
  await page.getByRole("textbox", { name: t("common.message") }).fill(text);
  await page.getByRole("button", { name: t("chat.send"), exact: true }).click();
}

function pressTranslate({ page, t }: ScenarioContext, text: string) {
  const bubble = page.getByTestId("bubble").filter({ hasText: text });
  return bubble.getByRole("button", { name: t("translation.hidden") }).click();
}

const familyChat = { role: "family", user: createChattingFamily } as const;
const helperChat = { role: "helper", user: createChattingHelper } as const;

export const chatScenarios: Scenario[] = [
  {
    name: "chats-family",
    role: "family",
    user: "emma",
    open: (context) => openTab(context, "Chats"),
    request: { path: /^\/chats$/, emptyBody: { ...EMPTY_PAGE, totalUnreadCount: 0 } },
  },
  {
    name: "chats-helper",
    role: "helper",
    user: "mali",
    open: (context) => openTab(context, "Chats"),
  },
  { name: "chat-helper", ...helperChat, open: openChat, request: { path: /\/messages$/ } },
  {
    name: "chat-translated",
    ...familyChat,
    async open(context) {
      const translation = { text: "Yes. Could we make it ฿15,000?", language: "en" };
      const { page } = context;
      await openChat(context);
      await page.route(`${API_URL}/translations`, (route) => route.fulfill({ json: translation }));
      await pressTranslate(context, "15,000");
      await page.getByText(translation.text).waitFor();
      await page.route(`${API_URL}/translations`, (route) => route.abort());
      await pressTranslate(context, "ทำอาหาร");
    },
  },
  {
    name: "chat-new",
    role: "family",
    user: async () => (await createChatPair()).family,
    open: openChat,
  },
  {
    name: "chat-quick-replies",
    ...helperChat,
    async open(context) {
      await openChat(context);
      await pressButton(context, context.t("chat.quickReplies"));
    },
  },
  {
    name: "chat-options",
    ...helperChat,
    async open(context) {
      await openChat(context);
      await pressButton(context, context.t("chat.options", { name: "Anna" }));
    },
  },
  {
    name: "chat-phone-warning",
    ...helperChat,
    async open(context) {
      await openChat(context);
      await sendText(context, "080 000 0000");
    },
  },
  {
    name: "chat-unsent",
    ...familyChat,
    async open(context) {
      const { page, t } = context;
      const apiSwitch = createApiSwitch();
      await openChat(context);
      await page.getByTestId("bubble").first().waitFor();
      await apiSwitch.preparePage(page);
      await apiSwitch.block();
      const refusal = { status: 403, json: { error: { code: "user_unavailable" } } };
      await page.route(`${API_URL}/messages`, (route) =>
        route.request().postData()?.includes("free") ? route.fulfill(refusal) : route.abort(),
      );
      await page.reload();
      await openChat(context);
      await sendText(context, "Are you free on Saturday?");
      await page.getByText(t("errors.user_unavailable")).waitFor();
      await sendText(context, "Lovely. Shall we have a quick call?");
      await page.getByText(t("states.offlineTitle")).filter({ visible: true }).waitFor();
    },
  },
  {
    name: "chat-blocked",
    role: "helper",
    async user() {
      const { family, helper } = await createConversation();
      await callApi(family, "PUT", `/blocks/${helper.me.id}`);
      return helper;
    },
    open: openChat,
  },
  {
    name: "chat-paywalled",
    role: "family",
    async user() {
      const family = await createFamily({ freeViewsUsed: 3 });
      const { me } = await createHelper({ displayName: "Mali" });
      await callApi(family, "PUT", `/profile-views/${me.id}`);
      await callApi(family, "POST", "/chats", { helperId: me.id });
      await callApi(family, "PUT", `/profile-views/${(await createHelper()).me.id}`);
      return family;
    },
    open: openChat,
  },
];
