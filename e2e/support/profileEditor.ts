import type { Page } from "@playwright/test";

import { type EditorStep, FIELD_STEPS } from "../../mobile/src/domain/helperProfile";
import { signInSeededUser } from "./api";
import { expect, type OpenApp, SHARED_LIST_OPTIONS } from "./fixtures";
import { openTab, pressButton, type UiContext } from "./navigation";
import { translateToEnglish } from "./translation";
import { SAMPLE_MEDIA_DIRECTORY, SAMPLE_VIDEO_PATH } from "./videos";

export const SAMPLE_DOCUMENT_PATH = `${SAMPLE_MEDIA_DIRECTORY}/document.jpg`;

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

export async function chooseFromGallery({ page, t = translateToEnglish }: UiContext, file: Upload) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton({ page }, t("capture.gallery"));
  await (await fileChooser).setFiles(file);
}

export async function uploadFromGallery({ page, t = translateToEnglish }: UiContext, file: Upload) {
  await chooseFromGallery({ page, t }, file);
  await page.getByText(t("upload.done"), { exact: true }).waitFor();
}

/** Answers the steps of a new profile up to, but not including, `lastStep`. */
export async function answerSteps(
  context: UiContext,
  lastStep: EditorStep,
  { displayName = "Nok", salaryThb = "15,000", video = SAMPLE_VIDEO_PATH as Upload } = {},
) {
  const { page, t = translateToEnglish } = context;
  const fillText = (text: string) => page.getByRole("textbox").fill(text);
  const answers = {
    displayName: () => fillText(displayName),
    birthYear: () => fillText("๒๕๓๕"),
    async district() {
      await pressButton(context, t("districts.choose"));
      await page.getByRole("dialog").getByRole("radio").first().click();
    },
    roleType: () => page.getByRole("radio").first().click(),
    experienceYears: () => fillText("4"),
    skills: () => page.getByRole("checkbox", { name: t("skills.infant_care") }).click(),
    languages: () => page.getByRole("checkbox", { name: t("languages.en"), exact: true }).check(),
    salaryThb: () => fillText(salaryThb),
    liveIn: () => page.getByRole("radio").last().click(),
    video: () => uploadFromGallery(context, video),
    document: () => uploadFromGallery(context, SAMPLE_DOCUMENT_PATH),
    workPermit: () => uploadFromGallery(context, SAMPLE_DOCUMENT_PATH),
  };
  const waitForStep = (step: EditorStep) =>
    page.getByRole("heading", { name: t(`editorSteps.${step}.title`) }).waitFor();

  for (const step of FIELD_STEPS) {
    if (step === lastStep) break;
    await waitForStep(step);
    await answers[step]();
    await pressButton(context, t("common.next"));
  }
  await waitForStep(lastStep);
}

/** Records with the open viewfinder, two seconds past the minimum duration. */
export async function recordVideo({ page, t = translateToEnglish }: UiContext) {
  await pressButton({ page }, t("recorder.start"));
  await page.getByText(/^0:(1[7-9]|[2-5]\d)$/).waitFor({ timeout: 40_000 });
  await pressButton({ page }, t("recorder.stop"));
}

export async function openReview(openApp: OpenApp, helperName: string): Promise<Page> {
  const page = await openApp(await signInSeededUser("admin"), SHARED_LIST_OPTIONS);
  await openTab({ page }, "Reviews");
  await pressButton({ page }, helperName);
  await expect(page.getByRole("heading", { name: helperName })).toBeVisible();
  return page;
}
