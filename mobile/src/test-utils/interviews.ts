import type { Interview } from "../domain/interviews";
import type { FakeAdapters } from "./fakes";
import { buildPage } from "./hires";
import { buildUserSummary } from "./users";

/** The helper's proposal in "chat-1" of 12 and 13 January 2027, at 10:00 in Bangkok. */
export function buildInterview(overrides: Partial<Interview> = {}): Interview {
  return {
    id: "interview-1",
    chatId: "chat-1",
    proposerId: "helper-1",
    mode: "video",
    proposedTimes: ["2027-01-12T03:00:00Z", "2027-01-13T03:00:00Z"],
    scheduledAt: null,
    status: "proposed",
    expiresAt: "2027-01-13T03:00:00Z",
    trialHours: null,
    trialPayThb: null,
    location: null,
    ...overrides,
  };
}

/** An interview that is scheduled for 13 January 2027 at 10:00 in Bangkok. */
export function buildScheduledInterview(): Interview {
  return buildInterview({
    status: "scheduled",
    scheduledAt: "2027-01-13T03:00:00Z",
    expiresAt: "2027-01-13T04:00:00Z",
  });
}

export function serveOpenInterviews({ server }: FakeAdapters, interviews: Interview[]) {
  const items = interviews.map((interview) => ({ interview, otherUser: buildUserSummary() }));
  server.setHandler("GET /interviews", buildPage(items));
}
