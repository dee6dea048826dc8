import { getBangkokToday } from "../../mobile/src/domain/dates";
import { callApi, setSubscriptionStatus } from "../support/api";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
  getVisibleText,
  openHire,
  openMoreItem,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createPair, createPairWithoutFreeViews } from "../support/pairs";
import {
  createUnpaidPair,
  getMonth,
  markPaid,
  openLatestStatement,
  openPay,
  openPreviousStatement,
} from "../support/pay";
import { reportUser } from "../support/reports";
import { createTranslator } from "../support/translation";

test("a disputed payment is corrected, and its difference joins the next month", async ({
  openApp,
}) => {
  const pair = await createUnpaidPair();
  await markPaid(pair, getMonth(-1));
  const helper = { page: await openApp(pair.helper) };
  const family = { page: await openApp(pair.family) };
  await openMoreItem(helper, "Notifications");
  await pressButton(helper, "Did you get it?");
  await pressButton(helper, "Different amount");
  await helper.page.getByRole("textbox", { name: "Amount you got" }).fill("๑๔๐๐๐");
  await pressExactButton(helper, "Save");

  await openPay(family);
  await pressButton(family, "Amounts differ");
  await pressButton(family, "Correct the amount");
  await pressButton(family, "Use ฿14,000");
  await pressExactButton(family, "Save");
  await pressExactButton(family, "Back");

  await expect(getVisibleText(helper.page, "Before the correction")).toBeVisible();
  await expect(getVisibleText(family.page, "฿16,000")).toBeVisible();
});

test("a statement opens and prints in both languages after a restart without the server", async ({
  openApp,
}) => {
  const chatPair = await createPair();
  await callApi(chatPair.family, "PATCH", "/me", { uiLang: "my" });
  const pair = await createUnpaidPair(1, chatPair);
  await markPaid(pair, getMonth(-1));
  const page = await openApp(pair.helper);
  await openPay({ page });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(Object.values(localStorage))))
    .toContain("firstPaidThb");
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await openPay({ page });
  await openPreviousStatement({ page });
  await pressButton({ page }, "Share or print");

  const copy = await page.context().newPage();
  await copy.setContent((await page.locator("#print-frame").getAttribute("srcdoc")) ?? "");
  await expect(copy.getByRole("heading", { level: 1 })).toHaveText(
    (["my", "en"] as const).map((language) => createTranslator(language)("pay.statement")),
  );
  await copy.evaluate(() => document.fonts.ready);
  await copy.pdf({ path: test.info().outputPath("statement-my-en.pdf"), preferCSSPageSize: true });
});

test("a helper reaches her statements after her report and the family's deletion", async ({
  openApp,
}) => {
  const pair = await createUnpaidPair();
  await reportUser(pair.helper, pair.family);
  await callApi(pair.family, "DELETE", "/me");
  const page = await openApp(pair.helper);

  await openMoreItem({ page }, "Agreements");
  await pressButton({ page }, /Anna.*฿/);
  await pressButton({ page }, "Pay statements");

  await expect(page.getByRole("button", { name: "฿15,000" }).last()).toBeVisible();
});

test("a paywalled family gives notice and settles the final statement", async ({ openApp }) => {
  const pair = await createUnpaidPair(0, await createPairWithoutFreeViews());
  await setSubscriptionStatus(pair.family, "none");
  const page = await openApp(pair.family);
  await openHire({ page }, "Noi");
  await pressButton({ page }, "Give notice");
  await page.getByLabel("Last working day").fill(getBangkokToday());
  await pressButton({ page }, "Send notice");
  await pressExactButton({ page }, "Back");

  await openLatestStatement({ page });
  await pressButton({ page }, "Mark as paid");
  await pressButton({ page }, "Save the payment");

  await expect(page.getByRole("heading", { name: "Final statement" })).toBeVisible();
  await expect(getVisibleText(page, /Marked paid on/)).toBeVisible();
});
