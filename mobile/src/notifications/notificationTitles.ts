/** The typed task title that a notification quotes. */
import type { InboxNotification } from "../api/notifications";
import type { UserText } from "../domain/translations";

/** The result's `text` is empty if the notification quotes no typed title. */
export function getQuotedTitle({ data }: InboxNotification): UserText {
  const { taskId = "", title = "", templateKey } = data;
  return { source: "task_title", id: taskId, text: taskId && !templateKey ? title : "" };
}

export function replaceQuotedTitle(
  notification: InboxNotification,
  title: string | undefined,
): InboxNotification {
  return title ? { ...notification, data: { ...notification.data, title } } : notification;
}
