/** Creates guide entries and references through the real API. */
import { randomUUID } from "node:crypto";

import { type Account, callApi } from "./api";
import { createHiredPair, type HiredPair } from "./hires";
import type { Pair } from "./pairs";

export const FAMILY_REFERENCE_TEXT = "เด็ก ๆ รักเธอมาก ตรงเวลาเสมอ";

export function addChild({ family, hireId }: HiredPair) {
  const child = { name: "Leo", ageYears: 6, allergies: "Peanuts" };
  return callApi(family, "PUT", `/hires/${hireId}/guide/children/${randomUUID()}`, child);
}

/** A hire that started 90 days ago, so that both sides can write a reference. */
export async function createWorkedPair(existingPair?: Pair): Promise<HiredPair> {
  const pair = await createHiredPair(existingPair);
  await callApi(null, "POST", `/dev/hires/${pair.hireId}/backdate`, { dayCount: 90 });
  return pair;
}

export function addReference(author: Account, hireId: string, text: string, rating = 5) {
  return callApi(author, "POST", `/hires/${hireId}/references`, { id: randomUUID(), rating, text });
}

/** A hire whose two references are published. */
export async function createRatedPair(existingPair?: Pair): Promise<HiredPair> {
  const pair = await createWorkedPair(existingPair);
  await addReference(pair.family, pair.hireId, FAMILY_REFERENCE_TEXT);
  await addReference(pair.helper, pair.hireId, "จ่ายเงินเดือนตรงเวลาทุกเดือนค่ะ", 4);
  return pair;
}
