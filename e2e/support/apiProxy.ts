import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { API_PORT } from "./environment";

export type ApiProxy = Awaited<ReturnType<typeof startApiProxy>>;

/** Starts a TCP proxy to the API that can drop its connections. The app's files stay reachable. */
export async function startApiProxy() {
  const clientSockets = new Set<Socket>();
  let isBlocked = false;
  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isBlocked) return clientSocket.destroy();
    clientSockets.add(clientSocket);
    const serverSocket = connect({ host: "127.0.0.1", port: API_PORT, noDelay: true });
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function blockConnections() {
    isBlocked = true;
    clientSockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    blockConnections,
    unblockConnections() {
      isBlocked = false;
    },
    stop() {
      blockConnections();
      return once(server.close(), "close");
    },
  };
}
