/** Displays each notification once, from a push or a fetch, and dismisses it once it is read. */
import { type InboxNotification, notificationsApi } from "../api/notifications";
import { fetchTranslation } from "../api/translations";
import type { SessionController } from "../auth/sessionContext";
import { findTranslation, needsTranslation } from "../domain/translations";
import { i18n } from "../i18n";
import { persistState } from "../offline/persistState";
import type { AppThunk } from "../store";
import {
  handledNotificationsRead,
  handledNotificationsRestored,
  notificationsHandled,
  selectHandledNotifications,
} from "../store/systemNotificationSlice";
import { describeNotification } from "./describeNotification";
import { getQuotedTitle, replaceQuotedTitle } from "./notificationTitles";

// A backlog, as after a sign-in, must not flood the phone.
const MAX_DISPLAYED_AT_ONCE = 10;

const { fetchUnreadPushes } = notificationsApi.endpoints;

/** Displays `notification` at once, and replaces a quoted title when its translation arrives. */
function displayNotification(
  userId: string,
  notification: InboxNotification,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pushGateway }) => {
    const { session, translation } = getState();
    const language = session.me?.chatLang;
    const title = getQuotedTitle(notification);
    const storedTitle = language && findTranslation(translation.texts, title, language);
    const buildContent = (text?: string) =>
      describeNotification(i18n.t, replaceQuotedTitle(notification, text));

    await pushGateway.send(userId, buildContent(storedTitle));
    if (!language || storedTitle || !needsTranslation(title, language)) return;

    const { data } = await dispatch(fetchTranslation({ ...title, language }));
    const isUnread = selectHandledNotifications(getState()).some(
      ({ id }) => id === notification.id,
    );
    if (!data || data.text === title.text || !isUnread) return;
    await pushGateway.send(userId, { ...buildContent(data.text), isUpdate: true });
  };
}

/** Displays those of `notifications`, which are oldest first, that were not handled before. */
function showNotifications(
  userId: string,
  notifications: InboxNotification[],
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const handledIds = new Set(selectHandledNotifications(getState()).map(({ id }) => id));
    const { visibleChatId } = getState().systemNotifications;
    const newNotifications = notifications.filter(
      ({ id, data }) => !handledIds.has(id) && data.chatId !== visibleChatId,
    );
    dispatch(
      notificationsHandled(
        newNotifications.map((item) => ({
          id: item.id,
          systemId: describeNotification(i18n.t, item).id,
        })),
      ),
    );
    return Promise.all(
      newNotifications
        .slice(-MAX_DISPLAYED_AT_ONCE)
        .map((item) => dispatch(displayNotification(userId, item))),
    );
  };
}

/** Dismisses what the server no longer lists as unread. Resolves with its list, oldest first. */
function dismissReadNotifications(): AppThunk<Promise<InboxNotification[]>> {
  return async (dispatch, getState, { localNotifications }) => {
    // The response cannot list a push that arrives during the request.
    const candidates = selectHandledNotifications(getState());
    const { data } = await dispatch(fetchUnreadPushes.initiate(undefined, { track: false }));
    if (!data) return [];

    const unreadIds = new Set(data.items.map(({ id }) => id));
    const readNotifications = candidates.filter(({ id }) => !unreadIds.has(id));
    dispatch(handledNotificationsRead(readNotifications.map(({ id }) => id)));
    const keptIds = new Set(selectHandledNotifications(getState()).map(({ systemId }) => systemId));
    await Promise.all(
      readNotifications
        .filter(({ systemId }) => !keptIds.has(systemId))
        .map(({ systemId }) => localNotifications.dismiss(systemId)),
    );
    return [...data.items].reverse();
  };
}

/** Displays the unread notifications whose push never arrived. */
export function showMissedNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const unreadNotifications = await dispatch(dismissReadNotifications());
    const userId = getState().session.me?.id;
    if (userId) await dispatch(showNotifications(userId, unreadNotifications));
  };
}

export const startSystemNotifications: SessionController = async (context) => {
  const { store, adapters } = context;

  function dismissIfDisplayed() {
    if (selectHandledNotifications(store.getState()).length === 0) return;
    void store.dispatch(dismissReadNotifications());
  }

  return [
    await persistState(
      context,
      "systemNotifications",
      (state) => state.systemNotifications.stored,
      handledNotificationsRestored,
    ),
    adapters.socket.subscribe("push", ({ userId, notification }) => {
      void store.dispatch(showNotifications(userId, [notification]));
    }),
    adapters.socket.subscribe("notification.read", dismissIfDisplayed),
    // A block or a report hides that user's notifications.
    adapters.socket.subscribe("visibility.updated", dismissIfDisplayed),
    adapters.socket.subscribe("connected", dismissIfDisplayed),
  ];
};
