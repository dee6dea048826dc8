import { randomUUID } from "node:crypto";

import { type Account, callApi, createFamily, signInSeededUser } from "./api";

const SUSPENSION_REPORT_COUNT = 3;

export function reportUser(reporter: Account, target: Account, id = randomUUID()) {
  return callApi(reporter, "POST", `/users/${target.me.id}/reports`, { id, reason: "fraud" });
}

export async function suspendByReports(helper: Account) {
  for (let index = 0; index < SUSPENSION_REPORT_COUNT; index++) {
    await reportUser(await createFamily(), helper);
  }
}

export async function warnUser(target: Account) {
  const lastReportId = randomUUID();
  await reportUser(await createFamily(), target, lastReportId);
  const admin = await signInSeededUser("admin");
  await callApi(admin, "POST", `/admin/users/${target.me.id}/report-decisions`, {
    decision: "warn",
    lastReportId,
  });
}

export function blockUser(blocker: Account, target: Account) {
  return callApi(blocker, "PUT", `/blocks/${target.me.id}`);
}
