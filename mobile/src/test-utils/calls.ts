import { AppState, type AppStateStatus } from "react-native";

import type { ClientEventReplies } from "../adapters/platform";
import type { CallRecord, CallSignal } from "../calls/callState";
import { type CallCommand, callCommandIssued, callRequested, selectCall } from "../store/callSlice";
import { createFakeAdapters, type FakeAdapters } from "./fakes";
import { buildApiError, type RecordedRequest } from "./fakes/server";
import { startSession } from "./startSession";
import { buildFamily, buildUserSummary } from "./users";

export const ACTIVE = { status: "active", answeredAt: "2027-01-10T09:00:05Z" } as const;

export function buildCall(overrides: Partial<CallRecord> = {}): CallRecord {
  return {
    id: "call-1",
    chatId: "chat-1",
    callerId: "helper-1",
    status: "ringing",
    endReason: null,
    startedAt: "2027-01-10T09:00:00Z",
    answeredAt: null,
    connectedAt: null,
    endedAt: null,
    ...overrides,
  };
}

/** Adapters whose server lets an invite ring and an accept succeed. */
export function createCallAdapters(): FakeAdapters {
  const adapters = createFakeAdapters();
  const createReply = (overrides: Partial<CallRecord>) => (request: RecordedRequest) => ({
    call: buildCall({ id: (request.body as { callId: string }).callId, ...overrides }),
    iceServers: [],
  });
  adapters.server.setHandler("call.invite", createReply({}));
  adapters.server.setHandler("call.accept", createReply(ACTIVE));
  adapters.server.setHandler("call.heartbeat", buildCall());
  adapters.server.setHandler("call.signal", null);
  return adapters;
}

/** Returns a function that moves the app to the background or foreground. Call it before launch. */
export function controlAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState: AppStateStatus) => {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}

/** Emma's phone, with Mali as the peer. It needs Jest's fake timers. */
export async function startPhone() {
  const setAppState = controlAppState();
  const adapters = createCallAdapters();
  const { server, webRtc } = adapters;
  const session = await startSession(adapters, buildFamily());
  const getCall = () => selectCall(session.store.getState());
  const getConnection = () => webRtc.connections.at(-1)!;

  async function runStep(step: () => unknown) {
    step();
    await jest.advanceTimersByTimeAsync(0);
  }

  const phone = {
    ...adapters,
    ...session,
    getCall,
    getConnection,
    getOpenTrackIds: () => [...webRtc.openTracks.keys()],
    getSentSignals: (type: CallSignal["type"]) =>
      server
        .getRequests("call.signal")
        .map(({ body }) => (body as { signal: CallSignal }).signal)
        .filter((signal) => signal.type === type),
    setAppState: (appState: AppStateStatus) => runStep(() => setAppState(appState)),
    dial: (peer = buildUserSummary()) =>
      runStep(() => session.store.dispatch(callRequested({ chatId: "chat-1", peer }))),
    issueCommand: (command: CallCommand) =>
      runStep(() => session.store.dispatch(callCommandIssued(command))),
    receiveInvite: (overrides?: Partial<CallRecord>) =>
      runStep(() =>
        server.sendEvent("call.invite", { call: buildCall(overrides), caller: buildUserSummary() }),
      ),
    receiveEvent: (eventName: "call.accept" | "call.end", overrides: Partial<CallRecord>) =>
      runStep(() =>
        server.sendEvent(eventName, { call: buildCall({ id: getCall()!.id, ...overrides }) }),
      ),
    receiveSignal: (signal: CallSignal) =>
      runStep(() => server.sendEvent("call.signal", { callId: getCall()!.id, signal })),
    setConnectionState: (state: string) =>
      runStep(() => getConnection().listeners.onConnectionStateChange(state)),
    async answerCall() {
      await phone.receiveInvite();
      await phone.issueCommand("answerWithVideo");
    },
    setEventError(eventName: keyof ClientEventReplies, status: number, code: string) {
      server.setHandler(eventName, () => Promise.reject(buildApiError(status, code)));
    },
    async connectAsCaller() {
      await phone.dial();
      await phone.receiveEvent("call.accept", ACTIVE);
      await phone.receiveSignal({ type: "answer", sdp: "answer-sdp" });
      await phone.setConnectionState("connected");
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
