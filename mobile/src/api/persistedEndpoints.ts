import { agreementsApi } from "./agreements";
import { calendarsApi } from "./calendars";
import { chatsApi } from "./chats";
import { dayLogsApi } from "./dayLogs";
import { guidesApi } from "./guides";
import { helperProfileApi } from "./helperProfile";
import { hiresApi } from "./hires";
import { interviewsApi } from "./interviews";
import { labourLawApi } from "./labourLaw";
import { notificationsApi } from "./notifications";
import { payStatementsApi } from "./payStatements";
import { profileViewsApi } from "./profileViews";
import { shortlistApi } from "./shortlist";
import { supportApi } from "./support";
import { tasksApi } from "./tasks";

/** The queries that are stored on the phone, restored at launch and kept current. */
export const PERSISTED_ENDPOINTS = [
  agreementsApi.endpoints.listAgreements,
  calendarsApi.endpoints.getCurrentCalendar,
  chatsApi.endpoints.listChats,
  dayLogsApi.endpoints.getCurrentLog,
  guidesApi.endpoints.getGuide,
  helperProfileApi.endpoints.getOwnProfile,
  hiresApi.endpoints.getHires,
  interviewsApi.endpoints.getOpenInterviews,
  labourLawApi.endpoints.getLabourLaw,
  notificationsApi.endpoints.getUnreadNotificationCount,
  notificationsApi.endpoints.listNotifications,
  payStatementsApi.endpoints.listPayStatements,
  profileViewsApi.endpoints.getProfilePreview,
  shortlistApi.endpoints.getShortlist,
  supportApi.endpoints.getSupportConversation,
  tasksApi.endpoints.getTasks,
];

const FALLBACK_ENDPOINTS = [
  calendarsApi.endpoints.getHolidays,
  calendarsApi.endpoints.getMonthCalendar,
  profileViewsApi.endpoints.openHelperProfile,
];

/**
 * Whether a query is stored on the phone as a fallback: it is shown if its request cannot reach the
 * server, and is never refetched in the background.
 */
export function isFallbackQuery(endpointName: string): boolean {
  return FALLBACK_ENDPOINTS.some(({ name }) => name === endpointName);
}
