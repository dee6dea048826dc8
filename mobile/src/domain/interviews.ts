import { z } from "zod";

import type { Message, Schemas } from "../api/types";
import { addDays, parseBangkokTime } from "./dates";
import { titleField, wageField } from "./fields";

export type Interview = Schemas["InterviewResponse"];
/** "due": scheduled, and from `DUE_LEAD_MINUTES` before its time until it expires. */
type InterviewPhase = Interview["status"] | "due" | "expired" | "finished";

export const INTERVIEW_MODES = ["video", "in_person", "trial_day"] as const;
export const MAX_PROPOSED_TIME_COUNT = 3;
export const DUE_LEAD_MINUTES = 15;
const MAX_LEAD_DAYS = 90;
export const DEFAULT_TRIAL = { trialHours: 8, trialPayThb: "", location: "" };
const DEFAULT_TIME = "10:00";

export function getInterviewPhase(interview: Interview, currentTime: string): InterviewPhase {
  const { status, scheduledAt, expiresAt } = interview;
  if (status === "declined" || status === "cancelled") return status;
  const now = parseBangkokTime(currentTime);
  const hasExpired = parseBangkokTime(expiresAt) <= now;
  if (scheduledAt === null) return hasExpired ? "expired" : "proposed";
  if (hasExpired) return "finished";
  const dueTime = parseBangkokTime(scheduledAt).minus({ minutes: DUE_LEAD_MINUTES });
  return dueTime <= now ? "due" : "scheduled";
}

export function isOpenPhase(phase: InterviewPhase): phase is "proposed" | "scheduled" | "due" {
  return phase === "proposed" || phase === "scheduled" || phase === "due";
}

export function listUpcomingTimes({ proposedTimes }: Interview, currentTime: string): string[] {
  return proposedTimes.filter((time) => parseBangkokTime(time) > parseBangkokTime(currentTime));
}

/** Returns the ids of the last message of each interview, which embeds its latest state. */
export function collectLatestInterviewRowIds(messages: Message[]): Set<string> {
  const entries = messages.flatMap((message) =>
    message.kind === "interview" || message.kind === "interview_answer"
      ? [[message.interview.id, message.id] as const]
      : [],
  );
  return new Set(new Map(entries).values());
}

/** A Bangkok date as YYYY-MM-DD and a time as HH:mm. */
interface TimeSlot {
  date: string;
  time: string;
}

/** Returns the default slot: the day after `date`, at `time`. */
export function buildNextSlot(date: string, time = DEFAULT_TIME): TimeSlot {
  return { date: addDays(date, 1), time };
}

function formatSlotTimestamp({ date, time }: TimeSlot): string {
  return parseBangkokTime(`${date}T${time}`).toISO();
}

function validateSlots(slots: TimeSlot[], context: z.RefinementCtx) {
  const timestamps = slots.map(formatSlotTimestamp);
  timestamps.forEach((timestamp, index) => {
    const addIssue = (message: string) =>
      context.addIssue({ code: "custom", path: [index], message });
    const leadDays = parseBangkokTime(timestamp).diffNow().as("days");
    if (leadDays <= 0) addIssue("validation.interviewTimePast");
    else if (leadDays > MAX_LEAD_DAYS) addIssue("validation.interviewTimeDistant");
    else if (timestamps.indexOf(timestamp) < index) addIssue("validation.interviewTimeRepeated");
  });
}

const slotsField = z
  .array(z.object({ date: z.string(), time: z.string() }))
  .superRefine(validateSlots);

export const interviewFormSchema = z
  .discriminatedUnion("mode", [
    z.object({ mode: z.literal("video"), slots: slotsField }),
    z.object({ mode: z.literal("in_person"), slots: slotsField, location: titleField }),
    z.object({
      mode: z.literal("trial_day"),
      slots: slotsField,
      trialHours: z.number(),
      trialPayThb: wageField,
      location: titleField,
    }),
  ])
  .transform(({ slots, ...values }) => ({
    ...values,
    proposedTimes: slots.map(formatSlotTimestamp),
  }));

export type InterviewFormInput = z.input<typeof interviewFormSchema>;
export type InterviewFormOutput = z.output<typeof interviewFormSchema>;
