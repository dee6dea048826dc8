import { once } from "node:events";
import { createServer } from "node:http";

import { API_PORT } from "./environment";
import { callApi } from "./fixtures";

const STUB_PORT = API_PORT + 6;

/** Makes the server translate `text` with its production adapter, at the stub's address. */
export function routeToTranslatorStub(text: string) {
  return callApi(null, "POST", "/dev/translator-stubs", { text, port: STUB_PORT });
}

/** Starts a chat-completions server that answers `content`. Returns the function that stops it. */
export async function startTranslatorStub(content: string) {
  const server = createServer((request, response) => {
    request.resume();
    response.writeHead(request.url === "/v1/chat/completions" ? 200 : 404, { Connection: "close" });
    response.end(JSON.stringify({ choices: [{ finish_reason: "stop", message: { content } }] }));
  });
  await once(server.listen(STUB_PORT, "127.0.0.1"), "listening");
  return () => once(server.close(), "close");
}
