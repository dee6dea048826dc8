import { EventEmitter } from "node:events";

import { io } from "socket.io-client";

import { createSocket } from "../socket";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

function createSocketPair({ connected }) {
  const librarySocket = Object.assign(new EventEmitter(), {
    connected,
    id: "connection-1",
    io: Object.assign(new EventEmitter(), { opts: {} }),
    onAny: jest.fn(),
    connect: jest.fn(),
    disconnect: () => librarySocket,
    timeout: () => librarySocket,
    emitWithAck: jest.fn(),
  });
  io.mockReturnValue(librarySocket);
  return { librarySocket, socket: createSocket("https://api.waijai.test", "1.2.3") };
}

test("the handshake carries the bearer header", () => {
  const { librarySocket, socket } = createSocketPair({ connected: false });

  socket.connect("token");

  expect(librarySocket.io.opts.extraHeaders).toEqual({ Authorization: "Bearer token" });
});

test("the handshake carries the app's version", () => {
  const { librarySocket, socket } = createSocketPair({ connected: false });

  socket.connect("token");

  expect(librarySocket).toHaveProperty("auth.appVersion", "1.2.3");
});

test("an emit while disconnected fails and is not buffered", async () => {
  const { librarySocket, socket } = createSocketPair({ connected: false });

  await expect(socket.emit("read", {})).rejects.toMatchObject({ code: "network" });
  expect(librarySocket.emitWithAck).not.toHaveBeenCalled();
});

test("an acknowledgement timeout is a network error", async () => {
  const { librarySocket, socket } = createSocketPair({ connected: true });
  librarySocket.emitWithAck.mockRejectedValue(new Error("timeout"));

  await expect(socket.emit("read", {})).rejects.toMatchObject({ code: "network" });
});

test("an acknowledgement timeout replaces the connection", async () => {
  const { librarySocket, socket } = createSocketPair({ connected: true });
  librarySocket.emitWithAck.mockRejectedValue(new Error("timeout"));

  await expect(socket.emit("read", {})).rejects.toBeDefined();

  expect(librarySocket.connect).toHaveBeenCalledTimes(1);
});

test("an acknowledgement that a disconnect cancels leaves the backoff running", async () => {
  const { librarySocket, socket } = createSocketPair({ connected: true });
  librarySocket.emitWithAck.mockImplementation(async () => {
    librarySocket.id = undefined;
    throw new Error("socket has been disconnected");
  });

  await expect(socket.emit("read", {})).rejects.toBeDefined();

  expect(librarySocket.connect).not.toHaveBeenCalled();
});

test("an error response carries the server's status and code", async () => {
  const { librarySocket, socket } = createSocketPair({ connected: true });
  librarySocket.emitWithAck.mockResolvedValue({
    status: 403,
    body: { error: { code: "blocked" } },
  });

  await expect(socket.emit("read", {})).rejects.toMatchObject({ status: 403, code: "blocked" });
});

test("a socket that the server closed connects again", () => {
  const { librarySocket } = createSocketPair({ connected: true });

  librarySocket.emit("disconnect", "io server disconnect");

  expect(librarySocket.connect).toHaveBeenCalledTimes(1);
});

test("the socket uses only WebSocket, and its backoff is fully jittered and capped at 10 s", () => {
  createSocketPair({ connected: false });

  expect(io).toHaveBeenLastCalledWith("https://api.waijai.test", {
    autoConnect: false,
    transports: ["websocket"],
    reconnectionDelay: 3000,
    reconnectionDelayMax: 10_000,
    randomizationFactor: 1,
  });
});

test("a connection that the backoff opens is reported", () => {
  const { librarySocket, socket } = createSocketPair({ connected: false });
  const listener = jest.fn();
  socket.subscribe("reconnecting", listener);

  librarySocket.io.emit("reconnect");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("an accepted event resolves with the acknowledgement's body", async () => {
  const { librarySocket, socket } = createSocketPair({ connected: true });
  librarySocket.emitWithAck.mockResolvedValue({ status: 200, body: { id: "message-1" } });

  expect(await socket.emit("message.send", {})).toEqual({ id: "message-1" });
});

test("a server event reaches only its own subscribers", () => {
  const { librarySocket, socket } = createSocketPair({ connected: true });
  const listener = jest.fn();
  socket.subscribe("read", listener);
  const [[receiveEvent]] = librarySocket.onAny.mock.calls;

  receiveEvent("read", { chatId: "chat-1" });
  receiveEvent("me.updated", {});

  expect(listener.mock.calls).toEqual([[{ chatId: "chat-1" }]]);
});

describe("a rejected handshake", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function rejectHandshake(status) {
    const pair = createSocketPair({ connected: false });
    pair.librarySocket.emit("connect_error", { data: { status, body: null } });
    return pair;
  }

  test.each([
    [503, 1],
    [401, 0],
  ])("with status %i is retried %i times", (status, expectedCount) => {
    const { librarySocket } = rejectHandshake(status);

    jest.advanceTimersByTime(10_000);

    expect(librarySocket.connect).toHaveBeenCalledTimes(expectedCount);
  });

  test("is not retried after a disconnect", () => {
    const { librarySocket, socket } = rejectHandshake(503);

    socket.disconnect();
    jest.advanceTimersByTime(10_000);

    expect(librarySocket.connect).not.toHaveBeenCalled();
  });
});
