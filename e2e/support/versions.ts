import type { Page } from "@playwright/test";

import { API_URL } from "./environment";

/** Makes the page report `version` in its requests and its socket's handshake. */
export async function reportAppVersion(page: Page, version: string) {
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), "x-app-version": version } }),
  );
  await page.addInitScript((appVersion) => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (data) {
      const replacement = `"appVersion":"${appVersion}"`;
      send.call(this, String(data).replace(/"appVersion":"[^"]*"/, replacement));
    };
  }, version);
}
