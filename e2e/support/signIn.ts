/** Steps of onboarding and Settings that tests and scenarios share. */
import { randomUUID } from "node:crypto";

import type { SignUp } from "../../mobile/src/api/auth";
import { type Account, callApi } from "./fixtures";
import { openTab, pressButton, type ScenarioContext } from "./scenarios";

type Context = Pick<ScenarioContext, "page" | "t">;

export function createEmail(): string {
  return `anna.${randomUUID().slice(0, 6)}@example.com`;
}

export async function fetchEmailedCode(email: string): Promise<string> {
  return (await callApi<{ code: string }>(null, "GET", `/dev/codes?email=${email}`)).code;
}

export async function signUpByApi(email: string, role: SignUp["role"]): Promise<Account> {
  await callApi(null, "POST", "/auth/email/request", { email });
  return callApi(null, "POST", "/auth/email/verify", {
    email,
    code: await fetchEmailedCode(email),
    signUp: { role, uiLang: "en", chatLang: "en", hasAcceptedTerms: true },
  });
}

export async function openTerms(context: Context, role: SignUp["role"]) {
  const { page, t } = context;
  await page.getByRole("radio", { name: t(`welcome.${role}.title`) }).click();
  await pressButton(context, t("common.continue"));
  await page.getByText(t("onboarding.chatLanguageTitle")).waitFor();
  await pressButton(context, t("common.continue"));
}

export async function requestCode(context: Context, email: string) {
  await context.page.getByRole("textbox", { name: context.t("signIn.email") }).fill(email);
  await pressButton(context, context.t("signIn.sendCode"));
}

export function fillCode({ page, t }: Context, code: string) {
  return page.getByRole("textbox", { name: t("code.label") }).fill(code);
}

export async function enterEmailedCode(context: Context, email: string) {
  await context.page.getByText(context.t("code.title")).waitFor();
  await fillCode(context, await fetchEmailedCode(email));
}

export async function openSettings(context: Context) {
  await openTab(context, "More");
  await pressButton(context, context.t("more.Settings"));
}
