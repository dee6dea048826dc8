import {
  type EditorStep,
  type FieldStep,
  SUMMARY_STEPS,
} from "../../mobile/src/domain/helperProfile";
import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import { type Account, createHelper, createUniqueName, signInSeededUser } from "../support/api";
import { denyCamera } from "../support/camera";
import { SHARED_LIST_OPTIONS } from "../support/fixtures";
import { openTab, pressButton } from "../support/navigation";
import { answerSteps, chooseFromGallery, recordVideo } from "../support/profileEditor";
import { rejectSubmission, uploadPermit } from "../support/reviews";
import {
  EMPTY_PAGE,
  type Scenario,
  type ScenarioContext,
  type ScenarioStep,
} from "../support/scenarios";
import { SAMPLE_VIDEO_PATH, submitChanges } from "../support/videos";
import { profileExtrasScenarios } from "./profileExtras";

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
function buildProfileChangeScenario(name: string, step: FieldStep, action: ScenarioStep): Scenario {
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
      await openTab(context, "Reviews");
      await pressButton(context, "Kham");
      await action?.(context);
    },
  };
}

/** An approved helper whose new name and work permit wait for review. */
async function createHelperWithPendingChange(displayName = "Malee") {
  const helper = await createHelper({ workPermitExpiresOn: addDays(getBangkokToday(), -9) });
  await submitChanges(helper, { displayName, workPermitId: await uploadPermit(helper) });
  return helper;
}

async function createHelperWithRejectedChange() {
  const helper = await createHelperWithPendingChange();
  await rejectSubmission(helper, "name_mismatch", "Your ID says Mali.");
  return helper;
}

async function createHelperWithFailedCheck(displayName = "Mali") {
  const helper = await createHelper({ displayName, verifyStatus: "pending" });
  await rejectSubmission(helper, "background_check_failed", "The police record lists a theft.");
  return helper;
}

function buildOwnProfileScenario(
  name: string,
  user: () => Promise<Account>,
  action?: ScenarioStep,
): Scenario {
  return {
    name: `own-profile-${name}`,
    user,
    role: "helper",
    async open(context) {
      await openTab(context, "Profile");
      await action?.(context);
    },
  };
}

/** Opens the review of the helper whom `prepare` queues under `displayName`. */
function buildQueuedReviewScenario(
  name: string,
  prepare: (displayName: string) => Promise<unknown>,
): Scenario {
  let displayName = "";
  return {
    name,
    role: "admin",
    options: SHARED_LIST_OPTIONS,
    async user() {
      displayName = createUniqueName("Malee");
      await prepare(displayName);
      return signInSeededUser("admin");
    },
    async open(context) {
      await openTab(context, "Reviews");
      await pressButton(context, displayName);
    },
  };
}

function buildConflictScenario(): Scenario {
  let helper: Account;
  return {
    ...buildProfileChangeScenario("conflict", "salaryThb", async (context) => {
      await context.page.getByRole("textbox").fill("17,000");
      await pressButton(context, context.t("common.done"));
      await submitChanges(helper, { salaryThb: 19_000 });
      await pressButton(context, context.t("editor.save"));
      await context.page.getByText(context.t("editor.conflictTitle")).waitFor();
    }),
    user: async () => (helper = await createHelper()),
  };
}

const pressRetake: ScenarioStep = (context) => pressButton(context, context.t("capture.retake"));
const openDistrictList: ScenarioStep = (context) =>
  pressButton(context, context.t("districts.choose"));

function findSummaryRows({ page, t }: ScenarioContext) {
  const labels = SUMMARY_STEPS.map((step) => t(`editorSteps.${step}.label`));
  return page.getByRole("button", { name: new RegExp(labels.join("|")) });
}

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
  {
    ...buildEditorScenario("district-list", "district", openDistrictList),
    rows: { getAll: ({ page }) => page.getByRole("dialog").getByRole("radio") },
  },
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
  { ...buildEditorScenario("summary", "summary"), rows: { getAll: findSummaryRows } },
  buildProfileChangeScenario("uploading", "video", async (context) => {
    await context.page.route("**/me/videos/*", () => undefined);
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
  }),
  buildProfileChangeScenario("upload-failed", "video", async (context) => {
    await context.page.route("**/me/videos/*", (route) => route.abort());
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
  }),
  buildProfileChangeScenario("recorder", "video", async (context) => {
    await pressRetake(context);
    await pressButton(context, context.t("recorder.start"));
  }),
  buildProfileChangeScenario("playback", "video", async (context) => {
    await pressRetake(context);
    await recordVideo(context);
    await context.page.getByRole("button", { name: context.t("recorder.use") }).waitFor();
  }),
  {
    ...buildProfileChangeScenario("camera-permission", "video", pressRetake),
    options: { preparePage: (page) => page.context().clearPermissions() },
  },
  {
    ...buildProfileChangeScenario("camera-denied", "video", async (context) => {
      await pressRetake(context);
      await pressButton(context, context.t("common.continue"));
      await context.page.getByText(context.t("capturePermission.video.deniedTitle")).waitFor();
    }),
    options: {
      async preparePage(page) {
        await page.context().clearPermissions();
        await denyCamera(page);
      },
    },
  },
  buildProfileChangeScenario("review-again", "displayName", async (context) => {
    await context.page.getByRole("textbox").fill("Malee");
    await pressButton(context, context.t("common.done"));
    await pressButton(context, context.t("editor.save"));
  }),
  buildProfileChangeScenario("work-permit", "workPermit", async () => undefined),
  buildProfileChangeScenario("leave-upload", "video", async (context) => {
    await context.page.route("**/me/videos/*", () => undefined);
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
    await context.page.getByRole("progressbar").waitFor();
    await pressButton(context, context.t("common.back"));
    await pressButton(context, context.t("common.back"));
  }),
  buildProfileChangeScenario("conversion-failed", "video", async (context) => {
    await context.page.route("**/me/videos/*", (route) =>
      route.fulfill({
        json: { status: "failed" },
        headers: { "Access-Control-Allow-Origin": "*" },
      }),
    );
    await chooseFromGallery(context, SAMPLE_VIDEO_PATH);
    await context.page.getByText(context.t("errors.video_conversion_failed")).waitFor();
  }),
  buildConflictScenario(),
  ...profileExtrasScenarios,
  buildOwnProfileScenario("change-pending", () => createHelperWithPendingChange()),
  buildOwnProfileScenario("change-rejected", createHelperWithRejectedChange, (context) =>
    pressButton(context, context.t("revision.details")),
  ),
  buildOwnProfileScenario("check-failed", () => createHelperWithFailedCheck()),
  buildOwnProfileScenario("permit-expiring", () =>
    createHelper({ workPermitExpiresOn: addDays(getBangkokToday(), 20) }),
  ),
  buildQueuedReviewScenario("review-revision", createHelperWithPendingChange),
  buildQueuedReviewScenario("review-history", async (displayName) =>
    submitChanges(await createHelperWithFailedCheck(displayName)),
  ),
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
      emptyBody: {
        ...EMPTY_PAGE,
        pendingCount: 0,
        backgroundCheckCount: 0,
        oldestSubmittedAt: null,
      },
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
