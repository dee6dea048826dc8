import { randomUUID } from "node:crypto";

import { type Account, callApi, createFamily } from "./api";

const SUSPENSION_REPORT_COUNT = 3;

export function reportUser(reporter: Account, target: Account) {
  const report = { id: randomUUID(), reason: "fraud" };
  return callApi(reporter, "POST", `/users/${target.me.id}/reports`, report);
}

export async function suspendByReports(helper: Account) {
  for (let index = 0; index < SUSPENSION_REPORT_COUNT; index++) {
    await reportUser(await createFamily(), helper);
  }
}

export function blockUser(blocker: Account, target: Account) {
  return callApi(blocker, "PUT", `/blocks/${target.me.id}`);
}
