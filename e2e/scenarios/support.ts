import { createFamily, signInSeededUser } from "../support/api";
import { API_URL } from "../support/environment";
import { openTab, pressExactButton } from "../support/navigation";
import { EMPTY_PAGE, type Scenario, type ScenarioContext } from "../support/scenarios";
import { createEmail, fillCode, requestCode } from "../support/signIn";
import { createLaoHelper, openSupportChat, postSupportMessage } from "../support/supportChats";

const ANSWER = "Yes. By law your employer must pay you every month. May we call you today?";
const TRANSLATED_ANSWER = "ໄດ້. ຕາມກົດໝາຍ ນາຍຈ້າງຕ້ອງຈ່າຍເງິນເດືອນທຸກເດືອນ. ມື້ນີ້ເຮົາໂທຫາທ່ານໄດ້ບໍ?";

async function createAnsweredHelper() {
  const helper = await createLaoHelper("Noi");
  await postSupportMessage(helper, helper, "ນາຍຈ້າງຍັງບໍ່ຈ່າຍເງິນເດືອນ. ຊ່ວຍໄດ້ບໍ?");
  await postSupportMessage(await signInSeededUser("admin"), helper, ANSWER);
  return helper;
}

/** Opens a seeded conversation without marking it read. */
async function openSeededConversation(context: ScenarioContext, userName: string) {
  const { page } = context;
  await page.route(`${API_URL}/support/*/read-position`, (route) => route.fulfill({ status: 204 }));
  await openTab(context, "Support");
  await page.getByRole("button", { name: RegExp(`^${userName}`) }).click();
}

async function openAppeal(context: ScenarioContext) {
  const { page, t } = context;
  const error = { code: "account_suspended", message: "", details: {} };
  await page.route(`${API_URL}/support/*/messages*`, (route) =>
    route.fulfill({ status: 403, json: { error } }),
  );
  await openSupportChat(context);
  await pressExactButton(context, t("appeal.action"));
}

const getSendButton = ({ page, t }: ScenarioContext) =>
  page.getByRole("button", { name: t("chat.send"), exact: true });

export const supportScenarios: Scenario[] = [
  {
    name: "support-empty",
    role: "helper",
    user: () => createLaoHelper("Noi"),
    open: openSupportChat,
    getMainAction: getSendButton,
  },
  {
    name: "support-answered",
    role: "helper",
    user: createAnsweredHelper,
    async open(context) {
      const { page, t } = context;
      const translation = { text: TRANSLATED_ANSWER, language: "lo" };
      await page.route(`${API_URL}/translations`, (route) => route.fulfill({ json: translation }));
      await openSupportChat(context);
      await page.getByRole("button", { name: t("translation.showOriginal") }).click();
    },
    getMainAction: getSendButton,
  },
  {
    name: "support-inbox",
    role: "admin",
    user: "admin",
    open: (context) => openTab(context, "Support"),
    request: { path: /^\/admin\/support$/, emptyBody: { ...EMPTY_PAGE, unansweredCount: 0 } },
    rows: { getAll: ({ page }) => page.getByTestId("chat-row") },
  },
  {
    name: "support-admin",
    role: "admin",
    user: "admin",
    open: (context) => openSeededConversation(context, "Kham"),
    request: { path: /^\/support\/[^/]+$/ },
    getMainAction: getSendButton,
  },
  {
    name: "support-admin-appeal",
    role: "admin",
    user: "admin",
    open: (context) => openSeededConversation(context, "Noy"),
    getMainAction: getSendButton,
  },
  { name: "appeal-message", role: "guest", user: () => createFamily(), open: openAppeal },
  {
    name: "appeal-sent",
    role: "guest",
    user: () => createFamily(),
    async open(context) {
      const { page, t } = context;
      await page.route(`${API_URL}/auth/appeal/confirm`, (route) => route.fulfill({ status: 204 }));
      await openAppeal(context);
      await page.getByLabel(t("appeal.label")).fill("🙏");
      await pressExactButton(context, t("common.continue"));
      await requestCode(context, createEmail());
      await fillCode(context, "042917");
      await page.getByText(t("appeal.sentTitle")).waitFor();
    },
  },
];
