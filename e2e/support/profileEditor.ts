import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";

import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { FIELD_STEPS, type EditorStep } from "../../mobile/src/domain/helperProfile";
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./environment";
import { expect, type OpenApp, signInSeededUser } from "./fixtures";
import { pressButton } from "./scenarios";

const SAMPLE_DIRECTORY = `${ROOT_DIRECTORY}/backend/dev/sample_media/rendered/09`;
export const SAMPLE_VIDEO_PATH = `${SAMPLE_DIRECTORY}/720p.mp4`;
export const SAMPLE_DOCUMENT_PATH = `${SAMPLE_DIRECTORY}/document.jpg`;
export const CONVERSION_TIMEOUT_MS = 90_000;

// The display matrix of a rotation by 90 degrees, in 16.16 and 2.30 fixed point.
const ROTATION_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0, 0, 0, 0x40000000];
const TRACK_HEADER_MATRIX_OFFSET = 44;

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

interface EditorContext {
  page: Page;
  t: TFunction;
}

/** A 30 s MP4 as a phone writes it: sideways frames, a rotation of 90 degrees and a GPS tag. */
export function createPhoneVideo(): Upload {
  const path = `${OUTPUT_DIRECTORY}/phone-video-${process.pid}.mp4`;
  const options =
    "-f lavfi -i sine -t 30 -r 5 -vf transpose=2 -preset ultrafast -movflags +faststart " +
    "-metadata location=+13.7317+100.5842/";
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const input = ["-stream_loop", "1", "-i", SAMPLE_VIDEO_PATH];
  execFileSync("ffmpeg", ["-y", "-v", "error", ...input, ...options.split(" "), path]);

  // ffmpeg's option for the rotation differs between its versions.
  const buffer = readFileSync(path);
  const matrixOffset = buffer.indexOf("tkhd") + TRACK_HEADER_MATRIX_OFFSET;
  ROTATION_MATRIX.forEach((value, index) => buffer.writeInt32BE(value, matrixOffset + 4 * index));
  return { name: "introduction.mp4", mimeType: "video/mp4", buffer };
}

export async function chooseFromGallery({ page, t }: EditorContext, file: Upload) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton({ page }, t("capture.gallery"));
  await (await fileChooser).setFiles(file);
}

export async function uploadFromGallery(context: EditorContext, file: Upload) {
  await chooseFromGallery(context, file);
  await context.page.getByText(context.t("upload.done"), { exact: true }).waitFor();
}

/** Answers the steps of a new profile up to, but not including, `lastStep`. */
export async function answerSteps(
  context: EditorContext,
  lastStep: EditorStep,
  { displayName = "Nok", salaryThb = "15,000", video = SAMPLE_VIDEO_PATH as Upload } = {},
) {
  const { page, t } = context;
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

export async function openReview(openApp: OpenApp, helperName: string): Promise<Page> {
  const page = await openApp(await signInSeededUser("admin"));
  await pressButton({ page }, helperName);
  await expect(page.getByRole("heading", { name: helperName })).toBeVisible();
  return page;
}
