import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Schemas } from "../../mobile/src/api/types";
import { callApi } from "./api";
import { ROOT_DIRECTORY } from "./environment";
import { pressExactButton, type UiContext } from "./navigation";
import type { Pair } from "./pairs";
import { translateToEnglish } from "./translation";

const POSTER_PATH = `${ROOT_DIRECTORY}/backend/dev/sample_media/rendered/03/poster.jpg`;
const MAX_PHOTO_BYTES = 64 * 1024 * 1024;

/** Returns a JPEG of a sample portrait, after ffmpeg's `filters`. */
export function renderPhoto(filters: string): Buffer<ArrayBuffer> {
  const options = ["-v", "error", "-i", POSTER_PATH, "-vf", filters, "-q:v", "2", "-f", "mjpeg"];
  return execFileSync("ffmpeg", [...options, "-"], { maxBuffer: MAX_PHOTO_BYTES });
}

/** The filters of a 12-megapixel photo with a sensor's grain. */
export const CAMERA_FILTERS = "crop=iw:iw*3/4:0:ih/6,scale=4000:3000,noise=alls=12";
export const LANDSCAPE_FILTERS = "crop=iw:iw*3/4:0:ih/6,scale=1280:960";
export const PORTRAIT_FILTERS = "crop=iw:iw*4/3,scale=960:1280";

export function uploadPhoto(pair: Pair, sender: "family" | "helper", photo: Buffer<ArrayBuffer>) {
  const path = `/chats/${pair.chatId}/photos/${randomUUID()}`;
  return callApi<Schemas["PhotoAttachment"]>(pair[sender], "PUT", path, new Blob([photo]));
}

export async function postPhoto(
  pair: Pair,
  sender: "family" | "helper",
  text = "",
  filters = LANDSCAPE_FILTERS,
) {
  const { id: attachmentId } = await uploadPhoto(pair, sender, renderPhoto(filters));
  const body = { chatId: pair.chatId, clientId: randomUUID(), attachmentId, text };
  const path = "/attachment-messages";
  return (await callApi<Schemas["SentMessage"]>(pair[sender], "POST", path, body)).message;
}

/** Opens the open chat's photo sheet, and chooses `files` from the gallery. */
export async function choosePhotos({ page, t = translateToEnglish }: UiContext, files: Buffer[]) {
  await pressExactButton({ page }, t("photos.title"));
  const fileChooser = page.waitForEvent("filechooser");
  await pressExactButton({ page }, t("capture.gallery"));
  await (
    await fileChooser
  ).setFiles(files.map((buffer) => ({ name: "photo.jpg", mimeType: "image/jpeg", buffer })));
}

/** Returns the decoded width of each image with `testId`, which is 0 until it has loaded. */
export function listImageWidths(page: Page, testId: string): Promise<number[]> {
  return page
    .getByTestId(testId)
    .locator("img")
    .evaluateAll((images: HTMLImageElement[]) => images.map(({ naturalWidth }) => naturalWidth));
}
