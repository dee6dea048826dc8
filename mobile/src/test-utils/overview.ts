import type { Schemas } from "../api/types";

export const EMPTY_WEEK: Omit<Schemas["WeeklyFigures"], "startDate"> = {
  familySignUpCount: 0,
  helperSignUpCount: 0,
  approvalCount: 0,
  medianWaitMinutes: null,
  firstChatCount: 0,
  firstInterviewCount: 0,
  firstHireCount: 0,
  activeHireCount: 0,
  subscriberCount: null,
  lapseCount: null,
  openReportCount: 0,
  unansweredSupportCount: 0,
};
