import { NETWORK_ERROR } from "../../adapters/apiErrors";
import { chatsApi } from "../../api/chats";
import { paywallClosed, sessionRejected } from "../../api/globalErrors";
import { tasksApi } from "../../api/tasks";
import type { Me, Schemas } from "../../api/types";
import { selectListedChat } from "../../realtime/chatUpdates";
import type { AppStore } from "../../store";
import { draftChanged, messagesReceived } from "../../store/chatSlice";
import {
  selectPendingChatLanguage,
  selectUnsentCount,
  writeQueued,
  writeRetried,
} from "../../store/outboxSlice";
import { meChanged } from "../../store/sessionSlice";
import { buildMessage, disconnectChatServer, serveChat } from "../../test-utils/chats";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { buildApiError, type Handler, type RecordedRequest } from "../../test-utils/fakes/server";
import { buildTask, createHireAdapters } from "../../test-utils/hires";
import { startSession } from "../../test-utils/startSession";
import { buildFamily, buildHelper } from "../../test-utils/users";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts a family's session. `errorsByText` maps a text to the errors of its first attempts. */
async function startFamilySession(errorsByText: Record<string, object[]> = {}) {
  const adapters = createFakeAdapters();
  const storedTexts: string[] = [];
  adapters.server.setHandler("message.send", ({ body }) => {
    const error = errorsByText[body.text]?.shift();
    if (error) throw error;
    return buildMessage(storedTexts.push(body.text), body);
  });
  const session = await startSession(adapters, buildFamily());
  const queueText = (text: string, chatId = "chat-1") =>
    session.store.dispatch(writeQueued({ kind: "message", chatId, text })).payload.id;
  return { ...session, adapters, storedTexts, queueText };
}

test("a message is stored on the phone before its first attempt", async () => {
  const { adapters, queueText } = await startFamilySession();
  let storedOutbox;
  adapters.server.setHandler("message.send", async () => {
    storedOutbox = await adapters.storage.getItem("waijai:1:family-1:outbox");
    throw NETWORK_ERROR;
  });

  queueText("Hello");
  await advanceTime();

  expect(storedOutbox).toContain("Hello");
});

test.each([0, 408, 429, 503])(
  "status %i is retried, and keeps the chat's order",
  async (status) => {
    const { storedTexts, queueText } = await startFamilySession({
      First: [buildApiError(status, "error")],
    });

    queueText("First");
    queueText("Second");
    await advanceTime(1000);

    expect(storedTexts).toEqual(["First", "Second"]);
  },
);

test("retries back off", async () => {
  const { adapters, queueText } = await startFamilySession({
    First: Array(99).fill(NETWORK_ERROR),
  });

  queueText("First");
  await advanceTime(15_000);

  // The delays are 0.5 to 1 times 1, 2, 4, 8 and 16 seconds.
  expect(adapters.server.getRequests("message.send")).toHaveLength(5);
});

test("a rejected item is marked failed and blocks no other", async () => {
  const { store, storedTexts, queueText } = await startFamilySession({
    First: [buildApiError(422, "invalid_input")],
  });

  queueText("First");
  queueText("Second");
  await advanceTime();

  expect(storedTexts).toEqual(["Second"]);
  expect(store.getState().outbox).toMatchObject([{ text: "First", errorCode: "invalid_input" }]);
});

test("a failed item is sent when the user retries it", async () => {
  const { store, storedTexts, queueText } = await startFamilySession({
    First: [buildApiError(403, "blocked")],
  });
  const id = queueText("First");
  await advanceTime();

  store.dispatch(writeRetried(id));
  await advanceTime();

  expect(storedTexts).toEqual(["First"]);
});

test("a chat that is retrying does not delay another chat", async () => {
  const { storedTexts, queueText } = await startFamilySession({
    First: Array(9).fill(NETWORK_ERROR),
  });

  queueText("First");
  queueText("Second", "chat-2");
  await advanceTime();

  expect(storedTexts).toEqual(["Second"]);
});

test("HTTP carries the message while the socket is down", async () => {
  const { adapters, store, queueText } = await startFamilySession({ First: [NETWORK_ERROR] });
  adapters.server.setHandler("POST /messages", ({ body }) => buildMessage(1, body));

  const clientId = queueText("First");
  await advanceTime();

  expect(store.getState().chat.histories["chat-1"]).toMatchObject([{ clientId, text: "First" }]);
  expect(store.getState().outbox).toEqual([]);
});

test("a paywalled message is sent after the purchase", async () => {
  const { store, storedTexts, queueText } = await startFamilySession({
    First: [buildApiError(402, "subscription_required")],
  });
  queueText("First");
  await advanceTime();

  store.dispatch(meChanged(buildFamily({ entitlement: "subscriber" })));
  store.dispatch(paywallClosed());
  await advanceTime();

  expect(storedTexts).toEqual(["First"]);
});

test("a paywalled message stays failed when the paywall is dismissed", async () => {
  const { store, queueText } = await startFamilySession({
    First: [buildApiError(402, "subscription_required")],
  });
  queueText("First");
  await advanceTime();

  store.dispatch(meChanged(buildFamily({ entitlement: "paywalled" })));
  store.dispatch(paywallClosed());
  await advanceTime();

  expect(store.getState().outbox).toMatchObject([{ errorCode: "subscription_required" }]);
});

describe("when the paywall of the first of several queued swipes is dismissed", () => {
  async function dismissPaywallOfQueuedSwipes() {
    const { store, adapters } = await startFamilySession();
    const rejectLike = ({ body }: RecordedRequest<Schemas["SwipeInput"]>) =>
      body.decision === "like"
        ? Promise.reject(buildApiError(402, "subscription_required"))
        : undefined;
    for (const [helperId, decision] of Object.entries({
      a: "like",
      b: "like",
      c: "pass",
    } as const)) {
      adapters.server.setHandler(`PUT /swipes/${helperId}`, rejectLike);
      store.dispatch(writeQueued({ kind: "swipe", helperId, helperName: helperId, decision }));
    }
    await advanceTime();
    store.dispatch(paywallClosed());
    await advanceTime();
    return { store, server: adapters.server };
  }

  test("the next like does not open it again", async () => {
    const { store } = await dismissPaywallOfQueuedSwipes();

    expect(store.getState().session.paywall).toBeNull();
  });

  test("a pass is still sent", async () => {
    const { server } = await dismissPaywallOfQueuedSwipes();

    expect(server.getRequests("PUT /swipes/c")).toHaveLength(1);
  });
});

test("a message rejected with 401 is sent after the same user signs in again", async () => {
  const { sessionManager, storedTexts, queueText } = await startFamilySession({
    First: [buildApiError(401, "invalid_token")],
  });
  queueText("First");
  await advanceTime(60_000);
  const textsWhileSignedOut = [...storedTexts];

  await sessionManager.signIn({ token: "new-token", me: buildFamily() });
  await advanceTime();

  expect(textsWhileSignedOut).toEqual([]);
  expect(storedTexts).toEqual(["First"]);
});

test.each(["sign-out", "forced sign-out"])(
  "after a %s, a second account sees and sends none of the first one's data",
  async (signOutKind) => {
    const { adapters, store, sessionManager, queueText } = await startFamilySession();
    serveChat(adapters, [buildMessage(1)]);
    await store.dispatch(chatsApi.endpoints.listChats.initiate());
    disconnectChatServer(adapters);
    store.dispatch(messagesReceived({ chatId: "chat-1", messages: [buildMessage(1)] }));
    store.dispatch(draftChanged({ chatId: "chat-1", text: "Private draft" }));
    queueText("Private message");
    await advanceTime();
    if (signOutKind === "sign-out") await sessionManager.signOut();
    else store.dispatch(sessionRejected("expired"));
    await advanceTime();
    const attemptCount = adapters.server.getRequests("message.send").length;

    adapters.server.setHandler("GET /me", buildHelper());
    await sessionManager.signIn({ token: "second-token", me: buildHelper() });
    await advanceTime(60_000);

    expect(JSON.stringify(store.getState())).not.toMatch(/Private|Message 1/);
    expect(selectListedChat(store.getState(), "chat-1")).toBeUndefined();
    expect(adapters.server.getRequests("message.send")).toHaveLength(attemptCount);
  },
);

test.each(["resolve", "reject"])(
  "an attempt that ends (%s) after another account signs in has no effect",
  async (outcome) => {
    const { adapters, store, sessionManager, queueText } = await startFamilySession();
    let settleAttempt!: () => void;
    adapters.server.setHandler(
      "message.send",
      () =>
        new Promise((resolve, reject) => {
          settleAttempt = () =>
            outcome === "resolve" ? resolve(buildMessage(1)) : reject(NETWORK_ERROR);
        }),
    );
    queueText("Private message");
    await advanceTime();
    await sessionManager.signOut();
    adapters.server.setHandler("GET /me", buildHelper());
    await sessionManager.signIn({ token: "second-token", me: buildHelper() });

    settleAttempt();
    await advanceTime();

    expect(store.getState().chat.histories).toEqual({});
    expect(adapters.server.getRequests("POST /messages")).toEqual([]);
  },
);

test("a message that cannot be stored on the phone is marked failed and not sent", async () => {
  const { adapters, store, storedTexts, queueText } = await startFamilySession();
  await advanceTime();
  adapters.storage.setItem = () => Promise.reject(new Error("database or disk is full"));

  queueText("First");
  await advanceTime();

  expect(store.getState().outbox).toMatchObject([{ text: "First", errorCode: "unknown" }]);
  expect(storedTexts).toEqual([]);
});

describe("a tick", () => {
  const TICKS_ROUTE = "POST /tasks/task-1/ticks";

  async function sendTick(handler: Handler<typeof TICKS_ROUTE>) {
    const adapters = createHireAdapters();
    adapters.server.setHandler(TICKS_ROUTE, handler);
    const { store } = await startSession(adapters, buildHelper());
    await advanceTime();
    const tick = { date: "2027-01-11", isDone: true, tappedAt: "2027-01-11T02:00:00Z" };
    store.dispatch(writeQueued({ kind: "tick", hireId: "hire-1", taskId: "task-1", ...tick }));
    await advanceTime();
    return { server: adapters.server, store };
  }

  test("stores the task that the server returns", async () => {
    const { store } = await sendTick(buildTask({ revision: 2 }));

    const { data } = tasksApi.endpoints.getTasks.select("hire-1")(store.getState());
    expect(data!.items).toMatchObject([{ revision: 2 }]);
  });

  test.each([
    [0, "network", [{ errorCode: null }]],
    [404, "not_found", []],
    [409, "hire_ended", [{ errorCode: "hire_ended" }]],
  ])("answered with %i %s leaves the outbox as %j", async (status, code, expectedOutbox) => {
    const { store } = await sendTick(() => Promise.reject(buildApiError(status, code)));

    expect(store.getState().outbox).toMatchObject(expectedOutbox);
  });
});

describe("a language change", () => {
  const queueLanguages = (store: AppStore, languages: Partial<Pick<Me, "uiLang" | "chatLang">>) =>
    store.dispatch(writeQueued({ kind: "languages", languages }));
  const acceptChanges = ({ server }: FakeAdapters) =>
    server.setHandler("PATCH /me", ({ body }) => {
      const me = { ...buildFamily(), ...body } as Me;
      server.setHandler("GET /me", me);
      return me;
    });

  test("made offline reaches the account after a reconnect", async () => {
    const { adapters, store } = await startFamilySession();
    queueLanguages(store, { chatLang: "fr" });
    await advanceTime();

    acceptChanges(adapters);
    adapters.server.sendEvent("connected");
    await advanceTime();

    expect(store.getState().session.me!.chatLang).toBe("fr");
  });

  test("made offline is sent after a restart", async () => {
    const { adapters, store, stopApp } = await startFamilySession();
    queueLanguages(store, { uiLang: "lo" });
    await advanceTime();
    stopApp();

    acceptChanges(adapters);
    const restarted = await startSession(adapters, buildFamily());
    await advanceTime();

    expect(restarted.store.getState().session.me!.uiLang).toBe("lo");
  });

  test("shows the latest chat language while it is pending", async () => {
    const { store } = await startFamilySession();

    queueLanguages(store, { chatLang: "fr" });
    queueLanguages(store, { chatLang: "ja" });
    queueLanguages(store, { uiLang: "lo" });

    expect(selectPendingChatLanguage(store.getState())).toBe("ja");
  });

  test("is not counted among the writes that a sign-out warns of", async () => {
    const { store, queueText } = await startFamilySession();

    queueLanguages(store, { chatLang: "fr" });
    queueText("Hello");

    expect(selectUnsentCount(store.getState())).toBe(1);
  });

  test("that the server rejects is dropped", async () => {
    const { adapters, store } = await startFamilySession();
    adapters.server.setHandler("PATCH /me", () =>
      Promise.reject(buildApiError(422, "invalid_input")),
    );

    queueLanguages(store, { chatLang: "fr" });
    await advanceTime();

    expect(store.getState().outbox).toEqual([]);
  });
});
