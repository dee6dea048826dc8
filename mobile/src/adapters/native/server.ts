import { create } from "axios";

import mobilePackage from "../../../package.json";
import { createSocket } from "./socket";

const REQUEST_TIMEOUT_MS = 20_000;

export function createServerAdapters(apiUrl: string) {
  // The server answers 426 to a version below its minimum.
  const appVersion = mobilePackage.version;
  return {
    apiUrl,
    httpClient: create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: { "X-App-Version": appVersion },
    }),
    socket: createSocket(apiUrl, appVersion),
  };
}
