import { createFamily, createHelper } from "../support/api";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/navigation";
import { suspendByReports } from "../support/reports";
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
  const email = createEmail();

  await openTerms({ page }, "family");
  await pressButton({ page }, "Agree and continue");
  await requestCode({ page }, email);
  await enterEmailedCode({ page }, email);
  await page.getByRole("textbox", { name: "Your name" }).fill("Anna");
  await pressButton({ page }, "District");
  await page.getByRole("radio", { name: "Sathon" }).click();
  await pressButton({ page }, "Continue");
  await pressButton({ page }, "Skip");

  await expect(page.getByRole("tab", { name: "Discover" })).toBeVisible();
});

test("a helper signs up in Lao with Burmese as her chat language", async ({ openApp }) => {
  const page = await openApp(null);
  const t = createTranslator("lo");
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

test("a sign-up continues after a restart on the code screen", async ({ openApp }) => {
  const page = await openApp(null);
  const email = createEmail();
  await openTerms({ page }, "helper");
  await pressButton({ page }, "Agree and continue");
  await requestCode({ page }, email);
  await page.getByText("Check your email").waitFor();

  await page.reload();
  await enterEmailedCode({ page }, email);

  await expect(page.getByText("What’s your name?")).toBeVisible();
});

test("a wrong code shows an error, and the right one then signs in", async ({ openApp }) => {
  const email = String((await createHelper()).me.email);
  const page = await openApp(null);
  await pressButton({ page }, "I already have an account");
  await requestCode({ page }, email);
  await page.getByText("Check your email").waitFor();
  const code = await fetchEmailedCode(email);

  await fillCode({ page }, code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code is wrong or has expired.");
  await fillCode({ page }, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole("tab", { name: "Jobs" })).toBeVisible();
});

test("signing in with a new email continues as a sign-up with one code", async ({ openApp }) => {
  const page = await openApp(null);
  const email = createEmail();

  await pressButton({ page }, "I already have an account");
  await requestCode({ page }, email);
  await enterEmailedCode({ page }, email);
  await pressButton({ page }, "Create an account");
  await page.getByText("Which language do you chat in?").waitFor();
  await pressButton({ page }, "Continue");
  await pressButton({ page }, "Agree and continue");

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
  await suspendByReports(helper);
  const page = await openApp(helper);
  await expect(page.getByText("Your account is suspended")).toBeVisible();

  await pressButton({ page }, "Delete account");
  await requestCode({ page }, email);
  await enterEmailedCode({ page }, email);
  await pressButton({ page }, "Delete for good");

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
});
