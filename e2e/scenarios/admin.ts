/** The admin's overview, the wait for a background check, full queues and a report's evidence. */
import { getBangkokNow } from "../../mobile/src/domain/dates";
import { EMPTY_WEEK } from "../../mobile/src/test-utils/overview";
import { createFamily, createHelper, createUniqueName, signInSeededUser } from "../support/api";
import { SHARED_LIST_OPTIONS } from "../support/fixtures";
import { sendOffer } from "../support/hires";
import { proposeInterview } from "../support/interviews";
import { openReports, openTab, pressButton } from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";
import { reportUser } from "../support/reports";
import { startBackgroundCheck } from "../support/reviews";
import type { Scenario, ScenarioContext, ScenarioStep } from "../support/scenarios";

const QUEUED_NAMES = ["Lamai", "Hla Hla", "Sida", "Orn"];
const EMPTY_OVERVIEW = {
  computedAt: new Date().toISOString(),
  weeks: Array.from({ length: 12 }, (_, index) => ({
    ...EMPTY_WEEK,
    startDate: getBangkokNow()
      .startOf("week")
      .minus({ weeks: 11 - index })
      .toISODate(),
  })),
  funnel: { signUpCount: 0, chatCount: 0, interviewCount: 0, hireCount: 0 },
  districts: [],
};
const QUEUE_ROWS = {
  getAll: ({ page }: ScenarioContext) => page.getByRole("button").filter({ hasText: "·" }),
};

function buildAdminScenario(
  name: string,
  open: ScenarioStep,
  prepare?: () => Promise<unknown>,
): Scenario {
  return {
    name,
    role: "admin",
    async user() {
      await prepare?.();
      return signInSeededUser("admin");
    },
    open,
  };
}

async function createDeferredHelper(displayName = "Mali") {
  const helper = await createHelper({ displayName, verifyStatus: "pending" });
  await startBackgroundCheck(helper);
  return helper;
}

async function openBackgroundChecks({ page, t }: ScenarioContext) {
  await openTab({ page, t }, "Reviews");
  await page.getByRole("radio", { name: t("reviewQueue.stages.background_check") }).click();
}

function scrollToText({ page }: ScenarioContext, text: string) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

function buildEvidenceScenario(): Scenario {
  const helperName = createUniqueName("Noi");
  async function prepare() {
    const pair = await createEmptyPair(helperName);
    await sendOffer(pair, { notes: "" });
    await proposeInterview(pair);
    await postMessage(pair, "helper", "ขอมัดจำก่อนนะคะ");
    await reportUser(pair.family, pair.helper);
  }
  async function open(context: ScenarioContext) {
    await openReports(context, helperName);
    await pressButton(context, context.t("translation.hidden"));
    await context.page.getByText(/^\[en\]/).waitFor();
  }
  return { ...buildAdminScenario("admin-evidence", open, prepare), options: SHARED_LIST_OPTIONS };
}

export const adminScenarios: Scenario[] = [
  {
    ...buildAdminScenario("admin-overview", (context) => openTab(context, "Overview")),
    request: { path: /^\/admin\/overview$/, emptyBody: EMPTY_OVERVIEW },
  },
  buildAdminScenario("admin-overview-week", async (context) => {
    await pressButton(context, context.t("overview.showPreviousWeek"));
    await scrollToText(context, context.t("overview.earlierWeek"));
  }),
  buildAdminScenario("admin-overview-figure", (context) =>
    pressButton(context, context.t("overview.figures.medianWaitMinutes")),
  ),
  buildAdminScenario("admin-overview-districts", (context) =>
    scrollToText(context, context.t("overview.districts.title")),
  ),
  {
    ...buildAdminScenario("admin-background-checks", openBackgroundChecks, () =>
      Promise.all(QUEUED_NAMES.map((name) => createDeferredHelper(name))),
    ),
    rows: QUEUE_ROWS,
  },
  buildAdminScenario(
    "admin-background-check",
    async (context) => {
      await openBackgroundChecks(context);
      await pressButton(context, "Tukta");
    },
    () => createDeferredHelper("Tukta"),
  ),
  buildAdminScenario("admin-checklist", async (context) => {
    await openTab(context, "Reviews");
    await pressButton(context, "Kham");
    await context.page.getByRole("checkbox").first().click();
    await scrollToText(context, context.t("review.checklist"));
  }),
  {
    name: "own-profile-background-check",
    role: "helper",
    user: () => createDeferredHelper(),
    open: (context) => openTab(context, "Profile"),
  },
  {
    ...buildAdminScenario(
      "admin-report-queue",
      (context) => openTab(context, "Reports"),
      async () => {
        const reporter = await createFamily();
        for (const displayName of QUEUED_NAMES) {
          await reportUser(reporter, await createHelper({ displayName }));
        }
      },
    ),
    rows: QUEUE_ROWS,
  },
  buildEvidenceScenario(),
];
