import { create } from "axios";

import { createSocket } from "./socket";

const REQUEST_TIMEOUT_MS = 20_000;

export function createServerAdapters(apiUrl: string) {
  return {
    apiUrl,
    httpClient: create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS }),
    socket: createSocket(apiUrl),
  };
}
