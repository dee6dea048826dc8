/** Prepares reviews through the real API. */
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import type { RejectionReason } from "../../mobile/src/domain/helperProfile";
import { type Account, callApi, signInSeededUser } from "./api";
import { SAMPLE_DOCUMENT_PATH } from "./profileEditor";
import { fetchOwnProfile } from "./videos";

/** Returns the id of the uploaded document. */
export async function uploadPermit(helper: Account): Promise<string> {
  const documentId = randomUUID();
  const photo = new Blob([readFileSync(SAMPLE_DOCUMENT_PATH)]);
  await callApi(helper, "PUT", `/me/documents/${documentId}`, photo);
  return documentId;
}

export async function rejectSubmission(helper: Account, reason: RejectionReason, note: string) {
  const submissionNumber = (await fetchOwnProfile(helper)).submission?.submissionNumber;
  const path = `/admin/reviews/${helper.me.id}/rejection`;
  await callApi(await signInSeededUser("admin"), "POST", path, { submissionNumber, reason, note });
}

export async function startBackgroundCheck(helper: Account) {
  const path = `/admin/reviews/${helper.me.id}/background-check`;
  await callApi(await signInSeededUser("admin"), "POST", path, {
    submissionNumber: 1,
    isNameMatched: true,
    isIdentityMatched: true,
    isAdult: true,
    isVideoFreeOfContacts: true,
    workPermitExpiresOn: null,
  });
}
