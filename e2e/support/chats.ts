import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Schemas } from "../../mobile/src/api/types";
import { API_URL } from "./environment";
import { type Account, callApi, createFamily, createHelper } from "./fixtures";

/** Creates the subscriber Anna, the Thai-speaking helper Mali and their chat. */
export async function createChatPair() {
  const family = await createFamily({ isSubscriber: true });
  const helper = await createHelper({ displayName: "Mali", language: "th", isPaused: true });
  const { id: chatId } = await callApi<Schemas["ChatDetail"]>(family, "POST", "/chats", {
    helperId: helper.me.id,
  });
  const postMessage = (sender: Account, text: string) =>
    callApi(sender, "POST", "/messages", { chatId, clientId: randomUUID(), text });
  return { family, helper, chatId, postMessage };
}

/** Returns a switch for the API's origin and socket. The app's own files stay reachable. */
export function createApiSwitch() {
  const closeFunctions: (() => Promise<void>)[] = [];
  let isBlocked = false;
  return {
    async preparePage(page: Page) {
      await page.route(`${API_URL}/**`, (route) => (isBlocked ? route.abort() : route.fallback()));
      await page.routeWebSocket(/socket\.io/, (socket) => {
        if (isBlocked) return socket.close();
        const server = socket.connectToServer();
        closeFunctions.push(
          () => socket.close(),
          () => server.close(),
        );
      });
    },
    async block() {
      isBlocked = true;
      await Promise.all(closeFunctions.splice(0).map((close) => close()));
    },
    unblock() {
      isBlocked = false;
    },
  };
}
