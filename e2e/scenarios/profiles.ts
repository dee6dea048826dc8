import type { EditorStep, FieldStep } from "../../mobile/src/domain/helperProfile";
import { createHelper } from "../support/fixtures";
import { answerSteps, chooseFromGallery, SAMPLE_VIDEO_PATH } from "../support/profileEditor";
import {
  EMPTY_PAGE,
  openTab,
  pressButton,
  type Scenario,
  type ScenarioContext,
} from "../support/scenarios";

type Action = (context: ScenarioContext) => Promise<unknown>;

const OWN_PROFILE_REQUEST = { path: /^\/me\/helper-profile$/ };
const createNewHelper = () => createHelper({ verifyStatus: "draft" });

function createEditorScenario(name: string, step: EditorStep, action?: Action): Scenario {
  return {
    name: `editor-${name}`,
    user: createNewHelper,
    role: "helper",
    async open(context) {
      await answerSteps(context, step);
      await action?.(context);
    },
  };
}

async function openEditor(context: ScenarioContext) {
  await openTab(context, "Profile");
  await pressButton(context, context.t("editor.editTitle"));
}

/** Edits a step of an approved profile. Nothing is submitted, so the seeded profile stays. */
function createRevisionScenario(name: string, step: FieldStep, action: Action): Scenario {
  return {
    name: `editor-${name}`,
    user: "mali",
    role: "helper",
    async open(context) {
      await openEditor(context);
      await pressButton(context, context.t(`editorSteps.${step}.label`));
      await action(context);
    },
  };
}

function createReviewScenario(name: string, action?: Action): Scenario {
  return {
    name,
    user: "admin",
    role: "admin",
    async open(context) {
      await pressButton(context, "Kham");
      await action?.(context);
    },
  };
}

const pressRetake: Action = (context) => pressButton(context, context.t("capture.retake"));
const openDistrictList: Action = (context) => pressButton(context, context.t("districts.choose"));

export const profileScenarios: Scenario[] = [
  {
    ...createEditorScenario("name", "displayName"),
    open: async () => undefined,
    request: OWN_PROFILE_REQUEST,
  },
  createEditorScenario("birth-year", "birthYear", ({ page }) =>
    page.getByRole("textbox").fill("2535"),
  ),
  createEditorScenario("underage", "birthYear", async (context) => {
    await context.page.getByRole("textbox").fill("2020");
    await pressButton(context, context.t("common.next"));
  }),
  createEditorScenario("district", "district"),
  createEditorScenario("district-list", "district", openDistrictList),
  createEditorScenario("district-no-match", "district", async (context) => {
    await openDistrictList(context);
    await context.page.getByLabel(context.t("districts.search")).fill("Chiang Mai");
  }),
  createEditorScenario("role", "roleType"),
  createEditorScenario("experience", "experienceYears"),
  createEditorScenario("skills", "skills"),
  createEditorScenario("languages", "languages"),
  createEditorScenario("salary", "salaryThb"),
  createEditorScenario("live-in", "liveIn"),
  createEditorScenario("video", "video"),
  createEditorScenario("document", "document"),
  createEditorScenario("summary", "summary"),
  createRevisionScenario("uploading", "video", async (context) => {
    await context.page.route("**/me/videos/*", () => undefined);
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
  }),
  createRevisionScenario("upload-failed", "video", async (context) => {
    await context.page.route("**/me/videos/*", (route) => route.abort());
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
  }),
  createRevisionScenario("recorder", "video", async (context) => {
    await pressRetake(context);
    await pressButton(context, context.t("recorder.start"));
  }),
  {
    ...createRevisionScenario("camera-permission", "video", pressRetake),
    options: { preparePage: (page) => page.context().clearPermissions() },
  },
  {
    ...createRevisionScenario("camera-denied", "document", pressRetake),
    options: { permissions: ["notifications"] },
  },
  createRevisionScenario("review-again", "displayName", async (context) => {
    await context.page.getByRole("textbox").fill("Malee");
    await pressButton(context, context.t("common.done"));
    await pressButton(context, context.t("editor.save"));
  }),
  {
    name: "editor-rejected",
    user: "nilar",
    role: "helper",
    open: (context) => pressButton(context, context.t("verification.resubmit")),
  },
  {
    name: "own-profile-draft",
    user: createNewHelper,
    role: "helper",
    async open(context) {
      await answerSteps(context, "displayName");
      await pressButton(context, context.t("common.back"));
    },
  },
  {
    name: "own-profile-pending",
    user: "kham",
    role: "helper",
    open: (context) => openTab(context, "Profile"),
    request: OWN_PROFILE_REQUEST,
  },
  {
    name: "own-profile-rejected",
    user: "nilar",
    role: "helper",
    open: (context) => openTab(context, "Profile"),
  },
  {
    name: "own-profile-approved",
    user: "mali",
    role: "helper",
    open: (context) => openTab(context, "Profile"),
    request: { path: /^\/me\/profile-preview$/ },
  },
  {
    name: "own-profile-preview",
    user: "kham",
    role: "helper",
    open: (context) => pressButton(context, context.t("ownProfile.preview")),
  },
  {
    name: "review-queue",
    user: "admin",
    role: "admin",
    open: (context) => openTab(context, "Reviews"),
    request: {
      path: /^\/admin\/reviews$/,
      emptyBody: { ...EMPTY_PAGE, pendingCount: 0, oldestSubmittedAt: null },
    },
  },
  { ...createReviewScenario("review-detail"), request: { path: /^\/admin\/reviews\/.+/ } },
  createReviewScenario("review-document", (context) =>
    pressButton(context, context.t("review.enlarge")),
  ),
  createReviewScenario("review-rejection", (context) =>
    pressButton(context, context.t("review.reject")),
  ),
  createReviewScenario("review-reasons", async (context) => {
    await pressButton(context, context.t("review.reject"));
    await pressButton(context, context.t("review.chooseReason"));
  }),
];
