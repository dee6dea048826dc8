import { randomUUID } from "node:crypto";

import type { Schemas } from "../../mobile/src/api/types";
import { getBangkokNow } from "../../mobile/src/domain/dates";
import { callApi } from "./api";
import type { Pair } from "./pairs";

type Interview = Schemas["InterviewResponse"];

/** Returns the timestamp of a full Bangkok `hour`, `dayOffset` days from today. */
function buildInterviewTime(dayOffset: number, hour: number): string {
  return getBangkokNow().startOf("day").plus({ days: dayOffset, hours: hour }).toISO();
}

/** The family proposes three times for a video interview, unless `fields` say otherwise. */
export function proposeInterview(pair: Pair, fields: Partial<Schemas["InterviewInput"]> = {}) {
  return callApi<Interview>(pair.family, "POST", `/chats/${pair.chatId}/interviews`, {
    id: randomUUID(),
    mode: "video",
    proposedTimes: [
      buildInterviewTime(1, 10),
      buildInterviewTime(3, 14),
      buildInterviewTime(4, 18),
    ],
    ...fields,
  });
}

/** The helper accepts the first time of the family's proposal. */
export async function scheduleInterview(
  pair: Pair,
  fields: Partial<Schemas["InterviewInput"]> = {},
) {
  const { id, proposedTimes } = await proposeInterview(pair, fields);
  return callApi<Interview>(pair.helper, "POST", `/interviews/${id}/accept`, {
    scheduledAt: proposedTimes[0],
  });
}

/** Schedules a video interview whose call button already shows. */
export function scheduleDueInterview(pair: Pair) {
  return scheduleInterview(pair, {
    proposedTimes: [getBangkokNow().plus({ minutes: 10 }).toISO()],
  });
}
