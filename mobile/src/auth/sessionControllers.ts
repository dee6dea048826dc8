import type { Role } from "../api/types";
import { startCallEffects } from "../calls/callEffects";
import { startCalls } from "../calls/startCalls";
import { startNotifications } from "../notifications/startNotifications";
import { startReminders } from "../notifications/startReminders";
import { startMessageCache } from "../offline/messageCache";
import { startOutbox } from "../offline/outbox";
import { persistUserState } from "../offline/persistState";
import { startQueryCache } from "../offline/queryCache";
import { startChatSync } from "../realtime/chatSync";
import { startConnection } from "../realtime/connection";
import { startHireSync } from "../realtime/hireSync";
import { startHouseholdSync } from "../realtime/householdSync";
import { startInterviewSync } from "../realtime/interviewSync";
import { startVisibilitySync } from "../realtime/visibilitySync";
import type { SessionController } from "./sessionContext";

/** Returns the controllers in their start order: those that restore stored state come first. */
export function listSessionControllers(role: Role): SessionController[] {
  if (role === "admin") return [startQueryCache, startOutbox, startConnection];
  return [
    startQueryCache,
    startMessageCache,
    persistUserState,
    startChatSync,
    startHireSync,
    startHouseholdSync,
    startInterviewSync,
    startVisibilitySync,
    startOutbox,
    startCalls,
    startCallEffects,
    startNotifications,
    startReminders,
    startConnection,
  ];
}
