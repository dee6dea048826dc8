/** Words a day log's entries from their keys. */
import type { TFunction } from "i18next";

import {
  countNapMinutes,
  getMealName,
  isRunningNap,
  type LogEntry,
  type LogTotals,
  parseLogTotals,
  TOTALED_KINDS,
} from "../domain/dayLogs";
import { formatDateTime } from "./dates";

const SEPARATOR = " · ";

function formatDuration(t: TFunction, minuteCount: number): string {
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  if (hours === 0) return t("log.duration.minutes", { minutes });
  return t(minutes === 0 ? "log.duration.hours" : "log.duration.both", { hours, minutes });
}

export function formatLogEntry(t: TFunction, entry: LogEntry, now: string): string {
  const { kind, detail, occurredAt, endedAt } = entry;
  if (kind === "nap") {
    const duration = formatDuration(t, countNapMinutes(entry, now));
    if (isRunningNap(entry, now)) return [t("log.asleep"), duration].join(SEPARATOR);
    return [t("log.kinds.nap"), endedAt ? duration : t("log.noEndTime")].join(SEPARATOR);
  }
  if (detail === "milk") return t("log.details.milk");
  const name = kind === "meal" ? t(`log.meals.${getMealName(occurredAt)}`) : t(`log.kinds.${kind}`);
  return detail ? [name, t(`log.details.${detail}`)].join(SEPARATOR) : name;
}

/** Lists the totals above zero, each with its kind's name. */
export function listTotals(t: TFunction, totals: LogTotals) {
  return TOTALED_KINDS.flatMap((kind) => {
    const total = totals[kind];
    if (!total) return [];
    const value = kind === "nap" ? formatDuration(t, total) : String(total);
    return [{ kind, value, label: t("log.total", { kind: t(`log.kinds.${kind}`), value }) }];
  });
}

export function formatLogNotification(
  t: TFunction,
  kind: "log_medicine" | "log_summary",
  { occurredAt, totals = "" }: Record<string, string>,
): string {
  const time = occurredAt ? formatDateTime(t, occurredAt) : "";
  const totalLabels = listTotals(t, parseLogTotals(totals)).map(({ label }) => label);
  return [t(`notifications.bodies.${kind}`, { time }), ...totalLabels].join(SEPARATOR);
}
