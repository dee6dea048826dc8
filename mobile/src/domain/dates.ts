import { DateTime } from "luxon";

// The zone is a fixed offset, since named zones are unreliable on some iPhones. Thailand has no
// summer time.
const BANGKOK_OPTIONS = { zone: "UTC+7", locale: "en-US" };

export const BUDDHIST_ERA_OFFSET_YEARS = 543;

/** Parses an ISO date or timestamp as Bangkok time. */
export function parseBangkokTime(isoText: string): DateTime<true> {
  const time = DateTime.fromISO(isoText, BANGKOK_OPTIONS);
  if (!time.isValid) throw new Error(`isoText=${isoText} is not an ISO date or timestamp`);
  return time;
}

export function getBangkokNow(): DateTime<true> {
  return parseBangkokTime(new Date().toISOString());
}

/** Returns today's Bangkok date as YYYY-MM-DD. */
export function getBangkokToday(): string {
  return getBangkokNow().toISODate();
}

export function addDays(isoDate: string, dayCount: number): string {
  return parseBangkokTime(isoDate).plus({ days: dayCount }).toISODate();
}

/** Whether the phone's clock shows Bangkok time at `timestamp`. */
export function isPhoneOnBangkokTime(timestamp: string): boolean {
  return DateTime.fromISO(timestamp).offset === parseBangkokTime(timestamp).offset;
}

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
