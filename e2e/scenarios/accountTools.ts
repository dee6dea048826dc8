/** A user's address and phones, and the admins' tools for one account. */
import { createFamily, createHelper } from "../support/api";
import { createHiredPair, endHire } from "../support/hires";
import { closeJobPost, createJobPost, NANNY_POST_FACTS } from "../support/jobPosts";
import { openAccount, openMoreItem, pressButton, pressExactButton } from "../support/navigation";
import { createPair } from "../support/pairs";
import { EMPTY_PAGE, type Scenario, type ScenarioContext } from "../support/scenarios";
import { createEmail, requestChangeCode } from "../support/signIn";

const AS_ADMIN = { role: "admin", user: "admin" } as const;
const AS_MALI = { role: "helper", user: "mali" } as const;
const LONG_EMAIL_PREFIX = "khin.thandar.hlaing.";

const getRowsByTestId = (testId: string) => ({
  getAll: ({ page }: ScenarioContext) => page.getByTestId(testId),
});

async function openSetting(context: ScenarioContext, label: string) {
  await openMoreItem(context, "Settings");
  await pressButton(context, label);
}

async function openAccountRow(context: ScenarioContext, email: string, label: string) {
  await openAccount(context, email);
  await pressButton(context, RegExp(`^${label}`));
}

async function createFamilyWithHires(): Promise<string> {
  const family = await createFamily({ isSubscriber: true });
  for (const name of ["Bua", "Thida", "Dao"]) {
    await endHire(await createHiredPair(await createPair(name, family)));
  }
  await createHiredPair(await createPair("Noi", family));
  return family.me.email!;
}

/** The family has no subscription, so its posts stay off the job board. */
async function createFamilyWithPosts(): Promise<string> {
  const family = await createFamily();
  for (const roleType of ["maid", "both", "nanny"] as const) {
    await closeJobPost(family, await createJobPost(family, { ...NANNY_POST_FACTS, roleType }));
  }
  await createJobPost(family, { ...NANNY_POST_FACTS, description: "We live near the BTS." });
  return family.me.email!;
}

export const accountToolScenarios: Scenario[] = [
  {
    name: "tools-change-email",
    ...AS_MALI,
    open: (context) => openSetting(context, context.t("emailChange.title")),
  },
  {
    name: "tools-change-email-taken",
    role: "helper",
    user: () => createHelper({ isPaused: true }),
    async open(context) {
      await requestChangeCode(context, "emma@example.com");
      await context.page.getByText(context.t("errors.email_taken")).waitFor();
    },
  },
  {
    name: "tools-change-email-code",
    role: "helper",
    user: () => createHelper({ isPaused: true }),
    async open(context) {
      await requestChangeCode(context, LONG_EMAIL_PREFIX + createEmail());
      await context.page.getByText(context.t("code.title")).waitFor();
    },
  },
  {
    name: "tools-devices",
    ...AS_MALI,
    open: (context) => openSetting(context, context.t("devices.title")),
    request: { path: /^\/me\/sessions$/ },
    rows: getRowsByTestId("device"),
  },
  {
    name: "tools-device-sign-out",
    ...AS_MALI,
    async open(context) {
      await openSetting(context, context.t("devices.title"));
      await context.page.getByTestId("device").nth(1).getByRole("button").click();
    },
  },
  {
    name: "tools-users",
    ...AS_ADMIN,
    open: (context) => openMoreItem(context, "Users"),
    request: { path: /^\/admin\/users$/, emptyBody: EMPTY_PAGE },
    rows: { getAll: ({ page }) => page.getByRole("button", { name: "@" }) },
  },
  {
    name: "tools-user-suspended",
    ...AS_ADMIN,
    open: (context) => openAccount(context, "noy@example.com"),
    request: { path: /^\/admin\/users\/[^/]+$/ },
    getMainAction: ({ page, t }) => page.getByRole("button", { name: t("users.reinstate") }),
  },
  {
    name: "tools-user-family",
    ...AS_ADMIN,
    open: (context) => openAccount(context, "emma@example.com"),
    getMainAction: ({ page, t }) => page.getByRole("button", { name: t("moderation.warn.action") }),
  },
  {
    name: "tools-user-history",
    ...AS_ADMIN,
    async open(context) {
      await openAccount(context, "victor@example.com");
      await context.page.getByTestId("audit-entry").nth(2).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "tools-grant",
    ...AS_ADMIN,
    open: (context) => openAccountRow(context, "wei@example.com", context.t("users.grant")),
  },
  ...(["warn", "suspend"] as const).map((sanction) => ({
    name: `tools-${sanction}`,
    ...AS_ADMIN,
    async open(context: ScenarioContext) {
      const { page, t } = context;
      await openAccount(context, "victor@example.com");
      await pressExactButton(context, t(`moderation.${sanction}.action`));
      await page.getByRole("radio").first().click();
    },
  })),
  {
    name: "tools-recovery",
    ...AS_ADMIN,
    open: (context) => openAccountRow(context, "mali@example.com", context.t("recovery.title")),
  },
  {
    name: "tools-recovery-pending",
    ...AS_ADMIN,
    open: (context) => openAccount(context, "nilar@example.com"),
  },
  {
    name: "tools-recovery-cancel",
    ...AS_ADMIN,
    open: (context) => openAccountRow(context, "nilar@example.com", context.t("common.cancel")),
  },
  {
    name: "tools-notes",
    ...AS_ADMIN,
    open: (context) => openAccountRow(context, "victor@example.com", context.t("adminNotes.title")),
    request: { path: /\/notes$/, emptyBody: EMPTY_PAGE },
    rows: getRowsByTestId("admin-note"),
  },
  {
    name: "tools-note-form",
    ...AS_ADMIN,
    async open(context) {
      await openAccountRow(context, "victor@example.com", context.t("adminNotes.title"));
      await pressButton(context, context.t("adminNotes.add"));
    },
  },
  {
    name: "tools-hires",
    ...AS_ADMIN,
    open: async (context) =>
      openAccountRow(context, await createFamilyWithHires(), context.t("users.hires")),
    request: { path: /^\/admin\/users\/[^/]+\/hires$/, emptyBody: EMPTY_PAGE },
    rows: { getAll: ({ page }) => page.getByRole("button", { name: /Bua|Thida|Dao|Noi/ }) },
  },
  {
    name: "tools-job-posts",
    ...AS_ADMIN,
    open: async (context) =>
      openAccountRow(context, await createFamilyWithPosts(), context.t("more.JobPosts")),
    request: { path: /\/job-posts$/, emptyBody: EMPTY_PAGE },
    rows: getRowsByTestId("user-job-post"),
  },
  {
    name: "tools-review-history",
    ...AS_ADMIN,
    open: (context) =>
      openAccountRow(context, "nilar@example.com", context.t("users.reviewHistory")),
    request: { path: /^\/admin\/reviews\/[^/]+$/ },
  },
  {
    name: "tools-audit",
    ...AS_ADMIN,
    open: (context) => openMoreItem(context, "AuditLog"),
    request: { path: /^\/admin\/audit-entries$/, emptyBody: EMPTY_PAGE },
    rows: getRowsByTestId("audit-entry"),
  },
];
