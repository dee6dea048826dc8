import type { TFunction } from "i18next";
import { Duration } from "luxon";

import type { CallRecord } from "../../calls/callState";

/** 04:27, or 1:04:27 from one hour on. */
export function formatCallDuration(durationMs: number): string {
  const duration = Duration.fromMillis(Math.max(0, durationMs), { locale: "en-US" });
  return duration.toFormat(duration.as("hours") >= 1 ? "h:mm:ss" : "mm:ss");
}

/** Describes a finished call for its chat row and the chat list, from the side of `userId`. */
export function describeCall(t: TFunction, call: CallRecord, userId: string): string {
  const { answeredAt, connectedAt, endedAt, status, endReason } = call;
  if (connectedAt && endedAt) {
    const seconds = Math.round((Date.parse(endedAt) - Date.parse(connectedAt)) / 1000);
    return seconds < 60
      ? t("calls.rows.seconds", { seconds })
      : t("calls.rows.minutes", { minutes: Math.round(seconds / 60) });
  }
  if (status === "missed" && call.callerId !== userId) return t("calls.outcomes.missed.title");
  if (answeredAt || endReason === "failed") return t("calls.outcomes.notConnected.title");
  if (endReason === "cancelled") return t("calls.rows.cancelled");
  return t(`calls.outcomes.${endReason ?? "unanswered"}.title`);
}
