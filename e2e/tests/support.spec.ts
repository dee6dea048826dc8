import { callApi, createFamily, createUniqueName, signInSeededUser } from "../support/api";
import { getBubble, sendText } from "../support/chats";
import { expect, test } from "../support/fixtures";
import {
  getVisibleText,
  openAccount,
  openMoreItem,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { choosePhotos, LANDSCAPE_FILTERS, listImageWidths, renderPhoto } from "../support/photos";
import { suspendByReports } from "../support/reports";
import { enterEmailedCode, requestCode } from "../support/signIn";
import { createLaoHelper, openInboxConversation, openSupportChat } from "../support/supportChats";
import { createTranslator } from "../support/translation";
import { routeToTranslatorStub, startTranslatorStub } from "../support/translatorStub";

const QUESTION = { lo: "ນາຍຈ້າງຍັງບໍ່ຈ່າຍເງິນເດືອນ", en: "My employer has not paid my salary" };
const ANSWER = { en: "We will call you today", lo: "ພວກເຮົາຈະໂທຫາທ່ານມື້ນີ້" };

test("a Lao helper writes to support and an English-speaking admin answers", async ({
  openApp,
}) => {
  const t = createTranslator("lo");
  const name = createUniqueName("Noi");
  const stopStub = await startTranslatorStub((prompt) =>
    prompt.includes(ANSWER.en) ? ANSWER.lo : QUESTION.en,
  );
  await Promise.all([QUESTION.lo, ANSWER.en].map(routeToTranslatorStub));
  const helperPage = await openApp(await createLaoHelper(name), { language: "lo" });
  const adminPage = await openApp(await signInSeededUser("admin"));
  await openTab({ page: adminPage }, "Support");

  await openSupportChat({ page: helperPage, t });
  await sendText({ page: helperPage, t }, QUESTION.lo);
  await pressButton({ page: adminPage }, name);
  await expect(getBubble(adminPage, QUESTION.en)).toBeVisible();

  await sendText({ page: adminPage }, ANSWER.en);
  await expect(getBubble(helperPage, ANSWER.lo)).toBeVisible();
  await expect(getBubble(helperPage, ANSWER.en)).toHaveCount(0);
  await pressButton({ page: helperPage }, t("translation.showOriginal"));
  await expect(getBubble(helperPage, ANSWER.lo)).toContainText(ANSWER.en);

  await pressExactButton({ page: adminPage }, "Close");
  await adminPage.getByRole("radio", { name: "Closed" }).click();
  await expect(adminPage.getByRole("button", { name })).toBeVisible();
  await stopStub();
});

test("an admin writes first, and the family finds it from Settings", async ({ openApp }) => {
  const family = await createFamily({ freeViewsUsed: 5 });
  const { email } = await callApi<{ email: string }>(family, "GET", "/me");
  const adminPage = await openApp(await signInSeededUser("admin"));
  await openAccount({ page: adminPage }, email);

  await pressExactButton({ page: adminPage }, "Message");
  await sendText({ page: adminPage }, "Welcome to Waijai");

  const page = await openApp(family);
  await openMoreItem({ page }, "Settings");
  await pressButton({ page }, "Write to the Waijai team");
  await expect(getBubble(page, "Welcome to Waijai")).toBeVisible();
});

test("an admin sees a photo that a helper sends to support", async ({ openApp }) => {
  const name = createUniqueName("Noi");
  const page = await openApp(await createLaoHelper(name));
  await openSupportChat({ page });

  await choosePhotos({ page }, [renderPhoto(LANDSCAPE_FILTERS)]);
  await pressButton({ page }, "Send 1 photo");

  const adminPage = await openApp(await signInSeededUser("admin"));
  await openInboxConversation({ page: adminPage }, name);
  await expect
    .poll(async () => Math.max(0, ...(await listImageWidths(adminPage, "bubble"))))
    .toBeGreaterThan(100);
});

test("a suspended helper's appeal reaches the inbox", async ({ openApp }) => {
  const name = createUniqueName("Noi");
  const helper = await createLaoHelper(name);
  const { email } = await callApi<{ email: string }>(helper, "GET", "/me");
  const page = await openApp(helper);
  await openTab({ page }, "Chats");
  await suspendByReports(helper);

  await pressExactButton({ page }, "Appeal");
  await page.getByLabel("Your message").fill("I never asked for money");
  await pressButton({ page }, "Continue");
  await requestCode({ page }, email);
  await enterEmailedCode({ page }, email);
  await expect(getVisibleText(page, "We have your appeal")).toBeVisible();

  const adminPage = await openApp(await signInSeededUser("admin"));
  await openInboxConversation({ page: adminPage }, name);
  await expect(getBubble(adminPage, "I never asked for money")).toBeVisible();
});
