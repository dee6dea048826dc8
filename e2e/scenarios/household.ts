import { callApi } from "../support/api";
import { createHiredPair, fetchFirstHireId } from "../support/hires";
import { addChild, addReference, createRatedPair, createWorkedPair } from "../support/household";
import { filterJobBoard } from "../support/jobPosts";
import {
  getVisibleText,
  openAccount,
  openGuide,
  openHire,
  openTab,
  pressButton,
} from "../support/navigation";
import { EMPTY_PAGE, type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";

async function openMaliProfile(context: ScenarioContext) {
  await openTab(context, "Shortlist");
  await context.page.getByRole("button", { name: /Mali/ }).first().click();
}

async function openAllReferences(context: ScenarioContext) {
  await openMaliProfile(context);
  await pressButton(context, context.t("references.seeAll", { total: 3 }));
}

async function openGuideKinds(context: ScenarioContext) {
  await openGuide(context);
  await pressButton(context, context.t("guide.add"));
}

function scrollToText({ page }: ScenarioContext, text: string) {
  return getVisibleText(page, text).last().scrollIntoViewIfNeeded();
}

const AS_HELPER_WITH_HIDDEN_REFERENCE = signInAs("helper", createWorkedPair, (pair) =>
  addReference(pair.family, pair.hireId, "Wonderful with children."),
);
const AS_RATED_HELPER = signInAs("helper", createRatedPair);

const guideScenarios: Scenario[] = [
  {
    name: "guide-helper",
    role: "helper",
    user: "champa",
    open: openGuide,
    request: { path: /\/guide$/, emptyBody: { entries: [] } },
  },
  {
    name: "guide-helper-contacts",
    role: "helper",
    user: "champa",
    async open(context) {
      await openGuide(context);
      await scrollToText(context, context.t("guide.helperPrivacy"));
    },
  },
  {
    name: "guide-family",
    role: "family",
    user: "emma",
    open: openGuide,
    request: { path: /\/guide$/, emptyBody: { entries: [] } },
    rows: { getAll: ({ page }) => page.getByTestId("guide-row") },
  },
  { name: "guide-add", role: "family", user: "emma", open: openGuideKinds },
  {
    name: "guide-edit-child",
    role: "family",
    user: "emma",
    async open(context) {
      await openGuide(context);
      await pressButton(context, context.t("guide.editEntry", { name: "Isla" }));
    },
  },
  ...(["contact", "note"] as const).map((kind) => ({
    name: `guide-add-${kind}-invalid`,
    role: "family" as const,
    user: "emma",
    async open(context: ScenarioContext) {
      await openGuideKinds(context);
      await pressButton(context, context.t(`guide.${kind}.add`));
      await pressButton(context, context.t("common.save"));
    },
  })),
  {
    name: "guide-closed",
    ...signInAs("helper", createHiredPair, addChild),
    async open(context) {
      await openGuide(context);
      await context.page.getByText("Peanuts", { exact: true }).waitFor();
      const hireId = await fetchFirstHireId(context.account!);
      await callApi(context.account, "POST", `/hires/${hireId}/end`);
      await context.page.getByText(context.t("guide.closedTitle")).waitFor();
    },
  },
];

const referenceScenarios: Scenario[] = [
  {
    name: "references-profile",
    role: "family",
    user: "claire",
    async open(context) {
      await openMaliProfile(context);
      await scrollToText(context, context.t("references.seeAll", { total: 3 }));
    },
  },
  {
    name: "references-all",
    role: "family",
    user: "claire",
    open: openAllReferences,
    // A reference with its reply is as tall as a job card.
    rows: { getAll: ({ page }) => page.getByTestId("reference-row"), minimumCount: 2 },
  },
  {
    name: "references-report",
    role: "family",
    user: "claire",
    async open(context) {
      await openAllReferences(context);
      await pressButton(context, context.t("references.report.reply"));
    },
  },
  {
    name: "references-job-post",
    role: "helper",
    user: "thida",
    async open(context) {
      await filterJobBoard(context, "cleaning");
      await pressButton(context, /Yuki/);
      await context.page.getByText(context.t("references.authorFor.family")).waitFor();
      await scrollToText(context, context.t("jobs.safetyTip"));
    },
  },
  {
    name: "references-waiting",
    ...AS_HELPER_WITH_HIDDEN_REFERENCE,
    open: (context) => openHire(context, "Anna"),
    request: { path: /\/references$/ },
  },
  {
    name: "references-form",
    ...AS_HELPER_WITH_HIDDEN_REFERENCE,
    async open(context) {
      const { page, t } = context;
      await openHire(context, "Anna");
      await pressButton(context, t("references.write"));
      await page.getByRole("radio", { name: t("references.stars", { rating: 4 }) }).click();
    },
  },
  {
    name: "references-preview",
    ...AS_HELPER_WITH_HIDDEN_REFERENCE,
    async open(context) {
      const { page, t } = context;
      await openHire(context, "Anna");
      await pressButton(context, t("references.write"));
      await page.getByRole("radio", { name: t("references.stars", { rating: 4 }) }).click();
      await page.getByLabel(t("references.text")).fill("ใจดีมาก โทร 080-000-0000 ได้ค่ะ");
      await pressButton(context, t("references.submit"));
      await page.getByText(t("references.preview.message")).waitFor();
    },
  },
  {
    name: "references-published",
    ...AS_RATED_HELPER,
    open: (context) => openHire(context, "Anna"),
  },
  {
    name: "references-reply",
    ...AS_RATED_HELPER,
    async open(context) {
      await openHire(context, "Anna");
      await pressButton(context, context.t("references.reply.action"));
    },
  },
  {
    name: "references-admin",
    role: "admin",
    user: "admin",
    async open(context) {
      await openAccount(context, "mali@example.com");
      await pressButton(context, context.t("references.title"));
    },
    request: {
      path: /\/references$/,
      emptyBody: { ...EMPTY_PAGE, totalCount: 0, averageRating: null },
    },
  },
];

export const householdScenarios: Scenario[] = [...guideScenarios, ...referenceScenarios];
