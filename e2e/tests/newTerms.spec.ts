import { openAppAtChat } from "../support/chats";
import { expect, test } from "../support/fixtures";
import { addTask, createHiredPair } from "../support/hires";
import { openTab, pressButton, pressExactButton } from "../support/navigation";
import { createTranslator } from "../support/translation";

test("a hire without weekdays agrees on them and keeps its tasks", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const helper = {
    page: await openApp(pair.helper, { language: "th" }),
    t: createTranslator("th"),
  };
  const family = { page: await openAppAtChat(openApp, pair.family) };
  await openTab(helper, "Tasks");

  await pressButton(helper, helper.t("offers.newTerms.chooseDays"));
  await pressButton(helper, helper.t("offers.newTerms.send"));
  await expect(helper.page.getByText(helper.t("offers.newTerms.awaiting"))).toBeVisible();
  await pressExactButton(family, "Accept");
  await pressButton(family, "Accept these terms");

  await expect(helper.page.getByRole("button", { name: /8:00–17:00/ })).toBeVisible();
  await expect(family.page.getByRole("checkbox", { name: "Cook dinner" })).toBeVisible();
});
