/** The day log's entries, days and totals. The limits are those of the server. */
import type { Schemas } from "../api/types";
import type { LocalAttachment } from "./attachments";
import { parseBangkokTime } from "./dates";

export type LogEntry = Schemas["LogEntryResponse"];
export type LogEntryKind = LogEntry["kind"];
export type LogDetail = NonNullable<LogEntry["detail"]>;
export type LogFields = Pick<
  LogEntry,
  "kind" | "occurredAt" | "endedAt" | "childId" | "detail" | "note"
>;

export type LogWrite = { hireId: string; entryId: string } & (
  | { kind: "logEntry"; fields: LogFields & { version: number } }
  | { kind: "logDeletion" }
  | { kind: "logPhoto"; chatId: string; attachment: LocalAttachment & { kind: "photo" } }
);

/** Minutes for "nap", and a count for any other kind. */
export type LogTotals = Partial<Record<LogEntryKind, number>>;

export const TOTALED_KINDS = ["meal", "nap", "nappy", "medicine", "play", "photo", "note"] as const;
export const SHIFT_KINDS: LogEntryKind[] = ["arrival", "departure"];
export const DETAILS_BY_KIND: Partial<Record<LogEntryKind, LogDetail[]>> = {
  meal: ["ate_all", "ate_some", "ate_nothing", "milk"],
  nappy: ["wet", "dirty", "dry"],
  play: ["outside", "inside", "reading"],
};

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_NAP_MS = DAY_MS;
const MAX_SHIFT_MS = 18 * 60 * MINUTE_MS;
const REPEATED_TAP_INTERVAL_MS = 700;

export function getWeekStart(isoDate: string): string {
  return parseBangkokTime(isoDate).startOf("week").toISODate();
}

export function getLogFields(entry: LogEntry): LogFields {
  const { kind, occurredAt, endedAt, childId, detail, note } = entry;
  return { kind, occurredAt, endedAt, childId, detail, note };
}

export function buildLogFields(
  kind: LogEntryKind,
  occurredAt: string,
  childId: string | null,
): LogFields {
  const isAboutChild = !SHIFT_KINDS.includes(kind);
  return {
    kind,
    occurredAt,
    endedAt: null,
    childId: isAboutChild ? childId : null,
    detail: null,
    note: "",
  };
}

/** Returns the entries in time order, as they will be once the server has all of `writes`. */
export function applyLogWrites(entries: LogEntry[], writes: LogWrite[], authorId: string) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const write of writes) {
    const id = write.entryId;
    if (write.kind === "logDeletion") entriesById.delete(id);
    if (write.kind === "logEntry") {
      const entry = entriesById.get(id) ?? { id, authorId, photo: null, isPhotoDeleted: false };
      entriesById.set(id, { ...entry, ...write.fields, noteTranslations: {} });
    }
  }
  return [...entriesById.values()].sort(
    (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
  );
}

/** A nap without an end counts as running for MAX_NAP_MS, and then has no known duration. */
export function isRunningNap({ kind, occurredAt, endedAt }: LogEntry, now: string): boolean {
  return kind === "nap" && !endedAt && Date.parse(now) - Date.parse(occurredAt) < MAX_NAP_MS;
}

function getTimeRange(entry: LogEntry, now: string) {
  const startMs = Date.parse(entry.occurredAt);
  const endMs = Date.parse(entry.endedAt ?? (isRunningNap(entry, now) ? now : entry.occurredAt));
  return { startMs, endMs: Math.max(startMs, endMs) };
}

export function countNapMinutes(nap: LogEntry, now: string): number {
  const { startMs, endMs } = getTimeRange(nap, now);
  return Math.floor((endMs - startMs) / MINUTE_MS);
}

/** A nap that crosses midnight belongs to both days. */
export function filterDayEntries(entries: LogEntry[], isoDate: string, now: string): LogEntry[] {
  const dayStartMs = parseBangkokTime(isoDate).toMillis();
  return entries.filter((entry) => {
    const { startMs, endMs } = getTimeRange(entry, now);
    return startMs < dayStartMs + DAY_MS && (startMs >= dayStartMs || endMs > dayStartMs);
  });
}

/** Counts only the minutes of a nap that lie in the day. */
export function computeDayTotals(dayEntries: LogEntry[], isoDate: string, now: string): LogTotals {
  const dayStartMs = parseBangkokTime(isoDate).toMillis();
  const totals: LogTotals = {};
  const addToTotal = (kind: LogEntryKind, amount: number) => {
    totals[kind] = (totals[kind] ?? 0) + amount;
  };
  for (const entry of dayEntries) {
    const { startMs, endMs } = getTimeRange(entry, now);
    const durationMs = Math.min(endMs, dayStartMs + DAY_MS) - Math.max(startMs, dayStartMs);
    if (entry.kind === "nap") addToTotal("nap", Math.floor(durationMs / MINUTE_MS));
    else if (entry.kind !== "photo") addToTotal(entry.kind, 1);
    if (entry.photo || (entry.kind === "photo" && !entry.isPhotoDeleted)) addToTotal("photo", 1);
  }
  return totals;
}

/** Parses the totals of a summary notification, such as "meal=2,nap=95". */
export function parseLogTotals(text: string): LogTotals {
  const pairs = text.split(",").map((pair) => pair.split("="));
  return Object.fromEntries(pairs.map(([kind, total]) => [kind, Number(total)]));
}

/** Returns "departure" after an arrival, or after another entry of today without an arrival. */
export function getNextShiftKind(ownEntries: LogEntry[], now: string): "arrival" | "departure" {
  const today = parseBangkokTime(now).toISODate();
  const lastShiftEntry = ownEntries.findLast(({ kind }) => SHIFT_KINDS.includes(kind));
  if (lastShiftEntry?.kind === "arrival") {
    const elapsedMs = Date.parse(now) - Date.parse(lastShiftEntry.occurredAt);
    if (elapsedMs < MAX_SHIFT_MS) return "departure";
  }
  const todayEntries = filterDayEntries(ownEntries, today, now);
  const hasLeft = todayEntries.some(({ kind }) => kind === "departure");
  return todayEntries.length > 0 && !hasLeft ? "departure" : "arrival";
}

/** Whether a tap at `now` follows the one at `previousTime` too closely to be intended. */
export function isRepeatedTap(previousTime: string | undefined, now: string): boolean {
  return Math.abs(Date.parse(now) - Date.parse(previousTime ?? "")) < REPEATED_TAP_INTERVAL_MS;
}

export function getMealName(occurredAt: string): "breakfast" | "lunch" | "dinner" | "snack" {
  const { hour } = parseBangkokTime(occurredAt);
  if (hour >= 5 && hour < 10) return "breakfast";
  if (hour >= 11 && hour < 14) return "lunch";
  return hour >= 17 && hour < 21 ? "dinner" : "snack";
}
