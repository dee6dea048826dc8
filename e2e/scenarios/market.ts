import { callApi, createFamily, signInSeededUser } from "../support/fixtures";
import { filterJobBoard } from "../support/jobPosts";
import {
  EMPTY_PAGE,
  openTab,
  pressButton,
  type Scenario,
  type ScenarioContext,
} from "../support/scenarios";

type Step = (context: ScenarioContext) => Promise<unknown>;

function chainSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const step of steps) await step(context);
  };
}

function createPressStep(getLabel: (t: ScenarioContext["t"]) => string | RegExp): Step {
  return (context) => pressButton(context, getLabel(context.t));
}

const openMore: Step = (context) => openTab(context, "More");
const openJobs: Step = (context) => openTab(context, "Jobs");
const openSubscription = chainSteps(
  openMore,
  createPressStep((t) => t("more.Subscription")),
);
const openCheckout = chainSteps(
  openSubscription,
  createPressStep((t) => t("subscription.subscribe")),
);
const openJobPosts = chainSteps(
  openMore,
  createPressStep((t) => t("more.JobPosts")),
);
const openNewPost = chainSteps(
  openJobPosts,
  createPressStep((t) => t("jobs.create")),
);
const openBoardFilters = chainSteps(
  openJobs,
  createPressStep((t) => t("common.filters")),
);

const createPaywalledFamily = () => createFamily({ freeViewsUsed: 5 });

function buildCheckoutScenario(name: string, choice: RegExp): Scenario {
  const open = chainSteps(
    openCheckout,
    createPressStep(() => choice),
  );
  return { name: `subscription-${name}`, role: "family", user: createPaywalledFamily, open };
}

function buildStatusScenario(status: string): Scenario {
  async function createFamilyWithStatus() {
    const family = await createPaywalledFamily();
    await callApi(family, "PUT", "/subscription", {
      receipt: `test-receipt:${status}:${family.me.id}`,
    });
    return family;
  }
  return {
    name: `subscription-${status}`,
    role: "family",
    user: createFamilyWithStatus,
    open: openSubscription,
  };
}

async function createFamilyWithGrant() {
  const family = await createFamily();
  const endsOn = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
  const admin = await signInSeededUser("admin");
  await callApi(admin, "PUT", `/admin/users/${family.me.id}/subscription`, { endsOn });
  return family;
}

export const marketScenarios: Scenario[] = [
  { name: "subscription-paywall", role: "family", user: "wei", open: openSubscription },
  { name: "subscription-free-tier", role: "family", user: "claire", open: openSubscription },
  {
    name: "subscription-active",
    role: "family",
    user: "emma",
    open: openSubscription,
    request: { path: /^\/subscription$/ },
  },
  ...["past_due", "cancelled", "none"].map(buildStatusScenario),
  {
    name: "subscription-grant",
    role: "family",
    user: createFamilyWithGrant,
    open: openSubscription,
  },
  { name: "subscription-checkout", role: "family", user: "wei", open: openCheckout },
  buildCheckoutScenario("refusal", /^Refusal/),
  buildCheckoutScenario("outage", /^Outage/),
  buildCheckoutScenario("no-vendor", /^No vendor/),

  {
    name: "job-posts",
    role: "family",
    user: "emma",
    open: openJobPosts,
    request: { path: /^\/job-posts$/, emptyBody: EMPTY_PAGE },
  },
  { name: "job-posts-free-tier", role: "family", user: "claire", open: openJobPosts },
  {
    name: "job-posts-delete",
    role: "family",
    user: "claire",
    open: chainSteps(
      openJobPosts,
      createPressStep((t) => t("jobs.delete")),
    ),
  },
  { name: "job-form-new", role: "family", user: "emma", open: openNewPost },
  {
    name: "job-form-invalid",
    role: "family",
    user: "emma",
    open: chainSteps(
      openNewPost,
      createPressStep((t) => t("jobs.publish")),
    ),
  },
  {
    name: "job-form-edit",
    role: "family",
    user: "claire",
    open: chainSteps(
      openJobPosts,
      createPressStep((t) => t("common.edit")),
    ),
  },

  {
    name: "job-board",
    role: "helper",
    user: "mali",
    open: openJobs,
    request: { path: /^\/job-board$/, emptyBody: EMPTY_PAGE },
  },
  { name: "job-board-unapproved", role: "helper", user: "kham", open: openJobs },
  { name: "job-board-filters", role: "helper", user: "mali", open: openBoardFilters },
  {
    name: "job-board-no-match",
    role: "helper",
    user: "mali",
    open: chainSteps(
      openBoardFilters,
      ({ page }) => page.getByRole("checkbox", { name: "฿25,000" }).click(),
      createPressStep((t) => t("jobs.showJobs")),
    ),
  },
  {
    name: "job-detail",
    role: "helper",
    user: "thida",
    open: chainSteps(
      (context) => filterJobBoard(context, "childcare"),
      createPressStep(() => /^Nanny for two young children/),
    ),
    request: { path: /^\/job-board\/.+/ },
  },
];
