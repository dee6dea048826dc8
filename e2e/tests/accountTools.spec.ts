import { callApi, createFamily, createHelper, signInSeededUser } from "../support/api";
import { expect, test } from "../support/fixtures";
import {
  getVisibleText,
  openAccount,
  openChat,
  openMoreItem,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createPair, postMessage } from "../support/pairs";
import { createEmail, enterEmailedCode, requestChangeCode, requestCode } from "../support/signIn";
import type { Page } from "@playwright/test";

const SIGNED_OUT_TEXT = "You were signed out. Sign in again to continue.";

async function signInByCode(page: Page, email: string) {
  await pressButton({ page }, "I already have an account");
  await requestCode({ page }, email);
  await enterEmailedCode({ page }, email);
}

test("an admin recovers a locked-out account, and its old phone and address lose it", async ({
  openApp,
}) => {
  const pair = await createPair();
  await postMessage(pair, "family", "See you on Monday");
  const [oldEmail, newEmail] = [pair.helper.me.email!, createEmail()];
  const lostPhone = await openApp(pair.helper);
  await expect(lostPhone.getByRole("tab", { name: "Chats" })).toBeVisible();

  const adminPage = await openApp(await signInSeededUser("admin"));
  await openAccount({ page: adminPage }, oldEmail);
  await pressButton({ page: adminPage }, "Recover this account");
  await adminPage.getByRole("textbox", { name: "New email address" }).fill(newEmail);
  await pressButton({ page: adminPage }, "Start the recovery");
  await expect(adminPage.getByText("Recovery started")).toBeAttached();

  const newPhone = await openApp(null);
  await signInByCode(newPhone, newEmail);
  await openChat({ page: newPhone }, "Anna");
  await expect(getVisibleText(newPhone, "See you on Monday").last()).toBeVisible();

  await expect(lostPhone.getByText(SIGNED_OUT_TEXT)).toBeVisible();
  await signInByCode(lostPhone, oldEmail);
  await expect(lostPhone.getByRole("button", { name: "Create an account" })).toBeVisible();
});

test("a change of address reaches the user's other phone", async ({ openApp }) => {
  const [family, newEmail] = [await createFamily(), createEmail()];
  const [page, otherPhone] = [await openApp(family), await openApp(family)];
  await openMoreItem({ page: otherPhone }, "Settings");

  await requestChangeCode({ page }, newEmail);
  await enterEmailedCode({ page }, newEmail);

  await expect(getVisibleText(page, newEmail)).toBeVisible();
  await expect(getVisibleText(otherPhone, newEmail)).toBeVisible();
});

test("one phone signs another out", async ({ openApp }) => {
  const family = await createFamily();
  const otherPhone = await openApp(null);
  await signInByCode(otherPhone, family.me.email!);
  await expect(otherPhone.getByRole("tab", { name: "Chats" })).toBeVisible();
  const page = await openApp(family);
  await openMoreItem({ page }, "Settings");
  await pressButton({ page }, "Signed-in phones");

  await pressButton({ page }, "Sign out Browser preview");
  await pressExactButton({ page }, "Sign out");

  await expect(otherPhone.getByText(SIGNED_OUT_TEXT)).toBeVisible();
  await expect(page.getByTestId("device")).toHaveCount(1);
});

test("a helper who is suspended without a report reads the reason in Thai", async ({ openApp }) => {
  const helper = await createHelper({ isPaused: true });
  await callApi(helper, "PATCH", "/me", { uiLang: "th" });
  const helperPage = await openApp(helper, { language: "th" });
  await expect(helperPage.getByRole("tab").first()).toBeVisible();
  const page = await openApp(await signInSeededUser("admin"));
  await openAccount({ page }, helper.me.email!);

  await pressExactButton({ page }, "Suspend");
  await page.getByRole("radio", { name: "Fraud" }).click();
  await pressExactButton({ page }, "Suspend");

  await expect(helperPage.getByText("เหตุผล: การหลอกลวง")).toBeVisible();
});
