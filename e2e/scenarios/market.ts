import { randomUUID } from "node:crypto";

import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import {
  callApi,
  createFamily,
  createHelper,
  setSubscriptionStatus,
  signInSeededUser,
} from "../support/api";
import { createJobPost, filterJobBoard, NANNY_POST_FACTS } from "../support/jobPosts";
import { openMoreItem, openTab, pressButton } from "../support/navigation";
import {
  EMPTY_PAGE,
  type Scenario,
  type ScenarioContext,
  type ScenarioStep,
} from "../support/scenarios";

const ANSWER_COUNT = 4;

const openJobs: ScenarioStep = (context) => openTab(context, "Jobs");
const openJobPosts: ScenarioStep = (context) => openMoreItem(context, "JobPosts");
const openSubscription: ScenarioStep = (context) => openMoreItem(context, "Subscription");

async function openCheckout(context: ScenarioContext) {
  await openSubscription(context);
  await pressButton(context, context.t("subscription.subscribe"));
}

async function openNewPost(context: ScenarioContext) {
  await openJobPosts(context);
  await pressButton(context, context.t("jobs.create"));
}

async function openBoardFilters(context: ScenarioContext) {
  await openJobs(context);
  await pressButton(context, context.t("common.filters"));
}

const createPaywalledFamily = () => createFamily({ freeViewsUsed: 5 });

function buildCheckoutScenario(name: string, choice: RegExp): Scenario {
  return {
    name: `subscription-${name}`,
    role: "family",
    user: createPaywalledFamily,
    async open(context) {
      await openCheckout(context);
      await pressButton(context, choice);
    },
  };
}

function buildStatusScenario(status: string): Scenario {
  async function createFamilyWithStatus() {
    const family = await createPaywalledFamily();
    await setSubscriptionStatus(family, status);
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
  const endsOn = addDays(getBangkokToday(), 30);
  const admin = await signInSeededUser("admin");
  await callApi(admin, "PUT", `/admin/users/${family.me.id}/subscription`, { endsOn });
  return family;
}

async function createFamilyWithAnswers() {
  const family = await createFamily({ isSubscriber: true });
  const post = await createJobPost(family, NANNY_POST_FACTS);
  for (let index = 0; index < ANSWER_COUNT; index++) {
    const helper = await createHelper();
    const chat = await callApi<{ id: string }>(helper, "POST", "/chats", { jobPostId: post.id });
    await callApi(helper, "POST", "/messages", {
      chatId: chat.id,
      clientId: randomUUID(),
      text: "Hello",
    });
    await callApi(family, "PUT", `/swipes/${helper.me.id}`, { decision: "like" });
  }
  return family;
}

async function createLikedHelper({ hasPost }: { hasPost: boolean }) {
  const helper = await createHelper();
  const family = await createFamily({ isSubscriber: true });
  if (hasPost) await createJobPost(family, NANNY_POST_FACTS);
  await callApi(family, "PUT", `/swipes/${helper.me.id}`, { decision: "like" });
  return helper;
}

async function openLike(context: ScenarioContext) {
  await openMoreItem(context, "Notifications");
  await pressButton(context, context.t("notifications.bodies.liked"));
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
    rows: { getAll: ({ page }) => page.getByTestId("own-job-post"), minimumCount: 2 },
  },
  { name: "job-posts-free-tier", role: "family", user: "claire", open: openJobPosts },
  {
    name: "job-posts-delete",
    role: "family",
    user: "claire",
    async open(context) {
      await openJobPosts(context);
      await pressButton(context, context.t("jobs.delete"));
    },
  },
  {
    name: "job-answers",
    role: "family",
    user: createFamilyWithAnswers,
    async open(context) {
      await openJobPosts(context);
      await pressButton(context, context.t("jobs.answerCount", { count: ANSWER_COUNT }));
    },
    request: { path: /^\/job-posts\/.+\/answers$/, emptyBody: EMPTY_PAGE },
    rows: { getAll: ({ page }) => page.getByTestId("job-answer") },
  },
  {
    name: "shortlist-note",
    role: "family",
    user: createFamilyWithAnswers,
    async open(context) {
      await openTab(context, "Shortlist");
      await pressButton(context, context.t("shortlist.addNote"));
    },
  },
  {
    name: "job-form-child-age",
    role: "family",
    user: "emma",
    async open(context) {
      await openNewPost(context);
      await pressButton(context, context.t("jobs.addChild"));
    },
  },
  { name: "job-form-new", role: "family", user: "emma", open: openNewPost },
  {
    name: "job-form-invalid",
    role: "family",
    user: "emma",
    async open(context) {
      await openNewPost(context);
      await pressButton(context, context.t("jobs.publish"));
    },
  },
  {
    name: "job-form-edit",
    role: "family",
    user: "claire",
    async open(context) {
      await openJobPosts(context);
      await pressButton(context, context.t("common.edit"));
    },
  },

  {
    name: "job-board",
    role: "helper",
    user: "mali",
    open: openJobs,
    request: { path: /^\/job-board$/, emptyBody: EMPTY_PAGE },
    rows: { getAll: ({ page }) => page.getByTestId("board-job-post"), minimumCount: 2 },
  },
  {
    name: "job-board-near-me",
    role: "helper",
    user: "mali",
    async open(context) {
      await openJobs(context);
      await context.page.getByRole("checkbox", { name: context.t("jobs.nearMe") }).click();
    },
  },
  {
    name: "job-like",
    role: "helper",
    user: () => createLikedHelper({ hasPost: true }),
    open: openLike,
  },
  {
    name: "job-like-no-posts",
    role: "helper",
    user: () => createLikedHelper({ hasPost: false }),
    open: openLike,
  },
  { name: "job-board-unapproved", role: "helper", user: "kham", open: openJobs },
  { name: "job-board-filters", role: "helper", user: "mali", open: openBoardFilters },
  {
    name: "job-board-no-match",
    role: "helper",
    user: "mali",
    async open(context) {
      await openBoardFilters(context);
      await context.page.getByRole("checkbox", { name: "฿25,000" }).click();
      await pressButton(context, context.t("jobs.showJobs"));
    },
  },
  {
    name: "job-detail",
    role: "helper",
    user: "thida",
    async open(context) {
      await filterJobBoard(context, "childcare");
      await context.page.getByTestId("board-job-post").filter({ hasText: "Emma ·" }).click();
    },
    request: { path: /^\/job-board\/.+/ },
  },
];
