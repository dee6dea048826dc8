import { EventEmitter } from "node:events";

import { io } from "socket.io-client";

import { createSocket } from "../socket";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

function createSocketPair({ connected }) {
  const librarySocket = Object.assign(new EventEmitter(), {
    connected,
    id: "connection-1",
    io: { opts: {} },
    onAny: jest.fn(),
    connect: jest.fn(),
    disconnect: () => librarySocket,
    timeout: () => librarySocket,
    emitWithAck: jest.fn(),
  });
  io.mockReturnValue(librarySocket);
  return { librarySocket, socket: createSocket("https://api.waijai.test") };
}

test("the handshake carries the bearer header", () => {
  const { librarySocket, socket } = createSocketPair({ connected: false });

  socket.connect("token");

  expect(librarySocket.io.opts.extraHeaders).toEqual({ Authorization: "Bearer token" });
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

test("a refusal carries the server's status and code", async () => {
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
