/** The form of a day log's entry. Its times are HH:mm in Bangkok. */
import { z } from "zod";

import { parseBangkokTime } from "./dates";
import { buildLogFields, type LogDetail, type LogEntryKind, type LogFields } from "./dayLogs";
import { noteField } from "./fields";

function formatClockTime(timestamp: string): string {
  return parseBangkokTime(timestamp).toFormat("HH:mm");
}

/** Returns `timestamp` with the given time of day. An unchanged time keeps its seconds. */
function replaceClockTime(timestamp: string, clockTime: string): string {
  if (formatClockTime(timestamp) === clockTime) return timestamp;
  const date = parseBangkokTime(timestamp).toISODate();
  return parseBangkokTime(`${date}T${clockTime}`).toUTC().toISO();
}

/** Returns the first moment from `start` on at which the clock shows `clockTime`. */
function resolveEndTime(start: string, clockTime: string): string {
  const end = replaceClockTime(start, clockTime);
  if (Date.parse(end) >= Date.parse(start)) return end;
  return parseBangkokTime(end).plus({ days: 1 }).toUTC().toISO();
}

export function getLogFormValues({ occurredAt, endedAt, ...fields }: LogFields) {
  return {
    ...fields,
    time: formatClockTime(occurredAt),
    endTime: endedAt && formatClockTime(endedAt),
  };
}

type LogFormValues = ReturnType<typeof getLogFormValues>;

/** The entry stays on the date of `initialTime`. */
export function createLogFormSchema(initialTime: string) {
  return z
    .object({
      kind: z.custom<LogEntryKind>(),
      time: z.string(),
      endTime: z.string().nullable(),
      childId: z.string().nullable(),
      detail: z.custom<LogDetail | null>(),
      note: noteField,
    })
    .transform(({ kind, time, endTime, childId, detail, note }, context): LogFields => {
      const addError = (field: keyof LogFormValues, message: string) =>
        context.addIssue({ code: "custom", path: [field], message });
      const occurredAt = replaceClockTime(initialTime, time);
      const endedAt = kind === "nap" && endTime ? resolveEndTime(occurredAt, endTime) : null;
      if (Date.parse(occurredAt) > Date.now()) addError("time", "validation.futureTime");
      if (endedAt && Date.parse(endedAt) > Date.now()) addError("endTime", "validation.futureTime");
      if (kind === "note" && note === "") addError("note", "validation.required");
      return { ...buildLogFields(kind, occurredAt, childId), endedAt, detail, note };
    });
}
