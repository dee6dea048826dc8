import { addDays, getBangkokToday } from "./dates";

// This lead time matches that of the server's reminder.
const EXPIRY_WARNING_DAYS = 30;

/** `expiresOn` is the permit's last valid day. */
export function getPermitStatus(expiresOn: string): "valid" | "expiring" | "expired" {
  const today = getBangkokToday();
  if (expiresOn < today) return "expired";
  return expiresOn <= addDays(today, EXPIRY_WARNING_DAYS) ? "expiring" : "valid";
}
