import type { LogEntry } from "../domain/dayLogs";

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: "log-1",
    authorId: "helper-1",
    version: 1,
    kind: "meal",
    occurredAt: "2027-01-11T08:00:00+07:00",
    endedAt: null,
    childId: null,
    detail: null,
    note: "",
    noteTranslations: {},
    photo: null,
    isPhotoDeleted: false,
    ...overrides,
  };
}
