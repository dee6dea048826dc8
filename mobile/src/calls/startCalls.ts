/** Owns the current call: creates it, and routes socket events and screen commands to it. */
import { addListener } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { AppState, type AppStateStatus } from "react-native";

import { isRetryable } from "../adapters/apiErrors";
import { invalidateTags } from "../api/client";
import { showPaywall } from "../api/globalErrors";
import type { Schemas } from "../api/types";
import type { SessionController } from "../auth/sessionContext";
import type { RootState } from "../store";
import {
  callChanged,
  callClosed,
  type CallCommand,
  callCommandIssued,
  type CallParties,
  callRequested,
  type CallState,
  isShownOutcome,
} from "../store/callSlice";
import { observeState } from "../store/observeState";
import { CallMachine } from "./CallMachine";
import { type CallEnd, createCallState } from "./callState";

const COMMAND_HANDLERS: Record<CallCommand, (call: CallMachine) => unknown> = {
  dial: (call) => call.state.phase === "permission" && call.dial(),
  answerWithVideo: (call) => call.answer(true),
  answerWithAudio: (call) => call.answer(false),
  hangUp: (call) => call.hangUp(),
  toggleMute: (call) => call.setMuted(!call.state.isMuted),
  toggleCamera: (call) =>
    call.setCamera(call.state.localVideoTrackId ? null : call.state.cameraFacing),
  flipCamera: (call) => call.setCamera(call.state.cameraFacing === "user" ? "environment" : "user"),
};

function selectNetworkType({ connection }: RootState) {
  if (!connection.isOnline) return "none";
  return connection.isCellular ? "cellular" : "wifi";
}

export const startCalls: SessionController = ({ store, adapters: { socket, webRtc } }) => {
  let liveCall: CallMachine | null = null;
  let callWithPausedCamera: CallMachine | null = null;
  /** The `call.end` events that the server has not acknowledged, by call id. */
  const pendingEnds = new Map<string, CallEnd>();

  function createCall(state: CallState): CallMachine {
    liveCall = new CallMachine(state, { socket, webRtc, sendEnd, onStateChange: publishState });
    return liveCall;
  }

  async function sendEnd(callEnd: CallEnd) {
    pendingEnds.set(callEnd.callId, callEnd);
    try {
      await socket.emit("call.end", callEnd);
    } catch (error) {
      if (isRetryable(error)) return;
    }
    pendingEnds.delete(callEnd.callId);
  }

  function publishState(state: CallState) {
    if (state.phase === "ended") liveCall = null;
    const isSilentEnd = state.phase === "ended" && !isShownOutcome(state.outcome);
    store.dispatch(isSilentEnd ? callClosed() : callChanged(state));
    if (state.outcome === "subscriptionRequired") void redialAfterPaywall(state);
  }

  async function redialAfterPaywall({ chatId, peer }: CallParties) {
    store.dispatch(invalidateTags(["Me"]));
    const helperName = peer.displayName ?? undefined;
    if (await store.dispatch(showPaywall({ helperName }))) startCall({ chatId, peer });
  }

  function startCall(parties: CallParties) {
    if (!liveCall) void createCall(createCallState(randomUUID(), parties, true)).start();
  }

  function receiveInvite({ call, caller }: Schemas["CallInviteEvent"]) {
    if (findCall(call.id) || pendingEnds.has(call.id)) return;
    // The server admits one call per user, so it has rejected or ended the one that is held here.
    const isCrossing =
      liveCall?.state.phase === "outgoing" && liveCall.state.chatId === call.chatId;
    liveCall?.hangUp();
    const incomingCall = createCall(
      createCallState(call.id, { chatId: call.chatId, peer: caller }, false),
    );
    incomingCall.ring();
    if (isCrossing) void incomingCall.answer(true);
  }

  function findCall(callId: string): CallMachine | null {
    return liveCall?.state.id === callId ? liveCall : null;
  }

  async function syncAfterConnect() {
    // `call.sync` would repeat the invite of a call that was declined offline.
    for (const callEnd of [...pendingEnds.values()]) await sendEnd(callEnd);
    // The next connect repeats a sync that fails.
    socket.emit("call.sync", { callId: liveCall?.state.id ?? null }).catch(() => undefined);
    liveCall?.restartIce();
  }

  /** Phones freeze the camera in the background, so the peer is shown the avatar instead. */
  function handleAppStateChange(appState: AppStateStatus) {
    if (appState === "background" && liveCall?.state.localVideoTrackId) {
      callWithPausedCamera = liveCall;
      void liveCall.setCamera(null);
    } else if (appState === "active") {
      void callWithPausedCamera?.setCamera(callWithPausedCamera.state.cameraFacing);
      callWithPausedCamera = null;
    }
  }

  const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
  return [
    socket.subscribe("connected", syncAfterConnect),
    socket.subscribe("call.invite", receiveInvite),
    socket.subscribe("call.accept", ({ call }) => findCall(call.id)?.receiveRecord(call)),
    socket.subscribe("call.end", ({ call }) => findCall(call.id)?.receiveRecord(call)),
    socket.subscribe("call.signal", ({ callId, signal }) =>
      findCall(callId)?.receiveSignal(signal),
    ),
    store.dispatch(
      addListener({ actionCreator: callRequested, effect: ({ payload }) => startCall(payload) }),
    ),
    store.dispatch(
      addListener({
        actionCreator: callCommandIssued,
        effect: ({ payload }) => void (liveCall && COMMAND_HANDLERS[payload](liveCall)),
      }),
    ),
    observeState(
      store,
      selectNetworkType,
      (networkType) => networkType !== "none" && liveCall?.restartIce(),
    ),
    () => appStateSubscription.remove(),
    () => liveCall?.hangUp(),
  ];
};
