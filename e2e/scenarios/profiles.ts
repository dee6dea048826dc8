import type { EditorStep, FieldStep } from "../../mobile/src/domain/helperProfile";
import { createHelper } from "../support/api";
import { openTab, pressButton } from "../support/navigation";
import { answerSteps, chooseFromGallery, recordVideo } from "../support/profileEditor";
import {
  EMPTY_PAGE,
  type Scenario,
  type ScenarioContext,
  type ScenarioStep,
} from "../support/scenarios";
import { SAMPLE_VIDEO_PATH } from "../support/videos";

const OWN_PROFILE_REQUEST = { path: /^\/me\/helper-profile$/ };
const createNewHelper = () => createHelper({ verifyStatus: "draft" });

function buildEditorScenario(name: string, step: EditorStep, action?: ScenarioStep): Scenario {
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
function buildRevisionScenario(name: string, step: FieldStep, action: ScenarioStep): Scenario {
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

function buildReviewScenario(name: string, action?: ScenarioStep): Scenario {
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

const pressRetake: ScenarioStep = (context) => pressButton(context, context.t("capture.retake"));
const openDistrictList: ScenarioStep = (context) =>
  pressButton(context, context.t("districts.choose"));

export const profileScenarios: Scenario[] = [
  {
    ...buildEditorScenario("name", "displayName"),
    open: async () => undefined,
    request: OWN_PROFILE_REQUEST,
  },
  buildEditorScenario("birth-year", "birthYear", ({ page }) =>
    page.getByRole("textbox").fill("2535"),
  ),
  buildEditorScenario("underage", "birthYear", async (context) => {
    await context.page.getByRole("textbox").fill("2020");
    await pressButton(context, context.t("common.next"));
  }),
  buildEditorScenario("district", "district"),
  buildEditorScenario("district-list", "district", openDistrictList),
  buildEditorScenario("district-no-match", "district", async (context) => {
    await openDistrictList(context);
    await context.page.getByLabel(context.t("districts.search")).fill("Chiang Mai");
  }),
  buildEditorScenario("role", "roleType"),
  buildEditorScenario("experience", "experienceYears"),
  buildEditorScenario("skills", "skills"),
  buildEditorScenario("languages", "languages"),
  buildEditorScenario("salary", "salaryThb"),
  buildEditorScenario("live-in", "liveIn"),
  buildEditorScenario("video", "video"),
  buildEditorScenario("document", "document"),
  buildEditorScenario("summary", "summary"),
  buildRevisionScenario("uploading", "video", async (context) => {
    await context.page.route("**/me/videos/*", () => undefined);
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
  }),
  buildRevisionScenario("upload-failed", "video", async (context) => {
    await context.page.route("**/me/videos/*", (route) => route.abort());
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
  }),
  buildRevisionScenario("recorder", "video", async (context) => {
    await pressRetake(context);
    await pressButton(context, context.t("recorder.start"));
  }),
  buildRevisionScenario("playback", "video", async (context) => {
    await pressRetake(context);
    await recordVideo(context);
    await context.page.getByRole("button", { name: context.t("recorder.use") }).waitFor();
  }),
  {
    ...buildRevisionScenario("camera-permission", "video", pressRetake),
    options: { preparePage: (page) => page.context().clearPermissions() },
  },
  {
    ...buildRevisionScenario("camera-denied", "document", pressRetake),
    options: { permissions: ["notifications"] },
  },
  buildRevisionScenario("review-again", "displayName", async (context) => {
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
  { ...buildReviewScenario("review-detail"), request: { path: /^\/admin\/reviews\/.+/ } },
  buildReviewScenario("review-document", (context) =>
    pressButton(context, context.t("review.enlarge")),
  ),
  buildReviewScenario("review-rejection", (context) =>
    pressButton(context, context.t("review.reject")),
  ),
  buildReviewScenario("review-reasons", async (context) => {
    await pressButton(context, context.t("review.reject"));
    await pressButton(context, context.t("review.chooseReason"));
  }),
];
