import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

// Twice the page of unread notifications that the app fetches.
const MAX_HANDLED_COUNT = 200;

/** An unread notification that must not be displayed again. A chat's messages share `systemId`. */
interface HandledNotification {
  id: string;
  systemId: string;
}

const initialState = {
  visibleChatId: null as string | null,
  stored: { handled: [] as HandledNotification[] },
};

export const systemNotificationSlice = createSlice({
  name: "systemNotifications",
  initialState,
  reducers: {
    visibleChatChanged(state, { payload }: PayloadAction<string | null>) {
      state.visibleChatId = payload;
    },
    handledNotificationsRestored(state, { payload }: PayloadAction<typeof initialState.stored>) {
      state.stored = payload;
    },
    notificationsHandled({ stored }, { payload }: PayloadAction<HandledNotification[]>) {
      stored.handled = [...stored.handled, ...payload].slice(-MAX_HANDLED_COUNT);
    },
    handledNotificationsRead({ stored }, { payload: ids }: PayloadAction<string[]>) {
      stored.handled = stored.handled.filter(({ id }) => !ids.includes(id));
    },
  },
  selectors: { selectHandledNotifications: (state) => state.stored.handled },
});

export const {
  visibleChatChanged,
  handledNotificationsRestored,
  notificationsHandled,
  handledNotificationsRead,
} = systemNotificationSlice.actions;
export const { selectHandledNotifications } = systemNotificationSlice.selectors;
