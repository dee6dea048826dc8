import type { Page } from "@playwright/test";

import { createFamily } from "../support/api";
import { openMoreItem, pressButton } from "../support/navigation";
import type { Scenario, ScenarioContext, ScenarioStep } from "../support/scenarios";
import {
  createEmail,
  enterEmailedCode,
  fillCode,
  openTerms,
  requestCode,
  signUpByApi,
} from "../support/signIn";

const EXPORT_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

function buildGuestScenario(name: string, open: ScenarioStep): Scenario {
  return { name: `account-${name}`, role: "guest", user: null, open };
}

function buildSettingsScenario(
  name: string,
  role: "family" | "helper",
  open?: ScenarioStep,
): Scenario {
  return {
    name: `account-${name}`,
    role,
    user: role === "family" ? "emma" : "mali",
    async open(context) {
      await openMoreItem(context, "Settings");
      await open?.(context);
    },
  };
}

function buildExportScenario(name: string, role: "family" | "helper", status: string | null) {
  const expiresAt = new Date(Date.now() + EXPORT_LIFETIME_MS).toISOString();
  const json = { export: status && { status, sizeBytes: 6_400_000, expiresAt } };
  return buildSettingsScenario(name, role, async (context) => {
    await context.page.route("**/me/export", (route) => route.fulfill({ json }));
    await pressButton(context, context.t("settings.export"));
    await context.page.getByText(context.t("export.private.title")).waitFor();
  });
}

function setRouteError(page: Page, url: string, status: number, code: string, details = {}) {
  const json = { error: { code, message: "", details } };
  return page.route(url, (route) => route.fulfill({ status, json }));
}

/** The server rejects the stored token at launch. */
function buildAuthErrorScenario(
  name: string,
  status: number,
  code: string,
  open?: ScenarioStep,
  details = {},
): Scenario {
  return {
    name: `account-${name}`,
    role: "guest",
    user: createFamily,
    options: {
      preparePage: (page) => setRouteError(page, "**/me", status, code, details),
    },
    open: async (context) => open?.(context),
  };
}

function openSignIn(context: ScenarioContext) {
  return pressButton(context, context.t("welcome.haveAccount"));
}

function openDeletion(context: ScenarioContext) {
  return pressButton(context, context.t("deletion.title"));
}

async function openCode(context: ScenarioContext) {
  const email = createEmail();
  await openSignIn(context);
  await requestCode(context, email);
  return email;
}

export const accountScenarios: Scenario[] = [
  buildGuestScenario("welcome", async () => undefined),
  buildGuestScenario("language", (context) =>
    pressButton(context, context.t("settings.uiLanguage")),
  ),
  buildGuestScenario("chat-language", (context) =>
    pressButton(context, context.t("common.continue")),
  ),
  buildGuestScenario("terms-family", (context) => openTerms(context, "family")),
  buildGuestScenario("terms-helper", (context) => openTerms(context, "helper")),
  buildGuestScenario("email-invalid", async (context) => {
    await openTerms(context, "helper");
    await pressButton(context, context.t("terms.accept"));
    await requestCode(context, "anna@");
  }),
  buildGuestScenario("email-offline", async (context) => {
    await context.page.route("**/auth/email/request", (route) => route.abort());
    await openCode(context);
  }),
  buildGuestScenario("code", async (context) => {
    await openCode(context);
    await fillCode(context, "042");
  }),
  buildGuestScenario("code-wrong", async (context) => {
    await openCode(context);
    await fillCode(context, "042917");
  }),
  buildGuestScenario("code-restored", async (context) => {
    await openCode(context);
    await context.page.getByText(context.t("code.title")).waitFor();
    await context.page.reload();
    await context.page.getByText(context.t("code.title")).waitFor();
  }),
  buildGuestScenario("code-exhausted", async (context) => {
    await setRouteError(context.page, "**/auth/email/verify", 401, "code_attempts_exhausted");
    await openCode(context);
    await fillCode(context, "042917");
  }),
  buildGuestScenario("email-limit", async (context) => {
    const details = { retryAfterSeconds: 3300 };
    await setRouteError(context.page, "**/auth/email/request", 429, "too_many_codes", details);
    await openCode(context);
  }),
  buildGuestScenario("existing", async (context) => {
    const email = String((await createFamily()).me.email);
    await openTerms(context, "helper");
    await pressButton(context, context.t("terms.accept"));
    await requestCode(context, email);
    await enterEmailedCode(context, email);
    await context.page.getByText(context.t("existingAccount.title")).waitFor();
  }),
  buildGuestScenario("not-found", async (context) =>
    enterEmailedCode(context, await openCode(context)),
  ),
  buildAuthErrorScenario("expired", 401, "invalid_token"),
  buildAuthErrorScenario("suspended", 403, "account_suspended"),
  buildAuthErrorScenario("suspended-reason", 403, "account_suspended", undefined, {
    reason: "unsafe_behaviour",
  }),
  buildAuthErrorScenario("deletion-email", 403, "account_suspended", openDeletion),
  buildAuthErrorScenario("deletion-code", 403, "account_suspended", async (context) => {
    await openDeletion(context);
    await requestCode(context, createEmail());
    await fillCode(context, "042917");
  }),
  {
    name: "account-family-setup",
    role: "family",
    user: () => signUpByApi(createEmail(), "family"),
    open: async () => undefined,
  },
  {
    name: "account-family-needs",
    role: "family",
    user: () => signUpByApi(createEmail(), "family"),
    async open(context) {
      const { page, t } = context;
      await page.getByRole("textbox", { name: t("familyProfile.name") }).fill("Anna");
      await pressButton(context, t("common.district"));
      await page.getByRole("radio").first().click();
      await pressButton(context, t("common.continue"));
      await page.getByText(t("familyNeeds.title")).waitFor();
    },
  },
  {
    ...buildSettingsScenario("settings-family", "family"),
    rows: {
      getAll: ({ page }) =>
        page.getByRole("switch").or(page.getByRole("button").filter({ hasText: /\S/ })),
    },
  },
  buildSettingsScenario("settings-helper", "helper", ({ page, t }) =>
    page.getByRole("button", { name: t("legal.contact") }).scrollIntoViewIfNeeded(),
  ),
  buildSettingsScenario("settings-chat-language", "helper", (context) =>
    pressButton(context, context.t("settings.chatLanguage")),
  ),
  buildSettingsScenario("settings-theme", "helper", (context) =>
    pressButton(context, context.t("settings.theme")),
  ),
  buildSettingsScenario("sign-out", "helper", (context) =>
    pressButton(context, context.t("settings.signOut")),
  ),
  buildSettingsScenario("family-profile", "family", (context) =>
    pressButton(context, context.t("familyProfile.title")),
  ),
  buildSettingsScenario("family-profile-failed", "family", async (context) => {
    await context.page.route("**/me/family-profile", (route) => route.abort());
    await pressButton(context, context.t("familyProfile.title"));
    await pressButton(context, context.t("common.save"));
  }),
  buildSettingsScenario("family-profile-name", "family", async (context) => {
    const { page, t } = context;
    await pressButton(context, t("familyProfile.title"));
    await page.getByRole("textbox", { name: t("familyProfile.name") }).fill("Emma 0812345678");
    await pressButton(context, t("common.save"));
    await page.getByText(t("errors.name_has_contact_details")).waitFor();
  }),
  buildExportScenario("export", "helper", null),
  buildExportScenario("export-pending", "family", "pending"),
  buildExportScenario("export-ready", "helper", "ready"),
  buildExportScenario("export-failed", "family", "failed"),
  buildSettingsScenario("deletion", "family", openDeletion),
  buildSettingsScenario("deletion-confirm", "helper", async (context) => {
    await openDeletion(context);
    await context.page.getByText(context.t("deletion.keepCopy")).waitFor();
    await openDeletion(context);
  }),
];
