import { startCalls } from "../calls/startCalls";
import { startNotifications } from "../notifications/startNotifications";
import { startReminders } from "../notifications/startReminders";
import { persistFeedSettings } from "../offline/feedSettings";
import { startOutbox } from "../offline/outbox";
import { persistProfileDraft } from "../offline/profileDraft";
import { startQueryCache } from "../offline/queryCache";
import { startChatSync } from "../realtime/chatSync";
import { startConnection } from "../realtime/connection";
import { startHireSync } from "../realtime/hireSync";
import { startHouseholdSync } from "../realtime/householdSync";
import { startInterviewSync } from "../realtime/interviewSync";
import { startVisibilitySync } from "../realtime/visibilitySync";
import type { SessionController } from "./sessionContext";

/** Started in this order. The socket connects after the last one, so none misses an event. */
export const SESSION_CONTROLLERS: SessionController[] = [
  startQueryCache,
  persistFeedSettings,
  persistProfileDraft,
  startChatSync,
  startHireSync,
  startHouseholdSync,
  startInterviewSync,
  startVisibilitySync,
  startOutbox,
  startCalls,
  startNotifications,
  startReminders,
  startConnection,
];
