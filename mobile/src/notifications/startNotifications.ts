/** Registers the device for pushes and for the background task. */
import { addListener } from "@reduxjs/toolkit";

import type { NotificationLabels } from "../adapters/localNotifications";
import { notificationsApi } from "../api/notifications";
import type { SessionController } from "../auth/sessionContext";
import { i18n } from "../i18n";
import { sessionEnded } from "../store/sessionSlice";

function buildLabels(): NotificationLabels {
  return {
    channels: {
      ...i18n.t("notifications.channels", { returnObjects: true }),
      ongoingCall: i18n.t("calls.ongoing"),
    },
    actions: { answer: i18n.t("calls.answer"), decline: i18n.t("calls.decline") },
  };
}

export const startNotifications: SessionController = ({ store, adapters, user }) => {
  const { backgroundTask, localNotifications, pushGateway } = adapters;
  let isRunning = true;

  const configureLabels = () => void localNotifications.configure(buildLabels());

  configureLabels();
  void backgroundTask.register();
  i18n.on("languageChanged", configureLabels);
  // Sign-in does not await the registration, since the push token may arrive late or never.
  void pushGateway.register(user.id).then((token) => {
    if (!token || !isRunning) return;
    store.dispatch(
      notificationsApi.endpoints.registerPushToken.initiate({ token }, { track: false }),
    );
  });
  // Controllers also stop when the app closes, and reminders must outlive that.
  store.dispatch(
    addListener({
      actionCreator: sessionEnded,
      effect: (_action, { unsubscribe }) => {
        unsubscribe();
        void backgroundTask.unregister();
        return localNotifications.clearAll();
      },
    }),
  );
  return [
    () => {
      isRunning = false;
      pushGateway.unregister();
      i18n.off("languageChanged", configureLabels);
    },
  ];
};
