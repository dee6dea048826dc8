/** Keeps the phone's sound and call notifications in step with the call's phase. */
import { AppState } from "react-native";

import type { CallAudioMode } from "../adapters/callAudio";
import type { NotificationContent } from "../adapters/localNotifications";
import type { SessionController } from "../auth/sessionContext";
import { i18n } from "../i18n";
import type { RootState } from "../store";
import { type CallPhase, selectCall } from "../store/callSlice";
import { observeState } from "../store/observeState";
import { preferencesChanged } from "../store/preferencesSlice";

const INCOMING_NOTIFICATION_ID = "incoming-call";
const ONGOING_NOTIFICATION_ID = "ongoing-call";

const AUDIO_MODES: Record<CallPhase, CallAudioMode> = {
  permission: "off",
  outgoing: "ringback",
  incoming: "ringtone",
  connecting: "conversation",
  active: "conversation",
  reconnecting: "conversation",
  ended: "off",
};

function selectPhase(state: RootState): CallPhase {
  return selectCall(state)?.phase ?? "ended";
}

/** This controller starts and stops after `startCalls`, so that it observes the final hang-up. */
export const startCallEffects: SessionController = ({ store, adapters }) => {
  const { callAudio, localNotifications } = adapters;
  let isNotificationRinging = false;

  function buildContent(id: string, body: string): NotificationContent {
    const title = selectCall(store.getState())?.peer.displayName ?? i18n.t("common.unnamedUser");
    return { id, title, body, target: { screen: "Call" } };
  }

  /** Android 15 refuses audio focus to a background app, so there the notification rings. */
  function updateSound() {
    const phase = selectPhase(store.getState());
    const wasNotificationRinging = isNotificationRinging;
    isNotificationRinging = phase === "incoming" && AppState.currentState === "background";
    callAudio.setMode(isNotificationRinging ? "off" : AUDIO_MODES[phase]);
    if (isNotificationRinging === wasNotificationRinging) return;
    if (isNotificationRinging) {
      const content = buildContent(INCOMING_NOTIFICATION_ID, i18n.t("calls.phases.incoming"));
      void localNotifications.display({ ...content, channel: "calls", hasCallActions: true });
    } else {
      void localNotifications.dismiss(INCOMING_NOTIFICATION_ID);
    }
  }

  /** Only the phone's first call is interrupted for the permission. */
  function offerHeadsetAccess() {
    if (store.getState().preferences.wasHeadsetAccessOffered) return;
    store.dispatch(preferencesChanged({ wasHeadsetAccessOffered: true }));
    void callAudio.requestHeadsetAccess({
      title: i18n.t("calls.headset.title"),
      message: i18n.t("calls.headset.message"),
      acceptLabel: i18n.t("common.continue"),
      declineLabel: i18n.t("calls.headset.decline"),
    });
  }

  function applyPhase(phase: CallPhase, previousPhase: CallPhase) {
    updateSound();
    // Android shows one prompt at a time, and those for the microphone and camera are over by now.
    if (phase === "active" && previousPhase === "connecting") offerHeadsetAccess();
  }

  function applyMicrophoneUse(isMicrophoneOpen: boolean) {
    const content = buildContent(ONGOING_NOTIFICATION_ID, i18n.t("calls.ongoing"));
    if (isMicrophoneOpen) void localNotifications.startOngoingCall(content);
    else void localNotifications.stopOngoingCall();
  }

  const appStateSubscription = AppState.addEventListener("change", updateSound);
  return [
    () => appStateSubscription.remove(),
    observeState(store, selectPhase, applyPhase),
    // Android rejects a microphone service until the microphone permission is granted.
    observeState(
      store,
      (state) => selectCall(state)?.isMicrophoneOpen ?? false,
      applyMicrophoneUse,
    ),
  ];
};
