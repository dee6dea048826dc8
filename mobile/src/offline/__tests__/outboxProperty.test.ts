import fc from "fast-check";

import { NETWORK_ERROR } from "../../adapters/apiErrors";
import type { KeyValueStorage } from "../../adapters/platform";
import type { ApiError, Message, Schemas } from "../../api/types";
import type { Swipe } from "../../domain/outbox";
import { writeQueued } from "../../store/outboxSlice";
import { buildMessage } from "../../test-utils/chats";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildApiError, type RecordedRequest } from "../../test-utils/fakes/server";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";
import { queueSwipe } from "../queueSwipe";

const SEED = 20270110;
const RUN_COUNT = 150;
const CHAT_IDS = ["chat-1", "chat-2"];
const HELPER_IDS = ["mali", "bua"];
const MAX_RETRY_DELAY_MS = 30_000;

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant("send"), chatId: fc.constantFrom(...CHAT_IDS) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("swipe"),
      helperId: fc.constantFrom(...HELPER_IDS),
      decision: fc.constantFrom("like", "pass", null),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant("wait"), durationMs: fc.nat(4000) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom("restart", "reconnect") }) },
);
const attemptArbitrary = fc.record({
  outcome: fc.constantFrom(
    "accepted",
    "lostRequest",
    "lostAcknowledgement",
    "unavailable",
    "rateLimited",
    "rejected",
  ),
  latencyMs: fc.nat(2000),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof stepArbitrary>;
type Attempt = ValueOf<typeof attemptArbitrary>;
type SwipeRecord = Pick<Swipe, "helperId" | "decision">;

const ERRORS_BEFORE_STORING: Partial<Record<Attempt["outcome"], ApiError>> = {
  lostRequest: NETWORK_ERROR,
  unavailable: buildApiError(503, "service_unavailable"),
  rateLimited: buildApiError(429, "too_many_requests"),
};

/** A server that deduplicates by client id. It follows `attempts`, then accepts everything. */
function createUnreliableServer(attempts: Attempt[]) {
  const messages: (Message & { kind: "text" })[] = [];
  const swipes: SwipeRecord[] = [];

  async function handleSend({ body }: RecordedRequest<Schemas["MessageInput"]>) {
    const { outcome, latencyMs } = attempts.shift() ?? { outcome: "accepted", latencyMs: 0 };
    const storedMessage = messages.find(({ clientId }) => clientId === body.clientId);
    const isRejected = outcome === "rejected" && !storedMessage;
    const error = isRejected ? buildApiError(403, "blocked") : ERRORS_BEFORE_STORING[outcome];
    const message = storedMessage ?? buildMessage(messages.length + 1, body);
    if (!error && !storedMessage) messages.push(message);

    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (error || outcome === "lostAcknowledgement") throw error ?? NETWORK_ERROR;
    return message;
  }

  /** Records every attempt that arrives, and rejects none. */
  async function handleSwipe(helperId: string, decision: Swipe["decision"]) {
    const { outcome, latencyMs } = attempts.shift() ?? { outcome: "accepted", latencyMs: 0 };
    const error = ERRORS_BEFORE_STORING[outcome];
    if (!error) swipes.push({ helperId, decision });

    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (error || outcome === "lostAcknowledgement") throw error ?? NETWORK_ERROR;
  }

  return { messages, swipes, handleSend, handleSwipe };
}

/** Starts the app on `storage`. Once killed, it can neither send nor write, like an ended process. */
async function launchApp(
  storage: KeyValueStorage,
  { handleSend, handleSwipe }: ReturnType<typeof createUnreliableServer>,
) {
  const adapters = createFakeAdapters();
  let isKilled = false;
  const suspendAfterKill =
    <Inputs extends unknown[], Result>(operation: (...inputs: Inputs) => Promise<Result>) =>
    (...inputs: Inputs) =>
      isKilled ? new Promise<Result>(() => undefined) : operation(...inputs);
  adapters.storage = { ...storage, setItem: suspendAfterKill(storage.setItem) };
  adapters.server.setHandler("message.send", suspendAfterKill(handleSend));
  adapters.server.setHandler("POST /messages", suspendAfterKill(handleSend));
  for (const helperId of HELPER_IDS) {
    adapters.server.setHandler(
      `PUT /swipes/${helperId}`,
      suspendAfterKill(({ body }: RecordedRequest<Schemas["SwipeInput"]>) =>
        handleSwipe(helperId, body.decision),
      ),
    );
    adapters.server.setHandler(
      `DELETE /swipes/${helperId}`,
      suspendAfterKill(() => handleSwipe(helperId, null)),
    );
  }
  const { store, stopApp } = await startSession(adapters, buildFamily());
  return {
    store,
    reconnectSocket: () => adapters.server.sendEvent("connected"),
    killProcess() {
      isKilled = true;
      stopApp();
    },
  };
}

async function runSteps(steps: Step[], attempts: Attempt[]) {
  const server = createUnreliableServer([...attempts]);
  const { storage } = createFakeAdapters();
  const sentWrites: { chatId: string; text: string }[] = [];
  let app = await launchApp(storage, server);

  for (const step of steps) {
    if (step.type === "send") {
      const write = {
        kind: "message",
        chatId: step.chatId,
        text: `Text ${sentWrites.length}`,
      } as const;
      sentWrites.push(write);
      app.store.dispatch(writeQueued(write));
    }
    if (step.type === "swipe") {
      const { helperId, decision } = step;
      app.store.dispatch(queueSwipe({ helperId, helperName: helperId, decision }));
    }
    if (step.type === "wait") await jest.advanceTimersByTimeAsync(step.durationMs);
    if (step.type === "reconnect") app.reconnectSocket();
    if (step.type === "restart") {
      app.killProcess();
      app = await launchApp(storage, server);
    }
  }
  await jest.advanceTimersByTimeAsync((attempts.length + 2) * MAX_RETRY_DELAY_MS);

  const { outbox } = app.store.getState();
  app.killProcess();
  jest.clearAllTimers();
  return { sentWrites, storedMessages: server.messages, storedSwipes: server.swipes, outbox };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });
  // Fixes the backoff's jitter, so that SEED alone decides each run.
  jest.spyOn(Math, "random").mockImplementation(createRandomSequence());
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function createRandomSequence() {
  let state = SEED;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

test("every message arrives once and in order, or is visibly failed", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: "max" }),
    fc.array(attemptArbitrary, { maxLength: 25, size: "max" }),
    async (steps, attempts) => {
      const { sentWrites, storedMessages, outbox } = await runSteps(steps, attempts);

      expect(outbox.filter(({ errorCode }) => errorCode === null)).toEqual([]);
      const failedTexts = outbox.filter((item) => item.kind === "message").map(({ text }) => text);
      for (const chatId of CHAT_IDS) {
        const listTexts = (records: { chatId: string; text: string }[]) =>
          records.filter((record) => record.chatId === chatId).map(({ text }) => text);
        const expectedTexts = listTexts(sentWrites).filter((text) => !failedTexts.includes(text));
        expect(listTexts(storedMessages)).toEqual(expectedTexts);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 180_000);

/** Collapses consecutive equal swipes, since a retry repeats the last one. */
function listDecisionChanges(swipes: SwipeRecord[]): string[] {
  return swipes
    .map(({ helperId, decision }) => `${helperId}:${decision}`)
    .filter((swipe, index, allSwipes) => swipe !== allSwipes[index - 1]);
}

test("every swipe arrives in order, and no retry overwrites a later one", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: "max" }),
    fc.array(attemptArbitrary, { maxLength: 25, size: "max" }),
    async (steps, attempts) => {
      const { storedSwipes } = await runSteps(steps, attempts);

      const queuedSwipes = steps.filter((step) => step.type === "swipe");
      expect(listDecisionChanges(storedSwipes)).toEqual(listDecisionChanges(queuedSwipes));
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 180_000);
