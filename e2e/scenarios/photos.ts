import type { Page } from "@playwright/test";

import { callApi, createUniqueName, signInSeededUser } from "../support/api";
import { denyCamera } from "../support/camera";
import { API_URL } from "../support/environment";
import { SHARED_LIST_OPTIONS } from "../support/fixtures";
import { openReports, pressExactButton } from "../support/navigation";
import { createEmptyPair, type Pair, postMessage } from "../support/pairs";
import {
  choosePhotos,
  LANDSCAPE_FILTERS,
  PORTRAIT_FILTERS,
  postPhoto,
  renderPhoto,
} from "../support/photos";
import { reportUser } from "../support/reports";
import { openPairChat, type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";

const REPORTED_NAME = createUniqueName("Dao");

async function postLunchPhoto(pair: Pair) {
  await postMessage(pair, "helper", "สวัสดีค่ะ");
  await postMessage(pair, "family", "Did Leo eat his lunch?");
  await postPhoto(pair, "helper", "กินหมดเลยค่ะ");
}

async function postAndDeletePhoto(pair: Pair) {
  const { id } = await postPhoto(pair, "helper");
  await callApi(pair.helper, "DELETE", `/messages/${id}/attachment`);
  await postPhoto(pair, "helper", "", PORTRAIT_FILTERS);
}

async function chooseTwoPhotos(context: ScenarioContext) {
  await openPairChat(context);
  await choosePhotos(context, [renderPhoto(LANDSCAPE_FILTERS), renderPhoto(PORTRAIT_FILTERS)]);
  await context.page.getByLabel(context.t("photos.caption", { number: 2 })).waitFor();
}

function waitForImage({ page }: ScenarioContext, testId: string) {
  return page.getByTestId(testId).locator("img").first().waitFor();
}

/** Refuses the first upload, and stops the second at 40% without a request to wait for. */
async function interruptUploads(page: Page) {
  const error = { code: "daily_limit", message: "", details: {} };
  await page.route(`${API_URL}/chats/*/photos/*`, (route) =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    let uploadCount = 0;
    XMLHttpRequest.prototype.send = function (body) {
      if (!(body instanceof Blob) || ++uploadCount === 1) return send.call(this, body);
      this.upload.dispatchEvent(
        new ProgressEvent("progress", { loaded: Math.round(body.size * 0.4) }),
      );
    };
  });
}

const AS_FAMILY = signInAs("family", createEmptyPair, postLunchPhoto);
const AS_NEW_HELPER = signInAs("helper", createEmptyPair, (pair) =>
  postMessage(pair, "family", "สวัสดีค่ะ"),
);

export const photoScenarios: Scenario[] = [
  {
    name: "photos-received",
    ...AS_FAMILY,
    open: (context) => openPairChat(context).then(() => waitForImage(context, "thumbnail")),
  },
  {
    name: "photos-sent",
    ...signInAs("helper", createEmptyPair, postAndDeletePhoto),
    open: (context) => openPairChat(context).then(() => waitForImage(context, "thumbnail")),
  },
  {
    name: "photos-blurred",
    ...signInAs("family", createEmptyPair, postAndDeletePhoto),
    open: openPairChat,
  },
  {
    name: "photos-failed",
    ...AS_FAMILY,
    options: {
      preparePage: (page) => page.route(`${API_URL}/me/attachments/**`, (route) => route.abort()),
    },
    async open(context) {
      await openPairChat(context);
      await context.page.getByText(context.t("photos.prompts.failed")).waitFor();
    },
  },
  {
    name: "photos-viewer",
    ...AS_FAMILY,
    async open(context) {
      await openPairChat(context);
      await pressExactButton(context, context.t("photos.open"));
      await waitForImage(context, "full-photo");
    },
  },
  { name: "photos-captions", ...AS_NEW_HELPER, open: chooseTwoPhotos },
  {
    name: "photos-empty-file",
    ...AS_NEW_HELPER,
    async open(context) {
      await openPairChat(context);
      await choosePhotos(context, [Buffer.alloc(0)]);
      await context.page.getByText(context.t("errors.photo_empty")).waitFor();
    },
  },
  {
    name: "photos-camera-denied",
    ...AS_NEW_HELPER,
    options: { preparePage: denyCamera },
    async open(context) {
      await openPairChat(context);
      await pressExactButton(context, context.t("photos.title"));
      await pressExactButton(context, context.t("capture.photo"));
      await context.page.getByText(context.t("common.openSettings")).waitFor();
    },
  },
  {
    name: "photos-uploading",
    ...AS_NEW_HELPER,
    options: { preparePage: interruptUploads },
    async open(context) {
      await chooseTwoPhotos(context);
      await pressExactButton(context, context.t("photos.send", { count: 2 }));
      await context.page.getByText(context.t("errors.daily_limit")).waitFor();
    },
  },
  {
    name: "photos-evidence",
    role: "admin",
    options: SHARED_LIST_OPTIONS,
    async user() {
      const pair = await createEmptyPair(REPORTED_NAME);
      await postLunchPhoto(pair);
      await reportUser(pair.family, pair.helper);
      return signInSeededUser("admin");
    },
    async open(context) {
      await openReports(context, REPORTED_NAME);
      await waitForImage(context, "thumbnail");
    },
  },
];
