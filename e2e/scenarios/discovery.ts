import { callApi, createFamily, createHelper } from "../support/api";
import { getVisibleText, openTab, pressButton, pressExactButton } from "../support/navigation";
import { suspendByReports } from "../support/reports";
import { EMPTY_PAGE, type Scenario, type ScenarioContext } from "../support/scenarios";

const dismissHint = (context: ScenarioContext) =>
  pressButton(context, context.t("feed.hintDismiss"));

async function openFilters(context: ScenarioContext) {
  await openTab(context, "Discover");
  await pressExactButton(context, context.t("common.filters"));
}

async function openFeedOptions(context: ScenarioContext) {
  await dismissHint(context);
  await pressButton(context, context.t("feed.options"));
}

async function openTopTen({ page, t }: ScenarioContext) {
  await openTab({ page, t }, "Discover");
  await page.getByRole("radio", { name: t("feed.topTen") }).click();
}

async function applySalaryFilter(context: ScenarioContext, salaryMin: string, salaryMax: string) {
  const { page, t } = context;
  await openFilters(context);
  await page.getByRole("radio", { name: t("roleTypes.nanny"), exact: true }).click();
  await page.getByLabel(t("jobs.salaryMin")).fill(salaryMin);
  await page.getByLabel(t("jobs.salaryMax")).fill(salaryMax);
  await pressButton(context, t("feedFilters.apply"));
}

/** Opens a profile that the seeded family has already viewed. */
async function openShortlistedProfile(context: ScenarioContext) {
  await openTab(context, "Shortlist");
  await context.page.getByTestId("shortlist-card").first().getByRole("button").first().click();
}

const familyScenarios: Omit<Scenario, "role">[] = [
  {
    name: "feed-hint",
    user: "claire",
    open: async () => undefined,
    request: { path: /^\/feed$/, emptyBody: EMPTY_PAGE },
  },
  { name: "feed-video", user: "claire", open: dismissHint },
  {
    name: "feed-video-failed",
    user: "claire",
    options: { preparePage: (page) => page.route(/\/720p\?/, (route) => route.abort()) },
    open: dismissHint,
  },
  { name: "feed-options", user: "claire", open: openFeedOptions },
  {
    name: "feed-paused",
    user: "claire",
    async open(context) {
      await openFeedOptions(context);
      await pressButton(context, context.t("video.pause"));
    },
  },
  { name: "feed-paywalled", user: "wei", open: dismissHint },
  { name: "feed-filters", user: "emma", open: openFilters },
  {
    name: "feed-filters-invalid",
    user: "emma",
    open: (context) => applySalaryFilter(context, "20000", "15000"),
  },
  {
    name: "feed-no-match",
    user: "emma",
    open: (context) => applySalaryFilter(context, "900000", "950000"),
  },
  {
    name: "feed-top-ten",
    user: "claire",
    open: openTopTen,
    request: { path: /^\/recommendations$/, emptyBody: { items: [], referencePost: null } },
    rows: { getAll: ({ page }) => page.getByTestId("recommendation") },
  },
  {
    name: "feed-top-ten-no-match",
    user: "emma",
    async open(context) {
      await openTopTen(context);
      await applySalaryFilter(context, "900000", "950000");
    },
  },
  { name: "feed-top-ten-paywalled", user: "wei", open: openTopTen },
  {
    name: "feed-profile-detail",
    user: "claire",
    open: openShortlistedProfile,
    request: { path: /^\/profile-views\// },
  },
  {
    name: "feed-profile-detail-saved",
    user: "emma",
    async open(context) {
      const { page, t } = context;
      await openShortlistedProfile(context);
      await page.getByRole("heading", { name: t("helperProfile.languages") }).waitFor();
      await page.context().setOffline(true);
      await getVisibleText(page, t("states.offlineTitle")).last().waitFor();
    },
  },
  {
    name: "feed-profile-detail-scrolled",
    user: "emma",
    async open(context) {
      await openShortlistedProfile(context);
      const heading = context.page.getByRole("heading", {
        name: context.t("helperProfile.languages"),
      });
      await heading.evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: "feed-profile-suspended",
    user: () => createFamily({ isSubscriber: true }),
    async open(context) {
      const { page, account } = context;
      const helper = await createHelper();
      await callApi(account, "PUT", `/swipes/${helper.me.id}`, { decision: "like" });
      // The suspension falls between the tap and its request, while the card is still listed.
      await page.route(
        /\/profile-views\//,
        async (route) => {
          await suspendByReports(helper);
          await route.fallback();
        },
        { times: 1 },
      );
      await openShortlistedProfile(context);
      await page.getByRole("button", { name: context.t("states.goBack") }).waitFor();
    },
  },
  {
    name: "feed-shortlist",
    user: "emma",
    open: (context) => openTab(context, "Shortlist"),
    request: { path: /^\/shortlist$/, emptyBody: { ...EMPTY_PAGE, totalCount: 0 } },
    rows: { getAll: ({ page }) => page.getByTestId("shortlist-card") },
  },
  {
    name: "feed-shortlist-remove",
    user: "wei",
    async open(context) {
      await openTab(context, "Shortlist");
      await pressExactButton(context, context.t("shortlist.removeHelper", { name: "Dao" }));
    },
  },
];

export const discoveryScenarios: Scenario[] = familyScenarios.map((scenario) => ({
  ...scenario,
  role: "family",
  options: { feedSettings: {}, ...scenario.options },
}));
