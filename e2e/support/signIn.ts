/** Steps of onboarding that tests and scenarios share. */
import { randomUUID } from "node:crypto";

import type { SignUp } from "../../mobile/src/api/auth";
import { type Account, callApi } from "./api";
import { openMoreItem, pressButton, type UiContext } from "./navigation";
import { translateToEnglish } from "./translation";

export function createEmail(): string {
  return `anna.${randomUUID().slice(0, 8)}@example.com`;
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

export async function openTerms({ page, t = translateToEnglish }: UiContext, role: SignUp["role"]) {
  await page.getByRole("radio", { name: t(`welcome.${role}.title`) }).click();
  await pressButton({ page }, t("common.continue"));
  await page.getByText(t("onboarding.chatLanguageTitle")).waitFor();
  await pressButton({ page }, t("common.continue"));
}

export async function requestCode({ page, t = translateToEnglish }: UiContext, email: string) {
  await page.getByRole("textbox", { name: t("signIn.email") }).fill(email);
  await pressButton({ page }, t("signIn.sendCode"));
}

/** Asks, from Settings, for the code that moves the signed-in account to `email`. */
export async function requestChangeCode(
  { page, t = translateToEnglish }: UiContext,
  email: string,
) {
  await openMoreItem({ page, t }, "Settings");
  await pressButton({ page }, t("emailChange.title"));
  await page.getByRole("textbox", { name: t("emailChange.newEmail") }).fill(email);
  await pressButton({ page }, t("signIn.sendCode"));
}

export function fillCode({ page, t = translateToEnglish }: UiContext, code: string) {
  return page.getByRole("textbox", { name: t("code.label") }).fill(code);
}

export async function enterEmailedCode({ page, t = translateToEnglish }: UiContext, email: string) {
  await page.getByText(t("code.title")).waitFor();
  await fillCode({ page, t }, await fetchEmailedCode(email));
}
