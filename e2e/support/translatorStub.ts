import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";

import { callApi } from "./api";
import { API_PORT } from "./environment";
import { test } from "./fixtures";

const getStubPort = () => API_PORT + 2 + test.info().parallelIndex;

/** Makes the server translate `text` with its production adapter, at the stub's address. */
export function routeToTranslatorStub(text: string) {
  return callApi(null, "POST", "/dev/translator-stubs", { text, port: getStubPort() });
}

/** Starts a chat-completions server that answers `reply`. Returns the function that stops it. */
export async function startTranslatorStub(reply: string | ((prompt: string) => string)) {
  const server = createServer(async (request, response) => {
    const prompt = JSON.stringify(JSON.parse(await readText(request)).messages);
    const content = typeof reply === "string" ? reply : reply(prompt);
    response.writeHead(request.url === "/v1/chat/completions" ? 200 : 404, { Connection: "close" });
    response.end(JSON.stringify({ choices: [{ finish_reason: "stop", message: { content } }] }));
  });
  await once(server.listen(getStubPort(), "127.0.0.1"), "listening");
  return () => once(server.close(), "close");
}
