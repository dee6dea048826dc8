import type { Role } from "../api/types";
import { startCallEffects } from "../calls/callEffects";
import { startCalls } from "../calls/startCalls";
import { startNotifications } from "../notifications/startNotifications";
import { startReminders } from "../notifications/startReminders";
import { startSystemNotifications } from "../notifications/systemNotifications";
import { startMessageCache } from "../offline/messageCache";
import { startOutbox } from "../offline/outbox";
import { persistUserState } from "../offline/persistState";
import { startQueryCache } from "../offline/queryCache";
import { startTranslationCache } from "../offline/translationCache";
import { startTranslationQueue } from "../offline/translationQueue";
import { startAccountSync } from "../realtime/accountSync";
import { startChatSync } from "../realtime/chatSync";
import { startConnection } from "../realtime/connection";
import { startDayLogSync } from "../realtime/dayLogSync";
import { startEventInvalidation } from "../realtime/eventTags";
import { startGuideSync } from "../realtime/guideSync";
import { startHireSync } from "../realtime/hireSync";
import { startInterviewSync } from "../realtime/interviewSync";
import { startTaskTranslations } from "../realtime/taskTranslations";
import type { SessionController } from "./sessionContext";

/** Returns the controllers in their start order: those that restore stored state come first. */
export function listSessionControllers(role: Role): SessionController[] {
  // An admin's phone stores drafts and the outbox, but no cache of other users' messages.
  if (role === "admin") {
    return [
      persistUserState,
      startEventInvalidation,
      startChatSync,
      startTranslationQueue,
      startOutbox,
      startConnection,
    ];
  }
  return [
    startQueryCache,
    startMessageCache,
    startTranslationCache,
    persistUserState,
    startEventInvalidation,
    startAccountSync,
    startChatSync,
    startHireSync,
    startTranslationQueue,
    startTaskTranslations,
    startGuideSync,
    startDayLogSync,
    startInterviewSync,
    startOutbox,
    startCalls,
    startCallEffects,
    startNotifications,
    startSystemNotifications,
    startReminders,
    startConnection,
  ];
}
