/** Maps each server event to the cache tags that it outdates. */
import { invalidateTags } from "../api/client";
import { ALL_TAGS, getChatTags, type Tag } from "../api/tags";
import type { Schemas } from "../api/types";
import type { SessionController } from "../auth/sessionContext";

type ServerEvents = Schemas["ServerEvents"];
type EventName = keyof ServerEvents;

const NOTIFICATION_TAGS: Partial<Record<Schemas["NotificationResponse"]["kind"], Tag[]>> = {
  message: ["JobAnswers"],
  helpers_matched: ["Feed", "Recommendations"],
  jobs_matched: ["JobBoard"],
};

/** The server sends a notification once: as `push`, or as `notification.new` if it is silenced. */
function getNotificationTags({ notification }: ServerEvents["notification.new"]): Tag[] {
  return ["Notifications", ...(NOTIFICATION_TAGS[notification.kind] ?? [])];
}

/** An event has null if it outdates no query, or if its controller stores the record it carries. */
const EVENT_TAGS: { [Name in EventName]: ((event: ServerEvents[Name]) => readonly Tag[]) | null } =
  {
    "call.accept": null,
    "call.end": null,
    "call.invite": null,
    "call.signal": null,
    "chat.updated": ({ chatId }) => getChatTags(chatId),
    "guide.updated": ({ hireId }) => [{ type: "Guide", id: hireId }],
    "helper.updated": ({ helperId }) => [
      { type: "Helper", id: helperId },
      { type: "HelperCard", id: helperId },
    ],
    "hire.updated": ({ hireId }) => [
      "Hires",
      { type: "Calendar", id: hireId },
      { type: "PayStatements", id: hireId },
      { type: "Tasks", id: hireId },
      { type: "Guide", id: hireId },
      { type: "DayLog", id: hireId },
      { type: "HireReferences", id: hireId },
    ],
    "interview.updated": () => ["Interviews"],
    // dayLogSync.ts invalidates the log.
    "log.updated": null,
    "me.updated": () => ["Me"],
    "message.new": null,
    "notification.new": getNotificationTags,
    "notification.read": () => ["Notifications"],
    "offer.updated": null,
    push: getNotificationTags,
    read: null,
    "reference.updated": ({ hireId }) => ["References", { type: "HireReferences", id: hireId }],
    "task.updated": null,
    // Any query may show or omit the other user.
    "visibility.updated": () => ALL_TAGS,
  };

export const startEventInvalidation: SessionController = ({ store, adapters: { socket } }) => {
  function subscribeToEvent<Name extends EventName>(eventName: Name) {
    const getTags = EVENT_TAGS[eventName];
    return socket.subscribe(eventName, (event) => {
      if (getTags) store.dispatch(invalidateTags(getTags(event)));
    });
  }

  return (Object.keys(EVENT_TAGS) as EventName[]).map(subscribeToEvent);
};
