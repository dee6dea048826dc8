import type { Schemas } from "../../mobile/src/api/types";
import { getBangkokToday, parseBangkokTime } from "../../mobile/src/domain/dates";
import { callApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import {
  getVisibleText,
  openChat,
  openHire,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createPair } from "../support/pairs";
import { getMonth, openPay, openPreviousStatement } from "../support/pay";
import { createTranslator } from "../support/translation";

test("two users in two languages go from an offer through leave, a raise and pay to notice", async ({
  openApp,
}) => {
  test.slow();
  const pair = await createPair();
  const family = { page: await openApp(pair.family) };
  const t = createTranslator("th");
  const helper = { page: await openApp(pair.helper, { language: "th" }), t };
  const salaryField = family.page.getByRole("textbox", { name: "Salary per month" });

  async function acceptOffer() {
    await pressExactButton(helper, t("offers.actions.accept"));
    await pressButton(helper, t("offers.review.confirm"));
  }

  await test.step("the helper accepts an offer", async () => {
    await openChat(family, "Noi");
    await pressButton(family, "Send offer");
    await salaryField.fill("15000");
    await family.page.getByLabel("Start date").fill(getBangkokToday());
    await pressButton(family, "Send offer");
    await openChat(helper, "Anna");
    await acceptOffer();
    await expect(family.page.getByRole("button", { name: "Open tasks" })).toBeVisible();
  });

  await test.step("a month passes", async () => {
    const { items } = await callApi<Schemas["HirePage"]>(pair.helper, "GET", "/hires");
    const { days } = parseBangkokTime(getBangkokToday()).diff(
      parseBangkokTime(getMonth(-1)),
      "days",
    );
    await callApi(null, "POST", `/dev/hires/${items[0]!.id}/backdate`, { dayCount: days });
    await helper.page.reload();
  });

  await test.step("the family approves two days of unpaid leave in that month", async () => {
    await openTab(helper, "Tasks");
    await pressExactButton(helper, t("calendar.title"));
    await pressButton(helper, t("calendar.add"));
    await pressButton(helper, t("entry.kind.unpaid_leave"));
    await pressButton(helper, t("calendar.previousMonth"));
    const workingDays = helper.page.getByRole("button", {
      name: t("calendar.dayTypes.working_day"),
    });
    await workingDays.nth(0).click();
    await workingDays.nth(1).click();
    await pressButton(helper, t("entry.form.ask", { name: "Anna" }));
    await pressExactButton(family, "Approve");
    await expect(family.page.getByTestId("timeline")).toContainText("Approved");
    await pressExactButton(helper, t("common.back"));
  });

  await test.step("the helper accepts a raise", async () => {
    await pressExactButton(family, "Back");
    await openHire(family, "Noi");
    await pressButton(family, "Propose new terms");
    await salaryField.fill("16500");
    await pressButton(family, createTranslator("en")("offers.newTerms.send"));
    await openChat(helper, "Anna");
    await acceptOffer();
    await expect(getVisibleText(family.page, "฿16,500").first()).toBeVisible();
  });

  await test.step("the family pays the month, and the helper confirms it", async () => {
    await family.page.reload();
    await openPay(family);
    await openPreviousStatement(family);
    await expect(getVisibleText(family.page, "2 days × ฿500")).toBeVisible();
    await pressButton(family, "Mark as paid");
    await pressButton(family, "Save the payment");
    await helper.page.reload();
    await openPay(helper);
    await openPreviousStatement(helper);
    await expect(
      getVisibleText(helper.page, t("pay.didYouGet", { amount: "฿14,000" })),
    ).toBeVisible();
    await pressButton(helper, t("pay.confirmReceived"));
    await expect(getVisibleText(family.page, /^Received/)).toBeVisible();
  });

  await test.step("the helper gives notice", async () => {
    await family.page.reload();
    await openTab(family, "Tasks");
    await helper.page.reload();
    await openHire(helper, "Anna");
    await pressButton(helper, t("notice.give"));
    await pressButton(helper, t("notice.send"));
    await expect(getVisibleText(family.page, /^Noi gave notice on/)).toBeVisible();
  });
});
