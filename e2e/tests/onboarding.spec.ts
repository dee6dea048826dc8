import { randomUUID } from "node:crypto";

import { callApi, createFamily, createHelper, expect, test } from "../support/fixtures";
import { pressButton } from "../support/scenarios";
import {
  createEmail,
  enterEmailedCode,
  fetchEmailedCode,
  fillCode,
  openTerms,
  requestCode,
} from "../support/signIn";
import { createTranslator } from "../support/translation";

test("a family signs up by code, describes its home and reaches the feed", async ({ openApp }) => {
  const page = await openApp(null);
  const context = { page, t: await createTranslator("en") };
  const email = createEmail();

  await openTerms(context, "family");
  await pressButton(context, "Agree and continue");
  await requestCode(context, email);
  await enterEmailedCode(context, email);
  await page.getByRole("textbox", { name: "Your name" }).fill("Anna");
  await pressButton(context, "District");
  await page.getByRole("radio", { name: "Sathon" }).click();
  await pressButton(context, "Meet helpers");

  await expect(page.getByRole("tab", { name: "Discover" })).toBeVisible();
});

test("a helper signs up in Lao with Burmese as her chat language", async ({ openApp }) => {
  const page = await openApp(null);
  const t = await createTranslator("lo");
  const context = { page, t };
  const email = createEmail();

  await pressButton(context, "App language");
  await page.getByRole("radio", { name: "ລາວ" }).click();
  await page.getByRole("radio", { name: "ຂ້ອຍກຳລັງຫາວຽກ" }).click();
  await pressButton(context, t("common.continue"));
  await page.getByRole("radio", { name: "မြန်မာ" }).click();
  await pressButton(context, t("common.continue"));
  await pressButton(context, t("terms.accept"));
  await requestCode(context, email);
  const response = page.waitForResponse("**/auth/email/verify");
  await enterEmailedCode(context, email);

  const { me } = await (await response).json();
  expect(me).toMatchObject({ role: "helper", uiLang: "lo", chatLang: "my" });
  await expect(page.getByText(t("code.title"))).toBeHidden();
});

test("a wrong code shows an error, and the right one then signs in", async ({ openApp }) => {
  const email = String((await createHelper()).me.email);
  const page = await openApp(null);
  const context = { page, t: await createTranslator("en") };
  await pressButton(context, "I already have an account");
  await requestCode(context, email);
  await page.getByText("Check your email").waitFor();
  const code = await fetchEmailedCode(email);

  await fillCode(context, code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code is wrong or has expired.");
  await fillCode(context, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole("tab", { name: "Jobs" })).toBeVisible();
});

test("signing in with a new email continues as a sign-up with one code", async ({ openApp }) => {
  const page = await openApp(null);
  const context = { page, t: await createTranslator("en") };
  const email = createEmail();

  await pressButton(context, "I already have an account");
  await requestCode(context, email);
  await enterEmailedCode(context, email);
  await pressButton(context, "Create an account");
  await page.getByText("Which language do you chat in?").waitFor();
  await pressButton(context, "Continue");
  await pressButton(context, "Agree and continue");

  await expect(page.getByText("Tell us about your home")).toBeVisible();
});

test("a family signs in with Google", async ({ openApp }) => {
  const { me } = await createFamily();
  const page = await openApp(null);
  page.on("dialog", (dialog) => dialog.accept(String(me.email)));

  await pressButton({ page }, "I already have an account");
  await pressButton({ page }, "Continue with Google");

  await expect(page.getByRole("tab", { name: "Discover" })).toBeVisible();
});

test("a suspended helper deletes her account by emailed code", async ({ openApp }) => {
  const helper = await createHelper();
  const email = String(helper.me.email);
  for (const family of [await createFamily(), await createFamily(), await createFamily()]) {
    await callApi(family, "POST", `/users/${helper.me.id}/reports`, {
      id: randomUUID(),
      reason: "fraud",
    });
  }
  const page = await openApp(helper);
  const context = { page, t: await createTranslator("en") };
  await expect(page.getByText("Your account is suspended")).toBeVisible();

  await pressButton(context, "Delete account");
  await requestCode(context, email);
  await enterEmailedCode(context, email);
  await pressButton(context, "Delete for good");

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
});
