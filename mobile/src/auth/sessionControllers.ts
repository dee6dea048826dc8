import { startCalls } from "../calls/startCalls";
import { startNotifications } from "../notifications/startNotifications";
import { startTaskReminders } from "../notifications/taskReminders";
import { persistFeedSettings } from "../offline/feedSettings";
import { startOutbox } from "../offline/outbox";
import { persistProfileDraft } from "../offline/profileDraft";
import { startQueryCache } from "../offline/queryCache";
import { startChatSync } from "../realtime/chatSync";
import { startConnection } from "../realtime/connection";
import { startHireSync } from "../realtime/hireSync";
import { startHouseholdSync } from "../realtime/householdSync";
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
  startVisibilitySync,
  startOutbox,
  startCalls,
  startNotifications,
  startTaskReminders,
  startConnection,
];
