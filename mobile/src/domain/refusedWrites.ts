/** The same write gets these errors again, whatever the user or the other user does meanwhile. */
const PERMANENT_ERROR_CODES = new Set([
  "attachment_missing",
  "client_id_reused",
  "hire_ended",
  "invalid_input",
  "log_entry_changed",
  "log_time_invalid",
  "payload_too_large",
  "photo_empty",
  "photo_too_large",
  "photo_unreadable",
  "tick_date_out_of_range",
  "voice_empty",
  "voice_too_large",
  "voice_too_long",
  "voice_too_short",
  "voice_unreadable",
]);

/** Whether a retry of an outbox write that failed with `errorCode` cannot succeed. */
export function isPermanentRefusal(errorCode: string | null): boolean {
  return errorCode !== null && PERMANENT_ERROR_CODES.has(errorCode);
}
